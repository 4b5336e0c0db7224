import { createContext, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useRequiredContext } from '@/features/common/dependencies/use-required-context';

import { createCentredStyle } from '../centred-style';
import { calculateScreenOffset, type MapCamera, type ScreenOffset } from '../geometry/map-camera';
import type { WorldPoint } from '../geometry/map-projection';
import type { MapSize } from '../geometry/map-viewport';

export const SharedCameraContext = createContext<SharedValue<MapCamera> | null>(null);

export function useSharedCamera(): SharedValue<MapCamera> {
  return useRequiredContext(SharedCameraContext, 'OfflineMap');
}

/**
 * Styles a view whose centre the UI thread keeps at `offset` from `anchor`. With `anchor.zoom`, the
 * view has `size` at that zoom and scales with the map. Otherwise its `size` is constant.
 */
export function useAnchorStyle(
  anchor: WorldPoint & { zoom?: number },
  size: MapSize,
  offset: ScreenOffset,
): AnimatedStyle<ViewStyle>[] {
  // The worklet captures numbers, so an equal `anchor` or `offset` does not restart it.
  const { x, y, zoom } = anchor;
  const { x: offsetX, y: offsetY } = offset;
  const sharedCamera = useSharedCamera();
  // The first transform is computed during render, and is stale if a gesture is in progress.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(1), [opacity]);

  const animatedStyle = useAnimatedStyle(() => {
    const camera = sharedCamera.get();
    const anchorOffset = calculateScreenOffset(camera, { x, y });
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: anchorOffset.x + offsetX },
        { translateY: anchorOffset.y + offsetY },
        { scale: zoom === undefined ? 1 : 2 ** (camera.zoom - zoom) },
      ],
    };
  });
  return [createCentredStyle(size), animatedStyle];
}
