import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  calculateTurnDeg,
  findAlignedBearing,
  isAlignmentCurrent,
  type SiteBearing,
} from '@/domain/heading/turn-instruction';

import { useThrottledHeadingDeg } from './heading-provider';

/**
 * The turn to `bearingDeg`, or `null` with no usable heading. The calling component renders up to
 * 10 times a second during a turn, so keep it small.
 */
export function useTurnDeg(bearingDeg: number): number | null {
  const throttledHeadingDeg = useThrottledHeadingDeg();
  const [turnDeg, setTurnDeg] = useState<number | null>(null);

  // The reaction also runs when `bearingDeg` changes, so a new target needs no movement.
  useAnimatedReaction(
    () => {
      const headingDeg = throttledHeadingDeg.get();
      return headingDeg === null ? null : calculateTurnDeg(headingDeg, bearingDeg);
    },
    (nextTurnDeg, previousTurnDeg) => {
      if (nextTurnDeg !== previousTurnDeg) scheduleOnRN(setTurnDeg, nextTurnDeg);
    },
  );

  return turnDeg;
}

/** The id of the first of `siteBearings` that the phone points at. Renders only when it changes. */
export function useAlignedSiteId(siteBearings: readonly SiteBearing[]): string | null {
  const throttledHeadingDeg = useThrottledHeadingDeg();
  const [alignment, setAlignment] = useState<SiteBearing | null>(null);
  // After a change of position, this render precedes the reaction to the new `siteBearings`.
  const siteId = alignment && isAlignmentCurrent(alignment, siteBearings) ? alignment.siteId : null;

  useAnimatedReaction(
    () => findAlignedBearing(throttledHeadingDeg.get(), siteBearings, siteId),
    (nextAlignment) => {
      const isSameSite = nextAlignment?.siteId === alignment?.siteId;
      const isSameBearing = nextAlignment?.bearingDeg === alignment?.bearingDeg;
      if (!isSameSite || !isSameBearing) scheduleOnRN(setAlignment, nextAlignment);
    },
  );

  return siteId;
}
