import { readFile } from 'node:fs/promises';

import { csvParseRows } from 'd3-dsv';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

export interface Sheet {
  name: string;
  /** Cell text with normalised spaces. A blank cell is "" and a date cell is YYYY-MM-DD. */
  rows: string[][];
}

/** Folds a sheet name, header or code for comparison: "Site Id" and "site_id" give one key. */
export function createLabelKey(label: string): string {
  return label.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function convertCellToText(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(cell ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** read-excel-file reads an error cell (`t="e"`) as blank. As a text cell it keeps its "#N/A". */
function convertErrorCellsToText(workbookBytes: Uint8Array): Buffer {
  const files = unzipSync(workbookBytes);
  for (const [path, bytes] of Object.entries(files)) {
    if (!path.startsWith('xl/worksheets/')) continue;
    files[path] = strToU8(strFromU8(bytes).replaceAll(' t="e"', ' t="str"'));
  }
  return Buffer.from(zipSync(files));
}

export async function readWorkbook(workbookPath: string): Promise<Sheet[]> {
  const sheets = await readFile(workbookPath)
    .then((bytes) => readExcelFile(convertErrorCellsToText(bytes)))
    .catch((error: Error) => {
      throw new Error(`Cannot read "${workbookPath}" as an .xlsx workbook: ${error.message}`);
    });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells) => cells.map(convertCellToText)),
  }));
}

/** Reads a UTF-8, comma-separated file as one sheet, named `csvPath`. */
export async function readCsvSheet(csvPath: string): Promise<Sheet> {
  const text = await readFile(csvPath)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch((error: Error) => {
      throw new Error(`Cannot read "${csvPath}" as a UTF-8 CSV file: ${error.message}`);
    });
  const separator = /[,;\t|]/.exec(text)?.[0] ?? ',';
  if (separator !== ',') {
    throw new Error(`"${csvPath}" has the separator ${JSON.stringify(separator)}, expected ","`);
  }
  return { name: csvPath, rows: csvParseRows(text, (cells) => cells.map(convertCellToText)) };
}

export function getSheet(workbook: readonly Sheet[], sheetName: string): Sheet {
  const sheet = workbook.find(({ name }) => createLabelKey(name) === createLabelKey(sheetName));
  if (!sheet) {
    const sheetNames = workbook.map(({ name }) => `"${name}"`).join(', ');
    throw new Error(`Sheet "${sheetName}" is missing; the workbook has ${sheetNames}`);
  }
  return sheet;
}
