import { parseDataset } from '@/domain/dataset/dataset';
import { calculateDistanceKm } from '@/domain/geo/geodesy';

import bundledMeta from '../../../assets/data/dataset-meta.json';
import bundledDataset from '../../../assets/data/dataset.json';

const SYDNEY = { latitude: -33.87, longitude: 151.21 };
const { meta, sites, transmitters } = parseDataset(bundledDataset);
const names = sites.map(({ name }) => name);

test('has every site and transmitter of its edition', () => {
  expect(meta).toMatchObject({
    version: '2026-10-15.20270108',
    siteCount: 2015,
    transmitterCount: 6029,
  });
});

test("dataset-meta.json equals the dataset's meta", () => {
  expect(bundledMeta).toEqual(meta);
});

test('over 70% of AM and FM transmitters have a station name', () => {
  const radioTransmitters = transmitters.filter(({ type }) => type === 'AM' || type === 'FM');
  const namedCount = radioTransmitters.filter(({ stationName }) => stationName).length;
  expect(namedCount / radioTransmitters.length).toBeGreaterThan(0.7);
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
