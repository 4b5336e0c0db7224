import { createBounds, doBoundsOverlap, type Bounds } from './map-bounds';
import { calculateScreenOffset, type MapCamera, type ScreenOffset } from './map-camera';
import type { MapMarker } from './map-clusters';
import { calculateMarkerBounds, listUserDotBounds } from './map-markers';
import type { WorldPoint } from './map-projection';
import { addOverscan, calculateWorldBounds, type MapViewport } from './map-viewport';
import type { Town } from './town';

export const LABEL_HEIGHT = 16;
/** An upper estimate for the caption font, since text cannot be measured before it is rendered. */
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 8;
const LABEL_SPACING = 16;
/** Distances from a point to its label. The larger ones clear a marker on that point. */
const LABEL_GAPS = [3, 19, 30];
const MAX_LABEL_COUNT = 40;
const MAX_TOWN_CANDIDATE_COUNT = 80;
const MIN_SITE_LABEL_ZOOM = 10;
/** The smallest labelled population at each zoom. Later zooms label every town. */
const MIN_POPULATION_BY_ZOOM: Record<number, number> = { 3: 100_000, 4: 20_000, 5: 3000, 6: 1000 };

interface LabelCandidate {
  id: string;
  kind: 'town' | 'site';
  text: string;
  point: WorldPoint;
}

export interface MapLabel extends LabelCandidate {
  /** From `point` to the label's centre. */
  offset: ScreenOffset;
  width: number;
}

function listTownCandidates(towns: readonly Town[], viewport: MapViewport): LabelCandidate[] {
  const { minX, minY, maxX, maxY } = calculateWorldBounds(addOverscan(viewport));
  const minPopulation = MIN_POPULATION_BY_ZOOM[Math.floor(viewport.camera.zoom)] ?? 0;
  const candidates: LabelCandidate[] = [];
  for (const { id, name, population, point } of towns) {
    if (population < minPopulation || candidates.length === MAX_TOWN_CANDIDATE_COUNT) break;
    if (point.x > minX && point.x < maxX && point.y > minY && point.y < maxY) {
      candidates.push({ id, kind: 'town', text: name, point });
    }
  }
  return candidates;
}

function listSiteCandidates(markers: readonly MapMarker[], zoom: number): LabelCandidate[] {
  if (zoom < MIN_SITE_LABEL_ZOOM) return [];
  return markers
    .filter((marker) => marker.kind === 'site')
    .map(({ id, site, point }) => ({ id, kind: 'site', text: site.name, point }));
}

/** Tries below, right, left and above at each gap. `null` if every position is obstructed. */
function placeLabel(
  candidate: LabelCandidate,
  obstacles: readonly Bounds[],
  camera: MapCamera,
): MapLabel | null {
  const anchor = calculateScreenOffset(camera, candidate.point);
  const width = Math.ceil(candidate.text.length * CHARACTER_WIDTH) + LABEL_PADDING;
  const maxGap = Math.max(...LABEL_GAPS);
  const searchBounds = createBounds(anchor, 2 * (width + maxGap), 2 * (LABEL_HEIGHT + maxGap));
  const nearbyObstacles = obstacles.filter((obstacle) => doBoundsOverlap(obstacle, searchBounds));
  for (const gap of LABEL_GAPS) {
    const offset = [
      { x: 0, y: gap + LABEL_HEIGHT / 2 },
      { x: gap + width / 2, y: 0 },
      { x: -gap - width / 2, y: 0 },
      { x: 0, y: -gap - LABEL_HEIGHT / 2 },
    ].find(({ x, y }) => {
      const bounds = createBounds({ x: anchor.x + x, y: anchor.y + y }, width, LABEL_HEIGHT);
      return !nearbyObstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds));
    });
    if (offset) return { ...candidate, offset, width };
  }
  return null;
}

/** In screen points from the map's centre, with `margin` added on each side. */
export function calculateLabelBounds(label: MapLabel, camera: MapCamera, margin: number): Bounds {
  const { x, y } = calculateScreenOffset(camera, label.point);
  const centre = { x: x + label.offset.x, y: y + label.offset.y };
  return createBounds(centre, label.width + 2 * margin, LABEL_HEIGHT + 2 * margin);
}

/** Town and site names that cover no marker or other label. `towns` is sorted largest first. */
export function placeMapLabels(
  towns: readonly Town[],
  markers: readonly MapMarker[],
  viewport: MapViewport,
  userPoint: WorldPoint | null = null,
): MapLabel[] {
  const { camera } = viewport;
  const obstacles = [
    ...markers.map((marker) => calculateMarkerBounds(marker, camera)),
    ...listUserDotBounds(userPoint, camera),
  ];
  const candidates = [
    ...listSiteCandidates(markers, camera.zoom),
    ...listTownCandidates(towns, viewport),
  ];
  const labels: MapLabel[] = [];
  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const label = placeLabel(candidate, obstacles, camera);
    if (label === null) continue;
    labels.push(label);
    obstacles.push(calculateLabelBounds(label, camera, LABEL_SPACING));
  }
  return labels;
}
