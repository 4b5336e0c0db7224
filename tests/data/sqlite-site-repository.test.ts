import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  NEWER_DATASET,
  RETAINED_SITE,
} from './sample-records';
import { interceptStatements, readDatabaseSnapshot } from './store-harness';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { createSqliteSiteRepository } from '../../src/data/sqlite-site-repository';
import { DATASET_SCHEMA_VERSION, parseDataset } from '../../src/domain/dataset';

/** Users' phones hold databases like this file, so it must never be regenerated. */
const VERSION_1_BYTES = readFileSync(join(__dirname, '../fixtures/database-version-1.sqlite'));

describe('the version 1 database', () => {
  let snapshot;

  beforeAll(async () => {
    snapshot = await readDatabaseSnapshot(await createSqlJsDatabase(VERSION_1_BYTES));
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

test('a database from a newer release is refused and not altered', async () => {
  const database = await createSqlJsDatabase(VERSION_1_BYTES);
  await database.execAsync('PRAGMA user_version = 999');
  const previousBytes = database.exportBytes();

  await expect(createSqliteSiteRepository(database)).rejects.toThrow('user_version is 999');

  expect(database.exportBytes()).toEqual(previousBytes);
});

describe('during a transaction that rolls back', () => {
  async function runDuringFailingUpdate(action) {
    const database = await createSqlJsDatabase();
    const repository = await createSqliteSiteRepository(database);
    await repository.replaceOfficialDataset(CURRENT_DATASET);
    let pendingResult;
    interceptStatements(database, async (sql) => {
      if (sql !== 'COMMIT') return;
      pendingResult = action(repository);
      await new Promise(setImmediate);
      throw new Error('disk I/O error');
    });
    await expect(repository.replaceOfficialDataset(NEWER_DATASET)).rejects.toThrow('disk I/O');
    return { repository, result: await pendingResult };
  }

  test('a concurrent write is kept', async () => {
    const favourite = { siteId: RETAINED_SITE.id, addedAt: '2027-01-07T00:00:00.000Z' };

    const { repository } = await runDuringFailingUpdate(({ addFavourite }) =>
      addFavourite(favourite),
    );

    expect((await repository.loadSiteData()).favourites).toEqual([favourite]);
  });

  test('a concurrent read sees no uncommitted row', async () => {
    const { result } = await runDuringFailingUpdate(({ loadSiteData }) => loadSiteData());

    expect(result.datasetMeta).toEqual(CURRENT_DATASET.meta);
  });
});
