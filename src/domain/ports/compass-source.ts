import type { Unsubscribe } from './device';

export interface CompassReading {
  /** Valid only with the phone flat. `null` when the device cannot determine it. */
  magneticHeadingDeg: number | null;
  /** False when the platform's accuracy level allows an error of more than 25°. */
  isAccurate: boolean;
}

/** Reported when the watch fails. */
export const UNRELIABLE_READING: CompassReading = { magneticHeadingDeg: null, isAccurate: false };

export type CompassListener = (reading: CompassReading) => void;

export interface CompassSource {
  /**
   * Reports only when the heading changes. A watch started without location permission stays
   * silent, even after permission is granted.
   */
  watchCompass(listener: CompassListener): Unsubscribe;
}
