import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/features/common/ui/theme';

const SEARCH_FIELD_BOTTOM = 58;
const FADE_HEIGHT = 72;

/** Hides the map behind the status bar and search field, and fades out behind the chips. */
export function HeaderScrim(): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const height = insets.top + SEARCH_FIELD_BOTTOM + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={1 - FADE_HEIGHT / height} stopColor={colors.background} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
