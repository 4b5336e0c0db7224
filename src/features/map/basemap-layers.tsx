import { memo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BasemapDrawing, CoastDrawing, type DrawingProps } from './basemap-drawing';
import { createCentredStyle } from './centred-style';
import { useMountOpacity } from './use-mount-opacity';
import { calculateScreenOffset, type MapCamera } from '../../domain/map-camera';
import { addOverscan, type MapViewport } from '../../domain/map-viewport';

interface BasemapLayersProps {
  viewport: MapViewport;
  liveCamera: SharedValue<MapCamera>;
}

interface LayerProps extends BasemapLayersProps {
  Drawing: ComponentType<DrawingProps>;
  getDrawnViewport: (viewport: MapViewport) => MapViewport;
}

/** A quarter of the viewport's pixels that covers four times its width and height. */
function getBackdropViewport({ camera, width, height }: MapViewport): MapViewport {
  return { camera: { ...camera, zoom: camera.zoom - 3 }, width: width / 2, height: height / 2 };
}

/** One immutable drawing, which the UI thread keeps aligned with `liveCamera`. */
const Layer = memo(function Layer({
  viewport,
  liveCamera,
  Drawing,
  getDrawnViewport,
}: LayerProps): ReactNode {
  const drawnViewport = getDrawnViewport(viewport);
  const drawnCamera = drawnViewport.camera;
  const opacity = useMountOpacity();
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = calculateScreenOffset(camera, drawnCamera);
    const scale = 2 ** (camera.zoom - drawnCamera.zoom);
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.layer, createCentredStyle(drawnViewport), animatedStyle]}
    >
      <Drawing viewport={drawnViewport} />
    </Animated.View>
  );
});

/**
 * Redrawing a layer would change its paths and its transform in different frames. Instead, each
 * viewport mounts a new layer above the previous one. A coarse backdrop fills whatever a fast
 * gesture reveals beyond them.
 */
export function BasemapLayers({ viewport, liveCamera }: BasemapLayersProps): ReactNode {
  const [frames, setFrames] = useState([{ key: 0, viewport }]);
  const latestFrame = frames.at(-1);
  if (latestFrame && latestFrame.viewport !== viewport) {
    setFrames([latestFrame, { key: latestFrame.key + 1, viewport }]);
  }

  function renderLayers(props: Pick<LayerProps, 'Drawing' | 'getDrawnViewport'>): ReactNode {
    return frames.map((frame) => (
      <Layer key={frame.key} viewport={frame.viewport} liveCamera={liveCamera} {...props} />
    ));
  }

  return (
    <>
      {renderLayers({ Drawing: CoastDrawing, getDrawnViewport: getBackdropViewport })}
      {renderLayers({ Drawing: BasemapDrawing, getDrawnViewport: addOverscan })}
    </>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
