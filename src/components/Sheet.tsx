import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface SheetProps {
  isOpen: boolean;
  /** Called after the sheet has slid down, whatever started the slide. */
  onClose: () => void;
  title: string;
  message?: string;
}

export interface SheetHandle {
  /** `onClosed` runs after `onClose`, because an open sheet would cover a camera or share sheet on iOS. */
  slideDown: (onClosed?: () => void) => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

// The library's own background and handle are announced as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** Mounted only while open, so the library is never asked to dismiss a closed sheet. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  ref,
  children,
}: SheetProps & { ref?: Ref<SheetHandle>; children: ReactNode }): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const onClosedRef = useRef<() => void>(undefined);

  // Unlike `close`, `forceClose` cannot be interrupted by a second touch. The default spring
  // settles slowly on iOS, and the overlay blocks touches until it has.
  const slideDown = (): void => sheetRef.current?.forceClose({ duration: durations.short });

  useImperativeHandle(ref, () => ({
    slideDown(onClosed) {
      onClosedRef.current ??= onClosed;
      slideDown();
    },
  }));

  function handleClose(): void {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    onClose();
    onClosed?.();
  }

  if (!isOpen) return null;
  return (
    <Overlay label={title} onRequestClose={slideDown}>
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={top + spacing.xl}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={handleClose}
        style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
            <View>
              <View style={styles.titleRow}>
                <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" tone="secondary" onPress={slideDown} />
              </View>
              {message ? <AppText tone="secondary">{message}</AppText> : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: { width: 40, height: 4, borderRadius: radius.full },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
});
