import { zipSync } from 'fflate';

import { parseTerrain } from '@/domain/reception/terrain';

import { parseHgtTile } from '../../scripts/terrain/hgt-tile';
import { addGridTiles, serialiseTiles } from '../../scripts/terrain/terrain-tiles';

/** The bytes of an .hgt tile. `getElevationM` receives a row, from the north, and a column. */
export function createHgtTile(getElevationM, sideLength = 241) {
  const bytes = Buffer.alloc(2 * sideLength ** 2);
  for (let row = 0; row < sideLength; row++) {
    for (let column = 0; column < sideLength; column++) {
      bytes.writeInt16BE(getElevationM(row, column), 2 * (row * sideLength + column));
    }
  }
  return new Uint8Array(bytes);
}

export function createHgtArchive(tilesByName) {
  return zipSync(tilesByName, { level: 0 });
}

/** A terrain that covers only 37°S to 38°S and 145°E to 146°E. */
export function createSyntheticTerrain(getElevationM) {
  const tiles = {};
  addGridTiles(tiles, parseHgtTile('S38E145.hgt', createHgtTile(getElevationM)));
  return parseTerrain(serialiseTiles(tiles));
}
