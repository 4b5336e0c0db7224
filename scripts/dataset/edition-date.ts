import { DATE } from './cell-formats';
import { formatRowLocation } from './table';
import { createLabelKey, getSheet, type Sheet } from './workbook';

const DATE_LABEL = 'Date extracted';

/** Returns the date that follows the "Date extracted" label in the Introduction sheet. */
export function readEditionDate(workbook: readonly Sheet[]): string {
  const sheet = getSheet(workbook, 'Introduction');
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    const [label = '', text = ''] = cells.filter((cell) => cell !== '');
    if (createLabelKey(label) !== createLabelKey(DATE_LABEL)) continue;
    const editionDate = DATE.parse(text);
    if (editionDate === undefined) {
      const location = formatRowLocation(sheet, rowIndex);
      throw new Error(`${location}: "${DATE_LABEL}" is "${text}", expected ${DATE.description}`);
    }
    return editionDate;
  }
  throw new Error(`Sheet "${sheet.name}" has no "${DATE_LABEL}" row`);
}
