import { isInAustralianTerritory } from '@/domain/geo/australia-bounds';

import { loadFixtureDataset } from '../../support/fixture-dataset';

test('every licensed site is in Australian territory, external territories included', () => {
  expect(loadFixtureDataset().sites.filter((site) => !isInAustralianTerritory(site))).toEqual([]);
});

test.each([
  ['Port Moresby', -9.44, 147.18],
  ['Kupang', -10.18, 123.6],
  ['Auckland', -36.85, 174.76],
])('%s is not in Australian territory', (_, latitude, longitude) => {
  expect(isInAustralianTerritory({ latitude, longitude })).toBe(false);
});
