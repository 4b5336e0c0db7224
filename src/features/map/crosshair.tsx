import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createCentredStyle } from './centred-style';
import { useTheme } from '../ui/theme';

const SIZE = { width: 44, height: 44 };
/** Four ticks around a gap that fits the user's dot. */
const TICKS = 'M22 2v8M22 34v8M2 22h8M34 22h8';

export function Crosshair(): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="map-crosshair" aria-hidden style={styles.crosshair}>
      <Svg {...SIZE}>
        <Path d={TICKS} stroke={colors.surface} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={TICKS} stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { ...createCentredStyle(SIZE), pointerEvents: 'none' },
});
