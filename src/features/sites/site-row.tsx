import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DistanceRow } from './distance-row';
import { LicenceWarning, useLicenceWarning } from './licence-warning';
import { describeOffset, getMatchSubtitle, getSiteSubtitle } from './site-labels';
import { SiteTitle } from './type-badges';
import { TYPE_LABELS } from './type-labels';
import { formatList } from '../../domain/format';
import type { Coordinates } from '../../domain/geodesy';
import type { IndexedSite } from '../../domain/site-index';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface SiteRowProps extends Omit<TouchableProps, 'label' | 'style'> {
  site: IndexedSite;
  /** `null` hides the distance and bearing. */
  origin: Coordinates | null;
  /** The search that found `site`. The subtitle then shows the whole matching text. */
  query?: string;
  /** A control or icon at the row's end, outside its touch target. */
  accessory?: ReactNode;
}

export function SiteRow({ site, origin, query, accessory, ...props }: SiteRowProps): ReactNode {
  const licenceWarning = useLicenceWarning(site.transmitters);
  const subtitle = query ? getMatchSubtitle(site, query) : getSiteSubtitle(site);
  const labelParts = [
    site.name,
    origin && describeOffset(origin, site),
    formatList(site.types.map((type) => TYPE_LABELS[type])),
    subtitle,
    licenceWarning,
  ];
  const maxSubtitleLines = site.isNameShared ? 2 : 1;
  return (
    <View testID="site-row" style={[styles.row, !accessory && styles.withoutAccessory]}>
      <Touchable label={labelParts.filter(Boolean).join(', ')} style={styles.target} {...props}>
        <DistanceRow origin={origin} destination={site}>
          <SiteTitle site={site} />
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={query ? undefined : maxSubtitleLines}
          >
            {subtitle}
          </Text>
          <LicenceWarning transmitters={site.transmitters} />
        </DistanceRow>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withoutAccessory: { paddingRight: 16 },
  target: { flex: 1, flexDirection: 'row', paddingLeft: 16, paddingVertical: 12 },
});
