import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/features/common/ui/theme';

import { createCentredStyle } from '../centred-style';

const SIZE = { width: 36, height: 36 };
const CROSS = 'M18 3v9M18 24v9M3 18h9M24 18h9M18 18h0.01';

export function Crosshair(): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="map-crosshair" aria-hidden style={styles.crosshair}>
      <Svg {...SIZE}>
        <Path d={CROSS} stroke={colors.surface} strokeWidth={5.5} strokeLinecap="round" />
        <Path d={CROSS} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { ...createCentredStyle(SIZE), pointerEvents: 'none' },
});
