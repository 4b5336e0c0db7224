import {
  calculateTurnDeg,
  findAlignedBearing,
  isAlignmentCurrent,
} from '@/domain/heading/turn-instruction';

const EAST_SITE = { siteId: 'east', bearingDeg: 90 };

test.each([
  [0, 48.6, 49],
  [102, 90, -12],
  [350, 10, 20],
  [10, 350, -20],
  [-700, 90, 70],
])('heading %d° to bearing %d° is a turn of %d°', (headingDeg, bearingDeg, expectedDeg) => {
  expect(calculateTurnDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});

test('alignment starts within 5°', () => {
  expect(findAlignedBearing(84, [EAST_SITE], null)).toBeNull();
  expect(findAlignedBearing(85, [EAST_SITE], null)).toBe(EAST_SITE);
});

test('alignment ends beyond 8°', () => {
  expect(findAlignedBearing(98, [EAST_SITE], 'east')).toBe(EAST_SITE);
  expect(findAlignedBearing(99, [EAST_SITE], 'east')).toBeNull();
});

test('alignment ends when there is no heading', () => {
  expect(findAlignedBearing(null, [EAST_SITE], 'east')).toBeNull();
});

test('the first of two aligned sites takes precedence', () => {
  const siteBearings = [EAST_SITE, { siteId: 'adjacent', bearingDeg: 94 }];
  expect(findAlignedBearing(94, siteBearings, 'adjacent')).toBe(EAST_SITE);
});

test.each([
  [{ siteId: 'east', bearingDeg: 93 }, true],
  [{ siteId: 'east', bearingDeg: 94 }, false],
  [{ siteId: 'adjacent', bearingDeg: 90 }, false],
])('an alignment at 90° is current for %j: %s', (siteBearing, expected) => {
  expect(isAlignmentCurrent(EAST_SITE, [siteBearing])).toBe(expected);
});
