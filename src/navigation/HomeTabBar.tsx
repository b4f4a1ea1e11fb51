import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { HEADER_MAX_FONT_SCALE, HeaderBar } from '../components/HeaderBar';
import { Icon, type IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { sizes, spacing, useTheme } from '../theme';
import type { HomeTabParamList } from './routes';

const TABS: { name: keyof HomeTabParamList; icon: IconName }[] = [
  { name: 'Inspections', icon: 'clipboard-outline' },
  { name: 'Calculator', icon: 'calculator-outline' },
];

export function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { tones } = useTheme();

  function openRoute(name: string): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    <HeaderBar>
      <View style={styles.titleRow}>
        <Logo />
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.title}
        >
          Lotmark
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => openRoute('Settings')}
        />
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const tone = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => openRoute(name)}
              style={styles.tab}
            >
              <Icon name={icon} tone={tone} />
              <AppText
                weight="semibold"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                style={styles.tabLabel}
              >
                {name}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: tones.primary.color }]} />
              )}
            </Touchable>
          );
        })}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
  },
  tabLabel: { flexShrink: 1 },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
