import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { HeadingTracker } from './heading-tracker';
import type { HeadingAxis } from '../../domain/attitude';
import type { TrackingMode } from '../../domain/heading-tracking';
import { useIsScreenActive } from '../dependencies/use-is-screen-active';
import { useRequiredContext } from '../dependencies/use-required-context';

export interface CompassStatus {
  availability: 'waiting' | 'available' | 'unavailable';
  /** False while the phone is held so that the provider's axis has no reliable heading. */
  isPoseUsable: boolean;
  needsCalibration: boolean;
  /** True on a phone with no rotation sensor, whose heading is correct only while it is flat. */
  requiresFlatPose: boolean;
}

interface HeadingContextValue {
  headingDeg: SharedValue<number>;
  throttledHeadingDeg: SharedValue<number | null>;
  status: CompassStatus;
}

const HeadingContext = createContext<HeadingContextValue | null>(null);

/** Supplies one screen with the heading. The sensors run only while that screen is active. */
export function HeadingProvider({
  axis,
  children,
}: PropsWithChildren<{ axis: HeadingAxis }>): ReactElement {
  const isScreenActive = useIsScreenActive();
  const headingDeg = useSharedValue(0);
  const throttledHeadingDeg = useSharedValue<number | null>(null);
  const [mode, setMode] = useState<TrackingMode>('waiting');
  const [needsCalibration, setNeedsCalibration] = useState(false);

  const value = useMemo<HeadingContextValue>(
    () => ({
      headingDeg,
      throttledHeadingDeg,
      status: {
        availability: mode === 'waiting' || mode === 'unavailable' ? mode : 'available',
        isPoseUsable: mode !== 'unusable-pose',
        needsCalibration,
        requiresFlatPose: mode === 'fallback-compass',
      },
    }),
    [headingDeg, throttledHeadingDeg, mode, needsCalibration],
  );

  return (
    <HeadingContext value={value}>
      {isScreenActive && (
        <HeadingTracker
          axis={axis}
          headingDeg={headingDeg}
          throttledHeadingDeg={throttledHeadingDeg}
          onModeChange={setMode}
          onCalibrationChange={setNeedsCalibration}
        />
      )}
      {children}
    </HeadingContext>
  );
}

function useHeadingContext(): HeadingContextValue {
  return useRequiredContext(HeadingContext, 'HeadingProvider');
}

/**
 * The smoothed heading: from true north with a position, otherwise from magnetic north. It is not
 * wrapped into [0, 360), holds its value in an unusable pose, and is 0 with no compass.
 */
export function useHeadingDeg(): SharedValue<number> {
  return useHeadingContext().headingDeg;
}

/** The same heading at no more than 10 Hz, or `null` while there is no usable heading. */
export function useThrottledHeadingDeg(): SharedValue<number | null> {
  return useHeadingContext().throttledHeadingDeg;
}

export function useCompassStatus(): CompassStatus {
  return useHeadingContext().status;
}
