import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';
import { useHeadingDeg } from '@/features/common/heading/heading-provider';

interface OrbitingViewProps {
  bearingDeg: number;
  radius: number;
  testID?: string;
  children: ReactNode;
}

/** Keeps `children` upright at `bearingDeg`, on the UI thread. Its parent must centre it. */
export function OrbitingView({
  bearingDeg,
  radius,
  testID,
  children,
}: OrbitingViewProps): ReactNode {
  const headingDeg = useHeadingDeg();
  const orbitStyle = useAnimatedStyle(() => {
    const angleRad = (bearingDeg - headingDeg.get()) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angleRad) },
        { translateY: -radius * Math.cos(angleRad) },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.view, orbitStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ view: { position: 'absolute' } });
