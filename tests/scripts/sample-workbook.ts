import { writeFile } from 'node:fs/promises';

// The package's Node entry point depends on ES modules that Jest does not transform.
import writeExcelFile from 'write-excel-file/universal';

const COMMON_CELLS = {
  'Area Served': 'Testville',
  Callsign: '2TST',
  Purpose: 'Commercial',
  Polarisation: 'V',
  'Antenna Height': 30,
  'Antenna Pattern': 'OD',
  'Technical Specification Number': 100,
  'Licence Number': 200,
  'Site Id': 1,
  'Site Name': 'Water  Tower MT EXAMPLE',
  Latitude: '35 6 18S',
  Longitude: '138 30 0E',
  State: 'SA',
  BSL: null,
  'Licence Area': 'TESTVILLE RA1',
};
const VHF_CELLS = { ...COMMON_CELLS, 'Maximum ERP (W)': 1500, Status: 'Issued' };

const DEFAULT_ROWS = {
  AM: {
    ...COMMON_CELLS,
    'Frequency(kHz)': 702,
    'Transmitter Power (W)': 5000,
    'Hours of Operation': null,
    Status: 'Issued',
  },
  FM: { ...VHF_CELLS, 'Frequency(MHz)': 105.7 },
  DTV: { ...VHF_CELLS, 'Frequency(MHz)': 191.625, Callsign: 'GTV8', Channel: '8' },
  DR: { ...VHF_CELLS, 'Frequency(MHz)': 202.928, 'Frequency Block': '9A' },
  'Temporary Licences': {
    ...COMMON_CELLS,
    'Frequency(KHz)': 91300,
    Purpose: 'TCBL',
    'ERP(W)': 100,
    'Transmitter Power (W)': null,
    Channel: null,
    'Hours of Operation': null,
    'Start Date': new Date('2026-09-20'),
    'Expiry Date': new Date('2027-09-19'),
    Mode: 'FM Radio',
  },
};

/** Each sheet has one default row, or one row for each object of overrides in `rowsBySheet`. */
export function createSheets(rowsBySheet = {}) {
  const dataSheets = Object.entries(DEFAULT_ROWS).map(([sheet, defaultRow]) => ({
    sheet,
    data: [
      Object.keys(defaultRow),
      ...(rowsBySheet[sheet] ?? [{}]).map((row) => Object.values({ ...defaultRow, ...row })),
    ],
  }));
  return [
    { sheet: 'Introduction', data: [['Date extracted :', new Date('2026-10-15')]] },
    ...dataSheets,
  ];
}

export function transformSheets(sheets, transformRows) {
  return sheets.map(({ sheet, data }) => ({ sheet, data: transformRows(data) }));
}

export async function writeWorkbook(workbookPath, sheets) {
  const formattedSheets = sheets.map((sheet) => ({ ...sheet, dateFormat: 'dd/mm/yyyy' }));
  const blob = await writeExcelFile(formattedSheets).toBlob();
  await writeFile(workbookPath, Buffer.from(await blob.arrayBuffer()));
}
