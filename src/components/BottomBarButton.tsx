import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';

export type BottomBarButtonProps = Omit<ButtonProps, 'size' | 'style'>;

/** Shares the row with the bar's other buttons, and takes a row of its own if its label needs one. */
export function BottomBarButton(props: BottomBarButtonProps): ReactElement {
  return <Button {...props} size="main" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
