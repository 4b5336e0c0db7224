import { calculateDeclinationDeg } from '@/domain/geo/declination';

const SYDNEY = { latitude: -33.87, longitude: 151.21 };

// From NOAA NCEI's WMM2025 test values: the rows within 3 km of sea level.
test.each([
  ['2025-01-01', -50, -103, 27.96],
  ['2027-07-02', -13, -59, -17.49],
  ['2028-01-01', -76, -75, 29.87],
])('on %s at %d, %d it is within 0.02° of %d°', (date, latitude, longitude, expectedDeg) => {
  const declinationDeg = calculateDeclinationDeg({ latitude, longitude }, new Date(date));
  expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(0.02);
});

test.each([
  ['east in Sydney', SYDNEY, 12.83],
  ['west in Perth', { latitude: -31.95, longitude: 115.86 }, -1.47],
])('is %s', (_, coordinates, expectedDeg) => {
  expect(calculateDeclinationDeg(coordinates, new Date('2027-01-07'))).toBeCloseTo(expectedDeg, 1);
});

test.each([
  ['1970-01-01', '2015-01-01'],
  ['2040-01-01', '2029-11-13'],
])('clamps %s to %s', (date, clampedDate) => {
  expect(calculateDeclinationDeg(SYDNEY, new Date(date))).toBe(
    calculateDeclinationDeg(SYDNEY, new Date(clampedDate)),
  );
});
