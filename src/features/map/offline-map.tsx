import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { BasemapLayers } from './basemap-layers';
import { moveLiveCamera, useLiveCamera } from './live-camera';
import { useMapColors } from './map-colors';
import { createMapGesture } from './map-gestures';
import { OfflineLabels } from './offline-labels';
import { OfflineMarkers } from './offline-markers';
import { ScaleBar } from './scale-bar';
import { SelectionLine } from './selection-line';
import type { MapMarker } from '../../domain/map-clusters';
import { unprojectPoint } from '../../domain/map-projection';
import type { MapRendererProps } from '../dependencies/map-renderer-props';

export function OfflineMap({
  ref,
  viewport,
  markers,
  userPoint,
  selectedPoint,
  onCameraChange,
  onMarkerPress,
  onBackgroundPress,
  onLongPress,
}: MapRendererProps): ReactNode {
  const colors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const live = useLiveCamera(viewport.camera, onCameraChange);
  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera) => scheduleOnUI(moveLiveCamera, live, camera) }),
    [live],
  );

  // The gestures enclose the markers so that a drag can start on one. They also receive its taps.
  const wasMarkerPressed = useSharedValue(false);
  const gesture = createMapGesture({
    live,
    size: { width: viewport.width, height: viewport.height },
    isMotionReduced,
    onTouchStart: () => wasMarkerPressed.set(false),
    onTap: () => {
      if (!wasMarkerPressed.get()) onBackgroundPress();
    },
    onLongPress: (point) => onLongPress(unprojectPoint(point)),
  });

  function pressMarker(marker: MapMarker): void {
    // A dragged marker stays under the pointer, so its release can resemble a press.
    if (live.isGestureActive.get()) return;
    wasMarkerPressed.set(true);
    onMarkerPress(marker);
  }

  const contentProps = { markers, userPoint, liveCamera: live.camera };
  return (
    <View testID="offline-map" style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.map, { backgroundColor: colors.land }]}>
          <BasemapLayers viewport={viewport} liveCamera={live.camera} />
          {userPoint && selectedPoint && (
            <SelectionLine
              start={userPoint}
              end={selectedPoint}
              mapSize={viewport}
              liveCamera={live.camera}
            />
          )}
          <OfflineLabels viewport={viewport} {...contentProps} />
          <OfflineMarkers onMarkerPress={pressMarker} {...contentProps} />
        </View>
      </GestureDetector>
      <ScaleBar camera={viewport.camera} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
