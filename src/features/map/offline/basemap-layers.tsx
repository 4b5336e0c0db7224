import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { BasemapDrawing, type BasemapDrawingProps } from './basemap-drawing';
import { useAnchorStyle } from './shared-camera';
import { addOverscan, type MapViewport } from '../geometry/map-viewport';

/** A quarter of the viewport's pixels that covers four times its width and height. */
function getBackdropViewport({ camera, width, height }: MapViewport): MapViewport {
  return { camera: { ...camera, zoom: camera.zoom - 3 }, width: width / 2, height: height / 2 };
}

/** One immutable drawing, which the UI thread keeps aligned with the camera. */
const Layer = memo(function Layer({ viewport, isBackdrop }: BasemapDrawingProps): ReactNode {
  const drawnViewport = isBackdrop ? getBackdropViewport(viewport) : addOverscan(viewport);
  const anchorStyle = useAnchorStyle(drawnViewport.camera, drawnViewport, { x: 0, y: 0 });
  return (
    <Animated.View testID="basemap-layer" aria-hidden style={[styles.layer, anchorStyle]}>
      <BasemapDrawing viewport={drawnViewport} isBackdrop={isBackdrop} />
    </Animated.View>
  );
});

/**
 * Redrawing a layer would change its paths and its transform in different frames. Instead, each
 * viewport mounts a new layer above the previous one. A coarse backdrop fills whatever a fast
 * gesture reveals beyond them.
 */
export function BasemapLayers({ viewport }: { viewport: MapViewport }): ReactNode {
  const [frames, setFrames] = useState([{ key: 0, viewport }]);
  const latestFrame = frames.at(-1);
  if (latestFrame && !shallow(latestFrame.viewport, viewport)) {
    setFrames([latestFrame, { key: latestFrame.key + 1, viewport }]);
  }
  return (
    <>
      {frames.map((frame) => (
        <Layer key={frame.key} viewport={frame.viewport} isBackdrop />
      ))}
      {frames.map((frame) => (
        <Layer key={frame.key} viewport={frame.viewport} isBackdrop={false} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
