import { createBounds, doBoundsOverlap, type Bounds } from './map-bounds';
import { calculateScreenOffset, MAX_ZOOM, type MapCamera } from './map-camera';
import {
  createSiteMarker,
  excludeSite,
  queryClusterIndex,
  type ClusterIndex,
  type MapMarker,
} from './map-clusters';
import type { WorldPoint } from './map-projection';
import { addOverscan, calculateWorldBounds, type MapSize, type MapViewport } from './map-viewport';
import type { IndexedSite } from './site-index';

/** With the selected site's pin and the user's dot, at most 150 markers are mounted. */
const MAX_CLUSTERED_MARKER_COUNT = 148;

export const USER_DOT_SIZE = 18;
export const PIN_SIZE: MapSize = { width: 24, height: 32 };
const SELECTED_PIN_SIZE: MapSize = { width: 33, height: 44 };
export const CLUSTER_SIZE: MapSize = { width: 30, height: 30 };
const LARGE_CLUSTER_SIZE: MapSize = { width: 36, height: 36 };

export function getMarkerSize(marker: MapMarker): MapSize {
  if (marker.kind === 'site') return marker.isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return marker.siteCount < 100 ? CLUSTER_SIZE : LARGE_CLUSTER_SIZE;
}

/** Screen points from the marker's point down to its centre: a pin stands on its point. */
export function getMarkerOffsetY(marker: MapMarker): number {
  return marker.kind === 'site' ? -getMarkerSize(marker).height / 2 : 0;
}

/** In screen points from the map's centre. */
export function calculateMarkerBounds(marker: MapMarker, camera: MapCamera): Bounds {
  const { x, y } = calculateScreenOffset(camera, marker.point);
  const { width, height } = getMarkerSize(marker);
  return createBounds({ x: x + marker.offsetX, y: y + getMarkerOffsetY(marker) }, width, height);
}

/** In screen points from the map's centre. Empty without a `userPoint`. */
export function listUserDotBounds(userPoint: WorldPoint | null, camera: MapCamera): Bounds[] {
  if (userPoint === null) return [];
  return [createBounds(calculateScreenOffset(camera, userPoint), USER_DOT_SIZE, USER_DOT_SIZE)];
}

/** Uses coarser clusters until the markers are few enough, so that no site is left out. */
function queryWithinLimit(
  clusterIndex: ClusterIndex,
  worldBounds: Bounds,
  zoom: number,
): MapMarker[] {
  const markers = [
    ...queryClusterIndex(clusterIndex, 'custom', worldBounds, zoom),
    ...queryClusterIndex(clusterIndex, 'official', worldBounds, zoom),
  ];
  return markers.length <= MAX_CLUSTERED_MARKER_COUNT
    ? markers
    : queryWithinLimit(clusterIndex, worldBounds, zoom - 1);
}

function moveClearOfObstacles(
  marker: MapMarker,
  obstacles: readonly Bounds[],
  camera: MapCamera,
): MapMarker {
  const bounds = calculateMarkerBounds(marker, camera);
  const overlaps = obstacles.filter((obstacle) => doBoundsOverlap(obstacle, bounds));
  if (overlaps.length === 0) return marker;
  const leftOffset = Math.min(...overlaps.map(({ minX }) => minX)) - bounds.maxX;
  const rightOffset = Math.max(...overlaps.map(({ maxX }) => maxX)) - bounds.minX;
  return { ...marker, offsetX: -leftOffset < rightOffset - 1 ? leftOffset : rightOffset };
}

/**
 * Moves a cluster out from under the user's dot and the selected and custom pins, which precede it
 * in `markers`. A pin marks an exact position, so it moves only when no zoom can uncover it.
 */
function separateMarkers(
  markers: readonly MapMarker[],
  camera: MapCamera,
  userPoint: WorldPoint | null,
): MapMarker[] {
  const userDotBounds = listUserDotBounds(userPoint, camera);
  const obstacles: Bounds[] = [];
  return markers.map((marker) => {
    let movedMarker = marker;
    if (marker.kind === 'cluster') {
      movedMarker = moveClearOfObstacles(marker, [...obstacles, ...userDotBounds], camera);
    } else if (camera.zoom >= MAX_ZOOM) {
      movedMarker = moveClearOfObstacles(marker, obstacles, camera);
    }
    if (getMarkerPriority(marker) > 0) obstacles.push(calculateMarkerBounds(movedMarker, camera));
    return movedMarker;
  });
}

/** The stacking order: 2 for the selected pin, 1 for custom sites and 0 for the rest. */
export function getMarkerPriority(marker: MapMarker): number {
  if (marker.kind === 'site' && marker.isSelected) return 2;
  const { source } = marker.kind === 'site' ? marker.site : marker;
  return source === 'custom' ? 1 : 0;
}

/** The markers in and just around `viewport`. `selectedSite` always has a pin of its own. */
export function listMapMarkers(
  clusterIndex: ClusterIndex,
  viewport: MapViewport,
  selectedSite: IndexedSite | null = null,
  userPoint: WorldPoint | null = null,
): MapMarker[] {
  const { camera } = viewport;
  const worldBounds = calculateWorldBounds(addOverscan(viewport));
  const markers = queryWithinLimit(clusterIndex, worldBounds, camera.zoom);
  if (selectedSite === null) return separateMarkers(markers, camera, userPoint);
  const selectedMarker = { ...createSiteMarker(selectedSite), isSelected: true };
  const otherMarkers = excludeSite(clusterIndex, markers, selectedSite);
  return separateMarkers([selectedMarker, ...otherMarkers], camera, userPoint);
}
