import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openFileDatabase } from './file-database';
import { stubBundledDataset } from '../../../dev/stub-bundled-dataset';
import { loadFixtureDataset } from '../../support/fixture-dataset';
import {
  changeSite,
  createDatasetSlice,
  CUSTOM_SITE,
  RETAINED_SITE,
} from '../../support/sample-records';
import {
  createStubClient,
  getFavouriteIds,
  getStoreSnapshot,
  launchPopulatedStore,
  readDatabaseSnapshot,
} from '../../support/store-harness';

/** Removes one favourite and renumbers another. It is larger than SQLite's page cache. */
const NEW_EDITION = changeSite(createDatasetSlice(1, Infinity, '2026-12-15'), RETAINED_SITE.id, {
  id: 'acma-1',
});

const directory = fs.mkdtempSync(path.join(tmpdir(), 'cooee-'));
const datasetPath = path.join(directory, 'dataset.json');
let oldBytes;
let oldSnapshot;
let newSnapshot;
let totalWriteCount;

function runUpdateProcess(killAfterWriteCount) {
  const filePath = path.join(directory, `${killAfterWriteCount}.sqlite`);
  fs.writeFileSync(filePath, oldBytes);
  const scriptPath = path.join(__dirname, 'update-process.ts');
  const { signal, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, filePath, datasetPath, killAfterWriteCount],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return { filePath, signal, stdout };
}

async function readSnapshotAfterKill(killAfterWriteCount) {
  const { filePath, signal } = runUpdateProcess(killAfterWriteCount);
  expect(signal).toBe('SIGKILL');
  fs.rmdirSync(`${filePath}.lock`);
  const database = openFileDatabase(filePath);
  expect(await database.getAllAsync('PRAGMA integrity_check', [])).toEqual([
    { integrity_check: 'ok' },
  ]);
  const snapshot = await readDatabaseSnapshot(database);
  database.close();
  return snapshot;
}

beforeAll(async () => {
  const { store, database } = await launchPopulatedStore({
    bundledDataset: stubBundledDataset(loadFixtureDataset()),
    datasetClient: createStubClient(NEW_EDITION),
  });
  oldBytes = database.exportBytes();
  oldSnapshot = getStoreSnapshot(store);
  await store.getState().updateDataset();
  expect(getFavouriteIds(store)).toEqual(['acma-1', CUSTOM_SITE.id]);
  newSnapshot = getStoreSnapshot(store);
  fs.writeFileSync(datasetPath, JSON.stringify(NEW_EDITION));
  totalWriteCount = Number(runUpdateProcess(Infinity).stdout);
  // node-sqlite3-wasm locks by creating a directory. Unlike a phone's lock, that one outlives a
  // killed process and makes a reader look like a writer, so SQLite would not replay the journal.
  jest.spyOn(fs, 'mkdirSync').mockImplementation();
});

afterAll(() => {
  jest.restoreAllMocks();
  fs.rmSync(directory, { recursive: true });
});

test.each([10, 50, 90])(
  'a kill after %i% of the writes leaves the old edition',
  async (percentage) => {
    const writeCount = Math.round((totalWriteCount * percentage) / 100);

    expect(await readSnapshotAfterKill(writeCount)).toEqual(oldSnapshot);
  },
);

test('a kill just before the journal is deleted leaves the old edition', async () => {
  expect(await readSnapshotAfterKill(totalWriteCount - 1)).toEqual(oldSnapshot);
});

test('a kill just after the journal is deleted leaves the new edition', async () => {
  expect(await readSnapshotAfterKill(totalWriteCount)).toEqual(newSnapshot);
});
