import { projectCoordinates, type WorldPoint } from './map-projection';
import { createSearchKey } from './search-key';

export type TownRow = [
  name: string,
  state: string,
  latitude: number,
  longitude: number,
  population: number,
];

export interface Town {
  id: string;
  name: string;
  state: string;
  population: number;
  point: WorldPoint;
  /** The search key of `name`. */
  nameKey: string;
}

export function decodeTowns(rows: readonly TownRow[]): Town[] {
  return rows.map(([name, state, latitude, longitude, population], index) => ({
    id: `town-${index}`,
    name,
    state,
    population,
    point: projectCoordinates({ latitude, longitude }),
    nameKey: createSearchKey(name),
  }));
}
