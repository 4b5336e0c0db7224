import type { Ref } from 'react';

import type { Coordinates } from '@/domain/geo/geodesy';

import type { Bounds } from './geometry/map-bounds';
import type { MapCamera } from './geometry/map-camera';
import type { MapViewport } from './geometry/map-viewport';
import type { PressableMarker } from './markers/map-markers';
import type { MapOverlay } from './markers/map-overlay';

export interface MapRendererHandle {
  moveCamera(camera: MapCamera): void;
  /** During a gesture's inertia, this is ahead of the last `onCameraChange`. */
  readCamera(): MapCamera;
}

/** What the tile map and the offline map both implement. */
export interface MapRendererProps {
  ref?: Ref<MapRendererHandle>;
  /** A renderer starts at this camera. Only gestures and `moveCamera` move it afterwards. */
  viewport: MapViewport;
  /** `null` until the clusters are built. */
  overlay: MapOverlay | null;
  /** The limits of `constrainCamera`. */
  panRegions: readonly Bounds[];
  /** Called by the tile map once it can show markers. The offline map always can. */
  onReady?: () => void;
  onCameraChange: (camera: MapCamera) => void;
  onMarkerPress: (marker: PressableMarker) => void;
  onBackgroundPress: () => void;
  onLongPress: (coordinates: Coordinates) => void;
}
