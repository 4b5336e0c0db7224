import bundledDataset from '../../assets/data/dataset.json';
import { parseDataset } from '../../src/domain/dataset';

const [site] = bundledDataset.sites;
const transmitter = bundledDataset.transmitters.find(({ siteId }) => siteId === site.id);

function createRawDataset({ sites = [site], transmitters = [transmitter], ...overrides } = {}) {
  const counts = { siteCount: sites.length, transmitterCount: transmitters.length };
  return {
    schemaVersion: 1,
    meta: { ...bundledDataset.meta, ...counts },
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
  ['a latitude out of range', { sites: [{ ...site, latitude: -91 }] }, 'sites[0].latitude'],
  ['a count that does not match', { meta: bundledDataset.meta }, 'meta.siteCount'],
  ['a duplicate site id', { sites: [site, site] }, 'sites has the duplicate id'],
  ['a duplicate transmitter id', { transmitters: [transmitter, transmitter] }, 'duplicate id'],
  ['an unknown siteId', { transmitters: [{ ...transmitter, siteId: 'x' }] }, 'unknown siteId "x"'],
])('rejects %s', (_description, overrides, expectedMessage) => {
  expect(() => parseDataset(createRawDataset(overrides))).toThrow(expectedMessage);
});
