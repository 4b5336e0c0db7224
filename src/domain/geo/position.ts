import type { PermissionState } from '@/domain/ports/device';

import { calculateDistanceKm, type Coordinates } from './geodesy';
import { RADIANS_PER_DEGREE } from './radians';

export interface Position extends Coordinates {
  /** Horizontal error radius; `null` when the device does not report one. */
  accuracyM: number | null;
  timestampMs: number;
}

export type LocationOffReason = 'not-requested' | 'denied' | 'blocked' | 'services-disabled';

export type LocationState =
  | { status: 'waiting' }
  | { status: 'off'; reason: LocationOffReason }
  | { status: 'failed' }
  | { status: 'available'; position: Position };

export type BearingQuality = 'good' | 'approximate' | 'too-close';

/** A position older than this may be from another town. */
export const MAX_POSITION_AGE_MS = 5 * 60_000;
/** GPS in the open is far better than this; approximate permission gives 1 km or worse. */
export const MAX_PRECISE_ACCURACY_M = 100;

/** The fixes of a stationary phone vary by a few metres. */
const GPS_JITTER_M = 5;
const UPDATE_DISTANCE_M = 50;
const UPDATE_INTERVAL_MS = 10_000;
const UPDATE_ACCURACY_RATIO = 2;
const DEFAULT_ACCURACY_M = 50;
const APPROXIMATE_BEARING_ERROR_DEG = 5;
const UNUSABLE_BEARING_ERROR_DEG = 30;

function getAccuracyM(position: Position): number {
  return position.accuracyM ?? DEFAULT_ACCURACY_M;
}

export function findLocationOffReason(
  permission: PermissionState,
  areServicesEnabled: boolean,
): LocationOffReason | null {
  if (permission === 'undetermined') return 'not-requested';
  // iOS reports the permission as refused while services are disabled, so services come first.
  if (!areServicesEnabled) return 'services-disabled';
  return permission === 'granted' ? null : permission;
}

/**
 * True after a move of more than 50 m, when the error radius halves or doubles, or after 10 s for
 * a smaller change. Never true for a change within GPS jitter.
 */
export function shouldUpdatePosition(current: Position, next: Position): boolean {
  const distanceM = calculateDistanceKm(current, next) * 1000;
  const minAccuracyM = Math.min(getAccuracyM(current), getAccuracyM(next));
  const maxAccuracyM = Math.max(getAccuracyM(current), getAccuracyM(next));
  if (distanceM <= GPS_JITTER_M && maxAccuracyM - minAccuracyM <= GPS_JITTER_M) return false;
  return (
    distanceM > UPDATE_DISTANCE_M ||
    maxAccuracyM > minAccuracyM * UPDATE_ACCURACY_RATIO ||
    // The difference is negative after the system clock is set back.
    Math.abs(next.timestampMs - current.timestampMs) >= UPDATE_INTERVAL_MS
  );
}

/** Grades the largest bearing error that the position allows: asin(error radius / distance). */
export function assessBearingQuality(position: Position, distanceKm: number): BearingQuality {
  const accuracyKm = getAccuracyM(position) / 1000;
  if (distanceKm <= accuracyKm) return 'too-close';
  const errorDeg = Math.asin(accuracyKm / distanceKm) / RADIANS_PER_DEGREE;
  if (errorDeg > UNUSABLE_BEARING_ERROR_DEG) return 'too-close';
  return errorDeg > APPROXIMATE_BEARING_ERROR_DEG ? 'approximate' : 'good';
}
