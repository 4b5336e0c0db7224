import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/features/common/ui/theme';

import { createCentredStyle } from '../centred-style';
import { useSharedCamera } from './shared-camera';
import { trimLine, type MapLine } from '../geometry/map-line';
import type { MapSize } from '../geometry/map-viewport';

const THICKNESS = 3;
const DASH_LENGTH = 5;
const DASH_PERIOD = 9;

/** Rotates and crops a fixed strip of dashes: an animated SVG is rasterised on every frame. */
export function OriginLine({ line, width, height }: MapSize & { line: MapLine }): ReactNode {
  const { colors } = useTheme();
  const sharedCamera = useSharedCamera();
  const stripLength = Math.ceil(Math.hypot(width, height) + DASH_PERIOD);
  const animatedStyle = useAnimatedStyle(() => {
    const viewport = { camera: sharedCamera.get(), width, height };
    const { midpoint, length, angleRad } = trimLine(line, viewport, DASH_PERIOD);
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
    <Animated.View testID="origin-line" style={[styles.line, animatedStyle]}>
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
