import { createContext, use, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** The mounted errors of the enclosing `FormScreen`, which scrolls to the first on Save. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export function FieldError({ message }: { message: string }): ReactElement {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) return;
    errorViews.add(view);
    return () => {
      errorViews.delete(view);
    };
  }, [errorViews]);

  return (
    <View ref={viewRef} role="alert" collapsable={false} style={styles.error}>
      <Icon name="alert-circle" size={17} tone="critical" />
      <AppText variant="caption" weight="medium" tone="critical" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
