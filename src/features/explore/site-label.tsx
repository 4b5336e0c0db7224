import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BearingAnchor } from './bearing-anchor';
import type { LabelMetrics } from './frame-metrics';
import type { SiteListing } from './site-list-sheet';
import type { SiteGroup } from '../../domain/explore-groups';
import {
  CUSTOM_SITE_TAG,
  formatSharedCount,
  LABEL_INSET,
  LABEL_ITEM_GAP,
  listGroupTypes,
} from '../../domain/explore-label';
import { LABEL_GAP } from '../../domain/explore-layout';
import type { MountedLabel } from '../../domain/explore-view';
import { formatCount, formatDistance, formatList } from '../../domain/format';
import { useHeadingDeg } from '../heading/heading-provider';
import { openSiteDetail } from '../sites/site-routes';
import { TypeBadge } from '../sites/type-badges';
import { TYPE_LABELS } from '../sites/type-labels';
import { Text } from '../ui/text';
import { DARK_THEME } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const { colors } = DARK_THEME;
const BEST_FOR_TV_TAG = 'Best for TV';

interface SiteLabelProps extends MountedLabel {
  metrics: LabelMetrics;
  onList: (listing: SiteListing) => void;
}

function describeGroup(group: SiteGroup): string {
  const { site, masts, distanceKm, isBestForTv } = group;
  const parts = [
    masts.length > 1
      ? `${site.name} and ${formatCount(masts.length - 1, 'other mast')}`
      : site.name,
    formatDistance(distanceKm),
    formatList(listGroupTypes(group).map((type) => TYPE_LABELS[type])),
    isBestForTv && BEST_FOR_TV_TAG,
    site.source === 'custom' && CUSTOM_SITE_TAG,
  ];
  return parts.filter(Boolean).join(', ');
}

function LabelContent({ group }: { group: SiteGroup }): ReactNode {
  const sharedCount = formatSharedCount(group);
  return (
    <>
      <View style={styles.line}>
        <Text variant="labelStrong" numberOfLines={1}>
          {group.site.name}
        </Text>
        {sharedCount && (
          <Text variant="labelStrong" style={styles.fixedText}>
            {sharedCount}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fixedText}>
          {formatDistance(group.distanceKm)}
        </Text>
        {listGroupTypes(group).map((type) => (
          <TypeBadge key={type} type={type} />
        ))}
        {group.site.source === 'custom' && (
          <Text variant="badge" color="custom" numberOfLines={1}>
            {CUSTOM_SITE_TAG}
          </Text>
        )}
      </View>
    </>
  );
}

/** A card that stays inside its slot, on a stem at the exact bearing. */
export const SiteLabel = memo(function SiteLabel({
  group,
  slot,
  isInView,
  metrics,
  onList,
}: SiteLabelProps): ReactNode {
  const headingDeg = useHeadingDeg();
  const { site, masts, isBestForTv } = group;
  const { frameWidth, firstRowTop, labelHeight, stemBottom } = metrics;
  const top = firstRowTop + slot.rowIndex * (labelHeight + LABEL_GAP);
  const stemColor = { backgroundColor: isBestForTv ? colors.accent : colors.text };

  function openGroup(): void {
    if (masts.length === 1) openSiteDetail(site.id);
    else onList({ title: `${masts.length} masts around ${site.name}`, sites: masts });
  }

  return (
    <BearingAnchor
      testID="site-label"
      aria-hidden={!isInView}
      bearingDeg={slot.bearingDeg}
      headingDeg={headingDeg}
      frameWidth={frameWidth}
      width={slot.width}
      style={[styles.slot, { top }]}
    >
      <View style={[styles.stem, { top: labelHeight, height: stemBottom - top - labelHeight }]}>
        <View style={[styles.outlined, styles.stemLine, stemColor]} />
        <View style={[styles.outlined, styles.stemTip, stemColor]} />
      </View>
      <Touchable
        label={describeGroup(group)}
        tabIndex={isInView ? 0 : -1}
        onPress={openGroup}
        style={[styles.card, { height: labelHeight }, isBestForTv && styles.bestCard]}
      >
        <LabelContent group={group} />
      </Touchable>
      {isBestForTv && (
        <View aria-hidden style={[styles.tag, { bottom: labelHeight - 2 }]}>
          <Text variant="badge" color="onAccent" numberOfLines={1}>
            {BEST_FOR_TV_TAG}
          </Text>
        </View>
      )}
    </BearingAnchor>
  );
});

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
  card: {
    maxWidth: '100%',
    paddingHorizontal: LABEL_INSET - 1,
    paddingBottom: 2,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  bestCard: { borderColor: colors.accent },
  line: { flexDirection: 'row', alignItems: 'center', gap: LABEL_ITEM_GAP },
  fixedText: { flexShrink: 0 },
  tag: {
    position: 'absolute',
    paddingHorizontal: 8,
    paddingBottom: 1,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  stem: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  // The outline keeps a stem visible over both a bright sky and dark trees.
  outlined: { outlineWidth: 0.5, outlineStyle: 'solid', outlineColor: `${colors.background}33` },
  stemLine: { flex: 1, width: 1.5 },
  stemTip: { width: 7, height: 7, borderRadius: 4 },
});
