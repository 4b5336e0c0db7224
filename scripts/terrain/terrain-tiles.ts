import { deflateSync, zipSync } from 'fflate';

import {
  ELEVATION_STEP_M,
  getTileId,
  TILE_CELL_COUNT,
  TILE_SIDE_LENGTH,
  TILES_PER_DEGREE,
} from '@/domain/reception/terrain';

import { GRID_SIDE_LENGTH, type ElevationGrid } from './hgt-tile';

const MAX_STEP_COUNT = 255;
/** Zip stores local time, so a date without a time zone gives the same bytes everywhere. */
const ENTRY_DATE = '2000-01-01T12:00:00';

/** Keyed by tile id. */
export type DeflatedTiles = Record<number, Uint8Array>;

/** Ground below sea level is stored as 0. */
function encodeElevation(elevationM: number): number {
  const stepCount = Math.max(0, Math.round(elevationM / ELEVATION_STEP_M));
  if (stepCount <= MAX_STEP_COUNT) return stepCount;
  throw new Error(
    `an elevation is ${Math.round(elevationM)} m, expected at most ${MAX_STEP_COUNT * ELEVATION_STEP_M}`,
  );
}

/** The tile that is `rowOffset` tiles north and `columnOffset` tiles east of the corner of `grid`. */
function encodeTile(grid: ElevationGrid, rowOffset: number, columnOffset: number): Uint8Array {
  const samples = new Uint8Array(TILE_SIDE_LENGTH ** 2).map((_, index) => {
    const rowFromSouth = rowOffset * TILE_CELL_COUNT + Math.floor(index / TILE_SIDE_LENGTH);
    const row = GRID_SIDE_LENGTH - 1 - rowFromSouth;
    const column = columnOffset * TILE_CELL_COUNT + (index % TILE_SIDE_LENGTH);
    return encodeElevation(grid.elevationsM[row * GRID_SIDE_LENGTH + column] as number);
  });
  return deflateSync(samples, { level: 9 });
}

export function addGridTiles(tiles: DeflatedTiles, grid: ElevationGrid): void {
  for (let rowOffset = 0; rowOffset < TILES_PER_DEGREE; rowOffset++) {
    for (let columnOffset = 0; columnOffset < TILES_PER_DEGREE; columnOffset++) {
      const tileId = getTileId(
        (grid.southLatitude + 90) * TILES_PER_DEGREE + rowOffset,
        (grid.westLongitude + 180) * TILES_PER_DEGREE + columnOffset,
      );
      if (tileId in tiles) throw new Error('another file covers the same area');
      tiles[tileId] = encodeTile(grid, rowOffset, columnOffset);
    }
  }
}

/** The bytes that `parseTerrain` reads. Integer keys enumerate in ascending order. */
export function serialiseTiles(tiles: DeflatedTiles): Uint8Array {
  return zipSync(tiles, { level: 0, mtime: ENTRY_DATE });
}
