import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { calculateDistanceKm } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { Site, Transmitter } from '@/domain/sites/site';
import { useLicenceWarning } from '@/features/common/sites/licence-warning';
import { describeOffset, formatOffset } from '@/features/common/sites/site-labels';
import { joinDetails } from '@/features/common/text/format';
import { estimateTextWidth } from '@/features/common/text/text-width';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { useIsWindowNarrow } from '@/features/common/ui/layout/use-is-window-narrow';
import { Text } from '@/features/common/ui/text';
import { BRAND_THEME } from '@/features/common/ui/theme';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { AimingWarning, CompassArrow } from './compass-arrow';

/** About the width of the margins, the arrow and "Aim" beside the name. */
const NON_TEXT_WIDTH = 180;

/** It is part of the headline's touch target, not a control of its own. */
function AimPill(): ReactNode {
  return (
    <View style={styles.aimPill}>
      <Text variant="bodyStrong" color="onAccent">
        Aim
      </Text>
    </View>
  );
}

interface SiteHeadlineProps {
  /** "Best for TV" */
  caption: string;
  /** "serves Gumeracha" */
  area?: string | null;
  site: Site;
  /** The services that the headline is about. */
  transmitters: readonly Transmitter[];
  /** Follows the distance and bearing. */
  detail?: string | null;
  /** "107.1 FM", in the position of "Aim". */
  tuning?: string;
  origin: Origin;
  /** The list's radius, which a recommendation can be outside. */
  radiusKm: number | null;
  onPress: () => void;
}

/** The main control of the top card. */
export function SiteHeadline({
  caption,
  area,
  site,
  transmitters,
  detail,
  tuning,
  origin,
  radiusKm,
  onPress,
}: SiteHeadlineProps): ReactNode {
  const position = isChosenOrigin(origin) ? null : origin;
  const hasChevron = !position && !tuning;
  const isStacked = useIsTextLarge() && !hasChevron;
  // On a narrow window, a line with `detail` needs the arrow's width.
  const hasRoomForArrow = !useIsWindowNarrow() || !detail;
  const { width } = useWindowDimensions();
  const isNameLong =
    estimateTextWidth(site.name, TEXT_VARIANTS.title.fontSize) > width - NON_TEXT_WIDTH;
  const licenceWarning = useLicenceWarning(transmitters);
  const { distance, bearing } = formatOffset(origin, site);
  const isOutsideRadius = radiusKm !== null && calculateDistanceKm(origin, site) > radiusKm;
  const warning = joinDetails(
    isOutsideRadius && `Outside your ${radiusKm} km radius`,
    licenceWarning,
  );
  const label = `${caption}: ${site.name}, ${describeOffset(origin, site)}`;
  return (
    <>
      <Touchable
        label={joinDetails(label, tuning, detail, area, warning)}
        onPress={onPress}
        style={[styles.headline, isStacked && styles.stackedHeadline]}
      >
        {position && hasRoomForArrow && (
          <CompassArrow position={position} destination={site} size={44} />
        )}
        <View style={!isStacked && styles.text}>
          <Text variant="caption" color="textSecondary">
            {joinDetails(caption, area)}
          </Text>
          <Text variant={isNameLong ? 'heading' : 'title'} numberOfLines={2}>
            {site.name}
          </Text>
          <Text variant="detail">{joinDetails(distance, bearing, detail)}</Text>
          {warning !== '' && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </View>
        {tuning && (
          <Text variant="heading" color="accent">
            {tuning}
          </Text>
        )}
        {position && !tuning && <AimPill />}
        {hasChevron && <Icon icon={ChevronRight} color="accent" />}
      </Touchable>
      {position && <AimingWarning position={position} destination={site} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedHeadline: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flex: 1 },
  aimPill: {
    alignItems: 'center',
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 999,
    backgroundColor: BRAND_THEME.colors.accent,
  },
});
