import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createCentredStyle } from './centred-style';
import { calculateScreenOffset, type MapCamera } from '../../domain/map-camera';
import { trimDashedLine } from '../../domain/map-line';
import type { WorldPoint } from '../../domain/map-projection';
import type { MapSize } from '../../domain/map-viewport';
import { useTheme } from '../ui/theme';

const THICKNESS = 3;
const DASH_LENGTH = 5;
const DASH_PERIOD = 9;

interface SelectionLineProps {
  start: WorldPoint;
  end: WorldPoint;
  mapSize: MapSize;
  liveCamera: SharedValue<MapCamera>;
}

/** Rotates and crops a fixed strip of dashes: an animated SVG is rasterised on every frame. */
export function SelectionLine({ start, end, mapSize, liveCamera }: SelectionLineProps): ReactNode {
  const { colors } = useTheme();
  const radius = Math.hypot(mapSize.width, mapSize.height) / 2;
  const stripLength = Math.ceil(2 * radius + DASH_PERIOD);
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { midpoint, length, angleRad } = trimDashedLine(
      calculateScreenOffset(camera, start),
      calculateScreenOffset(camera, end),
      radius,
      DASH_PERIOD,
    );
    return {
      width: length,
      transform: [
        { translateX: midpoint.x - length / 2 },
        { translateY: midpoint.y },
        { rotate: `${angleRad.toFixed(5)}rad` },
      ],
    };
  });
  return (
    <Animated.View testID="selection-line" style={[styles.line, animatedStyle]}>
      <Svg width={stripLength} height={THICKNESS}>
        <Path
          d={`M0 ${THICKNESS / 2}H${stripLength}`}
          stroke={colors.accent}
          strokeWidth={THICKNESS}
          strokeDasharray={[DASH_LENGTH, DASH_PERIOD - DASH_LENGTH]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...createCentredStyle({ width: 0, height: THICKNESS }),
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
