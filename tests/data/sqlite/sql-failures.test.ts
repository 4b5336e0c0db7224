import { StorageError } from '@/domain/ports/site-repository';

import { createSqlJsDatabase } from '../../../dev/sql-js-database';
import { stubBundledDataset } from '../../../dev/stub-bundled-dataset';
import {
  createDatasetSlice,
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  NEWER_DATASET,
  OTHER_RETAINED_SITE,
  RETAINED_SITE,
} from '../../support/sample-records';
import {
  createStubClient,
  expectPersisted,
  getFavouriteIds,
  getStoreSnapshot,
  injectFailure,
  interceptStatements,
  launchPopulatedStore,
  launchStore,
  readDatabaseSnapshot,
  recordStatements,
} from '../../support/store-harness';

/** Over 500 sites, so that both tables take several INSERT statements. */
const LARGE_DATASET = createDatasetSlice(2, 504, '2026-12-15');

test('a failure at any statement of an update leaves the previous data', async () => {
  const dependencies = { datasetClient: createStubClient(LARGE_DATASET) };
  const control = await launchPopulatedStore(dependencies);
  const statements = await recordStatements(
    control.database,
    control.store.getState().updateDataset,
  );
  expect(statements.at(-1)).toBe('COMMIT');

  for (const index of statements.keys()) {
    const { store, database } = await launchPopulatedStore(dependencies);
    const previousSnapshot = getStoreSnapshot(store);
    injectFailure(database, index);

    const result = await store.getState().updateDataset();

    expect(result).toEqual({ status: 'failed', reason: 'storage' });
    expect(getStoreSnapshot(store)).toEqual(previousSnapshot);
    await expectPersisted(store, database);
  }
});

describe('a failure at any statement of the first launch', () => {
  const dependencies = { bundledDataset: stubBundledDataset(LARGE_DATASET) };

  /** Resolves to one failed launch for each statement of a successful one. */
  async function launchWithEachFailure() {
    const control = await createSqlJsDatabase();
    const statements = await recordStatements(control, () => launchStore(control, dependencies));
    expect(statements.at(-1)).toBe('COMMIT');
    const launches = [];
    for (const index of statements.keys()) {
      const database = await createSqlJsDatabase();
      injectFailure(database, index);
      launches.push({ database, store: await launchStore(database, dependencies) });
    }
    return launches;
  }

  test('sets the status to failed', async () => {
    for (const { store } of await launchWithEachFailure()) {
      expect(store.getState().status).toBe('failed');
    }
  });

  test('stores nothing', async () => {
    for (const { database } of await launchWithEachFailure()) {
      expect(await readDatabaseSnapshot(database)).toMatchObject({ sites: [], datasetMeta: null });
    }
  });

  test('is recovered by a retry', async () => {
    for (const { database, store } of await launchWithEachFailure()) {
      await store.getState().loadSites();

      expect(store.getState()).toMatchObject({ status: 'ready', datasetMeta: LARGE_DATASET.meta });
      await expectPersisted(store, database);
    }
  });
});

test.each([
  ['creating', 'custom-2'],
  ['editing', CUSTOM_SITE.id],
])('a failure at any statement of %s a custom site leaves the previous data', async (_name, id) => {
  const site = { ...CUSTOM_SITE, id, name: 'Back paddock' };
  const transmitters = [{ ...CUSTOM_TRANSMITTERS[0], id: `${id}-z`, siteId: id }];
  const saveSite = (store) => store.getState().saveCustomSite(site, transmitters);
  const control = await launchPopulatedStore();
  const statements = await recordStatements(control.database, () => saveSite(control.store));
  expect(statements.at(-1)).toBe('COMMIT');

  for (const index of statements.keys()) {
    const { store, database } = await launchPopulatedStore();
    const previousSnapshot = getStoreSnapshot(store);
    injectFailure(database, index);

    await expect(saveSite(store)).rejects.toThrow(StorageError);

    expect(getStoreSnapshot(store)).toEqual(previousSnapshot);
    await expectPersisted(store, database);
  }
});

test.each([
  ['addFavourite', OTHER_RETAINED_SITE.id],
  ['removeFavourite', RETAINED_SITE.id],
  ['restoreFavourite', { siteId: OTHER_RETAINED_SITE.id, addedAt: '2027-01-01T00:00:00.000Z' }],
  ['deleteCustomSite', CUSTOM_SITE.id],
  ['deleteAllCustomSites', undefined],
])('%s rejects and keeps the state when its write fails', async (actionName, argument) => {
  const { store, database } = await launchPopulatedStore();
  const previousState = store.getState();
  injectFailure(database, 0);

  await expect(previousState[actionName](argument)).rejects.toThrow(StorageError);

  expect(store.getState()).toBe(previousState);
});

test('an update that fills the database fails as storage', async () => {
  const datasetClient = createStubClient(LARGE_DATASET);
  const { store, database } = await launchPopulatedStore({ datasetClient });
  await database.execAsync('PRAGMA max_page_count = 50');

  expect(await store.getState().updateDataset()).toEqual({ status: 'failed', reason: 'storage' });
});

describe('an update that throws for a reason other than storage', () => {
  const error = new TypeError('undefined is not a function');

  async function runFailingUpdate(logError = jest.fn()) {
    const datasetClient = createStubClient(NEWER_DATASET);
    const { store, database } = await launchPopulatedStore({ datasetClient, logError });
    interceptStatements(database, (sql) => {
      if (sql === 'COMMIT') throw error;
    });
    return store.getState().updateDataset();
  }

  test('fails as unexpected', async () => {
    expect(await runFailingUpdate()).toEqual({ status: 'failed', reason: 'unexpected' });
  });

  test('logs the error', async () => {
    const logError = jest.fn();

    await runFailingUpdate(logError);

    expect(logError).toHaveBeenCalledWith('Dataset update failed', error);
  });
});

test('a constraint violation is not a StorageError', async () => {
  const { store } = await launchPopulatedStore();

  const write = store.getState().saveCustomSite({ ...CUSTOM_SITE, id: RETAINED_SITE.id }, []);

  await expect(write).rejects.not.toBeInstanceOf(StorageError);
});

test('a favourite added during a failing update persists', async () => {
  const datasetClient = createStubClient(NEWER_DATASET);
  const { store, database } = await launchPopulatedStore({ datasetClient });
  let pendingFavourite;
  interceptStatements(database, async (sql) => {
    if (sql !== 'COMMIT') return;
    pendingFavourite = store.getState().addFavourite(OTHER_RETAINED_SITE.id);
    await new Promise(setImmediate);
    throw new Error('disk I/O error');
  });

  expect(await store.getState().updateDataset()).toMatchObject({ status: 'failed' });
  await pendingFavourite;

  expect(getFavouriteIds(store)).toContain(OTHER_RETAINED_SITE.id);
  await expectPersisted(store, database);
});

test('a failed bundled upgrade opens the stored data', async () => {
  const { store, database } = await launchPopulatedStore();
  interceptStatements(database, (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  });

  const upgradedStore = await launchStore(database, {
    bundledDataset: stubBundledDataset(NEWER_DATASET),
  });

  expect(upgradedStore.getState()).toMatchObject({
    status: 'ready',
    datasetMeta: CURRENT_DATASET.meta,
    favouriteChanges: [],
  });
  expect(getStoreSnapshot(upgradedStore)).toEqual(getStoreSnapshot(store));
});
