import { parseDataset } from '@/domain/dataset/dataset';
import { listStationChoices } from '@/domain/reception/station-choices';
import {
  listMatchingStationTransmitters,
  listSameStationTransmitters,
} from '@/domain/search/station-search';
import { buildSiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';

import { bundledTerrain } from '../../support/bundled-terrain';
import { FIXTURE_DATASET_JSON } from '../../support/fixture-dataset';
import { CUSTOM_SITE } from '../../support/sample-records';
import { fixtureSiteIndex } from '../../support/site-indexes';

const ORIGINS = {
  Adelaide: { latitude: -34.93, longitude: 138.6 },
  Berwick: { latitude: -38.03, longitude: 145.35 },
  Craigieburn: { latitude: -37.65, longitude: 144.93 },
  Hobart: { latitude: -42.88, longitude: 147.33 },
  Sydney: { latitude: -33.87, longitude: 151.21 },
};
const allTransmitters = fixtureSiteIndex.sites.flatMap(({ transmitters }) => transmitters);

/** The matched transmitter of each listed site, or undefined where the site's text matched. */
function listMatches(filters, siteIndex = fixtureSiteIndex) {
  const { sites, matchBySiteId } = listSites(siteIndex, filters);
  return sites.map(({ id }) => matchBySiteId.get(id).transmitter);
}

function listDistinctValues(transmitters, field) {
  return [...new Set(transmitters.map((transmitter) => transmitter[field]))].sort();
}

describe('transmitter search', () => {
  test.each([
    ['triple j', 'Berwick', { callSign: '3JJJ' }],
    ['triplej', 'Berwick', { callSign: '3JJJ' }],
    ['jjj', 'Berwick', { callSign: '3JJJ' }],
    ['Triple R', 'Berwick', { callSign: '3RRR' }],
    ['ABC Classic', 'Berwick', { callSign: '3ABCFM' }],
    ['radio national', 'Berwick', { callSign: '3RN' }],
    ['abc news', 'Berwick', { callSign: '3PB' }],
    ['ABC 774', 'Berwick', { callSign: '3LO' }],
    ['ABC774', 'Berwick', { callSign: '3LO' }],
    ['774 abc melbourne', 'Berwick', { callSign: '3LO' }],
    ['3AW 693', 'Berwick', { callSign: '3AW' }],
    ['Fox FM', 'Berwick', { callSign: '3FOX' }],
    ['kiis 1065', 'Sydney', { frequencyValue: 106.5 }],
    ['ABC Sydney', 'Sydney', { areaServed: expect.stringContaining('Sydney') }],
    ['DAB 9A', 'Berwick', { type: 'DAB', channel: '9A' }],
    ['9A', 'Berwick', { type: 'DAB', channel: '9A' }],
    ['dab+', 'Berwick', { type: 'DAB' }],
    ['digital radio', 'Berwick', { type: 'DAB' }],
    ['3CR', 'Berwick', { type: 'AM', frequencyValue: 855 }],
    ['585', 'Hobart', { type: 'AM', frequencyValue: 585 }],
    ['702 k', 'Sydney', { type: 'AM', frequencyValue: 702 }],
    ['191.6', 'Sydney', { frequencyValue: 191.625 }],
    ['tv', 'Berwick', { type: 'DTV' }],
    ['channel 7', 'Berwick', { tvNetwork: 'Seven' }],
    ['channel 7', 'Adelaide', { tvNetwork: 'Seven' }],
    ['Channel Nine', 'Berwick', { tvNetwork: 'Nine' }],
    ['ten', 'Berwick', { tvNetwork: '10' }],
    ['channel 35', 'Berwick', { channel: '35' }],
  ])('%j at %s lists %j first', (query, originName, expectedFields) => {
    const [firstMatch] = listMatches({ query, origin: ORIGINS[originName] });
    expect(firstMatch).toMatchObject(expectedFields);
  });

  test.each([
    ['triple j', 'triple j'],
    ['ABC Classic', 'ABC Classic'],
    ['abc news', 'ABC NewsRadio'],
  ])('%j matches no station but %s', (query, expectedName) => {
    expect(listDistinctValues(listMatches({ query }), 'stationName')).toEqual([expectedName]);
  });

  test('"channel 7" does not match another network on RF channel 7', () => {
    expect(
      listDistinctValues(listMatches({ query: 'channel 7' }).filter(Boolean), 'tvNetwork'),
    ).toEqual(['Seven', 'Seven and 10']);
  });

  test('"ABC radio" matches no TV channel', () => {
    const matches = listMatches({ query: 'ABC radio' }).filter(Boolean);
    expect(listDistinctValues(matches, 'type')).toEqual(['AM', 'DAB', 'FM']);
  });

  test.each(['FM', 'AM'])('"ABC" with %s selected matches only that type', (type) => {
    const matches = listMatches({
      query: 'ABC',
      types: [type],
      origin: ORIGINS.Sydney,
      radiusKm: 100,
    });
    expect(listDistinctValues(matches.filter(Boolean), 'type')).toEqual([type]);
  });

  test('two terms cannot match different transmitters of one site', () => {
    expect(listMatches({ query: '3JJJ 105.9' })).toEqual([]);
  });

  test.each([
    ['28', { type: 'DTV', channel: '28', frequencyValue: 529.5 }],
    ['RF 28', { type: 'DTV', channel: '28', frequencyValue: 529.5 }],
    ['9a', { type: 'DAB', channel: '9A', frequencyValue: 202.928 }],
  ])('%j finds a custom transmitter with %j', (query, fields) => {
    const transmitter = { siteId: CUSTOM_SITE.id, callSign: null, frequencyUnit: 'MHz', ...fields };
    expect(listMatches({ query }, buildSiteIndex([CUSTOM_SITE], [transmitter]))).toEqual([
      transmitter,
    ]);
  });

  test('a published file without station names loads and is searchable', () => {
    const { sites, transmitters } = parseDataset(
      JSON.parse(FIXTURE_DATASET_JSON, (key, value) => (key === 'stationName' ? undefined : value)),
    );
    expect(listMatches({ query: '3AW 693' }, buildSiteIndex(sites, transmitters))).toMatchObject([
      { callSign: '3AW' },
    ]);
  });
});

describe('listMatchingStationTransmitters', () => {
  function listCandidates(query, filters = {}) {
    return listMatchingStationTransmitters(fixtureSiteIndex, {
      query,
      origin: ORIGINS.Berwick,
      ...filters,
    });
  }

  test.each([101.9, 621, 585])(
    '"%s" gives a candidate at each site on that frequency',
    (frequency) => {
      const expectedTransmitters = allTransmitters.filter(
        ({ frequencyValue }) => frequencyValue === frequency,
      );
      expect(listDistinctValues(listCandidates(String(frequency)), 'siteId')).toEqual(
        listDistinctValues(expectedTransmitters, 'siteId'),
      );
    },
  );

  test.each([
    ['3CR', '3CR'],
    ['fox', '3FOX'],
    ['Fox FM', '3FOX'],
  ])('%j gives only %s', (query, expectedCallSign) => {
    expect(listDistinctValues(listCandidates(query), 'callSign')).toEqual([expectedCallSign]);
  });

  test.each([
    [
      '101.9',
      'Craigieburn',
      { site: { name: 'Mount Dandenong' }, transmitter: { powerWatts: 56_000 } },
    ],
    ['621', 'Berwick', { site: { id: 'acma-40504', name: 'Delahey' } }],
    ['3CR', 'Berwick', { transmitter: { type: 'AM', frequencyValue: 855 } }],
    ['9A', 'Berwick', { transmitter: { type: 'DAB', channel: '9A' } }],
    ['585', 'Hobart', { transmitter: { callSign: '7RN' } }],
  ])('the best choice for %j at %s is %j', (query, originName, expectedChoice) => {
    const origin = ORIGINS[originName];
    const candidates = listCandidates(query, { origin });
    const [bestChoice] = listStationChoices(fixtureSiteIndex, candidates, origin, bundledTerrain);
    expect(bestChoice).toMatchObject(expectedChoice);
  });

  test('"ABC" with FM selected gives only FM transmitters', () => {
    expect(listDistinctValues(listCandidates('ABC', { types: ['FM'] }), 'type')).toEqual(['FM']);
  });

  test.each([
    ['a blank query', ''],
    ['a type', 'FM'],
    ['a town and a type', 'Melbourne FM'],
    ['a town that is in a station name', 'Melbourne'],
    ['a TV network', 'Seven'],
    ['a partly typed frequency', '105'],
    ['a whole number that is a frequency on the Cocos Islands', '96'],
    ['one letter of a station name', 'm'],
  ])('%s gives none', (_description, query) => {
    expect(listCandidates(query)).toEqual([]);
  });

  test('a station name gives none where a site of that name is nearer', () => {
    expect(listCandidates('lofty', { origin: ORIGINS.Adelaide })).toEqual([]);
  });
});

describe('listSameStationTransmitters', () => {
  function listSameStation(predicate) {
    return listSameStationTransmitters(fixtureSiteIndex, allTransmitters.find(predicate));
  }

  test('includes the other call signs of a named station', () => {
    expect(listSameStation(({ callSign }) => callSign === '3JJJ')).toEqual(
      allTransmitters.filter(({ stationName }) => stationName === 'triple j'),
    );
  });

  test('uses the call sign of a station without a name', () => {
    const isStation = ({ callSign }) => callSign === '3PBS';
    expect(listSameStation(isStation)).toEqual(allTransmitters.filter(isStation));
  });

  test('keeps the block of a multiplex', () => {
    const transmitters = listSameStation(({ type, channel }) => type === 'DAB' && channel === '9A');
    expect(listDistinctValues(transmitters, 'channel')).toEqual(['9A']);
  });

  test('gives a transmitter without a name or call sign alone', () => {
    expect(
      listSameStation(({ licencePurpose, type }) => licencePurpose === 'HPON' && type === 'FM'),
    ).toHaveLength(1);
  });
});
