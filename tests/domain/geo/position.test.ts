import { KM_PER_DEGREE_OF_LATITUDE } from '@/domain/geo/geodesy';
import { assessBearingQuality, shouldUpdatePosition } from '@/domain/geo/position';

function createPosition({ northM = 0, elapsedS = 0, accuracyM = 40 } = {}) {
  const latitude = -33.87 + northM / 1000 / KM_PER_DEGREE_OF_LATITUDE;
  return { latitude, longitude: 151.21, accuracyM, timestampMs: elapsedS * 1000 };
}

describe('shouldUpdatePosition', () => {
  test.each([
    ['10 m after 10 s (expo/expo#10196)', { northM: 10, elapsedS: 10 }],
    ['60 m after 2 s (expo/expo#10196)', { northM: 60, elapsedS: 2 }],
    ['a much more accurate fix', { accuracyM: 8, elapsedS: 1 }],
    ['a much less accurate fix', { accuracyM: 3000, elapsedS: 1 }],
    ['a slightly less accurate fix after 10 s', { accuracyM: 60, elapsedS: 10 }],
    ['10 m after the clock is set back', { northM: 10, elapsedS: -3600 }],
  ])('accepts %s', (_, change) => {
    expect(shouldUpdatePosition(createPosition(), createPosition(change))).toBe(true);
  });

  test.each([
    ['an unchanged position after 10 s', { elapsedS: 10 }],
    ['GPS jitter after an hour', { northM: 3, accuracyM: 42, elapsedS: 3600 }],
    ['49 m after 9 s', { northM: 49, elapsedS: 9 }],
    ['a slightly more accurate fix', { accuracyM: 30, elapsedS: 1 }],
    ['a fix of unknown accuracy', { accuracyM: null, elapsedS: 1 }],
  ])('skips %s', (_, change) => {
    expect(shouldUpdatePosition(createPosition(), createPosition(change))).toBe(false);
  });
});

describe('assessBearingQuality', () => {
  test.each([
    [8, 5, 'good'],
    [2000, 50, 'good'],
    [null, 5, 'good'],
    [2000, 5, 'approximate'],
    [2000, 3, 'too-close'],
    [8, 0.005, 'too-close'],
    [0, 0, 'too-close'],
  ])('an accuracy of %s m at %d km is %s', (accuracyM, distanceKm, expected) => {
    expect(assessBearingQuality(createPosition({ accuracyM }), distanceKm)).toBe(expected);
  });
});
