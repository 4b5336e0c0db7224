import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useCompassStatus, useHeadingDeg } from './heading-provider';
import { normaliseAngleDeg } from '../../domain/angle';
import { useTheme, type ColorToken } from '../ui/theme';

/** Whether an arrow would follow the phone right now. When it would not, draw none. */
export function useIsHeadingLive(): boolean {
  const { availability, isPoseUsable } = useCompassStatus();
  return availability === 'available' && isPoseUsable;
}

/** The arrow, pointing up. */
export function ArrowGlyph({ size, color }: { size: number; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M50 3 L73 89 L50 74 L27 89 Z"
        fill={colors[color]}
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
