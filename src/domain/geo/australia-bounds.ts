import type { Coordinates } from './geodesy';

interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const CONTINENT_BOUNDS: Bounds = { south: -45, north: -9, west: 112, east: 155 };

/** Unlike `CONTINENT_BOUNDS`, these exclude Timor and Port Moresby. */
const TERRITORY_BOUNDS = {
  mainlandAndTasmania: { ...CONTINENT_BOUNDS, north: -12 },
  topEndAndCapeYork: { south: -12, north: -10, west: 129, east: 145 },
  torresStrait: { south: -10, north: -9.2, west: 142, east: 144.2 },
  lordHoweIsland: { south: -32, north: -31, west: 158.5, east: 159.5 },
  norfolkIsland: { south: -29.5, north: -28.5, west: 167.5, east: 168.5 },
  christmasIsland: { south: -11, north: -10, west: 105, east: 106 },
  cocosIslands: { south: -12.5, north: -11.5, west: 96.5, east: 97.5 },
} satisfies Record<string, Bounds>;

function isWithinBounds({ latitude, longitude }: Coordinates, bounds: Bounds): boolean {
  const { south, north, west, east } = bounds;
  return latitude >= south && latitude <= north && longitude >= west && longitude <= east;
}

/** A box around the mainland and Tasmania. External territories such as Norfolk Island are outside. */
export function isInAustralia(coordinates: Coordinates): boolean {
  return isWithinBounds(coordinates, CONTINENT_BOUNDS);
}

/** Includes the inhabited islands and external territories. */
export function isInAustralianTerritory(coordinates: Coordinates): boolean {
  return Object.values(TERRITORY_BOUNDS).some((bounds) => isWithinBounds(coordinates, bounds));
}

/** Whether negating the latitude would move `coordinates` into Australia. */
export function isMinusSignMissing({ latitude, longitude }: Coordinates): boolean {
  return isInAustralia({ latitude: -latitude, longitude });
}
