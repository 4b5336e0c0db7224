import { calculateChordLength, convertToUnitVector, type Coordinates } from './geodesy';
import type { SiteIndex } from './site-index';

/** One step of a chord on the unit sphere is about 6 mm on the ground. */
const CHORD_STEP_COUNT = 1e9;

/**
 * The members of `rowIndexes` whose site is within `radiusKm` of `origin`, nearest first.
 *
 * Chords have the same order as great-circle distances and need no trigonometry. Each sort key is
 * the integer `chordSteps × rowCount + rowIndex`, because a typed array sorts in native code,
 * whereas Hermes would interpret a comparator about 20,000 times for the full list.
 */
export function sortRowsByDistance(
  { sites, unitVectors }: SiteIndex,
  rowIndexes: readonly number[],
  origin: Coordinates,
  radiusKm: number,
): number[] {
  const [originX, originY, originZ] = convertToUnitVector(origin);
  const maxSquaredChord = calculateChordLength(radiusKm) ** 2;
  const rowCount = sites.length;
  const sortKeys: number[] = [];
  rowIndexes.forEach((rowIndex) => {
    const deltaX = (unitVectors[3 * rowIndex] as number) - originX;
    const deltaY = (unitVectors[3 * rowIndex + 1] as number) - originY;
    const deltaZ = (unitVectors[3 * rowIndex + 2] as number) - originZ;
    const squaredChord = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    if (squaredChord > maxSquaredChord) return;
    sortKeys.push(Math.round(Math.sqrt(squaredChord) * CHORD_STEP_COUNT) * rowCount + rowIndex);
  });
  return Array.from(new Float64Array(sortKeys).sort(), (sortKey) => sortKey % rowCount);
}
