import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IndexedSite } from '@/domain/sites/site-index';
import { Text } from '@/features/common/ui/text';
import type { TextVariant } from '@/features/common/ui/typography';

import { Badge } from './badge';
import { BEST_FOR_TV_LABEL } from './site-labels';
import { TYPE_COLORS, TYPE_LABELS } from './type-labels';

interface SiteTitleProps {
  site: IndexedSite;
  variant?: TextVariant;
  /** A longer name is truncated. 0 means no limit. */
  maxLineCount?: number;
  isBestForTv?: boolean;
}

/** A site's name followed by its badges, which wrap below a long name. */
export function SiteTitle({
  site,
  variant = 'bodyStrong',
  maxLineCount = 2,
  isBestForTv = false,
}: SiteTitleProps): ReactNode {
  return (
    <View style={[styles.row, styles.title]}>
      <Text variant={variant} numberOfLines={maxLineCount} style={styles.name}>
        {site.name}
      </Text>
      <View style={[styles.row, styles.badges]}>
        {site.types.map((type) => (
          <Badge key={type} label={TYPE_LABELS[type]} color={TYPE_COLORS[type]} />
        ))}
        {site.hasTemporaryLicence && <Badge label="Temporary" color="textSecondary" />}
        {site.source === 'custom' && <Badge label="Custom" color="custom" />}
        {isBestForTv && <Badge label={BEST_FOR_TV_LABEL} color="accent" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center' },
  title: { columnGap: 8 },
  name: { maxWidth: '100%' },
  badges: { gap: 4, paddingVertical: 2 },
});
