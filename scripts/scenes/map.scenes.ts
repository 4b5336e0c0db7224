import type { Page } from 'playwright-core';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';

async function pressButton(page: Page, name: string | RegExp, pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index++) {
    await page.getByRole('button', { name }).first().click();
  }
}

async function selectResult(page: Page, query: string, name: RegExp): Promise<void> {
  await page.getByLabel('Search the map').fill(query);
  await page
    .getByRole('heading', { name: /^(Sites|Towns)$/ })
    .first()
    .waitFor();
  await pressButton(page, name);
}

function selectMountDandenong(page: Page): Promise<void> {
  return selectResult(page, 'Mount Dandenong', /^Mount Dandenong, .*Digital TV/);
}

async function addSiteByLongPress(page: Page): Promise<void> {
  await page.getByTestId('offline-map').hover({ position: { x: 90, y: 240 } });
  await page.mouse.down();
  await page.waitForURL(/site-editor/);
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hill test');
  await page.getByRole('radio', { name: 'FM' }).click();
  await page.getByRole('textbox', { name: 'Frequency' }).fill('99.9');
  await pressButton(page, 'Save');
  await pressButton(page, 'Hill test custom pin');
}

const mapScenes: Scene[] = [
  { name: 'map-regional', expectedText: 'TV at map centre' },
  {
    name: 'map-callout',
    prepare: async (page) => {
      await selectMountDandenong(page);
      await pressButton(page, 'Zoom out', 2);
    },
    expectedText: 'Point to site',
  },
  {
    name: 'map-hill',
    prepare: async (page) => {
      await selectMountDandenong(page);
      await pressButton(page, 'Zoom in', 5);
    },
    expectedText: '200 m',
  },
  { name: 'map-country', simulatorState: { position: null }, expectedText: 'TV at map centre' },
  {
    name: 'map-state',
    prepare: (page) => pressButton(page, 'Zoom out', 3),
    expectedText: '200 km',
  },
  { name: 'map-custom-site', prepare: addSiteByLongPress, expectedText: 'Point to site' },
  {
    name: 'map-search',
    prepare: (page) => page.getByLabel('Search the map').fill('Bundaberg'),
    expectedText: 'Towns',
  },
  {
    name: 'map-search-empty',
    prepare: (page) => page.getByLabel('Search the map').fill('zzyzx'),
    expectedText: 'Nothing matches',
  },
  {
    name: 'map-town',
    prepare: (page) => selectResult(page, 'Bundaberg', /^Bundaberg, town/),
    expectedText: 'Mount Goonaneman',
  },
  {
    name: 'map-tv-choices',
    prepare: (page) => pressButton(page, 'TV at map centre'),
    expectedText: 'Best first',
  },
  {
    name: 'map-tv-choice-selected',
    prepare: async (page) => {
      await selectResult(page, 'Bundaberg', /^Bundaberg, town/);
      await pressButton(page, 'TV at map centre');
      await pressButton(page, /^Mount Goonaneman, /);
    },
    expectedText: 'Point to site',
  },
  {
    name: 'map-no-tv',
    simulatorState: { position: LOCALITIES.Nullarbor },
    prepare: (page) => pressButton(page, 'TV at map centre'),
    expectedText: 'VAST',
  },
  {
    name: 'map-coincident-masts',
    route: '/map?siteId=acma-10044210',
    prepare: (page) => pressButton(page, '1 more site'),
    expectedText: 'at this spot',
  },
  {
    name: 'map-key',
    prepare: (page) => pressButton(page, 'Offline map'),
    expectedText: 'Custom site',
  },
  {
    name: 'map-location-off',
    simulatorState: { locationPermission: 'blocked' },
    prepare: (page) => pressButton(page, 'Centre on my location'),
    expectedText: 'Location off',
  },
];

export const scenes: Scene[] = mapScenes.map((scene) => ({ route: '/map', ...scene }));
