import { useEffect, useState, type RefObject } from 'react';

import { isInAustralianTerritory } from '@/domain/geo/australia-bounds';
import type { Coordinates } from '@/domain/geo/geodesy';
import { createPointOrigin, isChosenOrigin, type ChosenOrigin } from '@/domain/geo/origin';
import { findNearestLocality } from '@/domain/search/locality';
import { loadLocalityTable } from '@/features/common/localities/bundled-localities';
import {
  useLocationActions,
  useOrigin,
  usePosition,
} from '@/features/common/location/location-provider';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';

import { createBounds, type Bounds } from './geometry/map-bounds';
import {
  areCamerasClose,
  calculateScreenOffset,
  constrainCamera,
  zoomCamera,
  type MapCamera,
} from './geometry/map-camera';
import { frameOrigin, isInArea, REGIONAL_ZOOM } from './geometry/map-framing';
import { projectCoordinates, unprojectPoint } from './geometry/map-projection';
import { AUSTRALIA_REGION, fitCameraToRegion, type MapSize } from './geometry/map-viewport';
import type { MapRendererHandle } from './map-renderer-props';

/** In screen points. */
const PAN_TOLERANCE = 24;

type FramingTarget = 'origin' | 'position';

interface MapCameraOptions {
  size: MapSize;
  pinArea: Bounds;
  panRegions: readonly Bounds[];
  /** Called when the camera moves to a `FramingTarget`. */
  onFrame: () => void;
}

interface MapCameraState {
  camera: MapCamera;
  isPanned: boolean;
  /** Records a camera that the renderer has reported. */
  recordCamera: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera) => void;
  /** Zooms about `selectedSite` or the framed origin if that is in view, or else the centre. */
  changeZoom: (zoomChange: number, selectedSite?: Coordinates) => void;
  /** Ends any inertia, and moves the origin to the crosshair without framing it. */
  chooseCrosshairOrigin: () => void;
  /** Moves to `target` as soon as it is known, unless the camera moves first. */
  requestFraming: (target: FramingTarget) => void;
}

function createPinOrigin(coordinates: Coordinates): ChosenOrigin {
  const locality = findNearestLocality(loadLocalityTable(), coordinates);
  if (locality) return { ...coordinates, name: `Pin near ${locality.name}` };
  return createPointOrigin(coordinates);
}

/** Whether `origin` is neither at the centre nor where `framedCamera` shows it. */
function hasPanned(camera: MapCamera, framedCamera: MapCamera, origin: Coordinates): boolean {
  const { x, y } = calculateScreenOffset(camera, projectCoordinates(origin));
  const framedOffset = calculateScreenOffset(framedCamera, projectCoordinates(origin));
  const panDistance = Math.hypot(x - framedOffset.x, y - framedOffset.y);
  return Math.min(Math.hypot(x, y), panDistance) > PAN_TOLERANCE;
}

/** Starts on the origin, or on the whole country until there is one, and frames each new origin. */
export function useMapCamera(
  rendererRef: RefObject<MapRendererHandle | null>,
  { size, pinArea, panRegions, onFrame }: MapCameraOptions,
): MapCameraState {
  const origin = useOrigin();
  const position = usePosition();
  const { chooseOrigin } = useLocationActions();
  const recommendations = useTvRecommendations(origin);
  const chosenOrigin = isChosenOrigin(origin) ? origin : null;
  // The map around a phone that is overseas is empty.
  const originCamera =
    origin && (chosenOrigin || isInAustralianTerritory(origin))
      ? frameOrigin(origin, recommendations?.[0]?.site, pinArea)
      : null;
  const [camera, setCamera] = useState(
    originCamera ?? fitCameraToRegion(AUSTRALIA_REGION, size.width),
  );
  const [framedCamera, setFramedCamera] = useState(camera);
  const [framingCount, setFramingCount] = useState(0);
  const isPanned = origin === null || hasPanned(camera, framedCamera, origin);

  const targetCameras = {
    origin: recommendations && originCamera,
    position: position && {
      ...projectCoordinates(position),
      zoom: Math.max(camera.zoom, REGIONAL_ZOOM),
    },
  };
  const [pendingTarget, setPendingTarget] = useState<FramingTarget | null>(
    targetCameras.origin ? null : 'origin',
  );
  const [handledOrigin, setHandledOrigin] = useState(chosenOrigin);
  if (chosenOrigin !== handledOrigin) {
    setHandledOrigin(chosenOrigin);
    setPendingTarget('origin');
  }

  function recordCamera(newCamera: MapCamera): void {
    setPendingTarget(null);
    setCamera((current) => (areCamerasClose(current, newCamera, 0, 0) ? current : newCamera));
  }

  function moveCamera(target: MapCamera): void {
    recordCamera(target);
    rendererRef.current?.moveCamera(target);
  }

  const pendingCamera = pendingTarget && targetCameras[pendingTarget];
  if (pendingCamera) {
    recordCamera(pendingCamera);
    setFramedCamera(pendingCamera);
    setFramingCount(framingCount + 1);
    onFrame();
  }
  useEffect(() => {
    if (framingCount > 0) rendererRef.current?.moveCamera(framedCamera);
  }, [framedCamera, framingCount, rendererRef]);

  function changeZoom(zoomChange: number, selectedSite?: Coordinates): void {
    const focus = selectedSite ?? (isPanned ? null : origin);
    const screenBounds = createBounds({ x: 0, y: 0 }, size.width, size.height);
    const isFocusVisible = focus && isInArea(camera, focus, screenBounds);
    const focalPoint = isFocusVisible ? projectCoordinates(focus) : camera;
    const target = zoomCamera(camera, zoomChange, calculateScreenOffset(camera, focalPoint));
    moveCamera(constrainCamera(target, panRegions));
  }

  function chooseCrosshairOrigin(): void {
    const currentCamera = rendererRef.current?.readCamera() ?? camera;
    const pinOrigin = createPinOrigin(unprojectPoint(currentCamera));
    moveCamera(currentCamera);
    setHandledOrigin(pinOrigin);
    chooseOrigin(pinOrigin);
  }

  return {
    camera,
    isPanned,
    recordCamera,
    moveCamera,
    changeZoom,
    chooseCrosshairOrigin,
    requestFraming: setPendingTarget,
  };
}
