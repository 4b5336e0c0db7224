import { calculateAngleDifferenceDeg, normaliseAngleDeg } from '@/domain/geo/angle';
import { type CompassSource, UNRELIABLE_READING } from '@/domain/ports/compass-source';

import { createMagneticHeadingReader } from './simulated-magnetometer';
import type { SimulatorStore } from './simulator-store';

const READING_INTERVAL_MS = 200;
const MIN_HEADING_CHANGE_DEG = 2;

/**
 * Modelled on Android's heading watch: 5 Hz and only after a change, inaccurate on its first
 * reading, reversed past upright, and silent if it started without location permission.
 */
export function createSimulatedCompassSource(simulatorStore: SimulatorStore): CompassSource {
  return {
    watchCompass(listener) {
      const hadPermission = simulatorStore.getState().locationPermission === 'granted';
      const readMagneticHeadingDeg = createMagneticHeadingReader(simulatorStore, new Date());
      let previous: { magneticHeadingDeg: number; isAccurate: boolean } | null = null;

      const timer = setInterval(() => {
        const { compass, pitchDeg } = simulatorStore.getState();
        if (!hadPermission || compass === 'stalled') return;
        if (compass === 'absent') {
          // Removing the compass from a running simulator is reported as a failed watch.
          if (previous !== null) listener(UNRELIABLE_READING);
          previous = null;
          return;
        }

        const reversalDeg = pitchDeg > 90 ? 180 : 0;
        const magneticHeadingDeg = normaliseAngleDeg(readMagneticHeadingDeg() + reversalDeg);
        const isAccurate = previous !== null && compass === 'accurate';
        if (previous?.isAccurate === isAccurate) {
          const changeDeg = calculateAngleDifferenceDeg(
            previous.magneticHeadingDeg,
            magneticHeadingDeg,
          );
          if (Math.abs(changeDeg) <= MIN_HEADING_CHANGE_DEG) return;
        }
        previous = { magneticHeadingDeg, isAccurate };
        listener(previous);
      }, READING_INTERVAL_MS);

      return () => clearInterval(timer);
    },
  };
}
