import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/features/common/ui/controls/touchable';
import { TOUCH_TARGET, useTheme } from '@/features/common/ui/theme';

import { createCentredStyle } from '../centred-style';
import { useAnchorStyle } from './shared-camera';
import { TOWN_DOT_SIZE } from '../labels/label-candidates';
import { LabelText } from '../labels/label-text';
import type { MapLabel } from '../labels/map-labels';
import {
  getMarkerOffsetY,
  getMarkerPriority,
  isPressable,
  type MapMarker,
  type PressableMarker,
} from '../markers/map-markers';
import { describeMarker } from '../markers/marker-descriptions';
import { renderMarkerGraphic } from '../markers/marker-graphics';

const TARGET_SIZE = { width: TOUCH_TARGET, height: TOUCH_TARGET };

interface OfflineMarkerProps {
  marker: MapMarker;
  onPress: (marker: PressableMarker) => void;
}

export function OfflineMarker({ marker, onPress }: OfflineMarkerProps): ReactNode {
  const offset = { x: marker.offsetX, y: getMarkerOffsetY(marker) };
  const anchorStyle = useAnchorStyle(marker.point, TARGET_SIZE, offset);
  const style = [styles.centred, { zIndex: getMarkerPriority(marker) }, anchorStyle];
  const label = describeMarker(marker);
  if (!isPressable(marker)) {
    return (
      <Animated.View accessible role="img" aria-label={label} style={[styles.inert, style]}>
        {renderMarkerGraphic(marker)}
      </Animated.View>
    );
  }
  return (
    <Animated.View style={style}>
      <Touchable
        testID="map-marker"
        label={label}
        aria-selected={marker.kind === 'site' && marker.highlight === 'selected'}
        onPress={() => onPress(marker)}
        style={styles.centred}
      >
        {renderMarkerGraphic(marker)}
      </Touchable>
    </Animated.View>
  );
}

export function OfflineLabel({ label }: { label: MapLabel }): ReactNode {
  const { colors } = useTheme();
  const { kind, text, point, offset, hasDot } = label;
  const anchorStyle = useAnchorStyle(point, label, offset);
  const dotStyle = {
    backgroundColor: colors.textSecondary,
    transform: [{ translateX: -offset.x }, { translateY: -offset.y }],
  };
  return (
    <Animated.View testID={`${kind}-label`} aria-hidden style={[styles.label, anchorStyle]}>
      {hasDot && <View style={[styles.dot, dotStyle]} />}
      <LabelText kind={kind} text={text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  label: { zIndex: 1, pointerEvents: 'none' },
  dot: {
    ...createCentredStyle({ width: TOWN_DOT_SIZE, height: TOWN_DOT_SIZE }),
    borderRadius: 999,
  },
});
