import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import type { ChosenOrigin } from '@/domain/geo/origin';
import type { SiteIndex } from '@/domain/sites/site-index';

import type { Terrain } from './terrain';
import { surveyTvSites, type TvSurvey } from './tv-recommendation';

const RECOMPUTE_DISTANCE_KM = 0.1;

export interface TvSurveyCache {
  /** The last survey for the same kind of origin if it is within 100 m of `origin`, or a new one. */
  getSurvey: (origin: Coordinates | ChosenOrigin) => TvSurvey;
}

/** Gives every caller the same survey, which GPS noise does not change. */
export function createTvSurveyCache(siteIndex: SiteIndex, terrain: Terrain | null): TvSurveyCache {
  const surveys: { position?: TvSurvey; chosen?: TvSurvey } = {};
  return {
    getSurvey(origin) {
      const originKind = 'name' in origin ? 'chosen' : 'position';
      const lastSurvey = surveys[originKind];
      if (lastSurvey && calculateDistanceKm(lastSurvey.origin, origin) < RECOMPUTE_DISTANCE_KM) {
        return lastSurvey;
      }
      surveys[originKind] = surveyTvSites(siteIndex, origin, terrain);
      return surveys[originKind];
    },
  };
}
