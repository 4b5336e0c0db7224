import type { Coordinates } from '@/domain/geo/geodesy';
import { estimateSiteSignal } from '@/domain/reception/signal-estimate';
import type { SignalPath } from '@/domain/reception/signal-path';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';

import { useTvSurvey } from './terrain-provider';

/** `null` for AM, beyond 150 km, and without an `origin` or terrain. */
export function useSignalPath(
  site: IndexedSite,
  type: TransmitterType,
  origin: Coordinates | null,
): SignalPath | null {
  const survey = useTvSurvey(origin);
  const estimate = survey && estimateSiteSignal(site, type, survey.origin, survey.terrain);
  return estimate?.signalPath ?? null;
}
