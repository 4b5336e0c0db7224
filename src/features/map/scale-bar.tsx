import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../domain/format';
import type { MapCamera } from '../../domain/map-camera';
import { calculateScaleBar } from '../../domain/map-viewport';
import { Text } from '../ui/text';
import { SCREEN_PADDING, useTheme } from '../ui/theme';

const MAX_BAR_WIDTH = 96;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { colors } = useTheme();
  const { distanceM, width } = calculateScaleBar(camera, MAX_BAR_WIDTH);
  const distance = distanceM < 1000 ? `${distanceM} m` : `${formatNumber(distanceM / 1000)} km`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map scale: ${distance}`}
      style={[styles.scale, { backgroundColor: colors.background }]}
    >
      <View style={[styles.bar, { width, borderColor: colors.text }]} />
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: SCREEN_PADDING,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
