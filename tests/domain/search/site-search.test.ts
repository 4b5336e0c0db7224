import * as fc from 'fast-check';

import { searchSites } from '@/domain/search/site-search';
import { buildSiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';

import { CUSTOM_SITE } from '../../support/sample-records';
import { fixtureSiteIndex } from '../../support/site-indexes';

function searchIds(query) {
  return searchSites(fixtureSiteIndex, query).map(({ id }) => id);
}

function findIds(predicate) {
  const ids = fixtureSiteIndex.sites.filter(predicate).map(({ id }) => id);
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
  expect(new Set(searchIds('mount'))).toEqual(new Set(expectedIds));
});

test('the area served finds a site with another name', () => {
  expect(searchSites(fixtureSiteIndex, 'adelaide').map(({ name }) => name)).toContain(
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
  ['Maryborough, Victoria', 'VIC'],
  ['maryborough queensl', 'QLD'],
  ['Maryborough VIC 3465, Australia', 'VIC'],
])('%j finds the town in that state only', (query, expectedState) => {
  const townIds = searchIds('maryborough');
  expect(searchIds(query).sort()).toEqual(
    findIds(({ id, state }) => townIds.includes(id) && state === expectedState).sort(),
  );
});

test('a name that ends in a state is not read as a search of that state', () => {
  expect(searchSites(fixtureSiteIndex, 'Mount Victoria').map(({ name }) => name)).not.toContain(
    'Mount Dandenong',
  );
});

test('a partly typed name ranks above its reading as a state', () => {
  const expectedIds = searchIds('mount tassie');
  expect(searchIds('mount tas').slice(0, expectedIds.length)).toEqual(expectedIds);
});

test.each([
  ['618deanst', '618 Dean St'],
  ['KentStSydney', 'Kent St Sydney'],
  ['offstalbansrd', 'off St Albans Rd'],
])('%j finds the address %j', (query, address) => {
  expect(searchIds(query)).toEqual(
    findIds(({ officialName }) => officialName.toLowerCase().includes(address.toLowerCase())),
  );
});

test('an area is found by the words that the app shows for its codes', () => {
  expect(searchIds('north east tasmania')).toEqual(
    findIds(({ licenceArea }) => licenceArea?.includes('NE Tasmania')),
  );
});

test.each([
  ['Saint Helens', 'St Helens'],
  ['Pt Augusta', 'Port Augusta'],
])('%j finds the sites that serve %s', (query, area) => {
  expect(searchIds(query)).toEqual(
    expect.arrayContaining(findIds(({ licenceArea }) => licenceArea?.includes(area))),
  );
});

test.each([
  ['lofty', 'Mount Lofty'],
  ['mtlofty', 'Mount Lofty'],
  ['mount willi', 'Mount William'],
  ['Mt Stua', 'Mount Stuart'],
])('%j lists %s first', (query, expectedName) => {
  expect(searchSites(fixtureSiteIndex, query)[0].name).toBe(expectedName);
});

test('a whole word ranks above the start of a word, and that above an address', () => {
  const sites = [
    { name: 'Alpha', officialName: 'Orange Road ALPHA' },
    { name: 'Big Orangery' },
    { name: 'West Orange' },
  ].map((fields) => ({ ...CUSTOM_SITE, id: fields.name, ...fields }));
  const matchedIds = searchSites(buildSiteIndex(sites, []), 'orange').map(({ id }) => id);
  expect(matchedIds).toEqual(['West Orange', 'Big Orangery', 'Alpha']);
});

test('any custom site is found by its own name', () => {
  const character = fc.constantFrom(...'mtspaf1 .,-%+’é📡');
  const nameArbitrary = fc.string({ unit: character, minLength: 1, maxLength: 12 });
  const property = fc.property(nameArbitrary, (name) => {
    expect(searchSites(buildSiteIndex([{ ...CUSTOM_SITE, name }], []), name)).toHaveLength(1);
  });
  fc.assert(property, { seed: 20270108, numRuns: 2000 });
});

test('characters after the hundredth are ignored', () => {
  expect(searchIds(`${'Mount Lofty'.padEnd(100)}xyzzy`)).toEqual(searchIds('Mount Lofty'));
});

describe('spelling corrections', () => {
  test.each([
    ['Mt Sugerloaf', 'Mount Sugarloaf'],
    ['dandenog', 'Mount Dandenong'],
  ])('%j is corrected to %s', (query, expectedName) => {
    const { sites, isCorrection } = listSites(fixtureSiteIndex, { query });
    expect([sites[0].name, isCorrection]).toEqual([expectedName, true]);
  });

  test.each([
    ['tripple j', 'triple j'],
    ['abc newsra', 'ABC NewsRadio'],
  ])('%j is corrected to the station %s', (query, expectedName) => {
    const { sites, matchBySiteId } = listSites(fixtureSiteIndex, { query });
    expect(matchBySiteId.get(sites[0].id).transmitter.stationName).toBe(expectedName);
  });

  test('are not offered when the query matches a site of another type', () => {
    expect(listSites(fixtureSiteIndex, { query: 'Delahey', types: ['DTV'] })).toMatchObject({
      sites: [],
      isCorrection: false,
    });
  });

  test('are not offered when no name is within two edits', () => {
    expect(listSites(fixtureSiteIndex, { query: 'xyzzyq' })).toMatchObject({
      sites: [],
      isCorrection: false,
    });
  });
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
  expect(listSites(fixtureSiteIndex, { query }).matchBySiteId.get('acma-23139')).toMatchObject(
    expectedMatch,
  );
});
