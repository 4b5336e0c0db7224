import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';

function createSearchScene(name: string, query: string, expectedText: string): Scene {
  return {
    name,
    simulatorState: { position: LOCALITIES.Sydney },
    prepare: (page) => page.getByRole('searchbox').fill(query),
    expectedText,
  };
}

export const scenes: Scene[] = [
  {
    name: 'nearby',
    prepare: (page) => page.getByRole('button', { name: 'Add Narre Warren to favourites' }).click(),
    expectedText: 'Best for TV',
  },
  {
    name: 'nearby-tv-choices',
    prepare: (page) => page.getByRole('button', { name: 'other choices' }).click(),
    expectedText: 'Hills and buildings',
  },
  {
    name: 'nearby-radius',
    prepare: (page) => page.getByRole('button', { name: 'Radius' }).click(),
    expectedText: 'Show sites within',
  },
  {
    name: 'nearby-missing-network',
    simulatorState: { position: LOCALITIES.Winton },
    expectedText: 'No ABC here',
  },
  {
    name: 'nearby-no-coverage',
    simulatorState: { position: LOCALITIES.Nullarbor },
    preferences: { listRadiusKm: 50 },
    expectedText: 'VAST',
  },
  {
    name: 'nearby-location-off',
    simulatorState: { locationPermission: 'blocked' },
    expectedText: 'Location off',
  },
  { name: 'nearby-waiting', simulatorState: { position: null }, expectedText: 'Waiting for GPS' },
  createSearchScene('nearby-search-frequency', '105.7', 'Nearest match'),
  createSearchScene('nearby-search-elsewhere', 'mt coottha', 'outside your filters'),
  createSearchScene('nearby-search-empty', 'zzyzx', 'Nothing matches'),
];
