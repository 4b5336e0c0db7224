import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createSheets, transformSheets, writeWorkbook } from './sample-workbook';
import { createDataset } from '../../scripts/dataset/create-dataset';
import { readWorkbook } from '../../scripts/dataset/workbook';

const TEMPORARY = 'Temporary Licences';
const directory = mkdtempSync(join(tmpdir(), 'cooee-dataset-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function buildDataset(sheets) {
  const workbookPath = join(directory, 'workbook.xlsx');
  await writeWorkbook(workbookPath, sheets);
  return createDataset(await readWorkbook(workbookPath), '2027-01-07');
}

async function buildTransmitter(sheet, cells) {
  const dataset = await buildDataset(createSheets({ [sheet]: [{ ...cells, 'Site Id': 2 }] }));
  return dataset.transmitters.find(({ siteId }) => siteId === 'acma-2');
}

test('the version combines the edition date and the as-of date', async () => {
  expect((await buildDataset(createSheets())).meta.version).toBe('2026-10-15.20270107');
});

test.each([
  ['a note before the label', ['Checked', 'Date extracted :', new Date('2026-10-15')]],
  ['a note after the label', ['Date extracted :', 'See below', new Date('2026-10-15')]],
  ['a note after the date', ['Date extracted :', new Date('2026-10-15'), 'Checked']],
  ['a serial number', ['Date extracted :', 46310]],
  ['a serial number with a time of day', ['Date extracted :', 46310.75]],
])('an edition date row with %s gives the same dataset', async (_description, cells) => {
  const [introduction, ...dataSheets] = createSheets();
  const expected = await buildDataset(createSheets());
  expect(await buildDataset([{ ...introduction, data: [cells] }, ...dataSheets])).toEqual(expected);
});

test('rows with one site id form one site', async () => {
  const { sites } = await buildDataset(createSheets({ DTV: [{ 'Area Served': 'Example IBL' }] }));
  expect(sites).toMatchObject([
    {
      id: 'acma-1',
      name: 'Mount Example',
      officialName: 'Water Tower MOUNT EXAMPLE',
      latitude: -35.105,
      longitude: 138.5,
      licenceArea: 'Example IBL, Testville',
    },
  ]);
});

test.each([
  ['AM', {}, { frequencyValue: 702, frequencyUnit: 'kHz', powerWatts: 5000 }],
  ['DTV', {}, { frequencyValue: 191.625, channel: '8', tvNetwork: 'Nine' }],
  ['DTV', { Callsign: 'RDS/LRS30' }, { tvNetwork: 'Seven and 10' }],
  ['DTV', { Callsign: 'MTN/MDN43' }, { tvNetwork: 'Seven' }],
  ['DTV', { Callsign: 'XYZ30' }, { tvNetwork: null }],
  ['DR', {}, { type: 'DAB', channel: '9A' }],
  ['FM', { Polarisation: 'D' }, { polarisation: 'M' }],
  ['FM', { 'Maximum ERP (W)': 0 }, { powerWatts: null }],
  ['FM', { 'Maximum ERP (W)': '1,500.5' }, { powerWatts: 1500.5 }],
  ['FM', { Status: 'renewal pending' }, { status: 'licensed' }],
  ['FM', { Status: 'Surrendered' }, { status: 'cancelled' }],
  [TEMPORARY, {}, { type: 'FM', temporary: true, frequencyValue: 91.3, frequencyUnit: 'MHz' }],
  [TEMPORARY, { Channel: '37' }, { channel: null }],
  [TEMPORARY, { 'Expiry Date': '19/09/2027' }, { expiryDate: '2027-09-19' }],
  [TEMPORARY, { 'Expiry Date': '3 April 2027' }, { expiryDate: '2027-04-03' }],
  [TEMPORARY, { 'Expiry Date': 46480 }, { expiryDate: '2027-04-03' }],
])('converts a row of sheet %s with %j to %j', async (sheet, cells, expected) => {
  expect(await buildTransmitter(sheet, cells)).toMatchObject(expected);
});

test.each([
  ['Special Event', '2027-01-06', false],
  ['Special Event', '2027-01-07', true],
  ['TCBL', '2027-01-06', true],
])('a %s licence that expires on %s is included: %s', async (Purpose, expiryDate, expected) => {
  const transmitter = await buildTransmitter(TEMPORARY, { Purpose, 'Expiry Date': expiryDate });
  expect(transmitter !== undefined).toBe(expected);
});

test('a site lists an area once when its letter case varies', async () => {
  const { sites } = await buildDataset(createSheets({ FM: [{ 'Area Served': 'TESTVILLE' }] }));
  expect(sites[0].licenceArea).toBe('Testville');
});

test('a transmitter keeps its id when its status and power change', async () => {
  const original = await buildTransmitter('FM', {});
  const revised = await buildTransmitter('FM', { Status: 'Expired', 'Maximum ERP (W)': 10 });
  expect(revised.id).toBe(original.id);
});

test('row order does not change the dataset', async () => {
  const rows = [{ 'Site Id': 3 }, { 'Licence Number': 7, 'Area Served': 'Example' }, {}];
  const expected = await buildDataset(createSheets({ FM: rows }));
  expect(await buildDataset(createSheets({ FM: [...rows].reverse() }))).toEqual(expected);
});

test.each([
  ['a title and blank rows', (rows) => [['Status'], ...rows.flatMap((row) => [[null], row])]],
  ['duplicate rows', (rows) => [...rows, ...rows.slice(1)]],
  [
    'padded upper-case headers',
    ([header, ...rows]) => [
      header.map((cell) => (typeof cell === 'string' ? ` ${cell.toUpperCase()} ` : cell)),
      ...rows,
    ],
  ],
  [
    'numbers stored as text',
    (rows) => rows.map((row) => row.map((cell) => (typeof cell === 'number' ? `${cell} ` : cell))),
  ],
])('tolerates %s', async (_description, transformRows) => {
  const expected = await buildDataset(createSheets());
  expect(await buildDataset(transformSheets(createSheets(), transformRows))).toEqual(expected);
});

test.each(['035 06 00S', '35 5 60S', '35°6\'0" s'])('reads the latitude %s', async (Latitude) => {
  const { sites } = await buildDataset(createSheets({ FM: [{ 'Site Id': 2, Latitude }] }));
  expect(sites[1].latitude).toBe(-35.1);
});

test.each([
  ['FM', 'Latitude', '35 6 61S'],
  ['FM', 'Latitude', '35 6 14E'],
  ['FM', 'Site Name', ''],
  ['FM', 'Maximum ERP (W)', '1,5'],
  ['FM', 'Status', 'Unknown'],
  ['FM', 'Area Served', '#N/A'],
  [TEMPORARY, 'Expiry Date', '03/04/2027'],
  [TEMPORARY, 'Expiry Date', '2027-02-30'],
])('locates the error when sheet %s has the %s "%s"', async (sheet, column, value) => {
  await expect(buildTransmitter(sheet, { [column]: value })).rejects.toThrow(
    `Sheet "${sheet}", row 2, column "${column}": value is "${value}"`,
  );
});

test('locates a spreadsheet error cell in an optional column', async () => {
  const workbookPath = join(directory, 'error-cell.xlsx');
  await writeWorkbook(workbookPath, createSheets());
  const files = unzipSync(readFileSync(workbookPath));
  const sheetPath = 'xl/worksheets/sheet2.xml';
  const errorCell = '<c r="E2" t="e"><v>#REF!</v></c>';
  files[sheetPath] = strToU8(strFromU8(files[sheetPath]).replace(/<c r="E2".*?<\/c>/, errorCell));
  writeFileSync(workbookPath, zipSync(files));

  const workbook = await readWorkbook(workbookPath);

  expect(() => createDataset(workbook, '2027-01-07')).toThrow(
    'Sheet "AM", row 2, column "Antenna Height": value is "#REF!"',
  );
});

test('an error counts title and blank rows in its row number', async () => {
  const sheets = transformSheets(createSheets({ FM: [{ Status: '?' }] }), (rows) => [
    [null],
    ['Title'],
    ...rows,
  ]);
  await expect(buildDataset(sheets)).rejects.toThrow('Sheet "FM", row 4,');
});

test('rejects a frequency in the wrong unit', async () => {
  await expect(buildTransmitter('FM', { 'Frequency(MHz)': 91300 })).rejects.toThrow('87.5 to 108');
});

test('rejects rows that disagree about a site', async () => {
  const sheets = createSheets({ FM: [{ State: 'WA' }] });
  await expect(buildDataset(sheets)).rejects.toThrow('conflicts with "SA" (Sheet "AM", row 2)');
});

test('rejects a missing sheet', async () => {
  const sheets = createSheets().filter(({ sheet }) => sheet !== 'DTV');
  await expect(buildDataset(sheets)).rejects.toThrow('Sheet "DTV" is missing');
});

test('rejects a sheet without rows', async () => {
  await expect(buildDataset(createSheets({ DTV: [] }))).rejects.toThrow('Sheet "DTV" has no rows');
});

test('rejects a missing column', async () => {
  const sheets = transformSheets(createSheets(), (rows) =>
    rows.map((row) => row.filter((cell) => cell !== 'Latitude')),
  );
  await expect(buildDataset(sheets)).rejects.toThrow(
    'Sheet "AM", row 1: column "Latitude" is missing',
  );
});
