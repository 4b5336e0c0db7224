import type { Coordinates } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';

import {
  createSiteMarker,
  excludeSites,
  queryClusterIndex,
  type ClusterIndex,
} from './map-clusters';
import {
  calculateMarkerBounds,
  getMarkerPriority,
  isPressable,
  type MapMarker,
  type PressableMarker,
} from './map-markers';
import { doBoundsOverlap, type Bounds } from '../geometry/map-bounds';
import { MAX_ZOOM, type MapCamera } from '../geometry/map-camera';
import type { MapLine } from '../geometry/map-line';
import { projectCoordinates } from '../geometry/map-projection';
import {
  addOverscan,
  calculateWorldBounds,
  MARKER_OVERSCAN,
  type MapViewport,
} from '../geometry/map-viewport';

/** With the four unclustered markers, there are at most 150. */
const MAX_CLUSTERED_MARKER_COUNT = 146;

/** What both renderers draw above their base map. */
export interface MapOverlay {
  markers: MapMarker[];
  /** From the origin to the selected site, or else to the best TV site. */
  line: MapLine | null;
}

interface OverlayOptions {
  position?: Coordinates | null;
  origin?: Origin | null;
  bestTvSite?: IndexedSite;
  selectedSite?: IndexedSite;
  selectedType?: TransmitterType;
}

function listUnclusteredMarkers(options: OverlayOptions): MapMarker[] {
  const { position, origin = null, bestTvSite, selectedSite, selectedType } = options;
  const markers: MapMarker[] = [];
  if (position) {
    markers.push({ kind: 'user', id: 'user', point: projectCoordinates(position), offsetX: 0 });
  }
  if (isChosenOrigin(origin)) {
    const point = projectCoordinates(origin);
    markers.push({ kind: 'origin', id: 'origin', point, offsetX: 0, name: origin.name });
  }
  if (selectedSite) markers.push(createSiteMarker(selectedSite, selectedType, 'selected'));
  if (bestTvSite && bestTvSite.id !== selectedSite?.id) {
    markers.push(createSiteMarker(bestTvSite, 'DTV', 'best-tv'));
  }
  return markers;
}

/** Uses coarser clusters until the markers are few enough, so that no site is left out. */
function queryWithinLimit(
  clusterIndex: ClusterIndex,
  worldBounds: Bounds,
  zoom: number,
): PressableMarker[] {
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
  obstacles: readonly MapMarker[],
  camera: MapCamera,
): MapMarker {
  const bounds = calculateMarkerBounds(marker, camera);
  const overlaps = obstacles
    .map((obstacle) => calculateMarkerBounds(obstacle, camera))
    .filter((obstacleBounds) => doBoundsOverlap(obstacleBounds, bounds));
  if (overlaps.length === 0) return marker;
  const leftOffset = Math.min(...overlaps.map(({ minX }) => minX)) - bounds.maxX;
  const rightOffset = Math.max(...overlaps.map(({ maxX }) => maxX)) - bounds.minX;
  return { ...marker, offsetX: -leftOffset < rightOffset - 1 ? leftOffset : rightOffset };
}

/**
 * Moves a cluster clear of the markers that have a priority, which precede it in `markers`. A
 * site's pin marks an exact position, so it moves only when no zoom can make it pressable.
 */
function separateMarkers(markers: readonly MapMarker[], camera: MapCamera): MapMarker[] {
  const obstacles: MapMarker[] = [];
  return markers.map((marker) => {
    let movedMarker = marker;
    if (marker.kind === 'cluster') {
      movedMarker = moveClearOfObstacles(marker, obstacles, camera);
    } else if (marker.kind === 'site' && camera.zoom >= MAX_ZOOM) {
      movedMarker = moveClearOfObstacles(marker, obstacles.filter(isPressable), camera);
    }
    if (getMarkerPriority(marker) > 0) obstacles.push(movedMarker);
    return movedMarker;
  });
}

/** Covers the sites in and just around `viewport`. */
export function createMapOverlay(
  clusterIndex: ClusterIndex,
  viewport: MapViewport,
  options: OverlayOptions,
): MapOverlay {
  const worldBounds = calculateWorldBounds(addOverscan(viewport, MARKER_OVERSCAN));
  const unclusteredMarkers = listUnclusteredMarkers(options);
  const clusteredMarkers = excludeSites(
    clusterIndex,
    queryWithinLimit(clusterIndex, worldBounds, viewport.camera.zoom),
    unclusteredMarkers.map(({ id }) => id),
  );
  const { origin } = options;
  const site = options.selectedSite ?? options.bestTvSite;
  return {
    markers: separateMarkers([...unclusteredMarkers, ...clusteredMarkers], viewport.camera),
    line:
      origin && site ? { start: projectCoordinates(origin), end: projectCoordinates(site) } : null,
  };
}
