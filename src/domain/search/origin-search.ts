import { parseCoordinates, splitCoordinatePair } from '@/domain/custom-site/coordinate-input';
import { isMinusSignMissing } from '@/domain/geo/australia-bounds';
import type { Coordinates } from '@/domain/geo/geodesy';
import { type ChosenOrigin, createPointOrigin } from '@/domain/geo/origin';

import { type LocalityIndex, findLocalityMatches } from './locality-search';

/** A `Locality`, or a pasted point, which has no `state`. */
export interface OriginOption extends ChosenOrigin {
  state?: string;
  postcode?: string | null;
}

export interface OriginSearchResult {
  options: OriginOption[];
  /** A screen that also searches sites shows corrections only when no site matches either. */
  isCorrection: boolean;
}

function parsePoint(text: string): Coordinates | null {
  const coordinateTexts = splitCoordinatePair(text);
  const point = coordinateTexts && parseCoordinates(coordinateTexts);
  return point && isMinusSignMissing(point) ? { ...point, latitude: -point.latitude } : point;
}

export function searchOrigins(localityIndex: LocalityIndex, query: string): OriginSearchResult {
  const point = parsePoint(query);
  if (point) return { options: [createPointOrigin(point)], isCorrection: false };
  const { localities, isCorrection } = findLocalityMatches(localityIndex, query);
  return { options: localities, isCorrection };
}
