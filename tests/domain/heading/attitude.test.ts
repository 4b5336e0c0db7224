import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import {
  calculateAttitude,
  calculateMagneticHeadingDeg,
  isPoseUsable,
} from '@/domain/heading/attitude';

import { createAttitude } from '../../../dev/simulated-heading-sensor';
import { toleranceDeg, vectors } from '../../fixtures/attitude-vectors.json';

const UP = { east: 0, north: 0, up: 1 };
const NORTH = { east: 0, north: 1, up: 0 };
const WEST = { east: -1, north: 0, up: 0 };

function expectHeading(attitude, axis, expectedDeg) {
  const errorDeg = calculateAngleDifferenceDeg(
    expectedDeg,
    calculateMagneticHeadingDeg(attitude, axis),
  );
  expect(Math.abs(errorDeg)).toBeLessThan(toleranceDeg);
}

describe.each(['ios', 'android'])('rotation samples on %s', (platform) => {
  test.each(vectors)('$id', ({ expected, [platform]: sample }) => {
    const attitude = calculateAttitude(sample, platform);
    for (const axis of ['forward', 'camera']) {
      const expectedDeg = expected[`${axis}AzimuthDeg`];
      if (expectedDeg === null) expect(isPoseUsable(attitude, axis, true)).toBe(false);
      else expectHeading(attitude, axis, expectedDeg);
    }
  });

  test('a camera at azimuth 90°, elevation −5° and roll 5° reads 90° (expo/expo#16640)', () => {
    const vector = vectors.find(({ id }) => id === 'camera_azimuth90_elevation-5_roll5');
    expectHeading(calculateAttitude(vector[platform], platform), 'camera', 90);
  });

  test.each([0, NaN])('a quaternion of %d is not a sample', (value) => {
    expect(calculateAttitude({ qx: value, qy: value, qz: value, qw: value }, platform)).toBeNull();
  });
});

test.each([-1, 0, 1])(
  'a camera elevation of %d° does not change the heading (react-native-compass-heading#8)',
  (elevationDeg) => {
    expectHeading(createAttitude(90, 90 + elevationDeg), 'camera', 90);
  },
);

describe('isPoseUsable', () => {
  test.each([
    ['flat', true, false, createAttitude(0, 0)],
    ['tilted', true, true, createAttitude(0, 45)],
    ['upright', true, true, createAttitude(0, 90)],
    ['on its side', false, true, { right: UP, camera: NORTH }],
    ['upside down', false, true, { right: WEST, camera: NORTH }],
    ['face down', false, false, { right: WEST, camera: UP }],
  ])('%s: forward %s, camera %s', (_, expectedForward, expectedCamera, attitude) => {
    expect(isPoseUsable(attitude, 'forward', true)).toBe(expectedForward);
    expect(isPoseUsable(attitude, 'camera', true)).toBe(expectedCamera);
  });

  test.each([true, false])('stays %s between the two thresholds', (wasUsable) => {
    expect(isPoseUsable(createAttitude(0, 35), 'camera', wasUsable)).toBe(wasUsable);
  });
});
