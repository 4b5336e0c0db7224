import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';
import { DATASET_SCHEMA_VERSION, parseDataset } from '@/domain/dataset/dataset';
import { searchSites } from '@/domain/search/site-search';

import { createSqlJsDatabase } from '../../../dev/sql-js-database';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../support/sample-records';
import {
  injectFailure,
  launchStore,
  readDatabaseSnapshot,
  recordStatements,
} from '../../support/store-harness';

/** Users' phones hold databases like these files, so they must never be regenerated. */
function openFixture(version) {
  return createSqlJsDatabase(
    readFileSync(path.join(__dirname, `../../fixtures/database-version-${version}.sqlite`)),
  );
}

describe.each([1, 2])('the version %i database', (version) => {
  let snapshot;

  beforeAll(async () => {
    snapshot = await readDatabaseSnapshot(await openFixture(version));
  });

  test('keeps its favourites in order', () => {
    expect(snapshot.favourites.map(({ siteId }) => siteId)).toEqual([
      'acma-10000469',
      'custom-1',
      'acma-10000105',
    ]);
  });

  test('keeps its custom site', () => {
    expect(snapshot.sites.filter(({ source }) => source === 'custom')).toMatchObject([
      { ...CUSTOM_SITE, transmitters: CUSTOM_TRANSMITTERS },
    ]);
  });

  test('yields official rows that match the current dataset schema', () => {
    const sites = snapshot.sites.filter(({ source }) => source === 'official');

    const dataset = parseDataset({
      schemaVersion: DATASET_SCHEMA_VERSION,
      meta: snapshot.datasetMeta,
      sites,
      transmitters: sites.flatMap((site) => site.transmitters),
    });

    expect(dataset.sites).toHaveLength(3);
  });
});

test('the version 2 database keeps its favourite changes', async () => {
  const { favouriteChanges } = await readDatabaseSnapshot(await openFixture(2));

  expect(favouriteChanges).toMatchObject([
    { previousName: 'Flowerdale', newName: 'Hazeldene', siteDetails: 'Flowerdale/Hazeldene · FM' },
    { previousName: 'Kununurra', newName: null },
  ]);
});

describe.each([
  ['DTV', 529.5, '28', 'RF 28'],
  ['DAB', 202.928, '9A', 'DAB 9A'],
])('a version 1 custom %s transmitter on %d MHz', (type, frequencyValue, channel, query) => {
  let siteIndex;

  beforeAll(async () => {
    const database = await openFixture(1);
    const transmitter = { ...CUSTOM_TRANSMITTERS[0], type, frequencyValue };
    await database.runAsync('UPDATE transmitters SET record_json = ? WHERE id = ?', [
      JSON.stringify(transmitter),
      transmitter.id,
    ]);
    ({ siteIndex } = (await launchStore(database)).getState());
  });

  test(`gains the channel ${channel}`, () => {
    expect(siteIndex.siteById.get(CUSTOM_SITE.id).transmitters[0]).toEqual({
      ...CUSTOM_TRANSMITTERS[0],
      type,
      frequencyValue,
      channel,
    });
  });

  test(`is found by "${query}"`, () => {
    expect(searchSites(siteIndex, query).map(({ id }) => id)).toContain(CUSTOM_SITE.id);
  });
});

describe('a failure at any statement of the migration from version 1', () => {
  /** Resolves to one database for each statement up to COMMIT, after that statement failed. */
  async function migrateWithEachFailure() {
    const control = await openFixture(1);
    const statements = await recordStatements(control, () => createSqliteSiteRepository(control));
    expect(statements).toContain('COMMIT');
    const databases = [];
    for (let index = 0; index <= statements.indexOf('COMMIT'); index++) {
      const database = await openFixture(1);
      injectFailure(database, index);
      await expect(createSqliteSiteRepository(database)).rejects.toThrow();
      databases.push(database);
    }
    return databases;
  }

  test('leaves the file unchanged', async () => {
    const expectedBytes = (await openFixture(1)).exportBytes();

    for (const database of await migrateWithEachFailure()) {
      expect(Buffer.compare(database.exportBytes(), expectedBytes)).toBe(0);
    }
  });

  test('is recovered by a retry', async () => {
    const expectedSnapshot = await readDatabaseSnapshot(await openFixture(1));

    for (const database of await migrateWithEachFailure()) {
      expect(await readDatabaseSnapshot(database)).toEqual(expectedSnapshot);
    }
  });
});

test('a database from a newer release is refused and not altered', async () => {
  const database = await openFixture(2);
  await database.execAsync('PRAGMA user_version = 999');
  const previousBytes = database.exportBytes();

  await expect(createSqliteSiteRepository(database)).rejects.toThrow('user_version is 999');

  expect(database.exportBytes()).toEqual(previousBytes);
});
