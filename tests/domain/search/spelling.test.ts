import { findSpellingCorrections } from '@/domain/search/spelling';

function correctKey(queryKey: string, nameKeys: string[]) {
  const items = nameKeys.map((nameKey) => ({ nameKey }));
  return findSpellingCorrections(items, queryKey).map(({ nameKey }) => nameKey);
}

describe('findSpellingCorrections', () => {
  it('orders names by their edit count', () => {
    expect(correctKey('balarat', ['ararat', 'ballarat'])).toEqual(['ballarat', 'ararat']);
  });

  it('keeps the input order of names with equal edit counts', () => {
    expect(correctKey('malton', ['milton', 'melton'])).toEqual(['milton', 'melton']);
  });

  it('corrects two transposed letters', () => {
    expect(correctKey('preth', ['perth'])).toEqual(['perth']);
  });

  it('omits a name that is three edits away', () => {
    expect(correctKey('belerot', ['ballarat'])).toEqual([]);
  });

  it('allows one edit in a query of four letters', () => {
    expect(correctKey('yess', ['yass', 'ross'])).toEqual(['yass']);
  });

  it('does not correct a query of three letters', () => {
    expect(correctKey('hey', ['hay'])).toEqual([]);
  });

  it('does not correct a query with a digit', () => {
    expect(correctKey('1771', ['1770'])).toEqual([]);
  });
});
