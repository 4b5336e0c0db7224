import { parseDataset, RowLimitError } from '@/domain/dataset/dataset';

import { loadFixtureDataset } from '../../support/fixture-dataset';

const fixtureDataset = loadFixtureDataset();
const [site] = fixtureDataset.sites;
const transmitter = fixtureDataset.transmitters.find(({ siteId }) => siteId === site.id);

function createRawDataset({ sites = [site], transmitters = [transmitter], ...overrides } = {}) {
  const counts = { siteCount: sites.length, transmitterCount: transmitters.length };
  return {
    schemaVersion: 1,
    meta: { ...fixtureDataset.meta, ...counts },
    sites,
    transmitters,
    ...overrides,
  };
}

test('ignores unknown fields', () => {
  expect(parseDataset(createRawDataset({ futureField: 1 }))).toEqual(createRawDataset());
});

test.each([
  ['another schema version', { schemaVersion: 2 }, 'schemaVersion'],
  ['an empty site list', { sites: [] }, 'sites'],
  ['a custom site', { sites: [{ ...site, source: 'custom' }] }, 'sites[0].source'],
  ['a name of 1,001 characters', { sites: [{ ...site, name: 'W'.repeat(1001) }] }, 'sites[0].name'],
  ['a count that does not match', { meta: fixtureDataset.meta }, 'meta.siteCount'],
  ['a duplicate site id', { sites: [site, site] }, 'sites has the duplicate id'],
  ['a duplicate transmitter id', { transmitters: [transmitter, transmitter] }, 'duplicate id'],
  ['an unknown siteId', { transmitters: [{ ...transmitter, siteId: 'x' }] }, 'unknown siteId "x"'],
])('rejects %s', (_description, overrides, expectedMessage) => {
  expect(() => parseDataset(createRawDataset(overrides))).toThrow(expectedMessage);
});

test.each([
  ['latitude', -56.01],
  ['latitude', -7.99],
  ['longitude', 71.99],
  ['longitude', 169.01],
])('rejects a site with %s %d', (field, value) => {
  const rawDataset = createRawDataset({ sites: [{ ...site, [field]: value }] });
  expect(() => parseDataset(rawDataset)).toThrow(`sites[0].${field}`);
});

test.each([
  [-56, 72],
  [-8, 169],
])('accepts a site at %d, %d', (latitude, longitude) => {
  const rawDataset = createRawDataset({ sites: [{ ...site, latitude, longitude }] });
  expect(parseDataset(rawDataset)).toEqual(rawDataset);
});

test.each([
  ['sites', 25_001],
  ['transmitters', 75_001],
])('rejects %s with %i rows', (field, rowCount) => {
  const rawDataset = createRawDataset({ [field]: Array(rowCount).fill({}) });
  expect(() => parseDataset(rawDataset)).toThrow(RowLimitError);
});

test('reads no row after the first invalid one', () => {
  const getId = jest.fn();
  const secondRow = Object.defineProperty({}, 'id', { get: getId, enumerable: true });

  expect(() => parseDataset(createRawDataset({ transmitters: [{}, secondRow] }))).toThrow(
    'transmitters[0]',
  );

  expect(getId).not.toHaveBeenCalled();
});
