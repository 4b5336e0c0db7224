import { normaliseAngleDeg } from '@/domain/geo/angle';
import { calculateDeclinationDeg } from '@/domain/geo/declination';
import type { Coordinates } from '@/domain/geo/geodesy';

import type { SimulatorStore } from './simulator-store';

/** Returns a function that converts the simulator's true heading to what a magnetometer reads. */
export function createMagneticHeadingReader(
  simulatorStore: SimulatorStore,
  date: Date,
): () => number {
  let cachedPosition: Coordinates | null = null;
  let declinationDeg = 0;

  return () => {
    const { position, trueHeadingDeg } = simulatorStore.getState();
    // Losing the GPS fix does not change the magnetic field.
    if (position !== null && position !== cachedPosition) {
      cachedPosition = position;
      declinationDeg = calculateDeclinationDeg(position, date);
    }
    return normaliseAngleDeg(trueHeadingDeg - declinationDeg);
  };
}
