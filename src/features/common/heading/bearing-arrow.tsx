import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { normaliseAngleDeg } from '@/domain/geo/angle';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';

import { useHeadingDeg } from './heading-provider';

/** The arrow, pointing up. In `warning` it is hollow, so that colour is not the only difference. */
export function ArrowGlyph({ size, color }: { size: number; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M50 3 L78 87 L50 71 L22 87 Z"
        fill={color === 'warning' ? 'none' : colors[color]}
        stroke={colors[color]}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface BearingRotationProps {
  bearingDeg: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** Rotates `children` on the UI thread, so that their top edge faces `bearingDeg`. */
export function BearingRotation({
  bearingDeg,
  style,
  testID,
  children,
}: BearingRotationProps): ReactNode {
  const headingDeg = useHeadingDeg();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${normaliseAngleDeg(bearingDeg - headingDeg.get())}deg` }],
  }));
  return (
    <Animated.View testID={testID} style={[style, rotationStyle]}>
      {children}
    </Animated.View>
  );
}
