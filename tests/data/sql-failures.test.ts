import {
  createDatasetSlice,
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  NEWER_DATASET,
  OTHER_RETAINED_SITE,
  RETAINED_SITE,
} from './sample-records';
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
} from './store-harness';
import { createSqlJsDatabase } from '../../dev/sql-js-database';

/** Over 500 sites, so that both tables take several INSERT statements. */
const LARGE_DATASET = createDatasetSlice(2, 504, '2026-12-15');

async function recordStatements(database, action) {
  const statements = [];
  interceptStatements(database, (sql) => statements.push(sql));
  await action();
  return statements;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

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

test('a failure at any statement of the first launch stores nothing, and Retry recovers', async () => {
  const dependencies = { loadBundledDataset: () => LARGE_DATASET };
  const control = await createSqlJsDatabase();
  const statements = await recordStatements(control, () => launchStore(control, dependencies));
  expect(statements.at(-1)).toBe('COMMIT');

  for (const index of statements.keys()) {
    const database = await createSqlJsDatabase();
    injectFailure(database, index);

    const store = await launchStore(database, dependencies);

    expect(store.getState().status).toBe('failed');
    const copy = await createSqlJsDatabase(database.exportBytes());
    expect(await readDatabaseSnapshot(copy)).toMatchObject({ sites: [], datasetMeta: null });

    await store.getState().loadSites();

    expect(store.getState()).toMatchObject({ status: 'ready', datasetMeta: LARGE_DATASET.meta });
    await expectPersisted(store, database);
  }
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

    await expect(saveSite(store)).rejects.toThrow();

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

  await expect(previousState[actionName](argument)).rejects.toThrow('disk is full');

  expect(store.getState()).toBe(previousState);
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

  const upgradedStore = await launchStore(database, { loadBundledDataset: () => NEWER_DATASET });

  expect(upgradedStore.getState()).toMatchObject({
    status: 'ready',
    datasetMeta: CURRENT_DATASET.meta,
    removedFavouriteNames: [],
  });
  expect(getStoreSnapshot(upgradedStore)).toEqual(getStoreSnapshot(store));
});
