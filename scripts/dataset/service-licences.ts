import { INTEGER, TEXT, UPPER_CASE_TEXT } from './cell-formats';
import { readTable, type Column } from './table';
import type { Sheet } from './workbook';

/** A broadcasting service licence (BSL) in the Register of Radiocommunications Licences. */
export interface ServiceLicence {
  bslNumber: number;
  callSign: string | null;
  onAirName: string | null;
}

const COLUMNS = {
  bslNumber: ['bslNumber'],
  callSign: ['callSign'],
  onAirName: ['onAirId'],
} satisfies Record<string, Column>;

/** Returns one licence for each BSL number, ascending. Rows that share a number must agree. */
export function readServiceLicences(sheet: Sheet): ServiceLicence[] {
  const rows = readTable(sheet, Object.values(COLUMNS));
  if (rows.every((row) => row.readOptional(COLUMNS.onAirName, TEXT) === null)) {
    throw new Error(`Sheet "${sheet.name}" has no value in column "${COLUMNS.onAirName[0]}"`);
  }
  const licencesByBslNumber = new Map<number, ServiceLicence>();
  for (const row of rows) {
    const bslNumber = row.readRequired(COLUMNS.bslNumber, INTEGER);
    const callSign = row.readOptional(COLUMNS.callSign, UPPER_CASE_TEXT);
    const onAirName = row.readOptional(COLUMNS.onAirName, TEXT);
    const earlier = licencesByBslNumber.get(bslNumber);
    if (earlier && (earlier.callSign !== callSign || earlier.onAirName !== onAirName)) {
      throw new Error(`${row.location}: bslNumber ${bslNumber} conflicts with an earlier row`);
    }
    licencesByBslNumber.set(bslNumber, { bslNumber, callSign, onAirName });
  }
  return [...licencesByBslNumber.values()].sort(
    (first, second) => first.bslNumber - second.bslNumber,
  );
}
