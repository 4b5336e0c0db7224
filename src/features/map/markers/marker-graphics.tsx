import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Site, TransmitterType } from '@/domain/sites/site';
import { TYPE_COLORS } from '@/features/common/sites/type-labels';
import { Text } from '@/features/common/ui/text';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';

import { useMapColors } from '../map-colors';
import {
  getMarkerSize,
  PIN_SIZE,
  USER_DOT_SIZE,
  type MapMarker,
  type SiteMarker,
} from './map-markers';
import type { MapSize } from '../geometry/map-viewport';

type PinType = TransmitterType | 'custom' | 'origin';

const ROUND_OUTLINE = 'M12 31C9 26.5 1 19 1 12a11 11 0 0 1 22 0c0 7-8 14.5-11 19Z';
const PIN_OUTLINES: Partial<Record<PinType, string>> = {
  custom: 'M12 31 7 23H5a4 4 0 0 1-4-4V5a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v14a4 4 0 0 1-4 4h-2Z',
  origin: 'M10.5 31 9.5 20.7a10 10 0 1 1 5 0L13.5 31Z',
};

/** Each type has a symbol of its own, so that colour is not its only sign. */
const PIN_SYMBOLS: Record<PinType, string> = {
  DTV: 'M8 8h8a1 1 0 0 1 1 1v5.5a1 1 0 0 1-1 1H8a1 1 0 0 1-1-1V9a1 1 0 0 1 1-1Z',
  DAB: 'M10.5 7h3v3.5H17v3h-3.5V17h-3v-3.5H7v-3h3.5Z',
  FM: 'M8 12a4 4 0 0 1 8 0a4 4 0 0 1-8 0Z',
  AM: 'M12 6.5 17 15.5H7Z',
  custom: 'M12 6l6 6-6 6-6-6Z',
  origin: 'M8 5.5h9l-2 3 2 3H9.75V17H8Z',
};

export const PIN_COLORS: Record<PinType, ColorToken> = {
  ...TYPE_COLORS,
  custom: 'custom',
  origin: 'accent',
};

export function getPinType({ site, type = 'FM' }: SiteMarker): PinType {
  return site.source === 'custom' ? 'custom' : type;
}

export function Pin({ type, size = PIN_SIZE }: { type: PinType; size?: MapSize }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg {...size} viewBox="0 0 24 32">
      <Path
        d={PIN_OUTLINES[type] ?? ROUND_OUTLINE}
        fill={colors[PIN_COLORS[type]]}
        stroke={colors.surface}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={PIN_SYMBOLS[type]} fill={colors.surface} />
    </Svg>
  );
}

interface ClusterBadgeProps {
  siteCount: number;
  source: Site['source'];
  size: MapSize;
}

/** `siteCount` is 1 when the cluster's other sites are highlighted. */
export function ClusterBadge({ siteCount, source, size }: ClusterBadgeProps): ReactNode {
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const isCustom = source === 'custom';
  const badgeColors = {
    backgroundColor: mapColors.cluster,
    borderColor: isCustom ? colors.custom : mapColors.border,
  };
  return (
    <View style={[styles.cluster, size, badgeColors]}>
      <Text
        variant="caption"
        color={isCustom ? 'custom' : 'textSecondary'}
        allowFontScaling={false}
        style={styles.count}
      >
        {siteCount === 1 ? '+1' : siteCount}
      </Text>
    </View>
  );
}

export function UserDot(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.userDot, { backgroundColor: colors.accent }]} />;
}

export function renderMarkerGraphic(marker: MapMarker): ReactNode {
  const size = getMarkerSize(marker);
  switch (marker.kind) {
    case 'user':
      return <UserDot />;
    case 'origin':
      return <Pin type="origin" />;
    case 'site':
      return <Pin type={getPinType(marker)} size={size} />;
    case 'cluster':
      return <ClusterBadge siteCount={marker.siteCount} source={marker.source} size={size} />;
  }
}

const styles = StyleSheet.create({
  cluster: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 999 },
  count: { fontSize: 12 },
  userDot: { ...USER_DOT_SIZE, borderWidth: 3, borderRadius: 999, borderColor: 'white' },
});
