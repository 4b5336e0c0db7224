import {
  createDatasetSlice,
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  NEWER_DATASET,
  OTHER_REMOVED_SITE,
  OTHER_RETAINED_SITE,
  REMOVED_SITE,
  RETAINED_SITE,
} from './sample-records';
import {
  createStubClient,
  expectPersisted,
  getFavouriteIds,
  getStoreSnapshot,
  launchPopulatedStore,
  launchStore,
} from './store-harness';
import { buildSiteIndex } from '../../src/domain/site-index';
import {
  describeRemovedFavourites,
  describeUpdateResult,
} from '../../src/features/sites/update-messages';

function launchWithUpdate(dataset) {
  return launchPopulatedStore({ datasetClient: createStubClient(dataset) });
}

function overrideMeta(meta) {
  return { ...CURRENT_DATASET, meta: { ...CURRENT_DATASET.meta, ...meta } };
}

test('an update adds, changes and removes official sites, and keeps custom sites', async () => {
  const sites = NEWER_DATASET.sites.map((site) => ({ ...REMOVED_SITE, id: site.id }));
  const { store, database } = await launchWithUpdate({ ...NEWER_DATASET, sites });

  const result = await store.getState().updateDataset();

  expect(result).toEqual({ status: 'updated', datasetMeta: NEWER_DATASET.meta });
  expect(store.getState().siteIndex).toEqual(
    buildSiteIndex(
      [...sites, CUSTOM_SITE],
      [...NEWER_DATASET.transmitters, ...CUSTOM_TRANSMITTERS],
    ),
  );
  await expectPersisted(store, database);
});

test('an update keeps the favourites whose sites remain', async () => {
  const { store, database } = await launchWithUpdate(NEWER_DATASET);

  await store.getState().updateDataset();

  expect(getFavouriteIds(await launchStore(database))).toEqual([RETAINED_SITE.id, CUSTOM_SITE.id]);
});

test('removed favourites are named until the notice is dismissed', async () => {
  const { store } = await launchWithUpdate(NEWER_DATASET);
  await store.getState().addFavourite(OTHER_REMOVED_SITE.id);

  await store.getState().updateDataset();
  expect(store.getState().removedFavouriteNames).toEqual([
    REMOVED_SITE.name,
    OTHER_REMOVED_SITE.name,
  ]);

  store.getState().dismissRemovedFavourites();
  expect(store.getState().removedFavouriteNames).toEqual([]);
});

test.each([
  ['the same dataset', 'up-to-date', CURRENT_DATASET],
  [
    'an earlier edition with a greater version',
    'up-to-date',
    overrideMeta({ publishedAt: '2026-01-01T00:00:00Z', version: '9' }),
  ],
  [
    'the same instant in another format',
    'up-to-date',
    overrideMeta({ publishedAt: '2026-10-15T00:00:00Z' }),
  ],
  [
    'an earlier build of the same edition',
    'up-to-date',
    overrideMeta({ version: '2026-10-15.20261101' }),
  ],
  [
    'a later build of the same edition',
    'updated',
    overrideMeta({ version: '2026-10-15.20270201' }),
  ],
  [
    'a later edition with exactly half of the sites',
    'updated',
    createDatasetSlice(0, 5, '2026-12-15'),
  ],
  ['an edition dated years ahead', 'failed', createDatasetSlice(0, 10, '2062-12-15')],
])('%s is reported as %s', async (_name, status, dataset) => {
  const { store } = await launchWithUpdate(dataset);

  expect(await store.getState().updateDataset()).toMatchObject({ status });
});

test.each([
  ['site', { sites: [...NEWER_DATASET.sites, { ...REMOVED_SITE, id: CUSTOM_SITE.id }] }],
  [
    'transmitter',
    { transmitters: [{ ...NEWER_DATASET.transmitters[0], id: CUSTOM_TRANSMITTERS[0].id }] },
  ],
])('an update that uses the id of a custom %s changes nothing', async (_name, fields) => {
  const { store, database } = await launchWithUpdate({ ...NEWER_DATASET, ...fields });
  const previousSnapshot = getStoreSnapshot(store);

  expect(await store.getState().updateDataset()).toMatchObject({ status: 'failed' });

  expect(getStoreSnapshot(await launchStore(database))).toEqual(previousSnapshot);
});

test('a build without a dataset client says so', async () => {
  const { store } = await launchPopulatedStore();

  const result = await store.getState().updateDataset();

  expect(describeUpdateResult(result)).toContain('This version of Cooee can’t download data');
});

test('a double tap downloads once', async () => {
  const datasetClient = createStubClient(NEWER_DATASET);
  const { store } = await launchPopulatedStore({ datasetClient });

  await Promise.all([store.getState().updateDataset(), store.getState().updateDataset()]);

  expect(datasetClient.downloadDataset).toHaveBeenCalledTimes(1);
});

test('a second update reports that the data is up to date', async () => {
  const { store } = await launchWithUpdate(NEWER_DATASET);
  await store.getState().updateDataset();

  const result = await store.getState().updateDataset();

  expect(describeUpdateResult(result)).toBe('Your transmitter data is up to date.');
});

test('progress runs from downloading through saving to idle', async () => {
  const { store } = await launchWithUpdate(NEWER_DATASET);
  const phases = new Set();
  store.subscribe(({ updateProgress }) => phases.add(updateProgress?.phase ?? null));

  await store.getState().updateDataset();

  expect([...phases]).toEqual(['downloading', 'saving', null]);
});

test('a pending download does not block a favourite', async () => {
  const { store } = await launchWithUpdate(new Promise(jest.fn()));
  store.getState().updateDataset();

  await store.getState().addFavourite(OTHER_RETAINED_SITE.id);

  expect(getFavouriteIds(store)).toContain(OTHER_RETAINED_SITE.id);
});

test('a launch applies a newer bundled dataset like a download', async () => {
  const { database } = await launchPopulatedStore();

  const store = await launchStore(database, { loadBundledDataset: () => NEWER_DATASET });

  expect(store.getState()).toMatchObject({
    datasetMeta: NEWER_DATASET.meta,
    removedFavouriteNames: [REMOVED_SITE.name],
  });
  await expectPersisted(store, database);
});

test('a launch keeps a download that is newer than the bundled dataset', async () => {
  const { store, database } = await launchWithUpdate(NEWER_DATASET);
  await store.getState().updateDataset();

  const relaunchedStore = await launchStore(database);

  expect(relaunchedStore.getState().datasetMeta).toEqual(NEWER_DATASET.meta);
});

test.each([
  [['Gore Hill'], '1 favourite was removed because its site is no longer listed: Gore Hill.'],
  [
    ['Gore Hill', 'Artarmon', 'Mount Lofty'],
    '3 favourites were removed because their sites are no longer listed: Gore Hill, Artarmon and Mount Lofty.',
  ],
])('the notice counts and names %j', (names, expectedMessage) => {
  expect(describeRemovedFavourites(names)).toBe(expectedMessage);
});
