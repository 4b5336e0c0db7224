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

import { GOOGLE_MAP_STYLES } from './google-map-style';
import { GoogleMarker, GoogleUserMarker } from './google-markers';
import { areCamerasClose, MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../../domain/map-camera';
import type { MapMarker } from '../../domain/map-clusters';
import { unprojectPoint } from '../../domain/map-projection';
import { fitCameraToRegion } from '../../domain/map-viewport';
import type { MapRendererProps } from '../dependencies/map-renderer-props';
import { useTheme } from '../ui/theme';

/** The SDK reports its region in whole pixels, so a camera read back differs by up to this much. */
const OFFSET_TOLERANCE = 1;
const ZOOM_TOLERANCE = 0.02;

function createGoogleCamera(camera: MapCamera): Camera {
  return { center: unprojectPoint(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** Mounting this in a build without a Google Maps key crashes Android. */
export function GoogleTileMap({
  ref,
  viewport,
  markers,
  userPoint,
  selectedPoint,
  ...handlers
}: MapRendererProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const [initialCamera] = useState(() => createGoogleCamera(viewport.camera));

  function moveCamera(camera: MapCamera): void {
    if (isMotionReduced) mapRef.current?.setCamera(createGoogleCamera(camera));
    else mapRef.current?.animateCamera(createGoogleCamera(camera));
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleReady(): void {
    isReadyRef.current = true;
    // The user may have moved the offline map while this one loaded.
    mapRef.current?.setCamera(createGoogleCamera(viewport.camera));
    handlers.onReady?.();
  }

  function handleRegionChange(region: Region): void {
    // Before it is ready and laid out, the native map reports a default or empty region.
    if (!isReadyRef.current || region.longitudeDelta <= 0) return;
    const camera = fitCameraToRegion(region, viewport.width);
    if (areCamerasClose(viewport.camera, camera, OFFSET_TOLERANCE, ZOOM_TOLERANCE)) return;
    handlers.onCameraChange(camera);
  }

  function handleMarkerPress(marker: MapMarker): void {
    // iOS ignores `moveOnMarkerPress` and starts to centre the marker. This cancels that move.
    moveCamera(viewport.camera);
    handlers.onMarkerPress(marker);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') handlers.onBackgroundPress();
  }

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
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => handlers.onLongPress(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          zoom={viewport.camera.zoom}
          onPress={handleMarkerPress}
        />
      ))}
      {userPoint && <GoogleUserMarker point={userPoint} />}
      {userPoint && selectedPoint && (
        <Polyline
          testID="selection-line"
          coordinates={[userPoint, selectedPoint].map(unprojectPoint)}
          strokeColor={colors.accent}
          strokeWidth={3}
        />
      )}
    </MapView>
  );
}
