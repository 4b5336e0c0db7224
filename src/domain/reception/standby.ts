import { KM_PER_DEGREE_OF_LATITUDE } from '@/domain/geo/geodesy';
import type { Transmitter } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';

/** A standby covers the same area as its main transmitter, so it is within 50 km. */
const MAX_LATITUDE_DIFFERENCE_DEG = 50 / KM_PER_DEGREE_OF_LATITUDE;
const MIN_MAIN_POWER_RATIO = 10;

function isNamedStandby(site: IndexedSite): boolean {
  return /standby/i.test(site.officialName ?? '');
}

function isSameService(first: Transmitter, second: Transmitter): boolean {
  return first.frequencyValue === second.frequencyValue && first.areaServed === second.areaServed;
}

/** An AM mast is itself the antenna. A smaller digital transmitter is a repeater, and is on air. */
function isLargerInstallation(first: Transmitter, second: Transmitter): boolean {
  if (first.type === 'AM') return (first.antennaHeightM ?? 0) > (second.antennaHeightM ?? Infinity);
  const powerRatio = (first.powerWatts ?? 0) / (second.powerWatts ?? Infinity);
  return first.type === 'FM' && powerRatio >= MIN_MAIN_POWER_RATIO;
}

/**
 * Whether `transmitter` is on air only while its main transmitter is off. The data has no such
 * flag: its licence, frequency and area are also at a site that is larger or not named "Standby".
 */
export function isStandbyTransmitter(siteIndex: SiteIndex, transmitter: Transmitter): boolean {
  const site = siteIndex.siteById.get(transmitter.siteId);
  if (site?.source !== 'official' || transmitter.licenceNumber === null) return false;
  const licenceTransmitters = siteIndex.transmittersByLicenceNumber.get(transmitter.licenceNumber);
  return (licenceTransmitters ?? []).some((other) => {
    const otherSite = siteIndex.siteById.get(other.siteId);
    return (
      otherSite?.source === 'official' &&
      otherSite !== site &&
      Math.abs(otherSite.latitude - site.latitude) <= MAX_LATITUDE_DIFFERENCE_DEG &&
      isSameService(other, transmitter) &&
      !isNamedStandby(otherSite) &&
      (isNamedStandby(site) || isLargerInstallation(other, transmitter))
    );
  });
}

/** Whether every transmitter of `site` is a standby. */
export function isStandbySite(siteIndex: SiteIndex, site: IndexedSite): boolean {
  return (
    site.transmitters.length > 0 &&
    site.transmitters.every((transmitter) => isStandbyTransmitter(siteIndex, transmitter))
  );
}
