import { normaliseAngleDeg } from '@/domain/geo/angle';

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
  /** The rotation sensor's sample, if one has arrived since the previous frame. */
  attitude: Attitude | null;
  /** The compass watch's latest magnetic heading, which is valid only with the phone flat. */
  fallbackHeadingDeg: number | null;
  declinationDeg: number;
  frameDurationMs: number;
}

export interface TrackingState {
  mode: TrackingMode;
  elapsedMs: number;
  /** The rotation sensor's latest sample, and the `elapsedMs` at which it arrived. */
  sample: { attitude: Attitude; arrivalMs: number } | null;
  /** `null` while there is no usable heading. */
  filter: HeadingFilter | null;
  /** The filter's heading, updated at most 10 times a second, for text. */
  throttledHeadingDeg: number | null;
  throttledUntilMs: number;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  mode: 'waiting',
  elapsedMs: 0,
  sample: null,
  filter: null,
  throttledHeadingDeg: null,
  throttledUntilMs: 0,
};

const ROTATION_SENSOR_TIMEOUT_MS = 500;
const COMPASS_TIMEOUT_MS = 2000;
const THROTTLE_INTERVAL_MS = 100;
/** Both platforms deliver rotation samples at a fixed rate, also while the phone is still. */
const MAX_SAMPLE_AGE_MS = 1000;
/** Samples arrive on the UI thread, so a stall of that thread must not count against the sensor. */
const MAX_FRAME_DURATION_MS = 100;

function selectMode(
  previousMode: TrackingMode,
  elapsedMs: number,
  sample: TrackingState['sample'],
  input: TrackingInput,
): TrackingMode {
  'worklet';
  if (sample !== null) {
    // The compass watch reports only changes, so its last reading may be just as stale.
    if (elapsedMs - sample.arrivalMs > MAX_SAMPLE_AGE_MS) return 'unavailable';
    const wasUsable = previousMode !== 'unusable-pose';
    return isPoseUsable(sample.attitude, input.axis, wasUsable)
      ? 'rotation-sensor'
      : 'unusable-pose';
  }
  const hasFallback = input.axis === 'forward' && input.fallbackHeadingDeg !== null;
  if (hasFallback && elapsedMs >= ROTATION_SENSOR_TIMEOUT_MS) return 'fallback-compass';
  return elapsedMs >= COMPASS_TIMEOUT_MS ? 'unavailable' : 'waiting';
}

function readMagneticHeadingDeg(
  mode: TrackingMode,
  sample: TrackingState['sample'],
  input: TrackingInput,
): number | null {
  'worklet';
  if (mode === 'rotation-sensor' && sample !== null) {
    return calculateMagneticHeadingDeg(sample.attitude, input.axis);
  }
  return mode === 'fallback-compass' ? input.fallbackHeadingDeg : null;
}

/**
 * Advances by one frame. Every frame samples the latest reading, new or not: the compass watch
 * reports only changes, so a mean over its events would stop short of the final heading.
 */
export function advanceTracking(state: TrackingState, input: TrackingInput): TrackingState {
  'worklet';
  const elapsedMs = state.elapsedMs + Math.min(input.frameDurationMs, MAX_FRAME_DURATION_MS);
  const sample = input.attitude ? { attitude: input.attitude, arrivalMs: elapsedMs } : state.sample;
  const mode = selectMode(state.mode, elapsedMs, sample, input);

  const magneticHeadingDeg = readMagneticHeadingDeg(mode, sample, input);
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
  return { mode, elapsedMs, sample, filter, throttledHeadingDeg, throttledUntilMs };
}
