import { DATASET_SCHEMA_VERSION, parseDataset, type Dataset } from '@/domain/dataset/dataset';
import type { Site, Transmitter } from '@/domain/sites/site';

import { readEditionDate } from './edition-date';
import { readLicenceRow, type LicenceRow } from './licence-row';
import type { ServiceLicence } from './service-licences';
import { SHEET_LAYOUTS } from './sheet-layouts';
import { addShortNames } from './short-name';
import { addStationNames } from './station-names';
import { readTable } from './table';
import { createLabelKey, getSheet, type Sheet } from './workbook';

function readLicenceRows(workbook: readonly Sheet[]): LicenceRow[] {
  return SHEET_LAYOUTS.flatMap((layout) => {
    const rows = readTable(getSheet(workbook, layout.sheetName), layout.columns);
    // Only temporary licences can all lapse: any other empty sheet is a truncated export.
    if (rows.length === 0 && layout.type !== null) {
      throw new Error(`Sheet "${layout.sheetName}" has no rows below its header`);
    }
    return rows.map((row) => readLicenceRow(row, layout));
  });
}

function isExpiredSpecialEvent(
  { licencePurpose, expiryDate }: Transmitter,
  asOfDate: string,
): boolean {
  const isSpecialEvent = licencePurpose?.toLowerCase() === 'special event';
  return isSpecialEvent && expiryDate !== null && expiryDate < asOfDate;
}

/** Returns one record for each id. Rows that share an id must agree, or row order would matter. */
function deduplicateRecords<Value extends { id: string }>(
  rows: readonly LicenceRow[],
  getRecord: (row: LicenceRow) => Value,
): Value[] {
  const firstRowsById = new Map<string, LicenceRow>();
  for (const row of rows) {
    const record = getRecord(row);
    const firstRow = firstRowsById.get(record.id) ?? row;
    const firstRecord = getRecord(firstRow);
    for (const field in { ...firstRecord, ...record }) {
      if (record[field] === firstRecord[field]) continue;
      throw new Error(
        `${row.location}: ${field} of ${record.id} is "${record[field]}", ` +
          `which conflicts with "${firstRecord[field]}" (${firstRow.location})`,
      );
    }
    firstRowsById.set(record.id, firstRow);
  }
  return [...firstRowsById.values()].map(getRecord);
}

/** Sorts by code unit, which no locale affects. Keys must be unique. */
function sortByKey<Value>(records: readonly Value[], getKey: (record: Value) => string): Value[] {
  return [...records].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

function createTransmitterSortKey({ siteId, type, frequencyValue, id }: Transmitter): string {
  return `${siteId} ${type} ${frequencyValue.toFixed(3).padStart(8, '0')} ${id}`;
}

/** Lists each area once, ignoring differences of letter case and punctuation. */
function joinAreasServed(transmitters: readonly Transmitter[]): string | null {
  const areas = transmitters.flatMap(({ areaServed }) => areaServed ?? []).sort();
  const areasByKey = new Map(areas.map((area) => [createLabelKey(area), area]));
  return [...areasByKey.values()].join(', ') || null;
}

function createUnnamedSite(
  { id, officialName, latitude, longitude, state }: LicenceRow['site'],
  allTransmitters: readonly Transmitter[],
  publishedAt: string,
): Omit<Site, 'name'> & LicenceRow['site'] {
  const transmitters = allTransmitters.filter(({ siteId }) => siteId === id);
  return {
    id,
    source: 'official',
    officialName,
    latitude,
    longitude,
    licenceArea: joinAreasServed(transmitters),
    state,
    createdAt: publishedAt,
    updatedAt: publishedAt,
  };
}

/** The result depends only on the set of rows in each input, and on `asOfDate` (YYYY-MM-DD). */
export function createDataset(
  workbook: readonly Sheet[],
  asOfDate: string,
  serviceLicences: readonly ServiceLicence[] = [],
): Dataset {
  const editionDate = readEditionDate(workbook);
  const publishedAt = `${editionDate}T00:00:00.000Z`;
  const rows = addStationNames(readLicenceRows(workbook), serviceLicences).filter(
    ({ transmitter }) => !isExpiredSpecialEvent(transmitter, asOfDate),
  );
  const transmitters = deduplicateRecords(rows, (row) => row.transmitter);
  const sites = deduplicateRecords(rows, (row) => row.site).map((site) =>
    createUnnamedSite(site, transmitters, publishedAt),
  );
  return parseDataset({
    schemaVersion: DATASET_SCHEMA_VERSION,
    meta: {
      version: `${editionDate}.${asOfDate.replaceAll('-', '')}`,
      publishedAt,
      siteCount: sites.length,
      transmitterCount: transmitters.length,
    },
    sites: addShortNames(sortByKey(sites, ({ id }) => id)),
    transmitters: sortByKey(transmitters, createTransmitterSortKey),
  });
}
