import type { Page, Route } from 'playwright-core';

import { bundledDataset } from '@/data/assets/bundled-dataset';
import type { Dataset } from '@/domain/dataset/dataset';

import type { Scene } from './scene';
import { addFavourites } from '../preview/favourite-actions';

const MS_PER_YEAR = 365 * 86_400_000;
const CHANGED_SITE_NAMES = ['Selby', 'Arthurs Seat', 'Upwey'];

/** The bundled dataset under a greater version, without Selby and with Arthurs Seat renamed. */
function createNewerDataset(): Dataset {
  const dataset = bundledDataset.loadDataset();
  const sites = dataset.sites
    .filter(({ name }) => name !== 'Selby')
    .map((site) => (site.name === 'Arthurs Seat' ? { ...site, name: 'Wonga Peak' } : site));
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

async function updateData(page: Page, handleRequest: (route: Route) => unknown): Promise<void> {
  await page.route('http://127.0.0.1:*/dataset.json', handleRequest);
  await pressButton(page, 'Update data');
}

/** Playwright cannot send part of a body, so this replaces the page's `fetch`. */
async function startUnfinishedDownload(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { readable, writable } = new TransformStream();
    void writable.getWriter().write(new Uint8Array(1_400_000));
    window.fetch = async () => new Response(readable, { headers: { 'Content-Length': '3500000' } });
  });
  await pressButton(page, 'Update data');
}

async function updateWithChangedFavourites(page: Page): Promise<void> {
  await addFavourites(page, CHANGED_SITE_NAMES);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await updateData(page, (route) => route.fulfill({ json: createNewerDataset() }));
}

function createScene(name: string, expectedText: string, prepare?: Scene['prepare']): Scene {
  return { name, route: '/settings', prepare, expectedText };
}

/** Saves a custom site, then presses `buttonName` in Settings. */
function createCustomSiteScene(name: string, buttonName: string, expectedText: string): Scene {
  return {
    name,
    route: '/site-editor?latitude=-38.1&longitude=145.3',
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Name' }).fill('Hill test');
      await page.getByRole('radio', { name: 'FM' }).click();
      await page.getByRole('textbox', { name: 'Frequency' }).fill('99.9');
      await pressButton(page, 'Save');
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton(page, buttonName);
    },
    expectedText,
  };
}

export const scenes: Scene[] = [
  createScene('settings', 'Update data'),
  createScene('settings-about', 'App version', (page) =>
    page.getByLabel('App version').scrollIntoViewIfNeeded(),
  ),
  createScene('settings-privacy', 'Your location', (page) => pressButton(page, 'Privacy')),
  createScene('settings-credits', 'Broadcast Transmitter Data', (page) =>
    pressButton(page, 'Data credits'),
  ),
  {
    ...createScene('settings-old-data', 'over a year old'),
    simulatorState: { clockOffsetMs: MS_PER_YEAR },
  },
  createScene('settings-connecting', 'Connecting', (page) => updateData(page, () => {})),
  createScene('settings-downloading', 'Downloaded 1.4 MB of 3.5 MB', startUnfinishedDownload),
  createScene('settings-update-failed', 'Check your internet connection', (page) =>
    updateData(page, (route) => route.abort()),
  ),
  createScene('settings-sign-in-page', 'sign-in page', (page) =>
    updateData(page, (route) => route.fulfill({ status: 511 })),
  ),
  createScene('settings-up-to-date', 'is up to date', (page) =>
    updateData(page, (route) => route.fulfill({ json: bundledDataset.loadDataset() })),
  ),
  {
    name: 'settings-updated',
    prepare: updateWithChangedFavourites,
    expectedText: 'Transmitter data updated',
  },
  {
    name: 'favourites-changed',
    prepare: async (page) => {
      await updateWithChangedFavourites(page);
      await page.getByRole('tab', { name: 'Favourites' }).click();
    },
    expectedText: 'Arthurs Seat is now Wonga Peak',
  },
  createCustomSiteScene('settings-custom-sites', 'Added by you', 'Hill test'),
  createCustomSiteScene(
    'settings-delete-custom-sites',
    'Delete all custom sites',
    'Delete 1 custom site',
  ),
];
