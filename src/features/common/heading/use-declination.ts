import { useMemo } from 'react';

import { calculateDeclinationDeg } from '@/domain/geo/declination';
import type { Coordinates } from '@/domain/geo/geodesy';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';

/** In Australia, declination differs by less than 0.03° from that of the nearest grid point. */
const GRID_STEP_DEG = 0.02;

function roundToGrid(angleDeg: number): number {
  return Math.round(angleDeg / GRID_STEP_DEG) * GRID_STEP_DEG;
}

/** The magnetic declination at `origin`, or 0 without one. Recomputed about every 2 km. */
export function useDeclinationDeg(origin: Coordinates | null): number {
  const { clock } = useDependencies();
  const latitude = origin && roundToGrid(origin.latitude);
  const longitude = origin && roundToGrid(origin.longitude);
  return useMemo(() => {
    if (latitude === null || longitude === null) return 0;
    return calculateDeclinationDeg({ latitude, longitude }, clock.getCurrentDate());
  }, [clock, latitude, longitude]);
}
