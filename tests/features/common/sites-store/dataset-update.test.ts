import { buildSiteIndex } from '@/domain/sites/site-index';

import { createSqlJsDatabase } from '../../../../dev/sql-js-database';
import { stubBundledDataset } from '../../../../dev/stub-bundled-dataset';
import { loadFixtureDataset } from '../../../support/fixture-dataset';
import {
  createDatasetSlice,
  createEdition,
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  NEWER_DATASET,
  OTHER_RETAINED_SITE,
  REMOVED_SITE,
} from '../../../support/sample-records';
import {
  createStubClient,
  expectPersisted,
  getFavouriteIds,
  getStoreSnapshot,
  launchPopulatedStore,
  launchStore,
} from '../../../support/store-harness';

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

  expect(result).toMatchObject({ status: 'updated', datasetMeta: NEWER_DATASET.meta });
  expect(store.getState().siteIndex.sites).toEqual(
    buildSiteIndex([...sites, CUSTOM_SITE], [...NEWER_DATASET.transmitters, ...CUSTOM_TRANSMITTERS])
      .sites,
  );
  await expectPersisted(store, database);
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
])('%s is reported as %s', async (_name, status, dataset) => {
  const { store } = await launchWithUpdate(dataset);

  expect(await store.getState().updateDataset()).toMatchObject({ status });
});

describe('an edition published 23 days ago', () => {
  async function updateWithSlowClock(dayCount) {
    const clock = {
      getCurrentDate: () => new Date(Date.parse('2027-01-07') - dayCount * 86_400_000),
    };
    const { store } = await launchPopulatedStore({
      datasetClient: createStubClient(NEWER_DATASET),
      clock,
    });
    return store.getState().updateDataset();
  }

  test('installs when the clock is 53 days slow', async () => {
    expect(await updateWithSlowClock(53)).toMatchObject({ status: 'updated' });
  });

  test('fails as postdated when the clock is 60 days slow', async () => {
    expect(await updateWithSlowClock(60)).toEqual({ status: 'failed', reason: 'postdated' });
  });
});

test.each(['DTV', 'DAB', 'FM', 'AM'])(
  'an edition with just under half of the %s transmitters is refused',
  async (type) => {
    const { sites, transmitters } = loadFixtureDataset();
    const sameType = transmitters.filter((transmitter) => transmitter.type === type);
    const removed = new Set(sameType.slice(0, Math.floor(sameType.length / 2) + 1));
    const edition = createEdition(
      '2026-12-15',
      sites,
      transmitters.filter((transmitter) => !removed.has(transmitter)),
    );
    const store = await launchStore(await createSqlJsDatabase(), {
      bundledDataset: stubBundledDataset(loadFixtureDataset()),
      datasetClient: createStubClient(edition),
    });

    expect(await store.getState().updateDataset()).toEqual({
      status: 'failed',
      reason: 'too-few-rows',
    });
  },
);

test('custom transmitters do not count towards the minimum of their type', async () => {
  const { store } = await launchWithUpdate(NEWER_DATASET);
  await store.getState().saveCustomSite(CUSTOM_SITE, [{ ...CUSTOM_TRANSMITTERS[0], type: 'DAB' }]);

  expect(await store.getState().updateDataset()).toMatchObject({ status: 'updated' });
});

test.each([
  ['site', { sites: [...NEWER_DATASET.sites, { ...REMOVED_SITE, id: CUSTOM_SITE.id }] }],
  [
    'transmitter',
    {
      transmitters: [
        ...NEWER_DATASET.transmitters,
        { ...NEWER_DATASET.transmitters[0], id: CUSTOM_TRANSMITTERS[0].id },
      ],
    },
  ],
])('an update that uses the id of a custom %s changes nothing', async (_name, fields) => {
  const { store, database } = await launchWithUpdate({ ...NEWER_DATASET, ...fields });
  const previousSnapshot = getStoreSnapshot(store);

  expect(await store.getState().updateDataset()).toEqual({
    status: 'failed',
    reason: 'unexpected',
  });

  expect(getStoreSnapshot(await launchStore(database))).toEqual(previousSnapshot);
});

test('a double tap downloads once', async () => {
  const datasetClient = createStubClient(NEWER_DATASET);
  const { store } = await launchPopulatedStore({ datasetClient });

  await Promise.all([store.getState().updateDataset(), store.getState().updateDataset()]);

  expect(datasetClient.downloadDataset).toHaveBeenCalledTimes(1);
});

test('progress runs from connecting through saving to idle', async () => {
  const { store } = await launchWithUpdate(NEWER_DATASET);
  const phases = new Set();
  store.subscribe(({ updateProgress }) => phases.add(updateProgress?.phase ?? null));

  await store.getState().updateDataset();

  expect([...phases]).toEqual(['connecting', 'saving', null]);
});

test('a pending download does not block a favourite', async () => {
  const { store } = await launchWithUpdate(new Promise(jest.fn()));
  store.getState().updateDataset();

  await store.getState().addFavourite(OTHER_RETAINED_SITE.id);

  expect(getFavouriteIds(store)).toContain(OTHER_RETAINED_SITE.id);
});

test('a cancelled update leaves the favourites of the next store', async () => {
  let finishDownload;
  const { store, database } = await launchWithUpdate(
    new Promise((resolve) => (finishDownload = resolve)),
  );
  const pendingUpdate = store.getState().updateDataset();
  store.getState().cancelUpdate();
  const nextStore = await launchStore(database);
  await nextStore.getState().addFavourite(OTHER_RETAINED_SITE.id);

  finishDownload(NEWER_DATASET);

  expect(await pendingUpdate).toEqual({ status: 'failed', reason: 'cancelled' });
  await expectPersisted(nextStore, database);
});

test('a launch installs a newer bundled dataset', async () => {
  const { database } = await launchPopulatedStore();

  const store = await launchStore(database, { bundledDataset: stubBundledDataset(NEWER_DATASET) });

  expect(store.getState().datasetMeta).toEqual(NEWER_DATASET.meta);
  await expectPersisted(store, database);
});

test('a launch keeps a download that is newer than the bundled dataset', async () => {
  const { store, database } = await launchWithUpdate(NEWER_DATASET);
  await store.getState().updateDataset();

  const relaunchedStore = await launchStore(database);

  expect(relaunchedStore.getState().datasetMeta).toEqual(NEWER_DATASET.meta);
});

test('a launch with the bundled edition already stored does not load its rows', async () => {
  const { database } = await launchPopulatedStore();
  const bundledDataset = { meta: CURRENT_DATASET.meta, loadDataset: jest.fn() };
  await launchStore(database, { bundledDataset });
  expect(bundledDataset.loadDataset).not.toHaveBeenCalled();
});

describe('after release 1.0, which stored no station names', () => {
  const namedDataset = loadFixtureDataset();
  const { meta, sites } = namedDataset;
  const unnamedTransmitters = namedDataset.transmitters.map((transmitter) => ({
    ...transmitter,
    stationName: undefined,
  }));

  async function createUnnamedDatabase(version) {
    const dataset = { meta: { ...meta, version }, sites, transmitters: unnamedTransmitters };
    return (await launchPopulatedStore({ bundledDataset: stubBundledDataset(dataset) })).database;
  }

  async function upgradeApp(storedVersion) {
    const database = await createUnnamedDatabase(storedVersion);
    return launchStore(database, { bundledDataset: stubBundledDataset(namedDataset) });
  }

  function listStationNames(store) {
    const transmitters = store.getState().siteIndex.sites.flatMap((site) => site.transmitters);
    return transmitters.map(({ stationName }) => stationName);
  }

  test.each([
    ["1.0's bundled version", '2026-10-15.20270107'],
    ['a download of the version that is now bundled', meta.version],
  ])('an app upgrade adds the names to %s', async (_description, storedVersion) => {
    expect(listStationNames(await upgradeApp(storedVersion))).toContain('triple j');
  });

  test('an app upgrade lists no favourite as changed', async () => {
    const store = await upgradeApp('2026-10-15.20270107');

    expect(store.getState().favouriteChanges).toEqual([]);
  });

  test('a second download of the stored version adds the names', async () => {
    const store = await launchStore(await createUnnamedDatabase(meta.version), {
      datasetClient: createStubClient(namedDataset),
    });

    await store.getState().updateDataset();

    expect(listStationNames(store)).toContain('triple j');
  });

  test('the stored version is up to date if its file has no names either', async () => {
    const store = await launchStore(await createUnnamedDatabase(meta.version), {
      datasetClient: createStubClient({ ...namedDataset, transmitters: unnamedTransmitters }),
    });

    expect(await store.getState().updateDataset()).toEqual({ status: 'up-to-date' });
  });
});
