import type { Coordinates } from '@/domain/geo/geodesy';
import { listStationChoices, type StationChoice } from '@/domain/reception/station-choices';
import type { Transmitter } from '@/domain/sites/site';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

import { useTvSurvey } from './terrain-provider';

/** Best first. `null` without an `origin`, and while the terrain loads. */
export function useStationChoices(
  transmitters: readonly Transmitter[],
  origin: Coordinates | null,
): StationChoice[] | null {
  const siteIndex = useSiteIndex();
  const survey = useTvSurvey(origin);
  return survey && listStationChoices(siteIndex, transmitters, survey.origin, survey.terrain);
}
