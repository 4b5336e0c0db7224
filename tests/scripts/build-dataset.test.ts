import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseDataset } from '@/domain/dataset/dataset';

import { createSheets, writeWorkbook } from './sample-workbook';
import { parseBuildOptions } from '../../scripts/dataset/build-options';
import { readCsvSheet } from '../../scripts/dataset/workbook';

const directory = mkdtempSync(join(tmpdir(), 'cooee-build-'));
const workbookPath = join(directory, 'workbook.xlsx');
const outputPath = join(directory, 'dataset.json');
afterAll(() => rmSync(directory, { recursive: true }));

async function runBuilder(sheets, { timeZone = 'UTC', extraArgs = [] } = {}) {
  await writeWorkbook(workbookPath, sheets);
  writeFileSync(outputPath, 'previous output');
  const args = [workbookPath, '--as-of', '2027-01-07', '--output', outputPath, ...extraArgs];
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/build-dataset.ts', ...args],
    { encoding: 'utf8', env: { ...process.env, TZ: timeZone } },
  );
  return { status, stderr, output: readFileSync(outputPath, 'utf8') };
}

test('writes a valid dataset', async () => {
  const { output } = await runBuilder(createSheets());
  expect(parseDataset(JSON.parse(output)).transmitters).toHaveLength(5);
});

test('--service-licences names the stations', async () => {
  const csvPath = join(directory, 'licences.csv');
  writeFileSync(csvPath, '\ufeffbslNumber,onAirId,callSign\r\n7,"Rock, Roll 105.7",2TST\r\n');
  const { output } = await runBuilder(createSheets({ FM: [{ BSL: 7 }] }), {
    extraArgs: ['--service-licences', csvPath],
  });
  expect(output).toContain('"stationName":"Rock, Roll"');
});

test.each([';', '\t'])('rejects a CSV file by naming its separator, %j', async (separator) => {
  const csvPath = join(directory, 'licences.csv');
  writeFileSync(
    csvPath,
    'bslNumber onAirId callSign\n7 Rock,Roll 2TST\n'.replaceAll(' ', separator),
  );
  await expect(readCsvSheet(csvPath)).rejects.toThrow(
    `has the separator ${JSON.stringify(separator)}, expected ","`,
  );
});

test.each([
  [[], 'assets/data/dataset-meta.json'],
  [['--output', './assets/data/dataset.json'], 'assets/data/dataset-meta.json'],
  [['--output', 'published.json'], undefined],
])('the arguments %j write the meta file to %s', (args, expectedPath) => {
  expect(parseBuildOptions(['a.xlsx', ...args]).metaOutputPath).toBe(expectedPath);
});

test('writes the same bytes in every time zone', async () => {
  const { output } = await runBuilder(createSheets(), { timeZone: 'Pacific/Kiritimati' });
  expect(await runBuilder(createSheets(), { timeZone: 'Pacific/Honolulu' })).toMatchObject({
    status: 0,
    output,
  });
});

test('a failure prints one line and leaves the previous output intact', async () => {
  expect(await runBuilder(createSheets({ FM: [{ Latitude: 'north' }] }))).toEqual({
    status: 1,
    stderr: expect.stringMatching(/^dataset:build failed: Sheet "FM", row 2.*\n$/),
    output: 'previous output',
  });
});

test.each([
  [[], 'Expected 1 workbook path, received 0'],
  [['a.xlsx', 'b.xlsx'], 'Expected 1 workbook path, received 2'],
  [['a.xlsx', '--as-of', '2027-02-30'], '--as-of is "2027-02-30"'],
  [['a.xlsx', '--output', 'a.xlsx'], '--output is "a.xlsx"'],
  [['a.xlsx', '--date'], "Unknown option '--date'"],
])('rejects the arguments %j', (args, expectedMessage) => {
  expect(() => parseBuildOptions(args)).toThrow(expectedMessage);
});
