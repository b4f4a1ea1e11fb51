import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { HEADER_MAX_FONT_SCALE, HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the Back button with Cancel and centres the title. */
  onCancel?: () => void;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onCancel,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isCentered = onCancel !== undefined;
  const textProps = { isCentered, numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <HeaderBar>
      <View style={styles.row}>
        {onCancel ? (
          <View style={styles.side}>
            <Touchable aria-label="Cancel" onPress={onCancel} style={styles.cancel}>
              <AppText variant="input" tone="secondary" {...textProps}>
                Cancel
              </AppText>
            </Touchable>
          </View>
        ) : (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
        <View style={isCentered ? styles.centeredTitles : styles.titles}>
          <AppText role="heading" variant="heading" {...textProps}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary" {...textProps}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.actions, isCentered && styles.balancingSide]}>{actions}</View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    padding: spacing.xs,
  },
  side: { flexGrow: 1, alignItems: 'flex-start', minWidth: 80 },
  // Matches the width of Cancel, and gives way first to a long title.
  balancingSide: { flexGrow: 1, flexShrink: 1000, flexBasis: 80 },
  cancel: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  titles: { flex: 1 },
  centeredTitles: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
