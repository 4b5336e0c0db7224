import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createCentredStyle } from './centred-style';
import { calculateScreenOffset, type MapCamera } from '../../domain/map-camera';
import type { WorldPoint } from '../../domain/map-projection';
import { useTheme } from '../ui/theme';

const SIZE = { width: 22, height: 22 };
const CROSS = 'M11 2v18M2 11h18';
/** In screen points. */
const MIN_MARKER_DISTANCE = 12;

interface CrosshairProps {
  camera: MapCamera;
  markerPoints: readonly (WorldPoint | null)[];
}

/** Marks the map's centre, unless a marker is already there. */
export function Crosshair({ camera, markerPoints }: CrosshairProps): ReactNode {
  const { colors } = useTheme();
  const isCentreMarked = markerPoints.some((point) => {
    if (point === null) return false;
    const { x, y } = calculateScreenOffset(camera, point);
    return Math.hypot(x, y) < MIN_MARKER_DISTANCE;
  });
  if (isCentreMarked) return null;
  return (
    <View testID="map-crosshair" aria-hidden style={styles.crosshair}>
      <Svg {...SIZE}>
        <Path d={CROSS} stroke={colors.surface} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={CROSS} stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { ...createCentredStyle(SIZE), pointerEvents: 'none' },
});
