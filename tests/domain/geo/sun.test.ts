import { calculateSunBearings } from '@/domain/geo/sun';

const GUMERACHA = { latitude: -34.824, longitude: 138.886 };
const ALICE_SPRINGS = { latitude: -23.7, longitude: 133.88 };

test('a summer evening sun is in the west, and the shadow is opposite', () => {
  expect(calculateSunBearings(GUMERACHA, new Date('2027-01-08T08:00Z'))).toEqual({
    sunBearingDeg: expect.closeTo(257.9, 0),
    shadowBearingDeg: expect.closeTo(77.9, 0),
  });
});

test('a sun under 3° high has a bearing but no shadow', () => {
  expect(calculateSunBearings(GUMERACHA, new Date('2027-01-08T09:50Z'))).toEqual({
    sunBearingDeg: expect.any(Number),
    shadowBearingDeg: null,
  });
});

test.each([
  ['87° high', ALICE_SPRINGS, '2027-01-08T03:00Z'],
  ['below the horizon', GUMERACHA, '2027-01-08T14:00Z'],
])('a sun %s has neither bearing', (_, coordinates, isoTime) => {
  expect(calculateSunBearings(coordinates, new Date(isoTime))).toEqual({
    sunBearingDeg: null,
    shadowBearingDeg: null,
  });
});
