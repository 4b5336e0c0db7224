import { z } from 'zod';

import { createLabelKey } from './workbook';

export interface CellFormat<Value> {
  /** Follows "expected" in an error message. */
  description: string;
  /** Returns undefined when `text` is unreadable or ambiguous. */
  parse: (text: string) => Value | undefined;
}

/** A comma is accepted only as a thousands separator. */
const NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d+)?$/;
const COORDINATE_PATTERN = /^(\d{1,3})[° ]+(\d{1,2})['′ ]+(\d{1,2}(?:\.\d+)?)["″ ]*([NSEW])$/;
/** A date cell that has lost its format shows its day count from `SERIAL_DATE_EPOCH_MS`. */
const SERIAL_DATE_PATTERN = /^\d{5}(\.\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.parse('1899-12-30');
const MS_PER_DAY = 86_400_000;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export function isIsoDate(text: string): boolean {
  return z.iso.date().safeParse(text).success;
}

function createIsoDate(year = '', month = '', day = ''): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Lists each way to read `text`: "03/04/2027" is either 3 April or 4 March. */
function listDateCandidates(text: string): string[] {
  if (SERIAL_DATE_PATTERN.test(text)) {
    return [new Date(SERIAL_DATE_EPOCH_MS + Number(text) * MS_PER_DAY).toISOString().slice(0, 10)];
  }
  const dateText = text.replace(/[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?Z?$/, '');
  const parts = dateText.toLowerCase().split(/[-/., ]+/);
  if (parts.length !== 3) return [];
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return [createIsoDate(first, second, third)];
  const monthText = [first, second].find((part) => /^[a-z]{3,}$/.test(part));
  if (monthText === undefined) {
    return [createIsoDate(third, second, first), createIsoDate(third, first, second)];
  }
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1;
  return [createIsoDate(third, String(month), monthText === first ? second : first)];
}

export function createNumberFormat(
  description: string,
  isValid: (value: number) => boolean,
): CellFormat<number> {
  return {
    description,
    parse(text) {
      const value = Number(text.replaceAll(',', ''));
      return NUMBER_PATTERN.test(text) && isValid(value) ? value : undefined;
    },
  };
}

export function createEnumFormat<Value>(valuesByLabel: Record<string, Value>): CellFormat<Value> {
  const valuesByKey = new Map(
    Object.entries(valuesByLabel).map(([label, value]) => [createLabelKey(label), value]),
  );
  return {
    description: `one of ${Object.keys(valuesByLabel).join(', ')}`,
    parse: (text) => valuesByKey.get(createLabelKey(text)),
  };
}

function createCoordinateFormat(
  example: string,
  maximumDeg: number,
  signsByHemisphere: Record<string, number>,
): CellFormat<number> {
  return {
    description: `degrees, minutes, seconds and a hemisphere, such as "${example}"`,
    parse(text) {
      const [, degrees, minutes, seconds, hemisphere = ''] =
        COORDINATE_PATTERN.exec(text.toUpperCase()) ?? [];
      const sign = signsByHemisphere[hemisphere];
      // The regulator rounds seconds without carrying, so 60 seconds is valid.
      if (sign === undefined || Number(minutes) > 59 || Number(seconds) > 60) return undefined;
      const magnitudeDeg = (Number(degrees) * 3600 + Number(minutes) * 60 + Number(seconds)) / 3600;
      return magnitudeDeg <= maximumDeg ? sign * Number(magnitudeDeg.toFixed(6)) : undefined;
    },
  };
}

export const TEXT: CellFormat<string> = { description: 'text', parse: (text) => text };
export const UPPER_CASE_TEXT: CellFormat<string> = {
  description: 'text',
  parse: (text) => text.toUpperCase(),
};
export const AMOUNT = createNumberFormat('a number of 0 or more, such as 1500.5', Number.isFinite);
export const INTEGER = createNumberFormat('an integer of 0 or more', Number.isSafeInteger);
export const LATITUDE = createCoordinateFormat('35 6 14S', 90, { N: 1, S: -1 });
export const LONGITUDE = createCoordinateFormat('138 31 7E', 180, { E: 1, W: -1 });

export const DATE: CellFormat<string> = {
  description: 'a date cell or an unambiguous date, such as 2027-04-03',
  parse(text) {
    const dates = [...new Set(listDateCandidates(text))].filter(isIsoDate);
    return dates.length === 1 ? dates[0] : undefined;
  },
};
