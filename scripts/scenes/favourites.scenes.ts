import type { Scene } from './scene';
import { addFavourites, dragFavourite } from '../preview/favourite-actions';
import { setSimulatorState } from '../preview/preview-page';

const SITE_NAMES = ['Mount Dandenong', 'Selby', 'Mount Tassie', 'Mount Coot-tha'];

/** Runs `scene` on the Favourites tab, after starring `SITE_NAMES`. */
function createListScene(scene: Scene): Scene {
  return {
    ...scene,
    preferences: { listRadiusKm: null },
    prepare: async (page) => {
      await addFavourites(page, SITE_NAMES);
      await scene.prepare?.(page);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'favourites-empty', route: '/favourites', expectedText: 'Star a site to keep it here.' },
  createListScene({ name: 'favourites', expectedText: 'Swipe left to remove' }),
  createListScene({
    name: 'favourites-swipe',
    prepare: (page) => dragFavourite(page, 'Selby', -150),
    expectedText: 'Remove',
  }),
  createListScene({
    name: 'favourites-undo',
    prepare: (page) => page.getByRole('button', { name: 'Remove Selby' }).click(),
    expectedText: 'Undo',
  }),
  createListScene({
    name: 'favourites-chosen-origin',
    prepare: async (page) => {
      await page.getByRole('tab', { name: 'Nearby' }).click();
      await page.getByRole('button', { name: 'Measure from' }).click();
      await page.getByRole('searchbox', { name: 'Search towns' }).fill('Halls Gap');
      await page.getByRole('dialog').getByRole('button', { name: 'Halls Gap' }).first().click();
      await page.getByRole('tab', { name: 'Favourites' }).click();
    },
    expectedText: 'Tap a site to see its details',
  }),
  createListScene({
    name: 'favourites-location-off',
    prepare: async (page) => {
      await setSimulatorState(page, { locationPermission: 'blocked' });
      await page.reload();
    },
    expectedText: 'Location off',
  }),
];
