import type { Coordinates } from '@/domain/geo/geodesy';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';

import { useTvSurvey } from './terrain-provider';

/** `null` without an `origin`, and while the terrain loads. */
export function useTvRecommendations(origin: Coordinates | null): TvRecommendation[] | null {
  return useTvSurvey(origin)?.recommendations ?? null;
}
