import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';
import { chooseLocality, searchNearby } from '../preview/nearby-actions';

function createSearchScene(name: string, query: string, expectedText: string): Scene {
  return { name, prepare: (page) => searchNearby(page, query), expectedText };
}

export const scenes: Scene[] = [
  {
    name: 'nearby',
    simulatorState: { position: LOCALITIES.Gumeracha },
    expectedText: 'Best for TV',
  },
  {
    name: 'nearby-favourite',
    prepare: (page) => page.getByRole('button', { name: 'Add Narre Warren to favourites' }).click(),
    expectedText: 'Best for TV',
  },
  {
    name: 'nearby-tv-choices',
    prepare: (page) => page.getByRole('button', { name: 'other choice' }).click(),
    expectedText: 'TV choices, best first',
  },
  {
    name: 'nearby-radius',
    prepare: (page) => page.getByRole('button', { name: 'Radius:' }).click(),
    expectedText: 'Show sites within',
  },
  {
    name: 'nearby-abc-only',
    simulatorState: { position: { latitude: -14.923, longitude: 133.066 } },
    expectedText: 'ABC only',
  },
  {
    name: 'nearby-weak-outside-radius',
    simulatorState: { position: LOCALITIES.Gulgong },
    expectedText: 'Outside your 100 km radius',
  },
  {
    name: 'nearby-no-coverage',
    simulatorState: { position: LOCALITIES.Nullarbor },
    preferences: { listRadiusKm: 50 },
    expectedText: 'VAST',
  },
  {
    name: 'nearby-overseas',
    simulatorState: { position: { latitude: 51.5, longitude: -0.1 } },
    expectedText: 'Cooee covers Australia',
  },
  { name: 'nearby-terrain-loading', terrainFault: 'stall', expectedText: 'Checking the terrain' },
  { name: 'nearby-terrain-failed', terrainFault: 'error', expectedText: 'no signal estimate' },
  {
    name: 'nearby-approximate',
    simulatorState: { positionAccuracyM: 3000 },
    expectedText: 'Approximate location',
  },
  {
    name: 'nearby-uncalibrated',
    simulatorState: { compass: 'uncalibrated' },
    expectedText: 'Calibrate compass',
  },
  {
    name: 'nearby-temporary',
    preferences: { listTypes: ['TEMPORARY'] },
    expectedText: 'Nearest site',
  },
  {
    name: 'nearby-location-off',
    simulatorState: { locationPermission: 'blocked' },
    expectedText: 'Location off',
  },
  { name: 'nearby-waiting', simulatorState: { position: null }, expectedText: 'Waiting for GPS' },
  {
    name: 'nearby-chosen-origin',
    prepare: (page) => chooseLocality(page, 'Halls Gap'),
    expectedText: 'Best for TV',
  },
  {
    name: 'nearby-chosen-station',
    async prepare(page) {
      await chooseLocality(page, 'Halls Gap');
      await searchNearby(page, 'triple j');
    },
    expectedText: 'Best for triple j',
  },
  createSearchScene('nearby-search-frequency', '621', 'Best for ABC Radio National'),
  createSearchScene('nearby-search-out-of-range', '2GB', 'No matching station in range'),
  createSearchScene('nearby-search-locality', 'Lilydale', 'Measure from a place'),
  createSearchScene('nearby-search-correction', 'Mt Dandenung', 'No exact match'),
  createSearchScene('nearby-search-elsewhere', 'cenn cruaich', 'outside your filters'),
  createSearchScene('nearby-search-empty', 'zzyzx', 'Nothing matches'),
];
