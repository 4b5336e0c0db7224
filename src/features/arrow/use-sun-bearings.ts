import { useSyncExternalStore } from 'react';

import type { Coordinates } from '@/domain/geo/geodesy';
import { calculateSunBearings, type SunBearings } from '@/domain/geo/sun';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';

const CLOCK_POLL_INTERVAL_MS = 2000;
const MS_PER_MINUTE = 60_000;

/** The sun at `origin`, updated each minute while the screen is active. */
export function useSunBearings(origin: Coordinates | null): SunBearings {
  const { clock } = useDependencies();
  const isScreenActive = useIsScreenActive();

  function subscribeToClock(onChange: () => void): () => void {
    const timer = isScreenActive ? setInterval(onChange, CLOCK_POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }

  const epochMinute = useSyncExternalStore(subscribeToClock, () =>
    Math.round(clock.getCurrentDate().getTime() / MS_PER_MINUTE),
  );
  if (origin === null) return { sunBearingDeg: null, shadowBearingDeg: null };
  return calculateSunBearings(origin, new Date(epochMinute * MS_PER_MINUTE));
}
