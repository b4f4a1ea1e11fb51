import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** With large text, the action moves below a title that would be narrower than this. */
const MIN_TITLE_WIDTH = 150;

interface CardHeaderProps {
  title: string;
  caption?: string;
  /** A link at the end of the line. `accessibilityLabel` should start with `label`. */
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

export function CardHeader({ title, caption, action }: CardHeaderProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useFontScale();
  return (
    <View style={styles.header}>
      <View style={[styles.titles, { flexBasis }]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, gap: 2 },
  // The touch target extends into the card's padding, so the line is as high as the title.
  action: { marginVertical: -11, justifyContent: 'flex-end' },
});
