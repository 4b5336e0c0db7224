import { type ReactElement, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Attitude, HeadingAxis } from '@/domain/heading/attitude';
import {
  advanceTracking,
  INITIAL_TRACKING_STATE,
  type TrackingMode,
} from '@/domain/heading/heading-tracking';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useAimingOrigin } from '@/features/common/location/location-provider';

import { useCompassWatch, type CompassAccuracy } from './use-compass-watch';
import { useDeclinationDeg } from './use-declination';

interface HeadingTrackerProps {
  axis: HeadingAxis;
  headingDeg: SharedValue<number>;
  throttledHeadingDeg: SharedValue<number | null>;
  onModeChange: (mode: TrackingMode) => void;
  onAccuracyChange: (accuracy: CompassAccuracy) => void;
}

/** Runs the sensors and the frame callback while mounted, and writes to its shared value props. */
export function HeadingTracker({
  axis,
  headingDeg,
  throttledHeadingDeg,
  onModeChange,
  onAccuracyChange,
}: HeadingTrackerProps): ReactElement {
  const { HeadingSensor } = useDependencies();
  const declinationDeg = useDeclinationDeg(useAimingOrigin());
  const fallbackHeadingDeg = useCompassWatch(onAccuracyChange);
  const attitude = useSharedValue<Attitude | null>(null);
  const trackingState = useSharedValue(INITIAL_TRACKING_STATE);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const previousState = trackingState.get();
    const state = advanceTracking(previousState, {
      axis,
      attitude: attitude.get(),
      fallbackHeadingDeg: fallbackHeadingDeg.get(),
      declinationDeg,
      frameDurationMs: timeSincePreviousFrame ?? 0,
    });
    trackingState.set(state);
    // Each sample is consumed once, so the next frame can tell whether another has arrived.
    attitude.set(null);
    throttledHeadingDeg.set(state.throttledHeadingDeg);
    // `headingDeg` and the mode persist while the sensors restart, so the dial does not flicker.
    if (state.mode === 'waiting') return;

    // Setting a shared value to the number that it already holds notifies no listener.
    if (state.filter !== null) headingDeg.set(state.filter.headingDeg);
    if (state.mode === 'unavailable') headingDeg.set(0);
    if (state.mode !== previousState.mode) scheduleOnRN(onModeChange, state.mode);
  });

  // The cleanup discards the heading when the sensors stop, and when a new origin moves true north.
  const roundedDeclinationDeg = Math.round(declinationDeg);
  useEffect(
    () => () => {
      trackingState.set(INITIAL_TRACKING_STATE);
      throttledHeadingDeg.set(null);
    },
    [roundedDeclinationDeg, throttledHeadingDeg, trackingState],
  );

  return <HeadingSensor attitude={attitude} />;
}
