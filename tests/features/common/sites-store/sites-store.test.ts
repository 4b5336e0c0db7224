import {
  CURRENT_DATASET,
  CUSTOM_SITE,
  CUSTOM_TRANSMITTERS,
  OTHER_RETAINED_SITE,
  REMOVED_SITE,
  RETAINED_SITE,
} from '../../../support/sample-records';
import {
  expectPersisted,
  getFavouriteIds,
  getStoreSnapshot,
  launchPopulatedStore,
  launchStore,
} from '../../../support/store-harness';

const INITIAL_FAVOURITE_IDS = [RETAINED_SITE.id, CUSTOM_SITE.id, REMOVED_SITE.id];

let store;
let database;

beforeEach(async () => {
  ({ store, database } = await launchPopulatedStore());
});

// Every test also proves that a restart would show the same data.
afterEach(() => expectPersisted(store, database));

function getSite(siteId) {
  return store.getState().siteIndex.siteById.get(siteId);
}

describe('favourites', () => {
  test('stay in the order added when the clock runs backwards', async () => {
    let timeMs = Date.parse('2027-01-07');
    const clock = { getCurrentDate: () => new Date((timeMs -= 60_000)) };

    ({ store, database } = await launchPopulatedStore({ clock }));

    expect(getFavouriteIds(store)).toEqual(INITIAL_FAVOURITE_IDS);
  });

  test('keep the identity of siteIndex when they change', async () => {
    const { siteIndex, addFavourite, removeFavourite } = store.getState();

    await addFavourite(OTHER_RETAINED_SITE.id);
    await removeFavourite(RETAINED_SITE.id);

    expect(store.getState().siteIndex).toBe(siteIndex);
  });

  test('gain one entry from a double tap', async () => {
    const { addFavourite } = store.getState();

    await Promise.all([addFavourite(OTHER_RETAINED_SITE.id), addFavourite(OTHER_RETAINED_SITE.id)]);

    expect(getFavouriteIds(store)).toEqual([...INITIAL_FAVOURITE_IDS, OTHER_RETAINED_SITE.id]);
  });

  test('follow the call order of concurrent actions', async () => {
    const { addFavourite, removeFavourite } = store.getState();

    await Promise.all([removeFavourite(RETAINED_SITE.id), addFavourite(RETAINED_SITE.id)]);

    expect(getFavouriteIds(store)).toEqual([CUSTOM_SITE.id, REMOVED_SITE.id, RETAINED_SITE.id]);
  });

  test.each([0, 1, 2])('return to index %i on Undo, even after another is added', async (index) => {
    const { favourites, addFavourite, removeFavourite, restoreFavourite } = store.getState();
    await removeFavourite(favourites[index].siteId);
    await addFavourite(OTHER_RETAINED_SITE.id);

    await restoreFavourite(favourites[index]);

    expect(getFavouriteIds(store)).toEqual([...INITIAL_FAVOURITE_IDS, OTHER_RETAINED_SITE.id]);
  });

  test('are not restored for a site that was deleted meanwhile', async () => {
    const { favourites, deleteCustomSite, restoreFavourite } = store.getState();
    await deleteCustomSite(CUSTOM_SITE.id);

    expect(await restoreFavourite(favourites[1])).toBe(false);
  });
});

describe('custom sites', () => {
  test('keep their fields and transmitter order after a restart', async () => {
    store = await launchStore(database);

    expect(getSite(CUSTOM_SITE.id)).toMatchObject({
      ...CUSTOM_SITE,
      transmitters: CUSTOM_TRANSMITTERS,
    });
  });

  test('take the name and transmitters of an edit', async () => {
    const transmitters = [CUSTOM_TRANSMITTERS[2], CUSTOM_TRANSMITTERS[0]];

    await store
      .getState()
      .saveCustomSite({ ...getSite(CUSTOM_SITE.id), name: 'Shed' }, transmitters);

    expect(getSite(CUSTOM_SITE.id)).toMatchObject({ name: 'Shed', sortKey: 'shed', transmitters });
  });

  test('keep their favourite after an edit', async () => {
    await store.getState().saveCustomSite({ ...CUSTOM_SITE, name: 'Shed' }, CUSTOM_TRANSMITTERS);

    expect(getFavouriteIds(store)).toEqual(INITIAL_FAVOURITE_IDS);
  });

  test('are created once by a double tap', async () => {
    await store.getState().deleteAllCustomSites();
    const saveSite = () => store.getState().saveCustomSite(CUSTOM_SITE, CUSTOM_TRANSMITTERS);

    await Promise.all([saveSite(), saveSite()]);

    expect(store.getState().siteIndex.sites).toHaveLength(CURRENT_DATASET.sites.length + 1);
  });

  test.each([
    `O'Brien's "hill"`,
    '100% _ \\ ? $1',
    '📡 Café 山',
    "'); DROP TABLE sites; --",
    '007',
  ])('store the text %s unchanged', async (text) => {
    const transmitters = [{ ...CUSTOM_TRANSMITTERS[0], callSign: text, notes: text }];
    await store.getState().saveCustomSite({ ...CUSTOM_SITE, name: text }, transmitters);

    store = await launchStore(database);

    expect(getSite(CUSTOM_SITE.id)).toMatchObject({ name: text, transmitters });
  });

  test.each(['deleteCustomSite', 'deleteAllCustomSites'])(
    'are removed with their favourites by %s',
    async (actionName) => {
      await store.getState()[actionName](CUSTOM_SITE.id);

      expect(store.getState().siteIndex.sites).toHaveLength(CURRENT_DATASET.sites.length);
      expect(getFavouriteIds(store)).toEqual([RETAINED_SITE.id, REMOVED_SITE.id]);
    },
  );
});

describe('official sites', () => {
  test('are ignored by deleteCustomSite', async () => {
    const previousSnapshot = getStoreSnapshot(store);

    await store.getState().deleteCustomSite(RETAINED_SITE.id);

    expect(getStoreSnapshot(store)).toEqual(previousSnapshot);
  });

  test.each([
    ['an official site', { ...RETAINED_SITE, name: 'Shed' }, [], 'expected "custom"'],
    ['a colliding id', { ...CUSTOM_SITE, id: RETAINED_SITE.id }, [], 'cannot share an id'],
    [
      'a transmitter of another site',
      CUSTOM_SITE,
      [{ ...CUSTOM_TRANSMITTERS[0], siteId: RETAINED_SITE.id }],
      'has siteId',
    ],
  ])('cannot be changed by saving %s', async (_name, site, transmitters, message) => {
    await expect(store.getState().saveCustomSite(site, transmitters)).rejects.toThrow(message);
  });
});
