import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, G, Line, LinearGradient, Rect, Stop, Text as SvgText } from 'react-native-svg';

import { useHeadingDeg } from '@/features/common/heading/heading-provider';
import { formatDegrees } from '@/features/common/text/format';
import { DARK_THEME } from '@/features/common/ui/theme';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';

import { BearingAnchor } from './bearing-anchor';
import { FIELD_OF_VIEW_DEG, projectBearing } from './layout/field-of-view';
import { COMPASS_STRIP_HEIGHT, type FrameSize } from './layout/frame-metrics';

const { colors } = DARK_THEME;
const POINT_NAMES = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const TICK_INTERVAL_DEG = 5;
const TEXT_INTERVAL_DEG = 15;
const SIGHT_LINE_WIDTH = 2;
/** Larger text would touch the ticks. */
const MAX_FONT_SCALE = 1.4;

/** The strip is cut into frame-wide tiles. Each cut is midway between two texts. */
const TILES = Array.from({ length: 360 / FIELD_OF_VIEW_DEG }, (_, tileIndex) => {
  const startDeg = tileIndex * FIELD_OF_VIEW_DEG - TEXT_INTERVAL_DEG / 2;
  return {
    centreDeg: startDeg + FIELD_OF_VIEW_DEG / 2,
    tickBearingsDeg: Array.from(
      { length: FIELD_OF_VIEW_DEG / TICK_INTERVAL_DEG },
      (_, tickIndex) => startDeg + (tickIndex + 0.5) * TICK_INTERVAL_DEG,
    ),
  };
});

function Tick({ bearingDeg, x }: { bearingDeg: number; x: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasText = bearingDeg % TEXT_INTERVAL_DEG === 0;
  const { fontFamily, fontSize } = TEXT_VARIANTS.labelStrong;
  const top = COMPASS_STRIP_HEIGHT - (hasText ? 14 : 8);
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={top}
        y2={COMPASS_STRIP_HEIGHT}
        stroke={colors.text}
        strokeWidth={hasText ? 1.5 : 1}
      />
      {hasText && (
        <SvgText
          x={x}
          y={22}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize * Math.min(fontScale, MAX_FONT_SCALE)}
          fill={colors.text}
        >
          {POINT_NAMES[bearingDeg / 45] ?? formatDegrees(bearingDeg)}
        </SvgText>
      )}
    </G>
  );
}

/** Fades out both ends of the strip, where a clipped "330°" would read as "0°". */
function EdgeFade({ width }: { width: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={width} height={COMPASS_STRIP_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.02} stopColor={colors.background} />
          <Stop offset={0.14} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.86} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.98} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={COMPASS_STRIP_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** True bearings along the frame's top edge, and a line down its centre. */
export function CompassStrip({ width, height }: FrameSize): ReactNode {
  const headingDeg = useHeadingDeg();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.strip}>
        {TILES.map(({ centreDeg, tickBearingsDeg }) => (
          <BearingAnchor
            key={centreDeg}
            bearingDeg={centreDeg}
            headingDeg={headingDeg}
            frameWidth={width}
            width={width}
          >
            <Svg width={width} height={COMPASS_STRIP_HEIGHT}>
              {tickBearingsDeg.map((bearingDeg) => (
                <Tick
                  key={bearingDeg}
                  bearingDeg={bearingDeg}
                  x={projectBearing(bearingDeg, centreDeg, width)}
                />
              ))}
            </Svg>
          </BearingAnchor>
        ))}
        <EdgeFade width={width} />
      </View>
      <Svg width={SIGHT_LINE_WIDTH} height={height - COMPASS_STRIP_HEIGHT} style={styles.sightLine}>
        <Line
          x1="50%"
          x2="50%"
          y1={0}
          y2="100%"
          stroke={colors.accent}
          strokeWidth={SIGHT_LINE_WIDTH}
          strokeDasharray="2 6"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // At 72% opacity, the text keeps a contrast above 4.5 over a white sky.
  strip: { height: COMPASS_STRIP_HEIGHT, backgroundColor: `${colors.background}B8` },
  sightLine: { alignSelf: 'center' },
});
