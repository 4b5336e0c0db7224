import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';
import { SCREEN_PADDING, useTheme } from '@/features/common/ui/theme';

import type { MapCamera } from '../geometry/map-camera';
import { calculateScaleBar } from '../geometry/map-viewport';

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
      <Text variant="caption" allowFontScaling={false} style={styles.text}>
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
  text: { fontSize: 13, lineHeight: 16 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
