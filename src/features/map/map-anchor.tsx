import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createCentredStyle } from './centred-style';
import { useMountOpacity } from './use-mount-opacity';
import { calculateScreenOffset, type MapCamera } from '../../domain/map-camera';
import type { WorldPoint } from '../../domain/map-projection';
import type { MapSize } from '../../domain/map-viewport';

interface MapAnchorProps extends ViewProps {
  liveCamera: SharedValue<MapCamera>;
  point: WorldPoint;
  size: MapSize;
  /** Screen points from `point` to the view's centre. */
  offsetX?: number;
  offsetY?: number;
}

/** A view of constant size that the UI thread keeps over `point`. */
export function MapAnchor({
  liveCamera,
  point: { x, y },
  size,
  offsetX = 0,
  offsetY = 0,
  style,
  ...props
}: MapAnchorProps): ReactNode {
  const opacity = useMountOpacity();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = calculateScreenOffset(liveCamera.get(), { x, y });
    return {
      opacity: opacity.get(),
      transform: [{ translateX: offset.x + offsetX }, { translateY: offset.y + offsetY }],
    };
  });

  return <Animated.View style={[createCentredStyle(size), style, animatedStyle]} {...props} />;
}
