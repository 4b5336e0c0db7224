import type { Page } from 'playwright-core';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';

async function pressButton(page: Page, name: string | RegExp, pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index++) {
    await page.getByRole('button', { name }).first().click();
  }
}

/** `click` would scroll the map's clipped container to a marker that is still moving into view. */
export function pressMarker(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).dispatchEvent('click');
}

async function selectResult(page: Page, query: string, name: RegExp): Promise<void> {
  await page.getByLabel('Search the map').fill(query);
  await page
    .getByRole('heading', { name: /^(Sites|Places)/ })
    .first()
    .waitFor();
  await pressButton(page, name);
}

export function chooseLocality(page: Page, name: string): Promise<void> {
  return selectResult(page, name, new RegExp(`^${name}, [A-Z]+ \\d{4}`));
}

function selectMountDandenong(page: Page): Promise<void> {
  return selectResult(page, 'Mount Dandenong', /^Mount Dandenong, .* TV\b/);
}

async function panMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: /best TV site$/ }).waitFor();
  await page.mouse.move(80, 260);
  await page.mouse.down();
  await page.mouse.move(240, 380, { steps: 4 });
  await page.mouse.up();
}

export async function addSiteByLongPress(page: Page): Promise<void> {
  await pressButton(page, 'Zoom in', 3);
  await page.getByTestId('offline-map').hover({ position: { x: 90, y: 320 } });
  await page.mouse.down();
  await page.waitForURL(/site-editor/);
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hill test');
  await page.getByRole('radio', { name: 'FM' }).click();
  await page.getByRole('textbox', { name: 'Frequency' }).fill('99.9');
  await pressButton(page, 'Save');
  await pressMarker(page, /^Hill test custom pin/);
}

const mapScenes: Scene[] = [
  { name: 'map-regional', expectedText: 'TV at Berwick' },
  {
    name: 'map-city',
    simulatorState: { position: LOCALITIES.Sydney },
    prepare: (page) => pressButton(page, 'Zoom in', 2),
    expectedText: 'TV at Sydney',
  },
  { name: 'map-type-filter', preferences: { listTypes: ['AM'] }, expectedText: 'TV at Berwick' },
  { name: 'map-panned', prepare: panMap, expectedText: 'Check TV here' },
  {
    name: 'map-crosshair-origin',
    prepare: async (page) => {
      await panMap(page);
      await pressButton(page, 'Check TV here');
    },
    expectedText: 'TV at Pin near',
  },
  {
    name: 'map-station',
    prepare: (page) => selectResult(page, 'triple j', /^Mount Dandenong, /),
    expectedText: 'triple j 107.5 MHz',
  },
  {
    name: 'map-callout',
    prepare: (page) => pressMarker(page, /best TV site$/),
    expectedText: 'Point to site',
  },
  {
    name: 'map-hill',
    prepare: async (page) => {
      await pressButton(page, 'Zoom in', 7);
      await selectMountDandenong(page);
    },
    expectedText: '200 m',
  },
  { name: 'map-country', simulatorState: { position: null }, expectedText: 'Melbourne' },
  {
    name: 'map-country-located',
    prepare: (page) => pressButton(page, 'Zoom out', 4),
    expectedText: 'Brisbane',
  },
  {
    name: 'map-state',
    prepare: (page) => pressButton(page, 'Zoom out', 3),
    expectedText: '200 km',
  },
  { name: 'map-custom-site', prepare: addSiteByLongPress, expectedText: 'Point to site' },
  {
    name: 'map-search',
    prepare: (page) => page.getByLabel('Search the map').fill('Bundaberg'),
    expectedText: 'Places',
  },
  {
    name: 'map-search-correction',
    prepare: (page) => page.getByLabel('Search the map').fill('Mt Sugerloaf'),
    expectedText: 'Did you mean',
  },
  {
    name: 'map-search-empty',
    prepare: (page) => page.getByLabel('Search the map').fill('zzyzx'),
    expectedText: 'Nothing matches',
  },
  {
    name: 'map-town',
    prepare: (page) => chooseLocality(page, 'Halls Gap'),
    expectedText: 'TV at Halls Gap',
  },
  {
    name: 'map-town-outback',
    prepare: (page) => chooseLocality(page, 'Winton'),
    expectedText: 'TV at Winton',
  },
  {
    name: 'map-tv-choices',
    prepare: (page) => pressButton(page, /^TV at/),
    expectedText: 'Horizontal',
  },
  {
    name: 'map-tv-choice-selected',
    prepare: async (page) => {
      await chooseLocality(page, 'Echuca');
      await pressMarker(page, /^Mount Alexander pin/);
    },
    expectedText: 'from Echuca',
  },
  {
    name: 'map-no-tv',
    simulatorState: { position: LOCALITIES.Nullarbor },
    prepare: (page) => pressButton(page, /^TV at/),
    expectedText: 'VAST',
  },
  {
    name: 'map-coincident-masts',
    route: '/map?siteId=acma-10044210',
    prepare: (page) => pressMarker(page, /^1 more site/),
    expectedText: 'at this spot',
  },
  {
    name: 'map-key',
    prepare: (page) => pressButton(page, 'Map key'),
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
