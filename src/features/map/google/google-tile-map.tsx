import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { normaliseAngleDeg } from '@/domain/geo/angle';
import { useTheme } from '@/features/common/ui/theme';

import { GOOGLE_MAP_STYLES } from './google-map-style';
import { GoogleLabel, GoogleMarker } from './google-markers';
import {
  areCamerasClose,
  constrainCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
} from '../geometry/map-camera';
import { unprojectPoint } from '../geometry/map-projection';
import { fitCameraToRegion } from '../geometry/map-viewport';
import { placeMapLabels } from '../labels/map-labels';
import type { MapRendererProps } from '../map-renderer-props';
import { isPressable } from '../markers/map-markers';

/** The SDK reports its region in whole pixels, so a camera read back differs by up to this much. */
const OFFSET_TOLERANCE = 1;
const ZOOM_TOLERANCE = 0.02;

function createGoogleCamera(camera: MapCamera): Camera {
  return { center: unprojectPoint(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/**
 * Mounting this in a build without a Google Maps key crashes Android. The user's dot is a marker,
 * because `showsUserLocation` would let Google's SDK read the phone's location.
 */
export function GoogleTileMap({
  ref,
  viewport,
  overlay,
  panRegions,
  onReady,
  onCameraChange,
  onMarkerPress,
  onBackgroundPress,
  onLongPress,
}: MapRendererProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const nativeCameraRef = useRef<MapCamera>(null);
  const [initialCamera] = useState(() => createGoogleCamera(viewport.camera));

  function moveCamera(camera: MapCamera): void {
    if (isMotionReduced) mapRef.current?.setCamera(createGoogleCamera(camera));
    else mapRef.current?.animateCamera(createGoogleCamera(camera));
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    readCamera: () => nativeCameraRef.current ?? viewport.camera,
  }));

  function handleReady(): void {
    isReadyRef.current = true;
    // The user may have moved the offline map while this one loaded.
    mapRef.current?.setCamera(createGoogleCamera(viewport.camera));
    onReady?.();
  }

  function recordRegion(region: Region): void {
    // Before it is ready and laid out, the native map reports a default or empty region.
    if (!isReadyRef.current || region.longitudeDelta === 0) return;
    // On Android, `longitudeDelta` is negative when the region crosses the antimeridian.
    const longitudeDelta = normaliseAngleDeg(region.longitudeDelta);
    nativeCameraRef.current = fitCameraToRegion({ ...region, longitudeDelta }, viewport.width);
  }

  function handleRegionChangeComplete(region: Region): void {
    recordRegion(region);
    const nativeCamera = nativeCameraRef.current;
    if (nativeCamera === null) return;
    const camera = constrainCamera(nativeCamera, panRegions);
    // The Fabric map views do not implement `setMapBoundaries`, so the camera is moved back.
    if (!areCamerasClose(camera, nativeCamera, OFFSET_TOLERANCE, 0)) moveCamera(camera);
    if (areCamerasClose(viewport.camera, camera, OFFSET_TOLERANCE, ZOOM_TOLERANCE)) return;
    onCameraChange(camera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onBackgroundPress();
  }

  // The tiles have their own town names.
  const labels = overlay ? placeMapLabels([], overlay, viewport) : [];
  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      userInterfaceStyle="light"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleReady}
      onRegionChange={recordRegion}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {/* Android ignores `tappable`, so labels and location markers receive presses too. */}
      {overlay?.markers.map((marker) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          zoom={viewport.camera.zoom}
          onPress={isPressable(marker) ? () => onMarkerPress(marker) : onBackgroundPress}
        />
      ))}
      {labels.map((label) => (
        <GoogleLabel key={label.id} label={label} onPress={onBackgroundPress} />
      ))}
      {overlay?.line && (
        <Polyline
          coordinates={[overlay.line.start, overlay.line.end].map(unprojectPoint)}
          strokeColor={colors.accent}
          strokeWidth={3}
        />
      )}
    </MapView>
  );
}
