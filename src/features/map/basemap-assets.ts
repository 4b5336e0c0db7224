import type { Basemap } from '../../domain/basemap';
import { decodeTowns, type Town, type TownRow } from '../../domain/town';

// An inline `require` evaluates its module on the first call, so app launch loads neither asset.

export function loadBasemap(): Basemap {
  return require('../../../assets/data/basemap.json') as Basemap;
}

let cachedTowns: Town[] | undefined;

/** Largest first. */
export function loadTowns(): Town[] {
  cachedTowns ??= decodeTowns(require('../../../assets/data/basemap-towns.json') as TownRow[]);
  return cachedTowns;
}
