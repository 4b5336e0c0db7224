import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useState,
} from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { HeadingAxis } from '@/domain/heading/attitude';
import type { TrackingMode } from '@/domain/heading/heading-tracking';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';
import { useRequiredContext } from '@/features/common/dependencies/use-required-context';

import { HeadingTracker } from './heading-tracker';
import type { CompassAccuracy } from './use-compass-watch';

export interface CompassStatus {
  availability: 'waiting' | 'available' | 'unavailable';
  /** False while the phone is held so that the provider's axis has no reliable heading. */
  isPoseUsable: boolean;
  /** True for at most 2 s, until `needsCalibration` is decided. */
  isAccuracyPending: boolean;
  needsCalibration: boolean;
  /** True on a phone with no rotation sensor, whose heading is correct only while it is flat. */
  requiresFlatPose: boolean;
}

interface HeadingContextValue {
  headingDeg: SharedValue<number>;
  throttledHeadingDeg: SharedValue<number | null>;
}

const HeadingContext = createContext<HeadingContextValue | null>(null);
const CompassStatusContext = createContext<CompassStatus | null>(null);

/** Supplies one screen with the heading. The sensors run only while that screen is active. */
export function HeadingProvider({
  axis,
  children,
}: PropsWithChildren<{ axis: HeadingAxis }>): ReactElement {
  const isScreenActive = useIsScreenActive();
  const headingDeg = useSharedValue(0);
  const throttledHeadingDeg = useSharedValue<number | null>(null);
  const [mode, setMode] = useState<TrackingMode>('waiting');
  const [accuracy, setAccuracy] = useState<CompassAccuracy>('pending');
  const status: CompassStatus = {
    availability: mode === 'waiting' || mode === 'unavailable' ? mode : 'available',
    isPoseUsable: mode !== 'unusable-pose',
    isAccuracyPending: accuracy === 'pending',
    needsCalibration: accuracy === 'poor',
    requiresFlatPose: mode === 'fallback-compass',
  };

  return (
    <HeadingContext value={{ headingDeg, throttledHeadingDeg }}>
      {isScreenActive && (
        <HeadingTracker
          axis={axis}
          headingDeg={headingDeg}
          throttledHeadingDeg={throttledHeadingDeg}
          onModeChange={setMode}
          onAccuracyChange={setAccuracy}
        />
      )}
      <CompassStatusContext value={status}>{children}</CompassStatusContext>
    </HeadingContext>
  );
}

function useHeadingContext(): HeadingContextValue {
  return useRequiredContext(HeadingContext, 'HeadingProvider');
}

/** Makes `useHeadingDeg` return `headingDeg` inside `children`. With `null` it has no effect. */
export function FixedHeadingProvider({
  headingDeg,
  children,
}: PropsWithChildren<{ headingDeg: number | null }>): ReactElement {
  const context = useHeadingContext();
  const fixedHeadingDeg = useSharedValue(headingDeg ?? 0);
  useLayoutEffect(() => fixedHeadingDeg.set(headingDeg ?? 0), [fixedHeadingDeg, headingDeg]);
  const value = headingDeg === null ? context : { ...context, headingDeg: fixedHeadingDeg };
  return <HeadingContext value={value}>{children}</HeadingContext>;
}

/**
 * The smoothed heading: from true north with an origin, otherwise from magnetic north. It is not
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
  return useRequiredContext(CompassStatusContext, 'HeadingProvider');
}
