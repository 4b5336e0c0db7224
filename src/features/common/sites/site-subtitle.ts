import { listNetworks, TV_NETWORKS } from '@/domain/reception/tv-networks';
import type { SearchMatch } from '@/domain/search/site-search';
import { describeAreaServed, describeLicencePurpose } from '@/domain/sites/regulator-codes';
import { matchesTypeFilters, type Transmitter, type TypeFilter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { formatFrequency, formatPower, joinDetails } from '@/features/common/text/format';

import { describeSiteArea, findServiceName, formatChannel } from './site-labels';

/** About one line of a row on a 390-point phone, without the "+6". */
const MAX_SUBTITLE_LENGTH = 34;

/** The networks in display order, then the other services in the order of `transmitters`. */
function listServiceNames(transmitters: readonly Transmitter[]): string[] {
  const networks = listNetworks(transmitters);
  const otherNames = transmitters
    .filter(({ tvNetwork }) => tvNetwork === null)
    .map((transmitter) => findServiceName(transmitter) ?? formatFrequency(transmitter));
  const networkNames = networks.length === TV_NETWORKS.length ? ['All five networks'] : networks;
  return [...new Set([...networkNames, ...otherNames])];
}

/** "ABC, SBS +6": as many of `names` as fit in `maxLength` characters, and at least one. */
function abbreviateNames(names: readonly string[], maxLength: number): string {
  const shownNames = names.filter(
    (_, index) => index === 0 || names.slice(0, index + 1).join(', ').length <= maxLength,
  );
  const hiddenCount = names.length - shownNames.length;
  return shownNames.join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
}

/** "Adelaide · ABC, SBS, Ten +7". The area is that of the most powerful of `transmitters`. */
function describeServices(transmitters: readonly Transmitter[]): string {
  const transmittersByPower = [...transmitters].sort(
    (first, second) => (second.powerWatts ?? 0) - (first.powerWatts ?? 0),
  );
  const area = describeAreaServed(transmittersByPower[0]?.areaServed ?? '');
  const maxNamesLength = MAX_SUBTITLE_LENGTH - `${area} · `.length;
  return joinDetails(area, abbreviateNames(listServiceNames(transmittersByPower), maxNamesLength));
}

/** "triple j · 107.1 MHz · 100 kW" */
function describeMatchedTransmitter(transmitter: Transmitter): string {
  const { type, licencePurpose, powerWatts } = transmitter;
  const name =
    findServiceName(transmitter) ?? (licencePurpose && describeLicencePurpose(licencePurpose));
  const channel = formatChannel(transmitter);
  // A multiplex has a long, generic name, so its block identifies it.
  const identifiers = type === 'DAB' ? [channel, name] : [name, channel];
  return joinDetails(...identifiers, formatFrequency(transmitter), formatPower(powerWatts));
}

/** The transmitter that a search matched, else those that `typeFilters` select, else all. */
export function selectTransmitters(
  site: IndexedSite,
  typeFilters: readonly TypeFilter[] = [],
  match?: SearchMatch,
): readonly Transmitter[] {
  if (match?.transmitter) return [match.transmitter];
  const transmitters = site.transmitters.filter((transmitter) =>
    matchesTypeFilters(transmitter, typeFilters),
  );
  return transmitters.length > 0 ? transmitters : site.transmitters;
}

/** What a search matched, or else the area and the services that `typeFilters` select. */
export function getSiteSubtitle(
  site: IndexedSite,
  typeFilters?: readonly TypeFilter[],
  match?: SearchMatch,
): string {
  if (match?.transmitter) return describeMatchedTransmitter(match.transmitter);
  if (match?.field === 'officialName') return joinDetails(site.officialName);
  const transmitters = selectTransmitters(site, typeFilters);
  if (match?.field !== 'licenceArea') return describeServices(transmitters);
  return joinDetails(describeSiteArea(site), abbreviateNames(listServiceNames(transmitters), 0));
}
