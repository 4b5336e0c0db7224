import type { Ref } from 'react';

import type { Coordinates } from '../../domain/geodesy';
import type { MapCamera } from '../../domain/map-camera';
import type { MapMarker } from '../../domain/map-clusters';
import type { WorldPoint } from '../../domain/map-projection';
import type { MapViewport } from '../../domain/map-viewport';

export interface MapRendererHandle {
  moveCamera(camera: MapCamera): void;
}

/** What the tile map and the offline map both implement. */
export interface MapRendererProps {
  ref?: Ref<MapRendererHandle>;
  /** A renderer starts at this camera. Only gestures and `moveCamera` move it afterwards. */
  viewport: MapViewport;
  markers: readonly MapMarker[];
  userPoint: WorldPoint | null;
  /** A line joins it to `userPoint`. */
  selectedPoint: WorldPoint | null;
  /** Called by the tile map once it can show markers. The offline map always can. */
  onReady?: () => void;
  onCameraChange: (camera: MapCamera) => void;
  onMarkerPress: (marker: MapMarker) => void;
  onBackgroundPress: () => void;
  onLongPress: (coordinates: Coordinates) => void;
}
