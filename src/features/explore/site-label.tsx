import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IndexedSite } from '@/domain/sites/site-index';
import { useHeadingDeg } from '@/features/common/heading/heading-provider';
import { Badge } from '@/features/common/sites/badge';
import { BEST_FOR_TV_LABEL } from '@/features/common/sites/site-labels';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { TYPE_COLORS, TYPE_LABELS } from '@/features/common/sites/type-labels';
import { formatCount, formatDistance, formatList } from '@/features/common/text/format';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Text } from '@/features/common/ui/text';
import { DARK_THEME } from '@/features/common/ui/theme';

import { BearingAnchor } from './bearing-anchor';
import type { SiteGroup } from './layout/explore-groups';
import {
  CUSTOM_SITE_TAG,
  formatSharedCount,
  LABEL_INSET,
  LABEL_ITEM_GAP,
  listGroupTypes,
} from './layout/explore-label';
import { LABEL_GAP } from './layout/explore-layout';
import type { MountedLabel } from './layout/explore-view';
import type { LabelMetrics } from './layout/frame-metrics';

const { colors } = DARK_THEME;

interface SiteLabelProps extends MountedLabel {
  metrics: LabelMetrics;
  onSelect: (site: IndexedSite) => void;
  onList: (listing: SiteListing) => void;
}

function describeGroup(group: SiteGroup): string {
  const { site, masts, distanceKm, isBestForTv } = group;
  const parts = [
    masts.length > 1
      ? `${site.name} and ${formatCount(masts.length - 1, 'other site')}`
      : site.name,
    formatDistance(distanceKm),
    formatList(listGroupTypes(group).map((type) => TYPE_LABELS[type])),
    isBestForTv && BEST_FOR_TV_LABEL,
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
          <Badge key={type} label={TYPE_LABELS[type]} color={TYPE_COLORS[type]} />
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
  onSelect,
  onList,
}: SiteLabelProps): ReactNode {
  const headingDeg = useHeadingDeg();
  const { site, masts, isBestForTv } = group;
  const { frameWidth, firstRowTop, labelHeight, stemBottom } = metrics;
  const top = firstRowTop + slot.rowIndex * (labelHeight + LABEL_GAP);
  const stemColor = { backgroundColor: isBestForTv ? colors.accent : colors.text };

  function openGroup(): void {
    if (masts.length === 1) onSelect(site);
    else onList({ title: `${masts.length} sites around ${site.name}`, sites: masts });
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
            {BEST_FOR_TV_LABEL}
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
