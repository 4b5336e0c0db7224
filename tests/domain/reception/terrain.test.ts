import { inflateSync } from 'fflate';

import { parseTerrain } from '@/domain/reception/terrain';

import { BUNDLED_TERRAIN_BYTES, bundledTerrain } from '../../support/bundled-terrain';
import { createSyntheticTerrain } from '../../support/synthetic-terrain';

jest.mock('fflate', () => {
  const fflate = jest.requireActual('fflate');
  return { ...fflate, inflateSync: jest.fn(fflate.inflateSync) };
});

describe('elevations', () => {
  test.each([
    [-37.25, 600],
    [-37.5, 1200],
    [-37.75 - 1 / 480, 1805],
    [-38, 2400],
  ])('ground that rises southwards is interpolated at latitude %d', (latitude, expectedM) => {
    const terrain = createSyntheticTerrain((row) => row * 10);
    expect(terrain.getElevationM(latitude, 145.3)).toBeCloseTo(expectedM);
  });

  test.each([
    [145, 0],
    [145.5, 1200],
    [145.75 + 1 / 480, 1805],
  ])('ground that rises eastwards is interpolated at longitude %d', (longitude, expectedM) => {
    const terrain = createSyntheticTerrain((_, column) => column * 10);
    expect(terrain.getElevationM(-37.3, longitude)).toBeCloseTo(expectedM);
  });

  test.each([
    [126, 130],
    [-15, 0],
  ])('%d m is stored as %d m', (sourceM, expectedM) => {
    expect(createSyntheticTerrain(() => sourceM).getElevationM(-37.5, 145.5)).toBe(expectedM);
  });

  test('a point without a tile has no elevation', () => {
    expect(createSyntheticTerrain(() => 100).getElevationM(-37.5, 146.5)).toBeNull();
  });
});

describe('the tile cache', () => {
  beforeEach(() => inflateSync.mockClear());

  test('only the tile in use is inflated, once', () => {
    const terrain = parseTerrain(BUNDLED_TERRAIN_BYTES);
    terrain.getElevationM(-37.1, 145.1);
    terrain.getElevationM(-37.2, 145.2);
    expect(inflateSync).toHaveBeenCalledTimes(1);
  });

  test('a tile is evicted after 128 others', () => {
    const terrain = parseTerrain(BUNDLED_TERRAIN_BYTES);
    terrain.getElevationM(-37.1, 145.1);
    for (let index = 0; index < 128; index++) {
      terrain.getElevationM(-22 - Math.floor(index / 16), 125 + (index % 16));
    }
    inflateSync.mockClear();
    terrain.getElevationM(-37.1, 145.1);
    expect(inflateSync).toHaveBeenCalledTimes(1);
  });
});

describe('the bundled asset', () => {
  test('it is at most 10 MB', () => {
    expect(BUNDLED_TERRAIN_BYTES.length).toBeLessThanOrEqual(10_000_000);
  });

  test('Mount Kosciuszko is within 150 m of its 2,228 m', () => {
    expect(Math.abs(bundledTerrain.getElevationM(-36.456, 148.263) - 2228)).toBeLessThan(150);
  });
});
