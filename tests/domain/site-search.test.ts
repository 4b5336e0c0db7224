import { buildSiteIndex } from '../../src/domain/site-index';
import { findSearchMatch, searchSites } from '../../src/domain/site-search';
import { CUSTOM_SITE } from '../data/sample-records';
import { bundledSiteIndex } from '../support/site-indexes';

function searchIds(query) {
  return searchSites(bundledSiteIndex, query).map(({ id }) => id);
}

function findIds(predicate) {
  const ids = bundledSiteIndex.sites.filter(predicate).map(({ id }) => id);
  expect(ids).not.toEqual([]);
  return ids;
}

function findIdsByTransmitter(predicate) {
  return findIds((site) => site.transmitters.some(predicate));
}

test.each([
  'mt coottha',
  'Mt. Coot-tha',
  'MOUNT COOT THA',
  'mtcoottha',
  ' coot–tha ',
  'Cóottha',
  'ＭＴ ＣＯＯＴＴＨＡ',
])('%j finds Mount Coot-tha', (query) => {
  expect(searchIds(query)).toEqual(findIds(({ name }) => name === 'Mount Coot-tha'));
});

test('"mount" finds exactly the sites whose names or area contain it or "Mt"', () => {
  const expectedIds = findIds(({ name, officialName, licenceArea }) =>
    /mount|\bmt\b/i.test(`${name} ${officialName} ${licenceArea}`),
  );
  expect(searchIds('mount')).toEqual(expectedIds);
});

test('the area served finds a site with another name', () => {
  expect(searchSites(bundledSiteIndex, 'adelaide').map(({ name }) => name)).toContain(
    'Mount Lofty',
  );
});

test.each(['2JJJ', '2jjj', '2 JJJ'])('%j finds the call sign', (query) => {
  expect(searchIds(query)).toEqual(findIdsByTransmitter(({ callSign }) => callSign === '2JJJ'));
});

test.each(['105.7', '105,7', '105.70', '105.7 MHz', '105.7fm', 'FM 105.7'])(
  '%j finds exactly the sites on 105.7 MHz',
  (query) => {
    expect(searchIds(query)).toEqual(
      findIdsByTransmitter(({ frequencyValue }) => frequencyValue === 105.7),
    );
  },
);

test('"702" finds the AM frequency', () => {
  expect(searchIds('702')).toEqual(
    expect.arrayContaining(findIdsByTransmitter(({ frequencyValue }) => frequencyValue === 702)),
  );
});

test.each(['585 AM', '585 kHz', 'am585'])('%j does not find TV on 585.5 MHz', (query) => {
  expect(searchIds(query)).toEqual(
    findIdsByTransmitter(({ frequencyValue }) => frequencyValue === 585),
  );
});

test('a partly typed frequency keeps its completions', () => {
  expect(searchIds('105.')).toEqual(expect.arrayContaining(searchIds('105.7')));
});

test.each([
  ['RF 12', 'DTV', '12'],
  ['rf9', 'DTV', '9'],
  ['RF channel 9a', 'DTV', '9A'],
  ['UHF 35', 'DTV', '35'],
  ['block 9a', 'DAB', '9A'],
])('%j finds exactly the sites with %s on channel %s', (query, expectedType, expectedChannel) => {
  expect(searchIds(query)).toEqual(
    findIdsByTransmitter(
      ({ type, channel }) => type === expectedType && channel === expectedChannel,
    ),
  );
});

test.each([
  ['Maryborough QLD', 'QLD'],
  ['maryborough, vic', 'VIC'],
])('%j finds the town in that state only', (query, expectedState) => {
  const townIds = searchIds('maryborough');
  expect(searchIds(query)).toEqual(
    findIds(({ id, state }) => townIds.includes(id) && state === expectedState),
  );
});

test('a partly typed name is not read as a state', () => {
  expect(searchIds('mount tas')).toEqual(searchIds('mount tassie'));
});

test('an area is found by the words that the app shows for its codes', () => {
  expect(searchIds('north east tasmania')).toEqual(
    findIds(({ licenceArea }) => licenceArea?.includes('NE Tasmania')),
  );
});

test('a blank query returns every site', () => {
  expect(searchIds('  ')).toHaveLength(2015);
});

test.each([
  ['%', '100% hill'],
  ['📡', 'Shed 📡'],
  ["dad's", 'Dad’s mast'],
  ['cafe', 'Café roof'],
])('%j finds only the custom site %j', (query, expectedName) => {
  const sites = ['100% hill', 'Shed 📡', 'Dad’s mast', 'Café roof'].map((name) => ({
    ...CUSTOM_SITE,
    id: name,
    name,
  }));
  expect(searchSites(buildSiteIndex(sites, []), query)).toMatchObject([{ name: expectedName }]);
});

test.each([
  ['lofty', { field: 'name' }],
  ['adelaide', { field: 'licenceArea' }],
  ['crafers', { field: 'officialName' }],
  ['5uv', { transmitter: { callSign: '5UV' } }],
  ['105.5', { transmitter: { callSign: '5JJJ' } }],
])('%j matches Mount Lofty by %j', (query, expectedMatch) => {
  expect(findSearchMatch(bundledSiteIndex.siteById.get('acma-23139'), query)).toMatchObject(
    expectedMatch,
  );
});
