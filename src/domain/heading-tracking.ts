import { normaliseAngleDeg } from './angle';
import {
  type Attitude,
  calculateMagneticHeadingDeg,
  type HeadingAxis,
  isPoseUsable,
} from './attitude';
import { advanceHeadingFilter, type HeadingFilter } from './heading-filter';

/** The source of the heading, or the reason why there is none. */
export type TrackingMode =
  'waiting' | 'rotation-sensor' | 'unusable-pose' | 'fallback-compass' | 'unavailable';

export interface TrackingInput {
  axis: HeadingAxis;
  /** The rotation sensor's latest sample. */
  attitude: Attitude | null;
  /** The compass watch's latest magnetic heading, which is valid only with the phone flat. */
  fallbackHeadingDeg: number | null;
  declinationDeg: number;
  frameDurationMs: number;
}

export interface TrackingState {
  mode: TrackingMode;
  elapsedMs: number;
  /** `null` while there is no usable heading. */
  filter: HeadingFilter | null;
  /** The filter's heading, updated at most 10 times a second, for text. */
  throttledHeadingDeg: number | null;
  throttledUntilMs: number;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  mode: 'waiting',
  elapsedMs: 0,
  filter: null,
  throttledHeadingDeg: null,
  throttledUntilMs: 0,
};

const ROTATION_SENSOR_TIMEOUT_MS = 500;
const COMPASS_TIMEOUT_MS = 2000;
const THROTTLE_INTERVAL_MS = 100;

function selectMode(
  previousMode: TrackingMode,
  elapsedMs: number,
  input: TrackingInput,
): TrackingMode {
  'worklet';
  if (input.attitude !== null) {
    const wasUsable = previousMode !== 'unusable-pose';
    return isPoseUsable(input.attitude, input.axis, wasUsable)
      ? 'rotation-sensor'
      : 'unusable-pose';
  }
  const hasFallback = input.axis === 'forward' && input.fallbackHeadingDeg !== null;
  if (hasFallback && elapsedMs >= ROTATION_SENSOR_TIMEOUT_MS) return 'fallback-compass';
  return elapsedMs >= COMPASS_TIMEOUT_MS ? 'unavailable' : 'waiting';
}

function readMagneticHeadingDeg(mode: TrackingMode, input: TrackingInput): number | null {
  'worklet';
  if (mode === 'rotation-sensor' && input.attitude !== null) {
    return calculateMagneticHeadingDeg(input.attitude, input.axis);
  }
  return mode === 'fallback-compass' ? input.fallbackHeadingDeg : null;
}

/**
 * Advances by one frame. Every frame samples the latest reading, new or not: the compass watch
 * reports only changes, so a mean over its events would stop short of the final heading.
 */
export function advanceTracking(state: TrackingState, input: TrackingInput): TrackingState {
  'worklet';
  const elapsedMs = state.elapsedMs + input.frameDurationMs;
  const mode = selectMode(state.mode, elapsedMs, input);

  const magneticHeadingDeg = readMagneticHeadingDeg(mode, input);
  let filter: HeadingFilter | null = null;
  if (magneticHeadingDeg !== null) {
    const sampleDeg = normaliseAngleDeg(magneticHeadingDeg + input.declinationDeg);
    filter = advanceHeadingFilter(state.filter, sampleDeg, input.frameDurationMs);
  }

  const headingDeg = filter === null ? null : filter.headingDeg;
  let { throttledHeadingDeg, throttledUntilMs } = state;
  if (headingDeg !== throttledHeadingDeg && elapsedMs >= throttledUntilMs) {
    throttledHeadingDeg = headingDeg;
    throttledUntilMs = elapsedMs + THROTTLE_INTERVAL_MS;
  }
  return { mode, elapsedMs, filter, throttledHeadingDeg, throttledUntilMs };
}
