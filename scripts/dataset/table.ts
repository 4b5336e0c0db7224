import type { CellFormat } from './cell-formats';
import { createLabelKey, type Sheet } from './workbook';

/** The headers that one column has across sheets and editions. Errors quote the first. */
export type Column = readonly [string, ...string[]];

export interface TableRow {
  /** The sheet name and row number, for error messages. */
  location: string;
  readRequired: <Value>(column: Column, format: CellFormat<Value>) => Value;
  /** Returns null for a blank cell, or for a column that `readTable` was not given. */
  readOptional: <Value>(column: Column, format: CellFormat<Value>) => Value | null;
}

/** A title may happen to equal one header, so a header row must contain several. */
const MINIMUM_HEADER_COUNT = 3;
/** "#N/A", "#REF!", "#DIV/0!", "#NAME?" and the like, which a text column would accept. */
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

function findColumnIndexes(cells: readonly string[], column: Column): number[] {
  const keys = column.map(createLabelKey);
  return cells.flatMap((cell, index) => (keys.includes(createLabelKey(cell)) ? [index] : []));
}

function isHeaderRow(cells: readonly string[], columns: readonly Column[]): boolean {
  const matchedColumns = columns.filter((column) => findColumnIndexes(cells, column).length > 0);
  return matchedColumns.length >= MINIMUM_HEADER_COUNT;
}

function getColumnIndex(location: string, header: readonly string[], column: Column): number {
  const [columnIndex, ...duplicateIndexes] = findColumnIndexes(header, column);
  if (columnIndex === undefined) throw new Error(`${location}: column "${column[0]}" is missing`);
  if (duplicateIndexes.length > 0) {
    throw new Error(`${location}: column "${column[0]}" appears more than once`);
  }
  return columnIndex;
}

function createTableRow(location: string, getCell: (column: Column) => string): TableRow {
  function readRequired<Value>(column: Column, format: CellFormat<Value>): Value {
    const text = getCell(column);
    const value = text === '' || SPREADSHEET_ERROR.test(text) ? undefined : format.parse(text);
    if (value === undefined) {
      throw new Error(
        `${location}, column "${column[0]}": value is "${text}", expected ${format.description}`,
      );
    }
    return value;
  }
  return {
    location,
    readRequired,
    readOptional: (column, format) =>
      getCell(column) === '' ? null : readRequired(column, format),
  };
}

export function formatRowLocation(sheet: Sheet, rowIndex: number): string {
  return `Sheet "${sheet.name}", row ${rowIndex + 1}`;
}

/** Returns the non-blank rows below the header, which must contain each of `columns` once. */
export function readTable(sheet: Sheet, columns: readonly Column[]): TableRow[] {
  const headerIndex = sheet.rows.findIndex((cells) => isHeaderRow(cells, columns));
  const header = sheet.rows[headerIndex];
  if (!header) {
    const headers = columns.map(([name]) => name).join(', ');
    throw new Error(`Sheet "${sheet.name}" has no header row with the columns ${headers}`);
  }
  const headerLocation = formatRowLocation(sheet, headerIndex);
  const indexesByColumn = new Map(
    columns.map((column) => [column, getColumnIndex(headerLocation, header, column)]),
  );
  return sheet.rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || cells.every((cell) => cell === '')) return [];
    return createTableRow(formatRowLocation(sheet, rowIndex), (column) => {
      const columnIndex = indexesByColumn.get(column);
      return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    });
  });
}
