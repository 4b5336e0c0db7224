import { calculateChordLength, convertToUnitVector, type Coordinates } from '@/domain/geo/geodesy';

import type { TypeFilter } from './site';
import { hasSelectedType, type IndexedSite } from './site-index';

interface Candidate {
  site: IndexedSite;
  chordLength: number;
}

/** Sorting each 20 km band on its own takes about half the comparisons of one sort. */
const BAND_CHORD_LENGTH = calculateChordLength(20);

/**
 * The members of `sites` that have one of `types` and are within `radiusKm` of `origin`, nearest
 * first. Chords through the Earth have the same order as great-circle distances, and need no
 * trigonometry.
 */
export function sortSitesByDistance(
  sites: readonly IndexedSite[],
  origin: Coordinates,
  radiusKm: number,
  types: readonly TypeFilter[],
): IndexedSite[] {
  const { x, y, z } = convertToUnitVector(origin);
  const maxSquaredChord = calculateChordLength(radiusKm) ** 2;
  const bands: Candidate[][] = [];
  sites.forEach((site) => {
    const deltaX = site.unitVector.x - x;
    const deltaY = site.unitVector.y - y;
    const deltaZ = site.unitVector.z - z;
    const squaredChord = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    if (squaredChord > maxSquaredChord || !hasSelectedType(site, types)) return;
    const chordLength = Math.sqrt(squaredChord);
    (bands[Math.floor(chordLength / BAND_CHORD_LENGTH)] ??= []).push({ site, chordLength });
  });
  const sortedSites: IndexedSite[] = [];
  bands.forEach((band) => {
    band.sort((first, second) => first.chordLength - second.chordLength);
    band.forEach(({ site }) => sortedSites.push(site));
  });
  return sortedSites;
}
