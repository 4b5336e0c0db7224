import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapMarker } from '../../domain/map-clusters';
import { getMarkerSize, PIN_SIZE, USER_DOT_SIZE } from '../../domain/map-markers';
import type { MapSize } from '../../domain/map-viewport';
import type { TransmitterType } from '../../domain/site';
import type { IndexedSite } from '../../domain/site-index';
import { TYPE_COLORS } from '../sites/type-labels';
import { Text } from '../ui/text';
import { BRAND_GREEN, BRAND_THEME, useTheme, type ColorToken } from '../ui/theme';

export type PinType = TransmitterType | 'custom';

const ROUND_OUTLINE = 'M12 31C9 26.5 1 19 1 12a11 11 0 0 1 22 0c0 7-8 14.5-11 19Z';
const SQUARE_OUTLINE =
  'M12 31 7 23H5a4 4 0 0 1-4-4V5a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v14a4 4 0 0 1-4 4h-2Z';

/** Each type has a symbol of its own, so that colour is not its only sign. */
const PIN_SYMBOLS: Record<PinType, string> = {
  DTV: 'M8 8h8a1 1 0 0 1 1 1v5.5a1 1 0 0 1-1 1H8a1 1 0 0 1-1-1V9a1 1 0 0 1 1-1Z',
  DAB: 'M10.5 7h3v3.5H17v3h-3.5V17h-3v-3.5H7v-3h3.5Z',
  FM: 'M8 12a4 4 0 0 1 8 0a4 4 0 0 1-8 0Z',
  AM: 'M12 6.5 17 15.5H7Z',
  custom: 'M12 6l6 6-6 6-6-6Z',
};

export function getPinType({ source, types }: IndexedSite): PinType {
  return source === 'custom' ? 'custom' : (types[0] ?? 'FM');
}

export function getPinColor(pinType: PinType): ColorToken {
  return pinType === 'custom' ? 'custom' : TYPE_COLORS[pinType];
}

interface PinProps {
  type: PinType;
  size?: MapSize;
}

export const Pin = memo(function Pin({ type, size = PIN_SIZE }: PinProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg {...size} viewBox="0 0 24 32">
      <Path
        d={type === 'custom' ? SQUARE_OUTLINE : ROUND_OUTLINE}
        fill={colors[getPinColor(type)]}
        stroke={colors.surface}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={PIN_SYMBOLS[type]} fill={colors.surface} />
    </Svg>
  );
});

interface ClusterBadgeProps {
  siteCount: number;
  size: MapSize;
  isCustom?: boolean;
}

/** `siteCount` is 1 when the other site of a pair is selected. */
export function ClusterBadge({ siteCount, size, isCustom = false }: ClusterBadgeProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const outlineColor = colorScheme === 'dark' ? colors.textSecondary : colors.surface;
  return (
    <View style={[styles.cluster, size, { borderColor: isCustom ? colors.custom : outlineColor }]}>
      <Text variant="labelStrong" allowFontScaling={false} style={styles.count}>
        {siteCount === 1 ? '+1' : siteCount}
      </Text>
    </View>
  );
}

export function UserDot(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.userDot, { backgroundColor: colors.accent }]} />;
}

export function MarkerGraphic({ marker }: { marker: MapMarker }): ReactNode {
  const size = getMarkerSize(marker);
  return marker.kind === 'site' ? (
    <Pin type={getPinType(marker.site)} size={size} />
  ) : (
    <ClusterBadge siteCount={marker.siteCount} size={size} isCustom={marker.source === 'custom'} />
  );
}

const styles = StyleSheet.create({
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 999,
    backgroundColor: BRAND_GREEN,
  },
  count: { fontSize: 13, lineHeight: 16, color: BRAND_THEME.colors.text },
  userDot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderWidth: 3,
    borderRadius: 999,
    borderColor: 'white',
  },
});
