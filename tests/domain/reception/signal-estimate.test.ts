import { KM_PER_DEGREE_OF_LATITUDE } from '@/domain/geo/geodesy';
import { calculateDiffractionLossDb } from '@/domain/reception/diffraction';
import { estimateSiteSignal } from '@/domain/reception/signal-estimate';

import { createSyntheticTerrain } from '../../support/synthetic-terrain';

const ridgeTerrain = createSyntheticTerrain((row) => (row === 36 ? 400 : 100));

/** Each of `fieldSets` overrides a 1 kW UHF transmitter. */
function estimateAtDistance(distanceKm, fieldSets, terrain = null) {
  const transmitters = fieldSets.map((fields) => ({
    type: 'DTV',
    frequencyValue: 600,
    powerWatts: 1000,
    ...fields,
  }));
  const site = { latitude: -37.1, longitude: 145.5, transmitters };
  const origin = { ...site, latitude: site.latitude - distanceKm / KM_PER_DEGREE_OF_LATITUDE };
  return estimateSiteSignal(site, transmitters[0].type, origin, terrain);
}

test('1 kW on UHF at 10 km scores 0 dB without terrain', () => {
  expect(estimateAtDistance(10, [{}]).signalScoreDb).toBeCloseTo(0);
});

test('VHF scores 8 dB more than UHF', () => {
  expect(estimateAtDistance(10, [{ frequencyValue: 200 }]).signalScoreDb).toBeCloseTo(8);
});

test('the diffraction loss is subtracted', () => {
  const { signalScoreDb, signalPath } = estimateAtDistance(10, [{}], ridgeTerrain);
  expect(signalScoreDb).toBeCloseTo(-calculateDiffractionLossDb(signalPath));
});

test('AM has no diffraction loss or path', () => {
  expect(estimateAtDistance(10, [{ type: 'AM' }], ridgeTerrain)).toMatchObject({
    signalScoreDb: expect.closeTo(0),
    signalPath: null,
  });
});

test('a site beyond 150 km has no path', () => {
  expect(estimateAtDistance(151, [{}], ridgeTerrain).signalPath).toBeNull();
});

test('the curvature of the Earth still lowers a score beyond 150 km', () => {
  expect(estimateAtDistance(151, [{}], ridgeTerrain).signalScoreDb).toBeLessThan(
    estimateAtDistance(151, [{}]).signalScoreDb - 20,
  );
});

test.each([
  [[10, 100_000, 100], 100],
  [[1000, 10], 1000],
  [[null, null, 100], 100],
])('a site with %j W is scored by its %d W transmitter', (powersWatts, expectedWatts) => {
  const fieldSets = powersWatts.map((powerWatts) => ({ powerWatts }));
  expect(estimateAtDistance(1, fieldSets).transmitter.powerWatts).toBe(expectedWatts);
});

test('a site of unknown power still has a path', () => {
  const { signalPath } = estimateAtDistance(10, [{ powerWatts: null }], ridgeTerrain);
  expect(signalPath.obstruction).toBe('hills');
});

test('a distance of zero scores as 100 m', () => {
  expect(estimateAtDistance(0, [{}], ridgeTerrain).signalScoreDb).toBeCloseTo(60);
});
