import type { Unsubscribe } from './device';

export interface CompassReading {
  /** Valid only with the phone flat. `null` when the device cannot determine it. */
  magneticHeadingDeg: number | null;
  /** False when the platform's accuracy level allows an error of more than 25°. */
  isAccurate: boolean;
}

/** Receives `null` when the watch fails, which invalidates the previous reading. */
export type CompassListener = (reading: CompassReading | null) => void;

export interface CompassSource {
  /**
   * Reports only when the heading changes. A watch started without location permission stays
   * silent, even after permission is granted.
   */
  watchCompass(listener: CompassListener): Unsubscribe;
}
