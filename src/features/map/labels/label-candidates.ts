import type { Locality } from '@/domain/search/locality';

import { listLabelTowns } from './label-towns';
import { createBounds, doBoundsOverlap, type Bounds } from '../geometry/map-bounds';
import { calculateScreenOffset, type MapCamera } from '../geometry/map-camera';
import { projectCoordinates, type WorldPoint } from '../geometry/map-projection';
import { addOverscan, MARKER_OVERSCAN, type MapViewport } from '../geometry/map-viewport';
import { calculateMarkerBounds, type MapMarker } from '../markers/map-markers';

export const TOWN_DOT_SIZE = 4;
const MIN_CITY_POPULATION = 100_000;
const MIN_SITE_LABEL_ZOOM = 6;

/** In order of priority. `highlight` is the selected or best TV site. */
const LABEL_KINDS = ['origin', 'highlight', 'city', 'site', 'town'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

export interface LabelCandidate {
  id: string;
  kind: LabelKind;
  text: string;
  point: WorldPoint;
  /** The pin, cluster or dot that the label adjoins, in screen points from the map's centre. */
  symbolBounds: Bounds;
  /** Whether the label draws a dot at `point`, where there is no other symbol. */
  hasDot: boolean;
}

function listPinCandidates(markers: readonly MapMarker[], camera: MapCamera): LabelCandidate[] {
  return markers.flatMap((marker): LabelCandidate[] => {
    const { id, point } = marker;
    const pin = { id, point, symbolBounds: calculateMarkerBounds(marker, camera), hasDot: false };
    if (marker.kind === 'origin') return [{ ...pin, kind: 'origin', text: marker.name }];
    if (marker.kind !== 'site' || camera.zoom < MIN_SITE_LABEL_ZOOM) return [];
    return [{ ...pin, kind: marker.highlight ? 'highlight' : 'site', text: marker.site.name }];
  });
}

/** A cluster or the user's dot replaces the dot of a town that it covers. */
function listTownCandidates(
  localities: readonly Locality[],
  markers: readonly MapMarker[],
  viewport: MapViewport,
): LabelCandidate[] {
  const { camera } = viewport;
  const unnamedSymbols = markers
    .filter(({ kind }) => kind === 'user' || kind === 'cluster')
    .map((marker) => calculateMarkerBounds(marker, camera));
  return listLabelTowns(localities, addOverscan(viewport, MARKER_OVERSCAN)).map((town) => {
    const point = projectCoordinates(town);
    const dotBounds = createBounds(
      calculateScreenOffset(camera, point),
      TOWN_DOT_SIZE,
      TOWN_DOT_SIZE,
    );
    const coveringBounds = unnamedSymbols.find((bounds) => doBoundsOverlap(bounds, dotBounds));
    return {
      id: `${town.latitude} ${town.longitude}`,
      kind: town.population >= MIN_CITY_POPULATION ? 'city' : 'town',
      text: town.name,
      point,
      symbolBounds: coveringBounds ?? dotBounds,
      hasDot: coveringBounds === undefined,
    };
  });
}

/** Everything in and just around `viewport` that may have a label, in order of priority. */
export function listLabelCandidates(
  localities: readonly Locality[],
  markers: readonly MapMarker[],
  viewport: MapViewport,
): LabelCandidate[] {
  const candidates = [
    ...listPinCandidates(markers, viewport.camera),
    ...listTownCandidates(localities, markers, viewport),
  ];
  return LABEL_KINDS.flatMap((kind) => candidates.filter((candidate) => candidate.kind === kind));
}
