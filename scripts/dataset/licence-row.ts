import { createHash } from 'node:crypto';

import { getBand, getFrequencyUnit, KHZ_PER_UNIT } from '@/domain/sites/frequency-bands';
import { expandMountAbbreviation } from '@/domain/sites/place-name';
import type { Polarisation, Site, Transmitter, TransmitterType } from '@/domain/sites/site';

import {
  AMOUNT,
  createEnumFormat,
  createNumberFormat,
  DATE,
  INTEGER,
  LATITUDE,
  LONGITUDE,
  TEXT,
  UPPER_CASE_TEXT,
} from './cell-formats';
import { COLUMNS, type SheetLayout } from './sheet-layouts';
import type { TableRow } from './table';
import { findTvNetwork } from './tv-networks';

export interface LicenceRow {
  /** The sheet name and row number, for error messages. */
  location: string;
  site: Pick<Site, 'id' | 'latitude' | 'longitude' | 'state'> & { officialName: string };
  transmitter: Transmitter;
  /** The number of the broadcasting service licence. */
  bslNumber: number | null;
}

const MODE = createEnumFormat<TransmitterType>({
  'AM Radio': 'AM',
  'FM Radio': 'FM',
  'Digital TV': 'DTV',
  'Digital Radio': 'DAB',
});
const PATTERN = createEnumFormat<Transmitter['pattern']>({ OD: 'omni', DA: 'directional' });
/** D (dual) radiates both polarisations, which a receiving antenna sees as mixed. */
const POLARISATION = createEnumFormat<Polarisation>({ H: 'H', V: 'V', M: 'M', D: 'M' });
const STATUS = createEnumFormat<Transmitter['status']>({
  Issued: 'licensed',
  'Renewal Pending': 'licensed',
  Expired: 'expired',
  Surrendered: 'cancelled',
  Cancelled: 'cancelled',
});

const TRANSMITTER_ID_LENGTH = 12;

/** A frequency outside its band is usually in the wrong unit. */
function readFrequency(
  row: TableRow,
  type: TransmitterType,
  sheetUnit: SheetLayout['frequencyUnit'],
): Pick<Transmitter, 'frequencyValue' | 'frequencyUnit'> {
  const { minimum, maximum } = getBand(type, sheetUnit);
  const format = createNumberFormat(
    `a number from ${minimum} to ${maximum} for type ${type}`,
    (value) => value >= minimum && value <= maximum,
  );
  const column = sheetUnit === 'kHz' ? COLUMNS.frequencyKhz : COLUMNS.frequencyMhz;
  const frequencyKhz = Math.round(row.readRequired(column, format) * KHZ_PER_UNIT[sheetUnit]);
  const frequencyUnit = getFrequencyUnit(type);
  return { frequencyValue: frequencyKhz / KHZ_PER_UNIT[frequencyUnit], frequencyUnit };
}

function readChannel(row: TableRow, type: TransmitterType): string | null {
  if (type === 'AM' || type === 'FM') return null;
  return (
    row.readOptional(COLUMNS.frequencyBlock, UPPER_CASE_TEXT) ??
    row.readOptional(COLUMNS.channel, UPPER_CASE_TEXT)
  );
}

/** The workbook has no row id, so this hashes the fields that are unique together. */
function createTransmitterId(
  transmitter: Omit<Transmitter, 'id'>,
  specificationNumber: number | null,
): string {
  const key = JSON.stringify([
    transmitter.type,
    transmitter.temporary,
    transmitter.licenceNumber,
    specificationNumber,
    transmitter.siteId,
    transmitter.polarisation,
    transmitter.hoursOfOperation,
    transmitter.antennaHeightM,
  ]);
  return `t-${createHash('sha256').update(key).digest('hex').slice(0, TRANSMITTER_ID_LENGTH)}`;
}

function readTransmitter(row: TableRow, layout: SheetLayout, siteId: string): Transmitter {
  const type = layout.type ?? row.readRequired(COLUMNS.mode, MODE);
  const callSign = row.readOptional(COLUMNS.callSign, UPPER_CASE_TEXT);
  const powerColumn = type === 'AM' ? COLUMNS.transmitterPower : COLUMNS.erp;
  const fields: Omit<Transmitter, 'id'> = {
    siteId,
    type,
    temporary: layout.type === null,
    callSign,
    ...readFrequency(row, type, layout.frequencyUnit),
    channel: readChannel(row, type),
    // The workbook uses 0 for an unknown power or height.
    powerWatts: row.readOptional(powerColumn, AMOUNT) || null,
    antennaHeightM: row.readOptional(COLUMNS.height, AMOUNT) || null,
    pattern: row.readOptional(COLUMNS.pattern, PATTERN),
    azimuthDeg: null,
    polarisation: row.readOptional(COLUMNS.polarisation, POLARISATION),
    licenceArea: row.readOptional(COLUMNS.licenceArea, TEXT),
    status: row.readOptional(COLUMNS.status, STATUS),
    licenceNumber: row.readOptional(COLUMNS.licenceNumber, INTEGER)?.toString() ?? null,
    notes: null,
    areaServed: row.readOptional(COLUMNS.areaServed, TEXT),
    licencePurpose: row.readOptional(COLUMNS.purpose, TEXT),
    tvNetwork: type === 'DTV' && callSign !== null ? findTvNetwork(callSign) : null,
    hoursOfOperation: row.readOptional(COLUMNS.hoursOfOperation, TEXT),
    startDate: row.readOptional(COLUMNS.startDate, DATE),
    expiryDate: row.readOptional(COLUMNS.expiryDate, DATE),
  };
  const specificationNumber = row.readOptional(COLUMNS.specificationNumber, INTEGER);
  return { id: createTransmitterId(fields, specificationNumber), ...fields };
}

export function readLicenceRow(row: TableRow, layout: SheetLayout): LicenceRow {
  const site = {
    id: `acma-${row.readRequired(COLUMNS.siteId, INTEGER)}`,
    officialName: expandMountAbbreviation(row.readRequired(COLUMNS.siteName, TEXT)),
    latitude: row.readRequired(COLUMNS.latitude, LATITUDE),
    longitude: row.readRequired(COLUMNS.longitude, LONGITUDE),
    state: row.readOptional(COLUMNS.state, UPPER_CASE_TEXT),
  };
  return {
    location: row.location,
    site,
    transmitter: readTransmitter(row, layout, site.id),
    bslNumber: row.readOptional(COLUMNS.bslNumber, INTEGER),
  };
}
