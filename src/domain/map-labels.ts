import { createBounds, doBoundsOverlap, type Bounds } from './map-bounds';
import {
  calculateScreenOffset,
  calculateWorldSize,
  type MapCamera,
  type ScreenOffset,
} from './map-camera';
import type { MapMarker } from './map-clusters';
import { calculateMarkerBounds, getMarkerOffsetY, listUserDotBounds } from './map-markers';
import type { WorldPoint } from './map-projection';
import { addOverscan, calculateWorldBounds, type MapViewport } from './map-viewport';
import type { Town } from './town';

export const LABEL_FONT_SIZE = 13;
export const LABEL_HEIGHT = 16;
/** An estimate at `LABEL_FONT_SIZE`, since text cannot be measured before it is rendered. */
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 13;
const LABEL_SPACING = 16;
/** Distances from a point to its label. The larger ones clear a marker on that point. */
const LABEL_GAPS = [3, 13, 22];
const MAX_LABEL_COUNT = 40;
const MAX_TOWN_CANDIDATE_COUNT = 60;
/** In screen points. The label of a town any nearer to a larger one could be read as naming that. */
const MIN_TOWN_SEPARATION = 32;
const MIN_SITE_LABEL_ZOOM = 10;
/** The smallest labelled population at each zoom. Later zooms label every town. */
const MIN_POPULATION_BY_ZOOM: Record<number, number> = { 3: 100_000, 4: 20_000, 5: 3000, 6: 1000 };

interface LabelCandidate {
  id: string;
  kind: 'town' | 'site';
  text: string;
  point: WorldPoint;
  /** From `point` to the centre of the dot or pin that the label names. */
  symbolOffset: ScreenOffset;
}

export interface MapLabel extends LabelCandidate {
  /** From `point` to the label's centre. */
  offset: ScreenOffset;
  width: number;
}

function listTownCandidates(towns: readonly Town[], viewport: MapViewport): LabelCandidate[] {
  const { minX, minY, maxX, maxY } = calculateWorldBounds(addOverscan(viewport));
  const minPopulation = MIN_POPULATION_BY_ZOOM[Math.floor(viewport.camera.zoom)] ?? 0;
  const minSeparation = MIN_TOWN_SEPARATION / calculateWorldSize(viewport.camera.zoom);
  const candidates: LabelCandidate[] = [];
  for (const { id, name, population, point } of towns) {
    if (population < minPopulation || candidates.length === MAX_TOWN_CANDIDATE_COUNT) break;
    if (point.x < minX || point.x > maxX || point.y < minY || point.y > maxY) continue;
    const isNearLargerTown = candidates.some(
      (larger) => Math.hypot(larger.point.x - point.x, larger.point.y - point.y) < minSeparation,
    );
    if (isNearLargerTown) continue;
    candidates.push({ id, kind: 'town', text: name, point, symbolOffset: { x: 0, y: 0 } });
  }
  return candidates;
}

/** The callout names the selected site. */
function listSiteCandidates(markers: readonly MapMarker[], zoom: number): LabelCandidate[] {
  if (zoom < MIN_SITE_LABEL_ZOOM) return [];
  return markers
    .filter((marker) => marker.kind === 'site')
    .filter(({ isSelected }) => !isSelected)
    .map((marker) => ({
      id: marker.id,
      kind: 'site',
      text: marker.site.name,
      point: marker.point,
      symbolOffset: { x: marker.offsetX, y: getMarkerOffsetY(marker) },
    }));
}

function addOffsets(first: ScreenOffset, second: ScreenOffset): ScreenOffset {
  return { x: first.x + second.x, y: first.y + second.y };
}

/** In order of preference. A town's name is centred on it; a pin's is beside it, off its line. */
function listLabelPositions({ kind }: LabelCandidate, width: number, gap: number): ScreenOffset[] {
  const vertical = [1, -1].map((sign) => ({ x: 0, y: sign * (gap + LABEL_HEIGHT / 2) }));
  const horizontal = [1, -1].map((sign) => ({ x: sign * (gap + width / 2), y: 0 }));
  return kind === 'town' ? [...vertical, ...horizontal] : [...horizontal, ...vertical];
}

/** `null` if every position is obstructed. */
function placeLabel(
  candidate: LabelCandidate,
  obstacles: readonly Bounds[],
  camera: MapCamera,
): MapLabel | null {
  const { symbolOffset } = candidate;
  const anchor = addOffsets(calculateScreenOffset(camera, candidate.point), symbolOffset);
  const width = Math.ceil(candidate.text.length * CHARACTER_WIDTH) + LABEL_PADDING;
  const maxGap = Math.max(...LABEL_GAPS);
  const searchBounds = createBounds(anchor, 2 * (width + maxGap), 2 * (LABEL_HEIGHT + maxGap));
  const nearbyObstacles = obstacles.filter((obstacle) => doBoundsOverlap(obstacle, searchBounds));
  // A search puts its result under the crosshair, which the smallest gap does not clear.
  const isCentred = Math.hypot(anchor.x, anchor.y) < 1;
  for (const gap of isCentred ? LABEL_GAPS.slice(1) : LABEL_GAPS) {
    const offset = listLabelPositions(candidate, width, gap).find((position) => {
      const bounds = createBounds(addOffsets(anchor, position), width, LABEL_HEIGHT);
      return !nearbyObstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds));
    });
    if (offset) return { ...candidate, offset: addOffsets(symbolOffset, offset), width };
  }
  return null;
}

/** In screen points from the map's centre, with `margin` added on each side. */
export function calculateLabelBounds(label: MapLabel, camera: MapCamera, margin: number): Bounds {
  const centre = addOffsets(calculateScreenOffset(camera, label.point), label.offset);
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
