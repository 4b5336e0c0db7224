import { act, renderHook } from '@testing-library/react-native';

import { useSearchText } from '@/features/common/search/use-search-text';

beforeEach(() => jest.useFakeTimers());

test('pasted text is truncated to 100 characters', () => {
  const { result } = renderHook(useSearchText);

  act(() => result.current.setSearchText('a'.repeat(5000)));

  expect(result.current.searchText).toHaveLength(100);
});

test.each([
  [
    'https://www.google.com/maps/place/Bright+VIC+3741/@-36.5,146.5,12z/data=!3m1!4b1!4m6!3m5!1s0x6b242e4a!8m2!3d-36.73!4d146.96',
    '-36.73, 146.96',
  ],
  ['https://maps.app.goo.gl/Ab12Cd34', 'https://maps.app.goo.gl/Ab12Cd34'],
  ['-36.73 146', '-36.73 146'],
])('the text %j becomes %j', (text, expectedText) => {
  const { result } = renderHook(useSearchText);

  act(() => result.current.setSearchText(text));

  expect(result.current.searchText).toBe(expectedText);
});
