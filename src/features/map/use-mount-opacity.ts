import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * 0 until the UI thread has styled the view, then 1. A view's first transform is computed during
 * render, and is stale if a gesture is in progress.
 */
export function useMountOpacity(): SharedValue<number> {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(1), [opacity]);
  return opacity;
}
