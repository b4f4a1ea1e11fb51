import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet, type SheetHandle, type SheetProps } from '../../components/Sheet';
import { SEVERITIES, SEVERITY_LABELS, type Severity } from '../../domain/inspection/severity';
import { radius, spacing, useTheme } from '../../theme';

const EXPLANATIONS: Record<Severity, { icon: IconName; meaning: string; examples: string }> = {
  critical: {
    icon: 'warning',
    meaning: 'Could hurt someone or break the law.',
    examples: 'Sharp edge, exposed wire, mould',
  },
  major: {
    icon: 'alert-circle',
    meaning: 'A customer would likely return it.',
    examples: 'Does not work, crack, wrong size',
  },
  minor: {
    icon: 'information-circle',
    meaning: 'Off the standard, but it would still sell.',
    examples: 'Light scratch, loose thread, small mark',
  },
};

export function SeveritySheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { tones } = useTheme();
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet {...props} ref={sheetRef} title="How serious is it?">
      {SEVERITIES.map((severity) => {
        const { icon, meaning, examples } = EXPLANATIONS[severity];
        return (
          <View key={severity} accessible style={styles.row}>
            <View style={[styles.icon, { backgroundColor: tones[severity].tint }]}>
              <Icon name={icon} size={22} tone={severity} />
            </View>
            <View style={styles.text}>
              <AppText variant="heading" tone={severity}>
                {SEVERITY_LABELS[severity]}
              </AppText>
              <AppText>{meaning}</AppText>
              <AppText variant="caption" tone="secondary">
                {examples}
              </AppText>
            </View>
          </View>
        );
      })}
      <Button
        label="Got it"
        variant="tinted"
        size="main"
        onPress={() => sheetRef.current?.slideDown()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1, gap: 2 },
});
