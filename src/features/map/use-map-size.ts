import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSize } from './geometry/map-viewport';
import { calculatePinAreas, type PinAreas } from './geometry/pin-area';

interface MapSizeState {
  size: MapSize;
  pinAreas: PinAreas;
  recordLayout: (event: LayoutChangeEvent) => void;
}

/** Starts with the expected size, so that the first layout does not draw the map again. */
export function useMapSize(): MapSizeState {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height - tabBarHeight,
  });

  function recordLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = Math.hypot(width - size.width, height - size.height) >= 1;
    // A hidden screen has no size.
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return {
    size,
    pinAreas: calculatePinAreas(size, insets.top, windowSize.fontScale),
    recordLayout,
  };
}
