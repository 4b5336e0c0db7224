import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseTerrain } from '@/domain/reception/terrain';

import { buildTerrainFile } from '../../../scripts/terrain/terrain-file';
import { createHgtArchive, createHgtTile } from '../../support/synthetic-terrain';

const LOW_TILE = createHgtTile(() => 100);
const HIGH_TILE = createHgtTile(() => 900);

let directory;
let outputPath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'cooee-terrain-'));
  outputPath = path.join(directory, 'terrain.zip');
  writeFileSync(outputPath, 'previous asset');
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeArchive(tilesByName, archiveName = 'tiles.zip') {
  const archivePath = path.join(directory, archiveName);
  writeFileSync(archivePath, createHgtArchive(tilesByName));
  return archivePath;
}

async function buildAsset(archivePaths, logMessage = jest.fn()) {
  await buildTerrainFile([...archivePaths, '--output', outputPath], logMessage);
  return readFileSync(outputPath);
}

function runCommand(archivePath, timeZone = 'UTC') {
  const args = ['--import', 'tsx', 'scripts/build-terrain.ts', archivePath, '--output', outputPath];
  return spawnSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

test('the asset has the tiles of every archive', async () => {
  const asset = await buildAsset([
    writeArchive({ 'S38E145.hgt': LOW_TILE }, 'first.zip'),
    writeArchive({ 'S38E146.hgt': HIGH_TILE }, 'second.zip'),
  ]);
  const { getElevationM } = parseTerrain(asset);
  expect([getElevationM(-37.5, 145.5), getElevationM(-37.5, 146.5)]).toEqual([100, 900]);
});

test('the order of the tiles does not change the bytes', async () => {
  const asset = await buildAsset([
    writeArchive({ 'S38E145.hgt': LOW_TILE, 'S38E146.hgt': HIGH_TILE }),
  ]);
  const reversedArchive = writeArchive({ 'S38E146.hgt': HIGH_TILE, 'S38E145.hgt': LOW_TILE });
  expect(await buildAsset([reversedArchive])).toEqual(asset);
});

test('the time zone does not change the bytes', async () => {
  const archivePath = writeArchive({ 'S38E145.hgt': LOW_TILE });
  runCommand(archivePath, 'Australia/Eucla');
  const asset = readFileSync(outputPath);
  expect(await buildAsset([archivePath])).toEqual(asset);
});

test('files that are not tiles are ignored', async () => {
  const asset = await buildAsset([writeArchive({ 'S38E145.hgt': LOW_TILE })]);
  const archivePath = writeArchive({
    'S38E145.hgt': LOW_TILE,
    'readme.txt': new Uint8Array(3),
    '__MACOSX/._S38E145.hgt': new Uint8Array(3),
  });
  expect(await buildAsset([archivePath])).toEqual(asset);
});

test('progress is logged', async () => {
  const logMessage = jest.fn();
  await buildAsset(
    [writeArchive({ 'S38E145.hgt': LOW_TILE, 'S38E146.hgt': HIGH_TILE })],
    logMessage,
  );
  expect(logMessage).toHaveBeenCalledWith('tiles.zip: 2 of 2 tiles');
});

test.each([
  ['S38E146.hgt', 'the size is 100 bytes', new Uint8Array(100)],
  ['S38E146.hgt', 'every sample is a void', createHgtTile(() => -32768)],
  ['S38E146.hgt', 'sample 0 is 25600 m', createHgtTile(() => 25600)],
  ['S38E146.hgt', 'an elevation is 3000 m', createHgtTile(() => 3000)],
  ['copy/S38E145.hgt', 'another file covers the same area', LOW_TILE],
  ['melbourne.hgt', 'the name is not a south-west corner', LOW_TILE],
  ['S38E190.hgt', 'the name is not a south-west corner', LOW_TILE],
])('the build stops at %s when %s', async (fileName, expectedReason, bytes) => {
  const archivePath = writeArchive({ 'S38E145.hgt': LOW_TILE, [fileName]: bytes });
  await expect(buildAsset([archivePath])).rejects.toThrow(`${fileName}: ${expectedReason}`);
});

test('an archive without tiles is refused', async () => {
  const archivePath = writeArchive({ 'readme.txt': new Uint8Array(3) });
  await expect(buildAsset([archivePath])).rejects.toThrow(
    'tiles.zip: the archive has no .hgt files',
  );
});

test('a file that is not a zip is refused', async () => {
  const archivePath = path.join(directory, 'S38E145.hgt');
  writeFileSync(archivePath, LOW_TILE);
  await expect(buildAsset([archivePath])).rejects.toThrow('S38E145.hgt: invalid zip data');
});

test('a build without an archive prints the usage', async () => {
  await expect(buildAsset([])).rejects.toThrow('Usage: npm run terrain:build');
});

test('the output cannot overwrite an input', async () => {
  await expect(buildAsset([outputPath])).rejects.toThrow('which is also an input');
});

test('a failed command exits with status 1 and leaves the previous asset intact', () => {
  const { status } = runCommand(
    writeArchive({ 'S38E145.hgt': LOW_TILE, 'S38E146.hgt': new Uint8Array(100) }),
  );
  expect([status, readFileSync(outputPath, 'utf8')]).toEqual([1, 'previous asset']);
});
