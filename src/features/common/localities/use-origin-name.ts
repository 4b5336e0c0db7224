import { useDeferredValue } from 'react';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { findNearestLocality } from '@/domain/search/locality';

import { loadLocalityTable } from './bundled-localities';

/** The name of a chosen `origin`, or the locality of the phone's position if one is within 50 km. */
export function useOriginName(origin: Origin | null): string | null {
  // The locality table loads in a deferred render, after the first list of sites is on screen.
  const canLoadLocalities = useDeferredValue(origin !== null, false);
  if (isChosenOrigin(origin)) return origin.name;
  if (origin === null || !canLoadLocalities) return null;
  return findNearestLocality(loadLocalityTable(), origin)?.name ?? null;
}
