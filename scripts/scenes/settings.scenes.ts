import type { Page, Route } from 'playwright-core';

import type { Scene } from './scene';
import { loadBundledDataset } from '../../src/data/bundled-dataset';
import type { Dataset } from '../../src/domain/dataset';
import { addFavourites } from '../preview/favourite-actions';

/** The bundled dataset under a greater version, without the sites named in `removedNames`. */
function createNewerDataset(removedNames: readonly string[] = []): Dataset {
  const dataset = loadBundledDataset();
  const sites = dataset.sites.filter(({ name }) => !removedNames.includes(name));
  const siteIds = new Set(sites.map(({ id }) => id));
  const transmitters = dataset.transmitters.filter(({ siteId }) => siteIds.has(siteId));
  const meta = {
    ...dataset.meta,
    version: `${dataset.meta.version}.1`,
    siteCount: sites.length,
    transmitterCount: transmitters.length,
  };
  return { ...dataset, meta, sites, transmitters };
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function updateData(page: Page, answerRequest: (route: Route) => unknown): Promise<void> {
  await page.route('http://127.0.0.1:*/dataset.json', answerRequest);
  await pressButton(page, 'Update data');
}

function createScene(name: string, expectedText: string, prepare?: Scene['prepare']): Scene {
  return { name, route: '/settings', prepare, expectedText };
}

export const scenes: Scene[] = [
  createScene('settings', 'Update data'),
  createScene('settings-about', 'App version', (page) =>
    page.getByLabel('App version').scrollIntoViewIfNeeded(),
  ),
  createScene('settings-privacy', 'Your location', (page) => pressButton(page, 'Privacy')),
  createScene('settings-credits', 'Commonwealth', (page) => pressButton(page, 'Data credits')),
  createScene('settings-updating', 'Connecting', (page) => updateData(page, () => {})),
  createScene('settings-update-failed', 'Check your internet connection', (page) =>
    updateData(page, (route) => route.abort()),
  ),
  createScene('settings-updated', 'Transmitter data updated', (page) =>
    updateData(page, (route) => route.fulfill({ json: createNewerDataset() })),
  ),
  createScene('settings-up-to-date', 'is up to date', (page) =>
    updateData(page, (route) => route.fulfill({ json: loadBundledDataset() })),
  ),
  {
    name: 'settings-delete-custom-sites',
    route: '/site-editor?latitude=-38.1&longitude=145.3',
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Name' }).fill('Hill test');
      await page.getByRole('radio', { name: 'FM' }).click();
      await page.getByRole('textbox', { name: 'Frequency' }).fill('99.9');
      await pressButton(page, 'Save');
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton(page, 'Delete all custom sites');
    },
    expectedText: 'Delete 1 custom site',
  },
  {
    name: 'settings-removed-favourites',
    prepare: async (page) => {
      const siteNames = ['Selby', 'Upwey'];
      await addFavourites(page, siteNames);
      await page.getByRole('tab', { name: 'Settings' }).click();
      await updateData(page, (route) => route.fulfill({ json: createNewerDataset(siteNames) }));
    },
    expectedText: '2 favourites were removed',
  },
];
