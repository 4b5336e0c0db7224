import bundledDataset from '../../assets/data/dataset.json';
import { parseDataset } from '../../src/domain/dataset';
import { calculateDistanceKm } from '../../src/domain/geodesy';

const SYDNEY = { latitude: -33.87, longitude: 151.21 };
const { meta, sites } = parseDataset(bundledDataset);
const names = sites.map(({ name }) => name);

test('has every site and transmitter of its edition', () => {
  expect(meta).toMatchObject({
    version: '2026-10-15.20270107',
    siteCount: 2015,
    transmitterCount: 6029,
  });
});

test.each([
  [32, 25],
  [43, 50],
  [74, 100],
  [152, 200],
  [357, 400],
])('has %i sites within %i km of Sydney', (expectedCount, radiusKm) => {
  expect(sites.filter((site) => calculateDistanceKm(SYDNEY, site) <= radiusKm)).toHaveLength(
    expectedCount,
  );
});

test.each([
  'Mount Dandenong',
  'Mount Goonaneman',
  'Mount Hopeful',
  'Mount Wellington',
  'Mount Cenn Cruaich',
  'Mount Coot-tha',
  'Mount Sugarloaf',
  'Gore Hill',
  'Selby',
  'Upwey',
  'Narre Warren',
  'Kallista',
  '55 km N of Leinster',
])('has a site named %s', (name) => {
  expect(names).toContain(name);
});

test("names every mast on Adelaide's summit Mount Lofty", () => {
  const summitSites = sites.filter(({ officialName }) =>
    officialName.endsWith('Summit Road CRAFERS'),
  );
  expect(new Set(summitSites.map(({ name }) => name))).toEqual(new Set(['Mount Lofty']));
});

test('no name has an upper-case locality, "Mt" or a title-case compass point', () => {
  expect(names.filter((name) => /[A-Z]{4}|\bMt\b|^[NSEW][ns][ew] /.test(name))).toEqual([]);
});
