import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsDialogOpen } from '../providers/DialogProvider';
import { BottomBarButton } from './BottomBarButton';
import { ErrorViewsContext } from './FieldError';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

/** Keeps the label and control above an error in view. */
const ERROR_SCROLL_MARGIN = 140;

interface FormScreenProps {
  title: string;
  subtitle?: string;
  onCancel: () => void;
  /** Resolves after validation and saving. The screen then scrolls to its first `FieldError`. */
  onSave: () => Promise<unknown>;
  saveLabel?: string;
  children: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function FormScreen({
  title,
  subtitle,
  onCancel,
  onSave,
  saveLabel = 'Save',
  children,
}: FormScreenProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const isDialogOpen = useIsDialogOpen();
  const [errorViews] = useState(() => new Set<View>());
  const [isSaving, setIsSaving] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const content = contentRef.current;
    if (attemptCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) => {
      const y = Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }, [attemptCount, errorViews, isMotionReduced]);

  function handleSave(): void {
    setIsSaving(true);
    void onSave().finally(() => {
      setIsSaving(false);
      setAttemptCount((count) => count + 1);
    });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={subtitle} onCancel={onCancel} />}
      actions={
        <BottomBarButton
          label={saveLabel}
          isBusy={isSaving && !isDialogOpen}
          onPress={handleSave}
        />
      }
      scrollViewRef={scrollViewRef}
      contentRef={contentRef}
    >
      <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
    </ScrollScreen>
  );
}
