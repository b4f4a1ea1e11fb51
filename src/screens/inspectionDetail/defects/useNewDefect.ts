import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import type { Defect } from '../../../domain/defects/defect';
import { durations } from '../../../theme';

const SLIDE_DISTANCE = 48;

interface NewDefect {
  id: string | undefined;
  /** Slides the row in once. An `entering` animation would play again in each recycled cell. */
  rowStyle: AnimatedStyle<ViewStyle>;
}

/** Scrolls to the defect that an editor has appended to `defects`, once that editor has closed. */
export function useNewDefect(
  defects: readonly Defect[],
  listRef: RefObject<FlashListRef<Defect> | null>,
): NewDefect {
  const [newDefect, setNewDefect] = useState<Defect | null>(null);
  const previousCountRef = useRef(defects.length);
  const progress = useSharedValue(1);
  const rowStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: SLIDE_DISTANCE * (1 - progress.get()) }],
  }));

  useFocusEffect(
    useCallback(() => {
      const appendedDefect = defects[previousCountRef.current];
      previousCountRef.current = defects.length;
      if (appendedDefect) setNewDefect(appendedDefect);
    }, [defects]),
  );

  useEffect(() => {
    if (!newDefect) return;
    // The list takes several layout passes to place the row.
    requestAnimationFrame(() =>
      listRef.current?.scrollToItem({ item: newDefect, viewPosition: 1 }),
    );
    progress.set(0);
    // The delay lets the editor slide away first.
    progress.set(withDelay(durations.medium, withTiming(1, { duration: durations.medium })));
  }, [newDefect, listRef, progress]);

  return { id: newDefect?.id, rowStyle };
}
