import {
  describeAreaServed,
  describeLicenceArea,
  describeLicencePurpose,
} from '@/domain/sites/regulator-codes';
import type { Transmitter } from '@/domain/sites/site';
import { formatChannel, POLARISATION_LABELS } from '@/features/common/sites/site-labels';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import {
  formatDate,
  formatDegrees,
  formatFrequency,
  formatNumber,
} from '@/features/common/text/format';

export interface TransmitterField {
  label: string;
  value: string | null;
}

const STATUS_LABELS = {
  operating: 'Operating',
  licensed: 'Licensed',
  cancelled: 'Cancelled',
  expired: 'Expired (may be awaiting renewal)',
};

function formatWatts(powerWatts: number | null): string | null {
  return powerWatts === null ? null : `${formatNumber(powerWatts)}\u00a0W`;
}

function formatPattern({ pattern, azimuthDeg }: Transmitter): string | null {
  if (pattern === null) return null;
  if (pattern === 'omni') return 'Omnidirectional';
  return azimuthDeg === null ? 'Directional' : `Directional, ${formatDegrees(azimuthDeg)}`;
}

/** For a field that most transmitters lack: it is left out rather than shown as a dash. */
function createOptionalField(label: string, value: string | null): TransmitterField[] {
  return value === null ? [] : [{ label, value }];
}

export function listSignalFields(transmitter: Transmitter): TransmitterField[] {
  const { polarisation, antennaHeightM } = transmitter;
  return [
    { label: 'Call sign', value: transmitter.callSign },
    { label: 'Type', value: TYPE_LABELS[transmitter.type] },
    { label: 'Frequency', value: formatFrequency(transmitter) },
    ...createOptionalField('Channel', formatChannel(transmitter)),
    { label: 'Polarisation', value: polarisation && POLARISATION_LABELS[polarisation] },
    { label: 'Power', value: formatWatts(transmitter.powerWatts) },
    { label: 'Antenna height', value: antennaHeightM === null ? null : `${antennaHeightM} m` },
    { label: 'Antenna pattern', value: formatPattern(transmitter) },
    ...createOptionalField('Hours', transmitter.hoursOfOperation),
    ...createOptionalField('Notes', transmitter.notes),
  ];
}

export function listLicenceFields(transmitter: Transmitter): TransmitterField[] {
  const { status, licencePurpose, areaServed, licenceArea, startDate, expiryDate } = transmitter;
  const temporaryStatus = transmitter.temporary ? 'Temporary licence' : null;
  return [
    { label: 'Status', value: status ? STATUS_LABELS[status] : temporaryStatus },
    { label: 'Purpose', value: licencePurpose && describeLicencePurpose(licencePurpose) },
    { label: 'Area served', value: areaServed && describeAreaServed(areaServed) },
    { label: 'Licence area', value: licenceArea && describeLicenceArea(licenceArea) },
    { label: 'Licence number', value: transmitter.licenceNumber },
    ...createOptionalField('Start date', startDate && formatDate(startDate)),
    ...createOptionalField('End date', expiryDate && formatDate(expiryDate)),
  ];
}
