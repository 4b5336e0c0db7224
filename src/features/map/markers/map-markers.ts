import type { Site, TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';

import { createBounds, doBoundsOverlap, type Bounds } from '../geometry/map-bounds';
import { calculateScreenOffset, type MapCamera } from '../geometry/map-camera';
import type { WorldPoint } from '../geometry/map-projection';
import type { MapSize } from '../geometry/map-viewport';

interface Marker<Kind> {
  kind: Kind;
  id: string;
  point: WorldPoint;
  /** Screen points to the right of `point`. It is 0 unless another marker would cover this one. */
  offsetX: number;
}

export interface SiteMarker extends Marker<'site'> {
  site: IndexedSite;
  /** The type that colours the pin, and that selecting it targets. */
  type: TransmitterType | undefined;
  /** A highlighted site is never inside a cluster. */
  highlight: 'selected' | 'best-tv' | null;
}

export interface ClusterMarker extends Marker<'cluster'> {
  source: Site['source'];
  clusterId: number;
  siteCount: number;
}

export type PressableMarker = SiteMarker | ClusterMarker;

/** `user` marks the phone's position, and `origin` a chosen origin. */
export type MapMarker = PressableMarker | Marker<'user'> | (Marker<'origin'> & { name: string });

/** In screen points. A long press this near a marker's edge is a press on the marker. */
const HIT_SLOP = 10;

export const USER_DOT_SIZE: MapSize = { width: 18, height: 18 };
export const PIN_SIZE: MapSize = { width: 24, height: 32 };
const HIGHLIGHTED_PIN_SIZES = {
  selected: { width: 33, height: 44 },
  'best-tv': { width: 30, height: 40 },
};
export const CLUSTER_SIZE: MapSize = { width: 24, height: 24 };
const LARGE_CLUSTER_SIZE: MapSize = { width: 30, height: 24 };

export function isPressable(marker: MapMarker): marker is PressableMarker {
  return marker.kind === 'site' || marker.kind === 'cluster';
}

/** A pin is anchored at its tip, and any other marker at its centre. */
export function isPin({ kind }: MapMarker): boolean {
  return kind === 'site' || kind === 'origin';
}

export function getMarkerSize(marker: MapMarker): MapSize {
  if (marker.kind === 'user') return USER_DOT_SIZE;
  if (marker.kind === 'cluster') return marker.siteCount < 100 ? CLUSTER_SIZE : LARGE_CLUSTER_SIZE;
  if (marker.kind === 'site' && marker.highlight) return HIGHLIGHTED_PIN_SIZES[marker.highlight];
  return PIN_SIZE;
}

/** The stacking order, from 3 for the selected pin to 0 for other official sites. */
export function getMarkerPriority(marker: MapMarker): number {
  if (!isPressable(marker)) return 1;
  if (marker.kind === 'site' && marker.highlight) return marker.highlight === 'selected' ? 3 : 2;
  const { source } = marker.kind === 'site' ? marker.site : marker;
  return source === 'custom' ? 1 : 0;
}

/** Screen points from the marker's point down to its centre. */
export function getMarkerOffsetY(marker: MapMarker): number {
  return isPin(marker) ? -getMarkerSize(marker).height / 2 : 0;
}

/** In screen points from the map's centre. */
export function calculateMarkerBounds(marker: MapMarker, camera: MapCamera): Bounds {
  const { x, y } = calculateScreenOffset(camera, marker.point);
  const { width, height } = getMarkerSize(marker);
  return createBounds({ x: x + marker.offsetX, y: y + getMarkerOffsetY(marker) }, width, height);
}

export function findMarkerAtPoint(
  markers: readonly MapMarker[],
  point: WorldPoint,
  camera: MapCamera,
): PressableMarker | undefined {
  const hitBounds = createBounds(calculateScreenOffset(camera, point), 2 * HIT_SLOP, 2 * HIT_SLOP);
  return markers
    .filter(isPressable)
    .find((marker) => doBoundsOverlap(calculateMarkerBounds(marker, camera), hitBounds));
}
