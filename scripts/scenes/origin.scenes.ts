import type { Page } from 'playwright-core';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';
import { setSimulatorState } from '../preview/preview-page';

async function searchTowns(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Measure from' }).click();
  await page.getByRole('searchbox', { name: 'Search towns' }).fill(query);
}

function createSheetScene(name: string, query: string, expectedText: string): Scene {
  return { name, prepare: (page) => searchTowns(page, query), expectedText };
}

export const scenes: Scene[] = [
  createSheetScene('origin-sheet', '', 'Use my location'),
  createSheetScene('origin-matches', 'Saint Helens', 'TAS 7216'),
  createSheetScene('origin-correction', 'Ballerat', 'Did you mean'),
  createSheetScene('origin-point', '-36.73, 146.96', 'Point near Bright'),
  createSheetScene('origin-no-match', 'Timbuktu', 'No place matches'),
  {
    name: 'origin-long-name',
    async prepare(page) {
      await searchTowns(page, 'Anangu');
      await page.getByRole('button', { name: 'Anangu Pitjantjatjara' }).click();
    },
    expectedText: 'Measured from Anangu',
  },
  {
    name: 'origin-location-denied',
    simulatorState: { locationPermission: 'denied' },
    expectedText: 'Choose a town instead',
  },
  {
    name: 'origin-expired-position',
    simulatorState: { position: LOCALITIES.Gumeracha },
    async prepare(page) {
      await page.getByRole('button', { name: 'Measure from: Gumeracha' }).waitFor();
      await setSimulatorState(page, { position: null, clockOffsetMs: 10 * 60_000 });
    },
    expectedText: 'Use last position',
  },
];
