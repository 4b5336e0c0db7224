import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSheets, writeWorkbook } from './sample-workbook';
import { parseBuildOptions } from '../../scripts/dataset/build-options';
import { parseDataset } from '../../src/domain/dataset';

const directory = mkdtempSync(join(tmpdir(), 'cooee-build-'));
const workbookPath = join(directory, 'workbook.xlsx');
const outputPath = join(directory, 'dataset.json');
afterAll(() => rmSync(directory, { recursive: true }));

async function runBuilder(sheets, timeZone = 'UTC') {
  await writeWorkbook(workbookPath, sheets);
  writeFileSync(outputPath, 'previous output');
  const args = [workbookPath, '--as-of', '2027-01-07', '--output', outputPath];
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

test('writes the same bytes in every time zone', async () => {
  const { output } = await runBuilder(createSheets(), 'Pacific/Kiritimati');
  expect(await runBuilder(createSheets(), 'Pacific/Honolulu')).toMatchObject({ status: 0, output });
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
