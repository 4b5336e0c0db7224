import {
  formatBearing,
  formatDate,
  formatDistance,
  formatFrequency,
  formatList,
  formatNumber,
  formatPower,
} from '@/features/common/text/format';

test.each([
  [359.6, '0° N'],
  [330, '330° NNW'],
  [11.2, '11° N'],
  [11.3, '11° NNE'],
  [-13, '347° NNW'],
])('bearing %d is %s', (bearingDeg, expectedText) => {
  expect(formatBearing(bearingDeg)).toBe(expectedText);
});

test.each([
  [0.12, '0.1 km'],
  [25, '25.0 km'],
  [2731.46, '2,731.5 km'],
])('distance %d is %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [702, 'kHz', '702\u00a0kHz'],
  [88, 'MHz', '88.0\u00a0MHz'],
  [191.625, 'MHz', '191.625\u00a0MHz'],
])('frequency %d %s is %s', (frequencyValue, frequencyUnit, expectedText) => {
  expect(formatFrequency({ frequencyValue, frequencyUnit })).toBe(expectedText);
});

test('digit grouping leaves the fraction unchanged', () => {
  expect(formatNumber(620000.12345)).toBe('620,000.12345');
});

test('a timestamp at midnight UTC keeps its calendar date', () => {
  expect(formatDate('2026-10-15T00:00:00.000Z')).toBe('15 October 2026');
});

test.each([
  [['ABC'], 'ABC'],
  [['ABC', 'SBS', '10'], 'ABC, SBS and 10'],
])('list %j is %s', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

test.each([
  [0.2, '0.2\u00a0W'],
  [999, '999\u00a0W'],
  [1000, '1\u00a0kW'],
  [1250, '1.25\u00a0kW'],
  [620_000, '620\u00a0kW'],
  [null, null],
])('formatPower(%p) is %p', (powerWatts, expectedText) => {
  expect(formatPower(powerWatts)).toBe(expectedText);
});
