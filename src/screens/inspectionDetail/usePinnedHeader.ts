import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { VERDICT_STRIP_HEIGHT } from './VerdictStrip';

/** The scroll offset at which the verdict's name leaves the screen. */
const VERDICT_OFFSET = 32;
/** Absorbs the rounding of a scroll to `tabsOffset`, which must not pin the tabs. */
const OFFSET_TOLERANCE = 1;

interface PinnedHeader {
  isVerdictPinned: boolean;
  areTabsPinned: boolean;
  /** The scroll offset at which the tabs are directly below the pinned verdict. */
  tabsOffset: number;
  tabsHeight: number;
  onSummaryLayout: (event: LayoutChangeEvent) => void;
  onTabsLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** FlashList's `stickyHeaderIndices` would give a screen reader two sets of tabs. */
export function usePinnedHeader(): PinnedHeader {
  const [tabsOffset, setTabsOffset] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const [isVerdictPinned, setIsVerdictPinned] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const scrollOffsetRef = useRef(0);

  function updatePinning(currentTabsOffset: number): void {
    setIsVerdictPinned(scrollOffsetRef.current > VERDICT_OFFSET);
    setAreTabsPinned(scrollOffsetRef.current > currentTabsOffset + OFFSET_TOLERANCE);
  }

  return {
    isVerdictPinned,
    areTabsPinned,
    tabsOffset,
    tabsHeight,
    onSummaryLayout({ nativeEvent: { layout } }) {
      // A covered screen can measure zero.
      if (layout.height === 0) return;
      const newTabsOffset = layout.height - VERDICT_STRIP_HEIGHT;
      setTabsOffset(newTabsOffset);
      updatePinning(newTabsOffset);
    },
    onTabsLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setTabsHeight(layout.height),
    onScroll({ nativeEvent: { contentOffset } }) {
      scrollOffsetRef.current = contentOffset.y;
      updatePinning(tabsOffset);
    },
  };
}
