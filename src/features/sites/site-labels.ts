import { TYPE_LABELS } from './type-labels';
import type { AntennaSetup, Mounting } from '../../domain/antenna-setup';
import {
  formatCoordinates,
  formatDirection,
  formatDistance,
  formatFrequency,
  joinDetails,
} from '../../domain/format';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { describeAreaServed, describeLicencePurpose } from '../../domain/regulator-codes';
import { createSearchKey } from '../../domain/search-key';
import type { Polarisation, Transmitter } from '../../domain/site';
import type { IndexedSite } from '../../domain/site-index';
import { findSearchMatch } from '../../domain/site-search';

const MAX_SUBTITLE_FREQUENCY_COUNT = 2;

export const IN_BAND_LINK_WARNING =
  'This is a relay link to another transmitter, not a service for viewers.';

export const POLARISATION_LABELS: Record<Polarisation, string> = {
  H: 'Horizontal',
  V: 'Vertical',
  M: 'Mixed',
};

export const MOUNTING_LABELS: Record<Mounting, string> = {
  ...POLARISATION_LABELS,
  M: 'Mixed: either way works',
  both: 'Horizontal or vertical',
  unknown: 'Polarisation not listed',
};

/** "Horizontal · VHF" */
export function summariseSetup({ mounting, bands }: AntennaSetup): string {
  return joinDetails(MOUNTING_LABELS[mounting], bands.join(' + '));
}

/** The network, else the call sign, else the type. */
export function getTransmitterName(transmitter: Transmitter): string {
  return transmitter.tvNetwork ?? transmitter.callSign ?? TYPE_LABELS[transmitter.type];
}

/** "RF 12" for TV, "Block 9A" for digital radio, otherwise `null`. */
export function formatChannel({ type, channel }: Transmitter): string | null {
  if (channel === null) return null;
  return type === 'DAB' ? `Block ${channel}` : `RF ${channel}`;
}

export function describeSiteArea(site: IndexedSite): string | null {
  return site.licenceArea === null ? null : describeAreaServed(site.licenceArea);
}

/** "21.7 km north", for sentences and screen readers. */
export function describeOffset(origin: Coordinates, destination: Coordinates): string {
  const distance = formatDistance(calculateDistanceKm(origin, destination));
  return `${distance} ${formatDirection(calculateBearingDeg(origin, destination))}`;
}

/** Small masts can share even their official name, and an AM standby mast also its frequency. */
function listSmallMastDetails({ transmitters }: IndexedSite): string[] {
  if (transmitters.length > MAX_SUBTITLE_FREQUENCY_COUNT) return [];
  const frequencies = [...new Set(transmitters.map(formatFrequency))];
  const amMastHeightM = transmitters.find(({ type }) => type === 'AM')?.antennaHeightM;
  return amMastHeightM ? [...frequencies, `${amMastHeightM} m mast`] : frequencies;
}

/** Tells apart sites that share a short name. The area is left out when it repeats that name. */
export function getSiteSubtitle(site: IndexedSite): string {
  if (site.officialName === null) return formatCoordinates(site);
  const repeatsName = createSearchKey(site.licenceArea ?? '') === site.nameKey;
  const mastDetails = site.isNameShared ? listSmallMastDetails(site) : [];
  return joinDetails(...mastDetails, !repeatsName && describeSiteArea(site), site.officialName);
}

/** The subtitle of a search result, which leads with whatever matched `query`. */
export function getMatchSubtitle(site: IndexedSite, query: string): string {
  const match = findSearchMatch(site, query);
  if (match.field === 'officialName') return joinDetails(site.officialName);
  if (match.field !== 'transmitter') return getSiteSubtitle(site);
  const { tvNetwork, callSign, licencePurpose, areaServed } = match.transmitter;
  return joinDetails(
    tvNetwork,
    callSign ?? (licencePurpose && describeLicencePurpose(licencePurpose)),
    formatChannel(match.transmitter),
    formatFrequency(match.transmitter),
    areaServed && describeAreaServed(areaServed),
  );
}
