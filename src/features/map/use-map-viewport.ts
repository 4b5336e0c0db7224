import { useCallback, useEffect, useMemo, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { areCamerasClose, type MapCamera } from '../../domain/map-camera';
import { projectCoordinates } from '../../domain/map-projection';
import { AUSTRALIA_REGION, fitCameraToRegion, type MapViewport } from '../../domain/map-viewport';
import { listSites } from '../../domain/site-list';
import type { MapRendererHandle } from '../dependencies/map-renderer-props';
import { usePosition } from '../location/location-provider';
import { useSiteIndex } from '../sites/sites-provider';

export const REGIONAL_ZOOM = 8;
/** Further than this from every site, the user is overseas and the map around them is empty. */
const MAX_SITE_DISTANCE_KM = 600;

interface MapViewportState {
  viewport: MapViewport;
  /** Records a camera that the renderer has reported. */
  recordCamera: (camera: MapCamera) => void;
  recordLayout: (event: LayoutChangeEvent) => void;
  moveCamera: (camera: MapCamera) => void;
}

function useLocalCamera(): MapCamera | null {
  const position = usePosition();
  const siteIndex = useSiteIndex();
  return useMemo(() => {
    if (position === null) return null;
    const { sites } = listSites(siteIndex, { origin: position, radiusKm: MAX_SITE_DISTANCE_KM });
    if (sites.length === 0) return null;
    return { ...projectCoordinates(position), zoom: REGIONAL_ZOOM };
  }, [position, siteIndex]);
}

/** Starts on the user, or on the whole country until there is a position. */
export function useMapViewport(rendererRef: RefObject<MapRendererHandle | null>): MapViewportState {
  const windowSize = useWindowDimensions();
  const localCamera = useLocalCamera();
  const [countryCamera] = useState(() => fitCameraToRegion(AUSTRALIA_REGION, windowSize.width));
  const [viewport, setViewport] = useState<MapViewport>({
    camera: localCamera ?? countryCamera,
    width: windowSize.width,
    height: windowSize.height,
  });

  const recordCamera = useCallback((camera: MapCamera) => {
    setViewport((current) =>
      areCamerasClose(current.camera, camera, 0, 0) ? current : { ...current, camera },
    );
  }, []);

  function recordLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen has no size.
    if (width > 0 && height > 0) setViewport(({ camera }) => ({ camera, width, height }));
  }

  function moveCamera(camera: MapCamera): void {
    recordCamera(camera);
    rendererRef.current?.moveCamera(camera);
  }

  const isAwaitingPosition = viewport.camera === countryCamera;
  useEffect(() => {
    if (isAwaitingPosition && localCamera) rendererRef.current?.moveCamera(localCamera);
  }, [isAwaitingPosition, localCamera, rendererRef]);

  return { viewport, recordCamera, recordLayout, moveCamera };
}
