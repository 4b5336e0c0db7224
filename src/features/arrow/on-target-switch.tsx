import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface OnTargetSwitchProps {
  isOnTarget: SharedValue<boolean>;
  offTargetContent: ReactNode;
  onTargetContent: ReactNode;
}

/** Fills its parent with one of two drawings. It switches on the UI thread, with no render. */
export function OnTargetSwitch({
  isOnTarget,
  offTargetContent,
  onTargetContent,
}: OnTargetSwitchProps): ReactNode {
  const offTargetStyle = useAnimatedStyle(() => ({ opacity: isOnTarget.get() ? 0 : 1 }));
  const onTargetStyle = useAnimatedStyle(() => ({ opacity: isOnTarget.get() ? 1 : 0 }));
  return (
    <>
      <Animated.View style={[styles.layer, offTargetStyle]}>{offTargetContent}</Animated.View>
      <Animated.View style={[styles.layer, onTargetStyle]}>{onTargetContent}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
