import { buildSiteIndex } from '@/domain/sites/site-index';
import {
  reconcileFavourites,
  summariseFavouriteChanges,
} from '@/features/common/sites-store/favourite-changes';

import { stubBundledDataset } from '../../../../dev/stub-bundled-dataset';
import {
  changeSite,
  createEdition,
  CURRENT_DATASET,
  CUSTOM_SITE,
  NEWER_DATASET,
  OTHER_RETAINED_SITE,
  REMOVED_SITE,
  RETAINED_SITE,
} from '../../../support/sample-records';
import { fixtureSiteIndex } from '../../../support/site-indexes';
import {
  createStubClient,
  expectPersisted,
  getFavouriteIds,
  launchPopulatedStore,
  launchStore,
} from '../../../support/store-harness';

const RENUMBERED_DATASET = changeSite(CURRENT_DATASET, RETAINED_SITE.id, { id: 'acma-1' });
const REMOVAL = {
  previousName: 'Newman Area C Mine',
  newName: null,
  siteDetails: expect.stringMatching(/^Newman Area C Mine · /),
};

async function installDownload(dataset) {
  const { store, database } = await launchPopulatedStore({
    datasetClient: createStubClient(dataset),
  });
  await store.getState().updateDataset();
  return { store, database };
}

async function installAppUpgrade(dataset) {
  const { database } = await launchPopulatedStore();
  return {
    store: await launchStore(database, { bundledDataset: stubBundledDataset(dataset) }),
    database,
  };
}

describe.each([
  ['a download', installDownload],
  ['an app upgrade', installAppUpgrade],
])('after %s', (_name, installEdition) => {
  /** Also proves that the next launch would show the same favourites and changes. */
  async function installDataset(dataset) {
    const { store, database } = await installEdition(dataset);
    expect(store.getState().datasetMeta).toEqual(dataset.meta);
    await expectPersisted(store, database);
    return store;
  }

  test('a renumbered favourite keeps its position', async () => {
    const store = await installDataset(RENUMBERED_DATASET);

    expect(getFavouriteIds(store)).toEqual(['acma-1', CUSTOM_SITE.id, REMOVED_SITE.id]);
  });

  test('a renumbering is not listed as a change', async () => {
    const store = await installDataset(RENUMBERED_DATASET);

    expect(store.getState().favouriteChanges).toEqual([]);
  });

  test.each([RETAINED_SITE.id, 'acma-1'])('a new name under the id %s is listed', async (id) => {
    const store = await installDataset(
      changeSite(CURRENT_DATASET, RETAINED_SITE.id, { id, name: 'Wonga Peak' }),
    );

    expect(store.getState().favouriteChanges).toEqual([
      {
        previousName: 'Flowerdale',
        newName: 'Wonga Peak',
        siteDetails: expect.stringContaining('Flowerdale/Hazeldene · '),
      },
    ]);
  });

  test('a favourite without a successor is dropped', async () => {
    const store = await installDataset(NEWER_DATASET);

    expect(getFavouriteIds(store)).toEqual([RETAINED_SITE.id, CUSTOM_SITE.id]);
  });

  test('a dropped favourite is listed', async () => {
    const store = await installDataset(NEWER_DATASET);

    expect(store.getState().favouriteChanges).toEqual([REMOVAL]);
  });
});

test('a later update adds to the changes that were not dismissed', async () => {
  const { database } = await installDownload(NEWER_DATASET);
  const laterDataset = createEdition('2027-01-01', NEWER_DATASET.sites.slice(1));

  const store = await launchStore(database, { bundledDataset: stubBundledDataset(laterDataset) });

  expect(store.getState().favouriteChanges).toMatchObject([
    REMOVAL,
    { previousName: RETAINED_SITE.name },
  ]);
  await expectPersisted(store, database);
});

test('dismissed changes stay dismissed after a relaunch', async () => {
  const { store, database } = await installDownload(NEWER_DATASET);

  await store.getState().dismissFavouriteChanges();

  expect((await launchStore(database)).getState().favouriteChanges).toEqual([]);
});

test('an update keeps the order of favourites with the same addedAt', async () => {
  const { store, database } = await launchPopulatedStore({
    datasetClient: createStubClient(NEWER_DATASET),
  });
  const [{ addedAt }] = store.getState().favourites;
  await store.getState().restoreFavourite({ siteId: OTHER_RETAINED_SITE.id, addedAt });

  await store.getState().updateDataset();

  expect(getFavouriteIds(await launchStore(database))).toEqual([
    OTHER_RETAINED_SITE.id,
    RETAINED_SITE.id,
    CUSTOM_SITE.id,
  ]);
});

test('Undo after a renumbering restores the successor', async () => {
  const { store } = await launchPopulatedStore({
    datasetClient: createStubClient(RENUMBERED_DATASET),
  });
  const { favourites, removeFavourite, updateDataset, restoreFavourite } = store.getState();
  await removeFavourite(RETAINED_SITE.id);
  await updateDataset();

  await restoreFavourite(favourites[0]);

  expect(getFavouriteIds(store)).toEqual(['acma-1', CUSTOM_SITE.id, REMOVED_SITE.id]);
});

describe('a tap that waits for an update to commit', () => {
  test('removes the favourite that the update renumbered', async () => {
    const { store } = await installDownload(RENUMBERED_DATASET);

    await store.getState().removeFavourite(RETAINED_SITE.id);

    expect(getFavouriteIds(store)).toEqual([CUSTOM_SITE.id, REMOVED_SITE.id]);
  });

  test('stars the successor of the site that the update renumbered', async () => {
    const { store } = await installDownload(
      changeSite(CURRENT_DATASET, OTHER_RETAINED_SITE.id, { id: 'acma-1' }),
    );

    await store.getState().addFavourite(OTHER_RETAINED_SITE.id);

    expect(getFavouriteIds(store).at(-1)).toBe('acma-1');
  });
});

test('a favourite follows its site through two renumberings', async () => {
  const datasetClient = createStubClient(RENUMBERED_DATASET);
  const { store } = await launchPopulatedStore({ datasetClient });
  await store.getState().updateDataset();
  const { sites, transmitters } = changeSite(RENUMBERED_DATASET, 'acma-1', { id: 'acma-2' });
  datasetClient.downloadDataset.mockResolvedValue(createEdition('2027-01-01', sites, transmitters));

  await store.getState().updateDataset();

  expect(getFavouriteIds(store)).toEqual(['acma-2', CUSTOM_SITE.id, REMOVED_SITE.id]);
});

describe('reconcileFavourites', () => {
  function createFavourites(siteIds) {
    return siteIds.map((siteId, index) => ({ siteId, addedAt: new Date(index).toISOString() }));
  }

  test('merges a favourite with a successor that is already a favourite', () => {
    const sites = fixtureSiteIndex.sites.filter(({ id }) => id !== 'acma-12015');
    const nextIndex = buildSiteIndex(
      sites,
      sites.flatMap((site) => site.transmitters),
    );
    const previousFavourites = createFavourites(['acma-12015', 'acma-12127', 'acma-12014']);

    const { favourites } = reconcileFavourites(previousFavourites, fixtureSiteIndex, nextIndex);

    expect(favourites).toEqual(createFavourites(['acma-12014', 'acma-12127']));
  });

  test('distinguishes every pair of sites with the same name', () => {
    const siteIds = fixtureSiteIndex.sites.map(({ id }) => id);

    const { favouriteChanges } = reconcileFavourites(
      createFavourites(siteIds),
      fixtureSiteIndex,
      buildSiteIndex([], []),
    );

    const texts = favouriteChanges.map(
      ({ previousName, siteDetails }) => `${previousName}: ${siteDetails}`,
    );
    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });
});

test.each([
  [[null], 'removed 1 favourite'],
  [['Wonga Peak', 'Crafers'], 'renamed 2 favourites'],
  [[null, 'Wonga Peak', null], 'removed 2 favourites and renamed 1'],
])('changes with the new names %j are summarised as "%s"', (newNames, expectedSummary) => {
  expect(summariseFavouriteChanges(newNames.map((newName) => ({ newName })))).toBe(expectedSummary);
});
