import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { projectBearing } from './layout/field-of-view';

interface BearingAnchorProps extends ViewProps {
  bearingDeg: number;
  headingDeg: SharedValue<number>;
  frameWidth: number;
  width: number;
}

/**
 * Keeps a view centred on `bearingDeg`, on the UI thread. Each view has its own transform, because
 * one moving parent would be six screens wide.
 */
export function BearingAnchor({
  bearingDeg,
  headingDeg,
  frameWidth,
  width,
  style,
  ...props
}: BearingAnchorProps): ReactNode {
  // The value is constant outside the frame, so a hidden view causes no native update.
  const translateX = useDerivedValue(() => {
    const left = projectBearing(bearingDeg, headingDeg.get(), frameWidth) - width / 2;
    return Math.min(Math.max(left, -width), frameWidth);
  });
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));
  return <Animated.View style={[styles.anchor, { width }, style, translationStyle]} {...props} />;
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', left: 0 } });
