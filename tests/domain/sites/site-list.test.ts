import * as fc from 'fast-check';

import { calculateDistanceKm } from '@/domain/geo/geodesy';
import { listSites } from '@/domain/sites/site-list';

import { LOCALITIES } from '../../../dev/localities';
import { fixtureSiteIndex } from '../../support/site-indexes';

function listFromSydney(filters) {
  return listSites(fixtureSiteIndex, {
    origin: LOCALITIES.Sydney,
    query: '',
    types: [],
    radiusKm: null,
    ...filters,
  });
}

test.each([
  [25, 32],
  [50, 43],
  [100, 74],
  [200, 152],
  [400, 357],
  [null, 2015],
])('radius %s km from Sydney has %d sites', (radiusKm, expectedCount) => {
  expect(listFromSydney({ radiusKm }).sites).toHaveLength(expectedCount);
});

test('the list has the distances of a full scan, in order, at any position and radius', () => {
  const originArbitrary = fc.record({
    latitude: fc.double({ min: -45, max: -9, noNaN: true }),
    longitude: fc.double({ min: 96, max: 168, noNaN: true }),
  });
  const property = fc.property(
    originArbitrary,
    fc.constantFrom(25, 100, 400, 5000),
    (origin, radiusKm) => {
      const measureDistanceKm = (site) => calculateDistanceKm(origin, site);
      const expectedDistancesKm = fixtureSiteIndex.sites
        .map(measureDistanceKm)
        .filter((distanceKm) => distanceKm <= radiusKm)
        .sort((first, second) => first - second);
      expect(listFromSydney({ origin, radiusKm }).sites.map(measureDistanceKm)).toEqual(
        expectedDistancesKm.map((distanceKm) => expect.closeTo(distanceKm, 4)),
      );
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 200 });
});

test('several types combine with OR', () => {
  const listIds = (types) => listFromSydney({ types }).sites.map(({ id }) => id);
  expect(new Set(listIds(['AM', 'DAB']))).toEqual(
    new Set([...listIds(['AM']), ...listIds(['DAB'])]),
  );
});

test('Temporary selects the sites that have a temporary licence', () => {
  const expectedSites = listFromSydney({}).sites.filter((site) =>
    site.transmitters.some(({ temporary }) => temporary),
  );
  expect(listFromSydney({ types: ['TEMPORARY'] }).sites).toEqual(expectedSites);
});

test('the radius does not apply without a position', () => {
  expect(listFromSydney({ origin: null, radiusKm: 25 }).sites).toHaveLength(2015);
});

test('name order puts names that start with a distance last', () => {
  const initials = listFromSydney({ origin: null }).sites.map(({ name }) => name[0]);
  expect(initials.join('')).toMatch(/^A\D+\d+$/);
});

test('matches of one rank are nearest first', () => {
  const distancesKm = listFromSydney({ query: 'triple j' }).sites.map((site) =>
    calculateDistanceKm(LOCALITIES.Sydney, site),
  );
  expect(distancesKm.length).toBeGreaterThan(100);
  expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
});

test('a list without a query does not build the search index', () => {
  const getSearchIndex = jest.fn();
  listSites({ ...fixtureSiteIndex, getSearchIndex }, { origin: LOCALITIES.Sydney, types: ['FM'] });
  expect(getSearchIndex).not.toHaveBeenCalled();
});

test('matches of other types are counted', () => {
  expect(listFromSydney({ query: 'ABC 774', types: ['FM'] })).toMatchObject({
    sites: [],
    excludedMatchCount: 2,
  });
});

test('matches outside the radius are counted', () => {
  expect(listFromSydney({ query: 'mt coottha', radiusKm: 100 })).toMatchObject({
    sites: [],
    excludedMatchCount: 5,
  });
});
