import { basename } from 'node:path';

import { SAMPLES_PER_DEGREE } from '@/domain/reception/terrain';

/** NASA's names may have a product code, as in S38E145.SRTMGL1.hgt. */
const TILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})(\.\w+)?\.HGT$/;
/** Samples on each side at 15, 3 and 1 arc-seconds. */
const SUPPORTED_SIDE_LENGTHS = [241, 1201, 3601];
const VOID_ELEVATION = -32768;
/** Beyond the lowest and highest ground on Earth. */
const MIN_ELEVATION_M = -1000;
const MAX_ELEVATION_M = 9000;

export const GRID_SIDE_LENGTH = SAMPLES_PER_DEGREE + 1;

/** A one-degree tile at the asset's resolution. */
export interface ElevationGrid {
  southLatitude: number;
  westLongitude: number;
  /** `GRID_SIDE_LENGTH` squared, north row first. */
  elevationsM: Float64Array;
}

function parseTileName(fileName: string): Omit<ElevationGrid, 'elevationsM'> {
  const [, northSouth, latitude, eastWest, longitude] =
    TILE_NAME_PATTERN.exec(basename(fileName).toUpperCase()) ?? [];
  const southLatitude = Number(latitude) * (northSouth === 'S' ? -1 : 1);
  const westLongitude = Number(longitude) * (eastWest === 'W' ? -1 : 1);
  const isValid =
    southLatitude >= -90 && southLatitude < 90 && westLongitude >= -180 && westLongitude < 180;
  if (!isValid) throw new Error('the name is not a south-west corner such as S38E145.hgt');
  return { southLatitude, westLongitude };
}

function getSideLength(byteLength: number): number {
  const sideLength = Math.sqrt(byteLength / 2);
  if (SUPPORTED_SIDE_LENGTHS.includes(sideLength)) return sideLength;
  const expectedLengths = SUPPORTED_SIDE_LENGTHS.map((length) => 2 * length ** 2).join(', ');
  throw new Error(`the size is ${byteLength} bytes, expected one of ${expectedLengths}`);
}

/** Decodes big-endian 16-bit metres. A void becomes NaN. */
function decodeElevations(bytes: Uint8Array): Float64Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return new Float64Array(bytes.length / 2).map((_, index) => {
    const elevationM = view.getInt16(2 * index);
    if (elevationM === VOID_ELEVATION) return NaN;
    if (elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M) return elevationM;
    throw new Error(
      `sample ${index} is ${elevationM} m, expected ${MIN_ELEVATION_M} to ${MAX_ELEVATION_M}`,
    );
  });
}

/** The mean of the samples within `radius` rows and columns, or NaN if all of them are voids. */
function calculateWindowMean(
  samples: Float64Array,
  centreRow: number,
  centreColumn: number,
  radius: number,
): number {
  const sideLength = Math.sqrt(samples.length);
  const lastRow = Math.min(centreRow + radius, sideLength - 1);
  const lastColumn = Math.min(centreColumn + radius, sideLength - 1);
  let sum = 0;
  let sampleCount = 0;
  for (let row = Math.max(centreRow - radius, 0); row <= lastRow; row++) {
    for (let column = Math.max(centreColumn - radius, 0); column <= lastColumn; column++) {
      const sample = samples[row * sideLength + column] as number;
      if (Number.isNaN(sample)) continue;
      sum += sample;
      sampleCount++;
    }
  }
  return sum / sampleCount;
}

function createGrid(getSample: (row: number, column: number) => number): Float64Array {
  return new Float64Array(GRID_SIDE_LENGTH ** 2).map((_, index) =>
    getSample(Math.floor(index / GRID_SIDE_LENGTH), index % GRID_SIDE_LENGTH),
  );
}

/** Fills each void from its edge inwards. Sea level would put a false valley in a mountain. */
function fillVoids(grid: Float64Array): Float64Array {
  if (!grid.some(Number.isNaN)) return grid;
  if (grid.every(Number.isNaN)) throw new Error('every sample is a void');
  return fillVoids(
    createGrid((row, column) => {
      const sample = grid[row * GRID_SIDE_LENGTH + column] as number;
      return Number.isNaN(sample) ? calculateWindowMean(grid, row, column, 1) : sample;
    }),
  );
}

/** Reads a tile in the SRTM .hgt layout, and averages it down to 15 arc-seconds. */
export function parseHgtTile(fileName: string, bytes: Uint8Array): ElevationGrid {
  const corner = parseTileName(fileName);
  const stride = (getSideLength(bytes.length) - 1) / SAMPLES_PER_DEGREE;
  const samples = decodeElevations(bytes);
  const grid = createGrid((row, column) =>
    calculateWindowMean(samples, row * stride, column * stride, (stride - 1) / 2),
  );
  return { ...corner, elevationsM: fillVoids(grid) };
}
