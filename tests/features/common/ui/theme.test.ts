import { BRAND_THEME, DARK_THEME, LIGHT_THEME } from '@/features/common/ui/theme';

import { calculateContrastRatio } from '../../../support/contrast';

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'error',
  'tv',
  'fm',
  'am',
  'digitalRadio',
  'custom',
];
const COLOR_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ['onAccent', 'accent'],
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
  ['brand', BRAND_THEME],
])('every text colour of the %s theme has a contrast of at least 4.5', (_, { colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrastRatio(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
