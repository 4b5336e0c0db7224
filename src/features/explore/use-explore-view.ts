import { useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useThrottledHeadingDeg } from '@/features/common/heading/heading-provider';

import type { LabelPlacement } from './layout/explore-layout';
import { isSameView, selectView, type ExploreView } from './layout/explore-view';

/**
 * The labels and counts for the current heading, or `null` before the first one. The calling
 * component renders only when they change, at most 10 times a second.
 */
export function useExploreView(layout: readonly LabelPlacement[]): ExploreView | null {
  const throttledHeadingDeg = useThrottledHeadingDeg();
  const [viewHeadingDeg, setViewHeadingDeg] = useState<number | null>(null);

  const updateView = useCallback(
    (headingDeg: number) => {
      if (viewHeadingDeg === null || !isSameView(layout, viewHeadingDeg, headingDeg)) {
        setViewHeadingDeg(headingDeg);
      }
    },
    [layout, viewHeadingDeg],
  );

  // The reaction also runs when `updateView` changes, so a new layout needs no movement.
  useAnimatedReaction(
    () => throttledHeadingDeg.get(),
    (headingDeg) => {
      if (headingDeg !== null) scheduleOnRN(updateView, headingDeg);
    },
  );

  return viewHeadingDeg === null ? null : selectView(layout, viewHeadingDeg);
}
