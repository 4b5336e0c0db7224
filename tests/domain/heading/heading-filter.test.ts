import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import { advanceHeadingFilter, calculateCircularMeanDeg } from '@/domain/heading/heading-filter';

/** The heading on each frame of the 300 ms after a step, from a filter that has converged to `fromDeg`. */
function simulateStep(fromDeg, toDeg, frameRateHz = 60) {
  let filter = { samplesDeg: Array(5).fill(fromDeg), meanDeg: fromDeg, headingDeg: fromDeg };
  return Array.from({ length: 0.3 * frameRateHz }, () => {
    filter = advanceHeadingFilter(filter, toDeg, 1000 / frameRateHz);
    return filter.headingDeg;
  });
}

test('the mean of 358°, 359°, 0°, 1° and 2° is 0° (compass-react-native#16)', () => {
  const meanDeg = calculateCircularMeanDeg([358, 359, 0, 1, 2]);
  expect(calculateAngleDifferenceDeg(0, meanDeg)).toBeCloseTo(0, 6);
});

test('starts at the first sample', () => {
  expect(advanceHeadingFilter(null, 200, 16).headingDeg).toBe(200);
});

test('averages the latest five samples', () => {
  let filter = null;
  for (const sampleDeg of [80, 10, 20, 30, 40, 50])
    filter = advanceHeadingFilter(filter, sampleDeg, 16);
  expect(filter.meanDeg).toBeCloseTo(30, 6);
});

test.each([30, 60, 120])('is within 2° of a 90° step after 300 ms at %d Hz', (frameRateHz) => {
  expect(Math.abs(simulateStep(0, 90, frameRateHz).at(-1) - 90)).toBeLessThan(2);
});

test('crosses north anticlockwise by the shorter arc, without overshoot', () => {
  const headingsDeg = simulateStep(10, 350);
  expect(headingsDeg).toEqual([...headingsDeg].sort((left, right) => right - left));
  expect(headingsDeg.at(-1)).toBeCloseTo(-10, 2);
});

test('follows a reversal of exactly 180°', () => {
  expect(Math.abs(simulateStep(0, 180).at(-1))).toBeCloseTo(180, 1);
});
