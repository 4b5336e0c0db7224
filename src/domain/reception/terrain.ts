import { inflateSync, unzipSync } from 'fflate';

/** The asset's format is in docs/reception.md. */
export const SAMPLES_PER_DEGREE = 240;
export const TILES_PER_DEGREE = 2;
export const TILE_CELL_COUNT = SAMPLES_PER_DEGREE / TILES_PER_DEGREE;
/** Samples on each side of a tile. Adjacent tiles share their edge samples. */
export const TILE_SIDE_LENGTH = TILE_CELL_COUNT + 1;
export const ELEVATION_STEP_M = 10;

const TILE_COLUMN_COUNT = 360 * TILES_PER_DEGREE;
/** 1.9 MB. All paths from one origin cross fewer than 64 tiles. */
const MAX_CACHED_TILE_COUNT = 128;

export interface Terrain {
  /** Metres above sea level, interpolated. `null` without a tile: open sea or an outlying island. */
  getElevationM: (latitude: number, longitude: number) => number | null;
}

/** Tiles are numbered row by row, eastwards from 180°W and northwards from the South Pole. */
export function getTileId(tileRow: number, tileColumn: number): number {
  return tileRow * TILE_COLUMN_COUNT + tileColumn;
}

/** Bilinear interpolation at a fractional `row` and `column` of `tile`. */
function interpolateElevationM(tile: Uint8Array, row: number, column: number): number {
  const southRow = Math.floor(row);
  const westColumn = Math.floor(column);
  const southWestIndex = southRow * TILE_SIDE_LENGTH + westColumn;
  const southWest = tile[southWestIndex] as number;
  const southEast = tile[southWestIndex + 1] as number;
  const northWest = tile[southWestIndex + TILE_SIDE_LENGTH] as number;
  const northEast = tile[southWestIndex + TILE_SIDE_LENGTH + 1] as number;
  const south = southWest + (southEast - southWest) * (column - westColumn);
  const north = northWest + (northEast - northWest) * (column - westColumn);
  return (south + (north - south) * (row - southRow)) * ELEVATION_STEP_M;
}

/** Lists the tiles of the terrain asset in `bytes`, and inflates each on first use. */
export function parseTerrain(bytes: Uint8Array): Terrain {
  const deflatedTiles = unzipSync(bytes);
  const cachedTiles = new Map<number, Uint8Array>();

  function inflateTile(tileId: number): Uint8Array | null {
    const deflatedTile = deflatedTiles[tileId];
    if (!deflatedTile) return null;
    if (cachedTiles.size === MAX_CACHED_TILE_COUNT) {
      const [oldestTileId] = cachedTiles.keys();
      cachedTiles.delete(oldestTileId as number);
    }
    const tile = inflateSync(deflatedTile, { out: new Uint8Array(TILE_SIDE_LENGTH ** 2) });
    cachedTiles.set(tileId, tile);
    return tile;
  }

  return {
    getElevationM(latitude, longitude) {
      const row = (latitude + 90) * SAMPLES_PER_DEGREE;
      const column = (longitude + 180) * SAMPLES_PER_DEGREE;
      const tileRow = Math.floor(row / TILE_CELL_COUNT);
      const tileColumn = Math.floor(column / TILE_CELL_COUNT);
      const tileId = getTileId(tileRow, tileColumn);
      const tile = cachedTiles.get(tileId) ?? inflateTile(tileId);
      if (!tile) return null;
      return interpolateElevationM(
        tile,
        row - tileRow * TILE_CELL_COUNT,
        column - tileColumn * TILE_CELL_COUNT,
      );
    },
  };
}
