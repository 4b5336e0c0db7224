import { DATE } from './cell-formats';
import { formatRowLocation } from './table';
import { createLabelKey, getSheet, type Sheet } from './workbook';

const DATE_LABEL = 'Date extracted';

/** Returns the first date to the right of the "Date extracted" label in the Introduction sheet. */
export function readEditionDate(workbook: readonly Sheet[]): string {
  const sheet = getSheet(workbook, 'Introduction');
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    const labelIndex = cells.map(createLabelKey).indexOf(createLabelKey(DATE_LABEL));
    if (labelIndex === -1) continue;
    const valueCells = cells.slice(labelIndex + 1).filter((cell) => cell !== '');
    const editionDate = valueCells.map(DATE.parse).find((date) => date !== undefined);
    if (editionDate === undefined) {
      const text = valueCells.join(', ');
      const location = formatRowLocation(sheet, rowIndex);
      throw new Error(`${location}: "${DATE_LABEL}" is "${text}", expected ${DATE.description}`);
    }
    return editionDate;
  }
  throw new Error(`Sheet "${sheet.name}" has no "${DATE_LABEL}" row`);
}
