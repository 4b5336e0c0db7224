import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { loadLocalities } from '@/features/common/localities/bundled-localities';

import { BasemapLayers } from './basemap-layers';
import { moveCamera, useCameraController } from './camera-controller';
import { useMapColors } from '../map-colors';
import { createMapGesture } from './map-gestures';
import { OfflineLabel, OfflineMarker } from './offline-markers';
import { OriginLine } from './origin-line';
import { ScaleBar } from './scale-bar';
import { SharedCameraContext } from './shared-camera';
import { unprojectPoint } from '../geometry/map-projection';
import { placeMapLabels } from '../labels/map-labels';
import type { MapRendererProps } from '../map-renderer-props';
import type { PressableMarker } from '../markers/map-markers';

export function OfflineMap({
  ref,
  viewport,
  overlay,
  panRegions,
  onCameraChange,
  onMarkerPress,
  onBackgroundPress,
  onLongPress,
}: MapRendererProps): ReactNode {
  const colors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const controller = useCameraController(viewport.camera, panRegions, onCameraChange);
  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => scheduleOnUI(moveCamera, controller, camera),
    readCamera: () => controller.camera.get(),
  }));

  // The gestures enclose the markers so that a drag can start on one. They also receive its taps.
  const wasMarkerPressed = useSharedValue(false);
  const size = { width: viewport.width, height: viewport.height };
  const gesture = createMapGesture({
    controller,
    size,
    isMotionReduced,
    onTouchStart: () => wasMarkerPressed.set(false),
    onTap: () => {
      if (!wasMarkerPressed.get()) onBackgroundPress();
    },
    onLongPress: (point) => onLongPress(unprojectPoint(point)),
  });

  function pressMarker(marker: PressableMarker): void {
    // A dragged marker stays under the pointer, so its release can resemble a press.
    if (controller.isGestureActive.get()) return;
    wasMarkerPressed.set(true);
    onMarkerPress(marker);
  }

  const labels = overlay ? placeMapLabels(loadLocalities(), overlay, viewport) : [];
  return (
    <View testID="offline-map" style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.map, { backgroundColor: colors.land }]}>
          <SharedCameraContext value={controller.camera}>
            <BasemapLayers viewport={viewport} />
            {overlay?.line && <OriginLine line={overlay.line} {...size} />}
            {labels.map((label) => (
              <OfflineLabel key={label.id} label={label} />
            ))}
            {overlay?.markers.map((marker) => (
              <OfflineMarker key={marker.id} marker={marker} onPress={pressMarker} />
            ))}
          </SharedCameraContext>
        </View>
      </GestureDetector>
      <ScaleBar camera={viewport.camera} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
