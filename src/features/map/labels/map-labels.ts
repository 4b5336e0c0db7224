import type { Locality } from '@/domain/search/locality';
import { estimateTextWidth } from '@/features/common/text/text-width';

import { listLabelCandidates, type LabelCandidate } from './label-candidates';
import { LABEL_METRICS, MAX_LABEL_GAP, MAX_LABEL_WIDTH } from './label-metrics';
import {
  calculateBoundsCentre,
  calculateOverlapArea,
  createBounds,
  doBoundsOverlap,
  expandBounds,
  type Bounds,
} from '../geometry/map-bounds';
import {
  calculateScreenOffset,
  findNearestPoint,
  type MapCamera,
  type ScreenOffset,
} from '../geometry/map-camera';
import { trimLine } from '../geometry/map-line';
import type { MapSize, MapViewport } from '../geometry/map-viewport';
import { calculateMarkerBounds } from '../markers/map-markers';
import type { MapOverlay } from '../markers/map-overlay';

const MAX_LABEL_COUNT = 30;
// In screen points.
const TOWN_LABEL_SPACING = 14;
/** A locality's label any nearer to a pin or another city could be read as naming that. */
const SYMBOL_SPACING = 8;
const MIN_DUPLICATE_SEPARATION = 64;
/** Less than any label's height, so no label fits between two samples. */
const LINE_SAMPLE_SPACING = 12;
const LINE_SAMPLE_SIZE = 8;

export interface MapLabel extends LabelCandidate, MapSize {
  /** In screen points from the map's centre. */
  bounds: Bounds;
  /** From `point` to the label's centre, in whole screen points. */
  offset: ScreenOffset;
}

/** Every permitted position of the label, in order of preference. */
function listLabelBounds({ kind, text, symbolBounds }: LabelCandidate): Bounds[] {
  const { fontSize, height, padding, gaps, directions } = LABEL_METRICS[kind];
  const width = Math.min(
    Math.ceil(estimateTextWidth(text, fontSize)) + 2 * padding,
    MAX_LABEL_WIDTH,
  );
  const centre = calculateBoundsCentre(symbolBounds);
  const distanceX = symbolBounds.maxX - centre.x + width / 2;
  const distanceY = symbolBounds.maxY - centre.y + height / 2;
  return gaps.flatMap((gap) =>
    directions.map(({ x, y }) =>
      createBounds(
        { x: centre.x + x * (distanceX + gap), y: centre.y + y * (distanceY + gap) },
        width,
        height,
      ),
    ),
  );
}

function sortBounds(allBounds: readonly Bounds[], getCost: (bounds: Bounds) => number): Bounds[] {
  return allBounds
    .map((bounds) => ({ bounds, cost: getCost(bounds) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ bounds }) => bounds);
}

/** The first clear position. The origin and highlighted sites take the most visible one. */
function findLabelBounds(
  candidate: LabelCandidate,
  obstacles: readonly Bounds[],
  { camera, width, height }: MapViewport,
): Bounds | undefined {
  const { kind, point, symbolBounds, hasDot } = candidate;
  const searchBounds = expandBounds(symbolBounds, MAX_LABEL_WIDTH + MAX_LABEL_GAP);
  const nearbyObstacles = obstacles.filter((obstacle) => doBoundsOverlap(obstacle, searchBounds));
  let permittedBounds = listLabelBounds(candidate);
  if (kind === 'origin' || kind === 'highlight') {
    const screenBounds = createBounds({ x: 0, y: 0 }, width, height);
    return sortBounds(permittedBounds, (bounds) => {
      const obstructedArea = nearbyObstacles.reduce(
        (area, obstacle) => area + calculateOverlapArea(obstacle, bounds),
        0,
      );
      // Rounded, so that floating-point error does not override the order of preference.
      return Math.round(obstructedArea - calculateOverlapArea(screenBounds, bounds));
    })[0];
  }
  if (kind !== 'site' && !hasDot) {
    // The side of the covering symbol that the town is on.
    const anchor = calculateScreenOffset(camera, point);
    permittedBounds = sortBounds(permittedBounds, (bounds) => {
      const { x, y } = findNearestPoint([bounds], anchor, 0);
      return Math.hypot(x - anchor.x, y - anchor.y);
    });
  }
  return permittedBounds.find(
    (bounds) => !nearbyObstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds)),
  );
}

function createLabel(candidate: LabelCandidate, bounds: Bounds, camera: MapCamera): MapLabel {
  const anchor = calculateScreenOffset(camera, candidate.point);
  const centre = calculateBoundsCentre(bounds);
  return {
    ...candidate,
    bounds,
    offset: { x: Math.round(centre.x - anchor.x), y: Math.round(centre.y - anchor.y) },
    width: Math.round(bounds.maxX - bounds.minX),
    height: Math.round(bounds.maxY - bounds.minY),
  };
}

/** Evenly spaced points on the visible part of the overlay's line. */
function sampleLineBounds({ line }: MapOverlay, viewport: MapViewport): Bounds[] {
  if (line === null) return [];
  const { midpoint, length, angleRad } = trimLine(line, viewport, LINE_SAMPLE_SPACING);
  return Array.from({ length: Math.round(length / LINE_SAMPLE_SPACING) }, (_, index) => {
    const distance = (index + 0.5) * LINE_SAMPLE_SPACING - length / 2;
    const x = midpoint.x + distance * Math.cos(angleRad);
    const y = midpoint.y + distance * Math.sin(angleRad);
    return createBounds({ x, y }, LINE_SAMPLE_SIZE, LINE_SAMPLE_SIZE);
  });
}

/** Many sites, and a chosen locality, have the name of the town that they are in. */
function isDuplicateLabel(
  { kind, text, symbolBounds }: LabelCandidate,
  labels: readonly MapLabel[],
): boolean {
  const comparedLabels =
    kind === 'highlight' ? labels.filter((label) => label.kind === kind) : labels;
  const searchBounds = expandBounds(symbolBounds, MIN_DUPLICATE_SEPARATION);
  return comparedLabels.some(
    (label) => label.text === text && doBoundsOverlap(label.bounds, searchBounds),
  );
}

/** Names that cover no marker, line or other label. `localities` is sorted largest first. */
export function placeMapLabels(
  localities: readonly Locality[],
  overlay: MapOverlay,
  viewport: MapViewport,
): MapLabel[] {
  const { camera } = viewport;
  const obstacles = sampleLineBounds(overlay, viewport);
  const townObstacles = [...obstacles];
  for (const marker of overlay.markers) {
    const bounds = calculateMarkerBounds(marker, camera);
    obstacles.push(bounds);
    townObstacles.push(marker.kind === 'site' ? expandBounds(bounds, SYMBOL_SPACING) : bounds);
  }

  const candidates = listLabelCandidates(localities, overlay.markers, viewport);

  function listObstacles(candidate: LabelCandidate): Bounds[] {
    if (candidate.kind === 'town') return townObstacles;
    if (candidate.kind !== 'city') return obstacles;
    const otherCities = candidates.filter(
      (other) => other !== candidate && other.kind === 'city' && other.hasDot,
    );
    return [
      ...obstacles,
      ...otherCities.map((city) => expandBounds(city.symbolBounds, SYMBOL_SPACING)),
    ];
  }

  const labels: MapLabel[] = [];
  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    if (isDuplicateLabel(candidate, labels)) continue;
    const bounds = findLabelBounds(candidate, listObstacles(candidate), viewport);
    if (bounds === undefined) continue;
    labels.push(createLabel(candidate, bounds, camera));
    obstacles.push(bounds, candidate.symbolBounds);
    townObstacles.push(expandBounds(bounds, TOWN_LABEL_SPACING));
  }
  return labels;
}
