import { calculateBearingDeg, type Coordinates } from '@/domain/geo/geodesy';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';

export interface OtherTvChoice {
  recommendation: TvRecommendation;
  /** The rank among all choices, from 1. */
  number: number;
  bearingDeg: number;
}

/** The members of `recommendations` that an antenna aimed at `targetSiteId` does not receive. */
export function listOtherTvChoices(
  recommendations: readonly TvRecommendation[] | null,
  targetSiteId: string,
  origin: Coordinates | null,
): OtherTvChoice[] {
  if (recommendations === null || origin === null) return [];
  return recommendations
    .map((recommendation, index) => ({
      recommendation,
      number: index + 1,
      bearingDeg: calculateBearingDeg(origin, recommendation.site),
    }))
    .filter(({ recommendation }) => recommendation.masts.every(({ id }) => id !== targetSiteId));
}
