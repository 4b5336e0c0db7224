import { calculateDistanceKm } from '@/domain/geo/geodesy';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';

const MAX_SUCCESSOR_DISTANCE_KM = 1;

function haveCommonTransmitter(first: IndexedSite, second: IndexedSite): boolean {
  return first.transmitters.some(({ type, frequencyValue }) =>
    second.transmitters.some(
      (transmitter) => transmitter.type === type && transmitter.frequencyValue === frequencyValue,
    ),
  );
}

/**
 * The regulator renumbers sites between editions. The successor of `removedSite` is the nearest
 * official site within 1 km that has one of its transmitters, by type and frequency.
 */
export function findSuccessorSite(
  siteIndex: SiteIndex,
  removedSite: IndexedSite,
): IndexedSite | null {
  const [nearest] = siteIndex.sites
    .filter((site) => site.source === 'official' && haveCommonTransmitter(site, removedSite))
    .map((site) => ({ site, distanceKm: calculateDistanceKm(removedSite, site) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_SUCCESSOR_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.site ?? null;
}
