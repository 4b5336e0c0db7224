import * as fc from 'fast-check';

import {
  parseLatitude,
  parseLongitude,
  readCoordinate,
  splitCoordinatePair,
} from '@/domain/custom-site/coordinate-input';
import { formatExactDecimal } from '@/domain/custom-site/decimal-text';

const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };

describe('one coordinate', () => {
  test.each([
    '-34.0',
    '−34.0',
    '–34',
    '- 34',
    '-34.',
    '-34,0',
    '-34.0,',
    '34.0 S',
    '34s',
    'S 34',
    '34° South',
    '-34.0° S',
    'Lat: -34',
    '－３４．０',
    '\u00a034.0\u202fS ',
    '\u200e-34.0\n',
  ])('%j is latitude -34', (text) => {
    expect(parseLatitude(text)).toBe(-34);
  });

  test.each([
    `34°00'30"S`,
    '34 0 30S',
    '-34 0 30',
    '34°00’30”S',
    '34º 00′ 30″ S',
    "34˚00'30''S",
    `34*00'30"S`,
    `34o 00' 30" S`,
    '34:00:30 S',
    `S34°00'30"`,
    "34°00.5'S",
    'S 34 0,5',
    `34 deg 0' 30.00" S`,
    '34 deg 0.5 min S',
    '34 degrees 0 minutes 30 seconds south',
    '34d 0m 30s S',
    '34-00-30S',
    '34deg0min30secS',
    '34 degs 0 mins 30 secs S',
    '34d 0m 30 S',
  ])('%j is 34 degrees and 30 seconds south', (text) => {
    expect(parseLatitude(text)).toBeCloseTo(-34.008333333, 8);
  });

  test('60 seconds carry into the minutes', () => {
    expect(parseLatitude('35 6 60S')).toBeCloseTo(-(35 + 7 / 60), 10);
  });

  test('the "s" of "34d 30m 0s" is not south', () => {
    expect(parseLatitude('34d 30m 0s')).toBe(34.5);
  });

  test.each([
    ['151.21', 151.21],
    ['+151,21', 151.21],
    ['151,125', 151.125],
    ['151.21°E', 151.21],
    ['E151 30', 151.5],
    ['lng=151', 151],
    ['0 30 W', -0.5],
    ['-0 30', -0.5],
    ['-0', 0],
    ['180', 180],
  ])('%j is longitude %d', (text, expected) => {
    expect(parseLongitude(text)).toBe(expected);
  });
});

describe('a pair', () => {
  test.each([
    '-34.5, 151.25',
    '-34.5,151.25',
    '-34.5 151.25',
    '-34.5\t151.25',
    '(-34.5, 151.25)',
    '-34,5; 151,25',
    '-34,5, 151,25',
    '-34,5 151,25',
    '34.5° S, 151.25° E',
    `34°30'00.0"S 151°15'00.0"E`,
    'S34 30 E151 15',
    '-34 30 0 151 15 0',
    'Latitude: -34.5 Longitude: 151.25',
    '[151.25, -34.5]',
    `34°30'S 151°15'00"E`,
    `-34°30' 151°15'00"`,
    `34°30'00"S151°15'00"E`,
    `34 deg 30' 0.00" S, 151 deg 15' 0.00" E`,
    '34 deg 30 min S 151 deg 15 min E',
    '-34.5, 151.25 E',
    'Lat/long: -34.5, 151.25',
    'GPS -34.5, 151.25.',
  ])('%j gives each field its own half', (text) => {
    expect([parseLatitude(text), parseLongitude(text)]).toEqual([-34.5, 151.25]);
  });

  test.each(['-34,5', '34 30', '34 0 30S', '151 12 E', '-34 75', '-34.5, 151.25, 20'])(
    '%j is not a pair',
    (text) => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );
});

test.each([
  ['latitude', ' ', 'Enter a latitude.'],
  ['latitude', '-90.1', 'from -90 to 90'],
  ['latitude', '90 0 1 S', 'from -90 to 90'],
  ['longitude', '181', 'from -180 to 180'],
  ['latitude', '-34 N', 'minus sign and N disagree'],
  ['longitude', '+151 W', 'plus sign and W disagree'],
  ['latitude', '34 E', 'takes N or S, not E'],
  ['latitude', 'N 34 S', 'takes N or S'],
  ['latitude', '34 60 S', 'under 60'],
  ['latitude', '34 0 75S', 'under 60'],
  ['latitude', '-34 75.5', 'under 60'],
  ['latitude', '34 0 130', 'under 60'],
  ['longitude', '34 75 E', 'under 60'],
  ['longitude', '151 12 36 S', 'takes E or W, not S'],
  ['longitude', '151 12 S', 'takes E or W, not S'],
  ['latitude', '34.5 30', 'Only the last number'],
  ['latitude', '-34,151', 'Write -34.151 or -34, 151.'],
  ['latitude', '-34, 5', 'Write the latitude like'],
  ['longitude', '151, 21', 'Write the longitude like'],
  ['latitude', '34°30"S', 'Write the latitude like'],
  ['latitude', '-3o.5', 'Write the latitude like'],
  ['latitude', '3²', 'Write the latitude like'],
  ['longitude', '1e2', 'Write the longitude like'],
  ['latitude', '0x10', 'Write the latitude like'],
  ['latitude', '-34.0.1', 'Write the latitude like'],
])('%s %j is refused with "%s"', (axis, text, expectedMessage) => {
  expect(readCoordinate(text, axis)).toEqual({ error: expect.stringContaining(expectedMessage) });
});

describe('properties', () => {
  // Adding 0 turns -0 into 0.
  const createDegrees = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
  const createMicrodegrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

  test('every latitude round-trips through formatting and parsing', () => {
    const property = fc.property(createDegrees(90), (latitude) => {
      expect(parseLatitude(formatExactDecimal(latitude))).toBe(latitude);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('every decimal pair is read latitude first', () => {
    const property = fc.property(
      createMicrodegrees(90),
      createMicrodegrees(180),
      fc.constantFrom(',', ', ', '; ', ' / '),
      (latitude, longitude, separator) => {
        const text = latitude.toFixed(6) + separator + longitude.toFixed(6);
        expect([parseLatitude(text), parseLongitude(text)]).toEqual([latitude, longitude]);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('degrees, minutes and seconds give the same angle with any symbols', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 180 * 3600 }),
      fc.constantFrom(`°'"`, 'º’”', '˚′″', '   ', ':: '),
      (totalSeconds, symbols) => {
        const parts = [totalSeconds / 3600, (totalSeconds / 60) % 60, totalSeconds % 60];
        const text = parts.map((part, index) => Math.floor(part) + symbols[index]).join('');
        expect(parseLongitude(`${text}W`)).toBeCloseTo(-totalSeconds / 3600, 10);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('an angle with the letter of the other axis is always refused', () => {
    const property = fc.property(fc.nat(179), fc.nat(59), fc.nat(59), (...parts) => {
      expect(parseLongitude(`${parts.join(' ')} S`)).toBeNull();
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('any text gives null or a latitude within range', () => {
    const texts = fc.string({ unit: fc.constantFrom(...`0123456789 .,-+°'"NSEW`), maxLength: 12 });
    const property = fc.property(texts, (text) => {
      expect(Math.abs(parseLatitude(text) ?? 0)).toBeLessThanOrEqual(90);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
