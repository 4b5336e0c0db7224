import type { ReactElement } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCompassWatch } from './use-compass-watch';
import { useDeclinationDeg } from './use-declination';
import type { Attitude, HeadingAxis } from '../../domain/attitude';
import {
  advanceTracking,
  INITIAL_TRACKING_STATE,
  type TrackingMode,
} from '../../domain/heading-tracking';
import { useDependencies } from '../dependencies/dependencies-context';

interface HeadingTrackerProps {
  axis: HeadingAxis;
  headingDeg: SharedValue<number>;
  throttledHeadingDeg: SharedValue<number | null>;
  onModeChange: (mode: TrackingMode) => void;
  onCalibrationChange: (needsCalibration: boolean) => void;
}

/** Runs the sensors and the frame callback while mounted, and writes to its shared value props. */
export function HeadingTracker({
  axis,
  headingDeg,
  throttledHeadingDeg,
  onModeChange,
  onCalibrationChange,
}: HeadingTrackerProps): ReactElement {
  const { HeadingSensor } = useDependencies();
  const declinationDeg = useDeclinationDeg() ?? 0;
  const fallbackHeadingDeg = useCompassWatch(onCalibrationChange);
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
    // The outputs keep their values while the sensors restart, so a refocused screen does not flicker.
    if (state.mode === 'waiting') return;

    // Setting a shared value to the number that it already holds notifies no listener.
    if (state.filter !== null) headingDeg.set(state.filter.headingDeg);
    if (state.mode === 'unavailable') headingDeg.set(0);
    throttledHeadingDeg.set(state.throttledHeadingDeg);
    if (state.mode !== previousState.mode) scheduleOnRN(onModeChange, state.mode);
  });

  return <HeadingSensor attitude={attitude} />;
}
