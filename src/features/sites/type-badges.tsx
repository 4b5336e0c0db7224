import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE_BADGE_LABELS, TYPE_COLORS } from './type-labels';
import type { TransmitterType } from '../../domain/site';
import type { IndexedSite } from '../../domain/site-index';
import { Text } from '../ui/text';
import { useTheme, type ColorToken } from '../ui/theme';
import type { TextVariant } from '../ui/typography';

function Badge({ label, color }: { label: string; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function TypeBadge({ type }: { type: TransmitterType }): ReactNode {
  return <Badge label={TYPE_BADGE_LABELS[type]} color={TYPE_COLORS[type]} />;
}

interface SiteTitleProps {
  site: IndexedSite;
  variant?: TextVariant;
}

/** A site's name followed by its badges, which wrap below a long name. */
export function SiteTitle({ site, variant = 'bodyStrong' }: SiteTitleProps): ReactNode {
  return (
    <View style={[styles.row, styles.title]}>
      <Text variant={variant}>{site.name}</Text>
      <View style={[styles.row, styles.badges]}>
        {site.types.map((type) => (
          <TypeBadge key={type} type={type} />
        ))}
        {site.hasTemporaryLicence && <Badge label="Temp" color="textSecondary" />}
        {site.source === 'custom' && <Badge label="Custom" color="custom" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderWidth: 1, borderRadius: 999 },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center' },
  title: { columnGap: 8 },
  badges: { gap: 4, paddingVertical: 2 },
});
