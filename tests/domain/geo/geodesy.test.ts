import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import { calculateBearingDeg, calculateDistanceKm } from '@/domain/geo/geodesy';

const sphere = new Geodesic.Geodesic(6371, 0);
const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };
const coordinates = fc.record({
  latitude: fc.integer({ min: -89e6, max: 89e6 }).map((microdegrees) => microdegrees / 1e6),
  longitude: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

function solveWithGeographicLib(origin, destination) {
  const { s12, azi1 } = sphere.Inverse(
    origin.latitude,
    origin.longitude,
    destination.latitude,
    destination.longitude,
  );
  return { distanceKm: s12, bearingDeg: azi1 };
}

test('distance agrees with GeographicLib within 1 m', () => {
  const property = fc.property(coordinates, coordinates, (origin, destination) => {
    const expected = solveWithGeographicLib(origin, destination);
    const errorKm = calculateDistanceKm(origin, destination) - expected.distanceKm;
    expect(Math.abs(errorKm)).toBeLessThan(0.001);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('bearing agrees with GeographicLib within 0.001° for distinct, non-antipodal points', () => {
  const property = fc.property(coordinates, coordinates, (origin, destination) => {
    const expected = solveWithGeographicLib(origin, destination);
    fc.pre(expected.distanceKm > 0.001 && expected.distanceKm < 20_000);
    const bearingDeg = calculateBearingDeg(origin, destination);
    const errorDeg = calculateAngleDifferenceDeg(expected.bearingDeg, bearingDeg);
    expect(Math.abs(errorDeg)).toBeLessThan(0.001);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a westward bearing is 270°, not −90°', () => {
  const origin = { latitude: 0, longitude: 140 };
  expect(calculateBearingDeg(origin, { latitude: 0, longitude: 139 })).toBe(270);
});
