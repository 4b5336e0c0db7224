import { projectBearing } from '@/features/explore/layout/field-of-view';

test.each([
  ['straight ahead', 90, 90, 200],
  ['15° to the right', 105, 90, 300],
  ['30° to the left', 60, 90, 0],
  ['15° to the right, across north', 5, 350, 300],
  ['15° to the left, across north', 350, 5, 100],
  ['15° to the right, after two full turns', 25, 730, 300],
  ['15° to the right, from a negative heading', 5, -10, 300],
])('projects a site %s', (_, bearingDeg, headingDeg, expectedX) => {
  expect(projectBearing(bearingDeg, headingDeg, 400)).toBeCloseTo(expectedX);
});
