import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText, type ForegroundTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the title and icon. */
  tone?: ForegroundTone;
  leading?: ReactNode;
  /** A string is drawn as secondary text. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true if the row has `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Without it, the accessible name is all of the row's text. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText weight="semibold" tone={tone}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {typeof trailing === 'string' ? (
          <AppText variant="caption" tone="secondary">
            {trailing}
          </AppText>
        ) : (
          trailing
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // The trailing element moves below the text if it would take more than half of the row.
  text: { flexGrow: 1, flexBasis: '50%', gap: 2 },
});
