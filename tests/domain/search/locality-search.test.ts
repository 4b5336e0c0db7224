import { buildLocalityIndex, searchLocalities } from '@/domain/search/locality-search';
import { searchOrigins } from '@/domain/search/origin-search';

import localityTable from '../../../assets/data/localities.json';

const localityIndex = buildLocalityIndex(localityTable);

function searchNames(query) {
  const localities = searchLocalities(localityIndex, query);
  return localities.map(({ name, state }) => `${name} ${state}`);
}

describe('names', () => {
  test.each([
    ['Uluru', 'Uluru NT'],
    ['Uluṟu', 'Uluru NT'],
    ['Wagga Wagga', 'Wagga Wagga NSW'],
    ['Harris Park', 'Harris Park NSW'],
    ['Surfers Paradise', 'Surfers Paradise QLD'],
    ['  TERRIGAL ', 'Terrigal NSW'],
    ['Saint Helens', 'St Helens TAS'],
    ['Pt Augusta', 'Port Augusta SA'],
    ['mt. coottha', 'Mount Coot-tha QLD'],
    ['Hall’s Gap', 'Halls Gap VIC'],
    ['hallsgap', 'Halls Gap VIC'],
    ['Gambier', 'Mount Gambier SA'],
    ['melb', 'Melbourne VIC'],
    ['1770', 'Seventeen Seventy QLD'],
    ['Town of 1770 QLD 4677', 'Seventeen Seventy QLD'],
  ])('%p lists %s first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test('localities of one name are ordered by population', () => {
    expect(searchNames('Lilydale').slice(0, 4)).toEqual([
      'Lilydale VIC',
      'Lilydale TAS',
      'Lilydale QLD',
      'Lilydale NSW',
    ]);
  });

  test('an exact name precedes a larger locality that starts with it', () => {
    const names = searchNames('St Helens');
    expect(names.indexOf('St Helens Park NSW')).toBe(names.indexOf('St Helens VIC') + 1);
  });

  test('a partly typed word is not expanded as an abbreviation', () => {
    expect(searchNames('Mount St')).toContain('Mount Stuart TAS');
  });

  test('a query does not match inside a word', () => {
    expect(searchNames('bourne')).not.toContain('Melbourne VIC');
  });

  test.each(['', ' , ', '%', '101.9', '774', '3AW 693'])('%p matches nothing', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('states', () => {
  test.each([
    ['Ballan VIC', 'Ballan VIC'],
    ['Halls Gap, Victoria', 'Halls Gap VIC'],
    ['Lilydale New South Wales', 'Lilydale NSW'],
    ['Lilydale N.S.W.', 'Lilydale NSW'],
    ['lilydale tasm', 'Lilydale TAS'],
    ['Perth (Tas)', 'Perth TAS'],
    ['Richmond South Australia', 'Richmond SA'],
    ['Wagga NSW', 'Wagga Wagga NSW'],
    ['Lilydale TAS 7268, Australia', 'Lilydale TAS'],
    ['Echuca, Australia', 'Echuca VIC'],
  ])('%p lists %s first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test.each(['Mount Victoria', 'Mount Vic'])('%p is a name, not a name and a state', (query) => {
    expect(searchNames(query)).toContain('Mount Victoria NSW');
    expect(searchNames(query)).not.toContain('Mount Waverley VIC');
  });
});

describe('postcodes', () => {
  test.each(['3140', 'VIC 3140', 'Lilydale 3140'])('%p lists only Lilydale', (query) => {
    expect(searchNames(query)).toEqual(['Lilydale VIC']);
  });

  test('"0852" lists every locality with that postcode', () => {
    const localities = searchLocalities(localityIndex, '0852');
    expect(localities.map(({ postcode }) => postcode)).toEqual(
      localityTable.postcode.filter((postcode) => postcode === '0852'),
    );
  });

  test('the largest locality of a postcode is first', () => {
    expect(searchNames('0852')[0]).toBe('Ngukurr NT');
  });
});

describe('spelling corrections', () => {
  test.each([
    ['Ballerat', 'Ballarat'],
    ['Woolongong NSW', 'Wollongong'],
    ['Mt Gambeir', 'Mount Gambier'],
  ])('%p is corrected to %s', (query, expected) => {
    const { options, isCorrection } = searchOrigins(localityIndex, query);
    expect({ name: options[0].name, isCorrection }).toEqual({ name: expected, isCorrection: true });
  });

  test('a name with the wrong state offers that name in its own state', () => {
    expect(searchNames('Echuca NSW')[0]).toBe('Echuca VIC');
  });

  test.each(['Ballarat', 'zzzzzzzz'])('%p is not a correction', (query) => {
    expect(searchOrigins(localityIndex, query).isCorrection).toBe(false);
  });
});

describe('coordinates', () => {
  test.each(['-36.73, 146.96', '(−36.73,146.96)', '36.73° S, 146.96° E', '36.73, 146.96'])(
    '%p is a point',
    (query) => {
      expect(searchOrigins(localityIndex, query).options).toEqual([
        { name: '-36.73, 146.96', latitude: -36.73, longitude: 146.96 },
      ]);
    },
  );
});
