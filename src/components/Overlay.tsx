import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window, above any open `Modal`, and confines a screen reader to its children.
 *
 * iOS ignores a request to present a view controller while another is presented or closing, so a
 * `Modal` would lose the dialog, camera or share sheet that follows it. `FullWindowOverlay` is a
 * plain view in the window.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <GestureHandlerRootView
      // iOS would otherwise flatten this view, and its escape handler with it.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
