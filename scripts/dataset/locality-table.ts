import type { Locality, LocalityTable } from '@/domain/search/locality';

import { createEnumFormat, INTEGER, TEXT, type CellFormat } from './cell-formats';
import { readTable, type Column, type TableRow } from './table';
import type { Sheet } from './workbook';

/** About 10 m. */
const DECIMAL_PLACES = 4;

const COLUMNS = {
  name: ['name'],
  state: ['state'],
  postcode: ['postcode'],
  latitude: ['latitude'],
  longitude: ['longitude'],
  population: ['population'],
} satisfies Record<string, Column>;

function createDegreesFormat(minimumDeg: number, maximumDeg: number): CellFormat<number> {
  return {
    description: `decimal degrees from ${minimumDeg} to ${maximumDeg}`,
    parse(text) {
      const degrees = Number(Number(text).toFixed(DECIMAL_PLACES));
      return degrees >= minimumDeg && degrees <= maximumDeg ? degrees : undefined;
    },
  };
}

const LATITUDE = createDegreesFormat(-56, -8);
const LONGITUDE = createDegreesFormat(72, 169);
const STATE_CODES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'];
const STATE = createEnumFormat(Object.fromEntries(STATE_CODES.map((code) => [code, code])));
/** A spreadsheet saves the postcode 0852 as 852. */
const POSTCODE: CellFormat<string> = {
  description: '3 or 4 digits',
  parse: (text) => (/^\d{3,4}$/.test(text) ? text.padStart(4, '0') : undefined),
};

function readLocality(row: TableRow): Locality {
  return {
    name: row.readRequired(COLUMNS.name, TEXT),
    state: row.readRequired(COLUMNS.state, STATE),
    postcode: row.readOptional(COLUMNS.postcode, POSTCODE),
    latitude: row.readRequired(COLUMNS.latitude, LATITUDE),
    longitude: row.readRequired(COLUMNS.longitude, LONGITUDE),
    population: row.readOptional(COLUMNS.population, INTEGER) ?? 0,
  };
}

/** Throws if `sheet` has an invalid row, or none. */
export function createLocalityTable(sheet: Sheet): LocalityTable {
  const localities = readTable(sheet, Object.values(COLUMNS))
    .map(readLocality)
    .sort((first, second) => second.population - first.population);
  if (localities.length === 0) throw new Error(`Sheet "${sheet.name}" has no data rows`);
  return {
    name: localities.map(({ name }) => name),
    state: localities.map(({ state }) => state),
    postcode: localities.map(({ postcode }) => postcode),
    latitude: localities.map(({ latitude }) => latitude),
    longitude: localities.map(({ longitude }) => longitude),
    population: localities.map(({ population }) => population),
  };
}
