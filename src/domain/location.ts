import type { Permission, PermissionState, Unsubscribe } from './device';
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

export interface LocationSource extends Permission {
  areServicesEnabled(): Promise<boolean>;
  /** Opens the system-wide location switch. Resolves to `false` if the platform has no link to it. */
  openServicesSettings(): Promise<boolean>;
  getLastKnownPosition(maxAgeMs: number): Promise<Position | null>;
  /** Reports every fix. `onError` ends the watch, but a watch can also go silent without it. */
  watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe;
}

export type BearingQuality = 'good' | 'approximate' | 'too-close';

/** A cached position older than this may be from another town. */
export const MAX_POSITION_AGE_MS = 5 * 60_000;
/** GPS in the open is far better than this; approximate permission gives 1 km or worse. */
export const MAX_PRECISE_ACCURACY_M = 100;

const UPDATE_DISTANCE_KM = 0.05;
const UPDATE_INTERVAL_MS = 10_000;
const UPDATE_ACCURACY_RATIO = 0.5;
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

/** True after more than 50 m, after 10 s, or when `next` more than halves the error radius. */
export function shouldUpdatePosition(current: Position, next: Position): boolean {
  return (
    calculateDistanceKm(current, next) > UPDATE_DISTANCE_KM ||
    // The difference is negative after the system clock is set back.
    Math.abs(next.timestampMs - current.timestampMs) >= UPDATE_INTERVAL_MS ||
    getAccuracyM(next) < getAccuracyM(current) * UPDATE_ACCURACY_RATIO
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
