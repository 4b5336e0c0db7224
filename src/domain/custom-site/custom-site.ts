import type { Coordinates } from '@/domain/geo/geodesy';
import { findChannel, getFrequencyUnit } from '@/domain/sites/frequency-bands';
import type { Site, Transmitter, TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';

import { formatCoordinateTexts } from './coordinate-input';
import { formatExactDecimal } from './decimal-text';
import type { Axis } from './degrees-input';
import { createPowerInput } from './power-input';
import type {
  SiteFormInput,
  SiteFormOutput,
  TransmitterFormInput,
  TransmitterFormOutput,
} from './site-form';

export function createBlankTransmitterInput(type: TransmitterType = 'DTV'): TransmitterFormInput {
  return {
    transmitterId: null,
    type,
    frequency: '',
    polarisation: null,
    callSign: '',
    power: createPowerInput(null),
    notes: '',
  };
}

export function isTransmitterInputBlank(input: TransmitterFormInput): boolean {
  const { frequency, polarisation, callSign, power, notes } = input;
  return ![frequency, polarisation, callSign, power.text, notes].some(Boolean);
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
      power: createPowerInput(transmitter.powerWatts),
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
    channel: findChannel(output.type, output.frequency),
    polarisation: output.polarisation,
    callSign: output.callSign,
    powerWatts: output.power,
    notes: output.notes,
    temporary: false,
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
