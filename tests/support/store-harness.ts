import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';
import { buildSiteIndex } from '@/domain/sites/site-index';
import { createSitesStore } from '@/features/common/sites-store/sites-store';

import {
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  REMOVED_SITE,
  RETAINED_SITE,
} from './sample-records';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { stubBundledDataset } from '../../dev/stub-bundled-dataset';

export function createStore(database, dependencies = {}) {
  return createSitesStore({
    openSiteRepository: () => createSqliteSiteRepository(database),
    bundledDataset: stubBundledDataset(CURRENT_DATASET),
    datasetClient: null,
    clock: { getCurrentDate: () => new Date('2027-01-07T00:00:00Z') },
    logError: jest.fn(),
    ...dependencies,
  });
}

/** Creates and loads a store over `database`, as an app launch does. */
export async function launchStore(database, dependencies = {}) {
  const store = createStore(database, dependencies);
  await store.getState().loadSites();
  return store;
}

/** Launches a store with one custom site and three favourites. */
export async function launchPopulatedStore(dependencies = {}) {
  const database = await createSqlJsDatabase();
  const store = await launchStore(database, dependencies);
  await store.getState().saveCustomSite(CUSTOM_SITE, CUSTOM_TRANSMITTERS);
  for (const site of [RETAINED_SITE, CUSTOM_SITE, REMOVED_SITE]) {
    await store.getState().addFavourite(site.id);
  }
  return { database, store };
}

export function createStubClient(dataset) {
  return { downloadDataset: jest.fn(async () => dataset) };
}

export function getFavouriteIds(store) {
  return store.getState().favourites.map(({ siteId }) => siteId);
}

export function getStoreSnapshot(store) {
  const { siteIndex, favourites, favouriteChanges, datasetMeta } = store.getState();
  return { sites: siteIndex.sites, favourites, favouriteChanges, datasetMeta };
}

/** Reads through the same connection, so that uncommitted writes would also show. */
export async function readDatabaseSnapshot(database) {
  const repository = await createSqliteSiteRepository(database);
  const { sites, transmitters, ...otherData } = await repository.loadSiteData();
  return { sites: buildSiteIndex(sites, transmitters).sites, ...otherData };
}

/** Asserts that `database` holds exactly the data of `store`, with no orphan rows. */
export async function expectPersisted(store, database) {
  expect(await readDatabaseSnapshot(database)).toEqual(getStoreSnapshot(store));
  expect(await database.getAllAsync('PRAGMA foreign_key_check', [])).toEqual([]);
}

/** Awaits `beforeStatement(sql, index)` before each statement. */
export function interceptStatements(database, beforeStatement) {
  const originalMethods = { ...database };
  let statementCount = 0;
  for (const methodName of ['execAsync', 'runAsync', 'getAllAsync']) {
    database[methodName] = async (sql, parameters) => {
      await beforeStatement(sql, statementCount++);
      return originalMethods[methodName](sql, parameters);
    };
  }
}

/** Resolves to the SQL of each statement that `action` runs. */
export async function recordStatements(database, action) {
  const statements = [];
  interceptStatements(database, (sql) => statements.push(sql));
  await action();
  return statements;
}

export function injectFailure(database, failingIndex) {
  interceptStatements(database, (_sql, index) => {
    if (index === failingIndex) throw new Error('database or disk is full');
  });
}
