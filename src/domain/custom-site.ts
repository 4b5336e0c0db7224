import { formatCoordinateTexts } from './coordinate-input';
import type { Axis } from './degrees-input';
import { getFrequencyUnit } from './frequency-bands';
import type { Coordinates } from './geodesy';
import type { Site, Transmitter, TransmitterType } from './site';
import type {
  SiteFormInput,
  SiteFormOutput,
  TransmitterFormInput,
  TransmitterFormOutput,
} from './site-form';
import type { IndexedSite } from './site-index';
import { formatExactDecimal } from './text-input';

export function createBlankTransmitterInput(type: TransmitterType = 'DTV'): TransmitterFormInput {
  return {
    transmitterId: null,
    type,
    frequency: '',
    polarisation: null,
    callSign: '',
    power: '',
    notes: '',
  };
}

export function isTransmitterInputBlank(input: TransmitterFormInput): boolean {
  const { frequency, polarisation, callSign, power, notes } = input;
  return ![frequency, polarisation, callSign, power, notes].some(Boolean);
}

export function createNewSiteInput(coordinates: Coordinates | null): SiteFormInput {
  return {
    name: '',
    ...(coordinates ? formatCoordinateTexts(coordinates) : { latitude: '', longitude: '' }),
    transmitters: [createBlankTransmitterInput()],
  };
}

export function createSiteInput(site: Site, transmitters: readonly Transmitter[]): SiteFormInput {
  return {
    name: site.name,
    ...formatCoordinateTexts(site),
    transmitters: transmitters.map((transmitter) => ({
      transmitterId: transmitter.id,
      type: transmitter.type,
      frequency: formatExactDecimal(transmitter.frequencyValue),
      polarisation: transmitter.polarisation,
      callSign: transmitter.callSign ?? '',
      power: transmitter.powerWatts === null ? '' : formatExactDecimal(transmitter.powerWatts),
      notes: transmitter.notes ?? '',
    })),
  };
}

function buildTransmitter(
  output: TransmitterFormOutput,
  siteId: string,
  createUuid: () => string,
): Transmitter {
  return {
    id: output.transmitterId ?? `custom-${createUuid()}`,
    siteId,
    type: output.type,
    frequencyValue: output.frequency,
    frequencyUnit: getFrequencyUnit(output.type),
    polarisation: output.polarisation,
    callSign: output.callSign,
    powerWatts: output.power,
    notes: output.notes,
    temporary: false,
    channel: null,
    antennaHeightM: null,
    pattern: null,
    azimuthDeg: null,
    licenceArea: null,
    status: null,
    licenceNumber: null,
    areaServed: null,
    licencePurpose: null,
    tvNetwork: null,
    hoursOfOperation: null,
    startDate: null,
    expiryDate: null,
  };
}

/** The form shows a stored coordinate rounded. Unless the user changes it, every digit is kept. */
function resolveCoordinate(axis: Axis, output: SiteFormOutput, storedSite?: Site): number {
  const isUnchanged =
    storedSite && Number(formatCoordinateTexts(storedSite)[axis]) === output[axis];
  return isUnchanged ? storedSite[axis] : output[axis];
}

function hasSameFields(storedSite: IndexedSite, site: Site, transmitters: Transmitter[]): boolean {
  const storedInput = createSiteInput(storedSite, storedSite.transmitters);
  return JSON.stringify(storedInput) === JSON.stringify(createSiteInput(site, transmitters));
}

interface BuildOptions {
  /** The site being edited, which keeps its `id` and `createdAt`. */
  storedSite?: IndexedSite;
  currentDate: Date;
  createUuid: () => string;
}

export function buildCustomSite(
  output: SiteFormOutput,
  { storedSite, currentDate, createUuid }: BuildOptions,
): { site: Site; transmitters: Transmitter[] } {
  const site: Site = {
    id: storedSite?.id ?? `custom-${createUuid()}`,
    source: 'custom',
    name: output.name,
    officialName: null,
    latitude: resolveCoordinate('latitude', output, storedSite),
    longitude: resolveCoordinate('longitude', output, storedSite),
    licenceArea: null,
    state: null,
    createdAt: storedSite?.createdAt ?? currentDate.toISOString(),
    updatedAt: currentDate.toISOString(),
  };
  const transmitters = output.transmitters.map((transmitter) =>
    buildTransmitter(transmitter, site.id, createUuid),
  );
  if (storedSite && hasSameFields(storedSite, site, transmitters)) {
    site.updatedAt = storedSite.updatedAt;
  }
  return { site, transmitters };
}
