import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { SignalPath } from '@/domain/reception/signal-path';
import { formatDistance, formatNumber } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

import {
  calculateProfileLayout,
  type Obstacle,
  type ProfileFrame,
  type ProfileLayout,
} from './profile-layout';
import { describeObstruction } from './tv-advice';

const FRAMES = {
  small: { height: 42, topInset: 5, bottomInset: 7 },
  medium: { height: 96, topInset: 16, bottomInset: 14 },
  full: { height: 140, topInset: 16, bottomInset: 18 },
} satisfies Record<string, ProfileFrame>;

const GROUND_COLORS = { light: '#C9D5C5', dark: '#2C5247' };
const DOT_RADIUS = 4.5;

interface TerrainProfileProps {
  signalPath: SignalPath;
  siteName: string;
  /** Labels the receiver's end, for an origin other than the phone's position. */
  originName?: string;
  /** `small` is the drawing alone, `medium` names its ends, and `full` adds heights and distance. */
  size: keyof typeof FRAMES;
}

/** To the nearest 10 m, which is the terrain's precision. */
function formatElevation(elevationM = 0): string {
  return `${formatNumber(Math.round(elevationM / 10) * 10)} m`;
}

function describeHill({ elevationM, distanceKm }: Obstacle): string {
  return `The main obstacle is ${formatDistance(distanceKm)} away, at ${formatElevation(elevationM)}.`;
}

interface ProfileDrawingProps {
  layout: ProfileLayout;
  height: number;
  hasObstacleMarker: boolean;
}

/** Percentages let it fill any width without measuring; only the ground is stretched. */
function ProfileDrawing({ layout, height, hasObstacleMarker }: ProfileDrawingProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { groundPath, receiver, transmitter, transmitterGroundY, obstacle } = layout;
  const receiverX = `${receiver.x}%`;
  const transmitterX = `${transmitter.x}%`;
  return (
    <View style={[styles.drawing, { height }]}>
      <Svg width="100%" height={height} viewBox={`0 0 100 ${height}`} preserveAspectRatio="none">
        <Path d={groundPath} fill={GROUND_COLORS[colorScheme]} />
      </Svg>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Line
          x1={receiverX}
          y1={receiver.y}
          x2={transmitterX}
          y2={transmitter.y}
          stroke={obstacle ? colors.warning : colors.success}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 5"
        />
        <Line
          x1={transmitterX}
          y1={transmitterGroundY}
          x2={transmitterX}
          y2={transmitter.y}
          stroke={colors.text}
          strokeWidth={2}
        />
        <Circle cx={transmitterX} cy={transmitter.y} r={DOT_RADIUS} fill={colors.text} />
        <Circle cx={receiverX} cy={receiver.y} r={DOT_RADIUS} fill={colors.accent} />
      </Svg>
      {obstacle && hasObstacleMarker && (
        <View
          style={[
            styles.obstacleMarker,
            { left: `${obstacle.x}%`, top: obstacle.y, borderTopColor: colors.warning },
          ]}
        />
      )}
    </View>
  );
}

export function TerrainProfile({
  signalPath,
  siteName,
  originName = 'You',
  size,
}: TerrainProfileProps): ReactNode {
  const { distanceKm, elevationsM, obstruction } = signalPath;
  const layout = calculateProfileLayout(signalPath, FRAMES[size]);
  const distance = formatDistance(distanceKm);
  const originElevation = formatElevation(elevationsM.at(-1));
  const siteElevation = formatElevation(elevationsM[0]);
  const hillText =
    obstruction === 'hills' && layout.obstacle ? `${describeHill(layout.obstacle)} ` : '';
  const label = `Terrain profile to ${siteName}. ${describeObstruction(obstruction)}. ${hillText}The ground goes from ${originElevation} to ${siteElevation} above sea level, over ${distance}.`;
  return (
    <View accessible role="img" aria-label={label}>
      <ProfileDrawing
        layout={layout}
        height={FRAMES[size].height}
        hasObstacleMarker={size !== 'small' && obstruction === 'hills'}
      />
      {size !== 'small' && (
        <View style={[styles.row, styles.names]}>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {originName}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.siteName}>
            {siteName}
          </Text>
        </View>
      )}
      {size === 'full' && (
        <>
          <View style={styles.row}>
            <Text variant="labelStrong">{originElevation}</Text>
            <Text variant="detail" color="textSecondary" isCentred style={styles.distance}>
              {distance} apart
            </Text>
            <Text variant="labelStrong">{siteElevation}</Text>
          </View>
          <Text variant="detail" color="textSecondary" style={styles.caption}>
            {hillText}Heights are above sea level. Trees and buildings aren’t shown.
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { borderBottomLeftRadius: 10, borderBottomRightRadius: 10, overflow: 'hidden' },
  obstacleMarker: {
    position: 'absolute',
    marginLeft: -6,
    marginTop: -15,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderTopWidth: 10,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  names: { paddingTop: 4 },
  siteName: { flex: 1, minWidth: '50%', textAlign: 'right' },
  distance: { flex: 1 },
  caption: { paddingTop: 8 },
});
