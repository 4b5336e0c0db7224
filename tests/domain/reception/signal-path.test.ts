import { KM_PER_DEGREE_OF_LATITUDE } from '@/domain/geo/geodesy';
import { traceSignalPath } from '@/domain/reception/signal-path';

import { createSyntheticTerrain } from '../../support/synthetic-terrain';

/** At row 24 and column 120 of the synthetic tile. */
const SITE = { latitude: -37.1, longitude: 145.5 };
const flatTerrain = createSyntheticTerrain(() => 100);

function tracePathSouth(distanceKm, terrain = flatTerrain) {
  const origin = { ...SITE, latitude: SITE.latitude - distanceKm / KM_PER_DEGREE_OF_LATITUDE };
  return traceSignalPath(SITE, { frequencyValue: 600, antennaHeightM: null }, origin, terrain);
}

test('flat ground is a clear path at 10 km', () => {
  expect(tracePathSouth(10).obstruction).toBe('none');
});

test('flat ground is beyond the horizon at 60 km', () => {
  expect(tracePathSouth(60).obstruction).toBe('horizon');
});

test('a ridge blocks the path', () => {
  const terrain = createSyntheticTerrain((row) => (row === 36 ? 400 : 100));
  expect(tracePathSouth(10, terrain).obstruction).toBe('hills');
});

test('the transmitter is on the highest of the nine nearest samples', () => {
  const terrain = createSyntheticTerrain((row, column) =>
    row === 23 && column === 121 ? 400 : 100,
  );
  expect(tracePathSouth(10, terrain).elevationsM[0]).toBeCloseTo(400);
});

test.each([
  [10.1, 27],
  [0.5, 5],
])('a %d km path has %d points', (distanceKm, expectedCount) => {
  expect(tracePathSouth(distanceKm).elevationsM).toHaveLength(expectedCount);
});

test('the default antenna heights are 20 m and 10 m', () => {
  expect(tracePathSouth(10)).toMatchObject({ transmitterHeightM: 20, receiverHeightM: 10 });
});

test('a receiver without a tile is at sea level', () => {
  expect(tracePathSouth(120).elevationsM.at(-1)).toBe(0);
});
