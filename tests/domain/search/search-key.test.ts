import { createQueryKeys, createSearchKey } from '@/domain/search/search-key';

describe('createSearchKey', () => {
  it.each([
    ['Mt. Coot-tha', 'mount coottha'],
    ['St Helens', 'Saint Helens'],
    ['Pt Augusta', 'Port Augusta'],
    ['Pt. Cook', 'POINT COOK'],
    ['Kangaroo Pt', 'kangaroopoint'],
    ['O’Connor', "o'connor"],
    ['Café', 'cafe'],
    ['\u200bHalls\u00a0Gap ', 'Halls Gap'],
  ])('gives "%s" and "%s" the same key', (first, second) => {
    expect(createSearchKey(first)).toBe(createSearchKey(second));
  });

  it('does not expand the letters of an abbreviation inside a word', () => {
    expect(createSearchKey('Stanley Hampton MTN')).toBe('stanleyhamptonmtn');
  });
});

describe('createQueryKeys', () => {
  const isPrefixOf = (query: string, name: string) =>
    createQueryKeys(query).some((key) => createSearchKey(name).startsWith(key));

  it.each([
    ['Mount Stuart', 'Mount Stuart'],
    ['Mt Stuart', 'Mount Stuart'],
    ['Stanley', 'Stanley'],
    ['Saint Helens', 'St Helens'],
    ['St Helens', 'Saint Helens'],
    ['Point Cook', 'Point Cook'],
    ['Kangaroo Point', 'Kangaroo Point'],
    ['Portland', 'Portland'],
    ['Pt Stephens', 'Port Stephens'],
    ['mtlofty', 'Mount Lofty'],
    ['stkilda', 'St Kilda'],
  ])('matches each prefix of "%s" to "%s"', (query, name) => {
    const prefixes = [...query].map((_character, index) => query.slice(0, index + 1));

    expect(prefixes.filter((prefix) => !isPrefixOf(prefix, name))).toEqual([]);
  });

  it('returns one key for a query without an abbreviation', () => {
    expect(createQueryKeys('Halls Gap')).toEqual(['hallsgap']);
  });
});
