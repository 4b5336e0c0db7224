import { findUnambiguousOrigin, searchMap } from '@/features/map/search/map-search';

import { fixtureSiteIndex } from '../../../support/site-indexes';

function runSearch(query, types = []) {
  return searchMap(fixtureSiteIndex, { query, types, origin: null });
}

test.each([
  ['Ballan VIC', { name: 'Ballan', state: 'VIC' }],
  ['Halls Gap, Victoria', { name: 'Halls Gap', state: 'VIC' }],
  ['Saint Helens', { name: 'St Helens', state: 'TAS' }],
  ['Pt Augusta', { name: 'Port Augusta', state: 'SA' }],
  ['3140', { name: 'Lilydale', state: 'VIC' }],
  ['0852', { postcode: '0852', state: 'NT' }],
  ['1770', { name: 'Seventeen Seventy', state: 'QLD' }],
  ['Uluru', { name: 'Uluru', state: 'NT' }],
  ['Wagga Wagga', { name: 'Wagga Wagga', state: 'NSW' }],
  ['Harris Park', { name: 'Harris Park', state: 'NSW' }],
  ['-36.73, 146.96', { latitude: -36.73, longitude: 146.96 }],
])('the first origin for "%s" is %j', (query, expected) => {
  expect(runSearch(query).originOptions[0]).toMatchObject(expected);
});

describe('corrections', () => {
  test('a misspelt name is corrected', () => {
    const { sites, isCorrection } = runSearch('Mt Sugerloaf');
    expect({ name: sites[0].name, isCorrection }).toEqual({
      name: 'Mount Sugarloaf',
      isCorrection: true,
    });
  });

  test('a matching locality suppresses corrected sites', () => {
    expect(runSearch('Ballan')).toMatchObject({ sites: [], isCorrection: false });
  });

  test('a matching site suppresses corrected localities', () => {
    expect(runSearch('Mount Gould').originOptions).toEqual([]);
  });

  test('a site outside the selected types counts as a match', () => {
    expect(runSearch('Mount Gould', ['AM'])).toMatchObject({
      excludedMatchCount: 1,
      isCorrection: false,
    });
  });
});

test.each([
  ['bundaberg', 'Bundaberg'],
  ['Lilydale VIC', 'Lilydale'],
  ['Halls Gap, Victoria', 'Halls Gap'],
  ['-36.73, 146.96', '-36.73, 146.96'],
  ['Lilydale', undefined],
  ['Mount', undefined],
  ['', undefined],
])('the unambiguous origin for "%s" is %s', (query, expectedName) => {
  expect(findUnambiguousOrigin(runSearch(query), query)?.name).toBe(expectedName);
});
