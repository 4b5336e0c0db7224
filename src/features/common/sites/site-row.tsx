import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import { isStandbySite, isStandbyTransmitter } from '@/domain/reception/standby';
import type { SearchMatch } from '@/domain/search/site-search';
import type { TypeFilter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { formatList, joinDetails } from '@/features/common/text/format';
import { Touchable, type TouchableProps } from '@/features/common/ui/controls/touchable';
import { Text } from '@/features/common/ui/text';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { DistanceRow } from './distance-row';
import { LicenceWarning, useLicenceWarning } from './licence-warning';
import { BEST_FOR_TV_LABEL, describeOffset } from './site-labels';
import { getSiteSubtitle, selectTransmitters } from './site-subtitle';
import { SiteTitle } from './site-title';
import { TYPE_LABELS } from './type-labels';

interface SiteRowProps extends Omit<TouchableProps, 'label' | 'style'> {
  site: IndexedSite;
  /** `null` hides the distance and bearing. */
  origin: Coordinates | null;
  /** Limits the subtitle and licence warning to the services of these types. */
  typeFilters?: readonly TypeFilter[];
  /** Why a search found `site`. The subtitle then shows the whole matching text. */
  match?: SearchMatch;
  isBestForTv?: boolean;
  /** A control or icon at the row's end, outside its touch target. */
  accessory?: ReactNode;
}

/** A hook of its own is memoised apart from the origin, which changes with every GPS fix. */
function useSubtitle(
  site: IndexedSite,
  typeFilters?: readonly TypeFilter[],
  match?: SearchMatch,
): string {
  const siteIndex = useSiteIndex();
  const isStandby = match?.transmitter
    ? isStandbyTransmitter(siteIndex, match.transmitter)
    : isStandbySite(siteIndex, site);
  return joinDetails(isStandby && 'Standby', getSiteSubtitle(site, typeFilters, match));
}

export function SiteRow({
  site,
  origin,
  typeFilters,
  match,
  isBestForTv,
  accessory,
  ...props
}: SiteRowProps): ReactNode {
  const transmitters = selectTransmitters(site, typeFilters, match);
  const licenceWarning = useLicenceWarning(transmitters);
  const subtitle = useSubtitle(site, typeFilters, match);
  const maxLineCount = useIsTextLarge() ? 2 : 1;
  const labelParts = [
    site.name,
    origin && describeOffset(origin, site),
    formatList(site.types.map((type) => TYPE_LABELS[type])),
    isBestForTv && BEST_FOR_TV_LABEL,
    subtitle,
    licenceWarning,
  ];
  return (
    <View testID="site-row" style={[styles.row, !accessory && styles.withoutAccessory]}>
      <Touchable label={labelParts.filter(Boolean).join(', ')} style={styles.target} {...props}>
        <DistanceRow origin={origin} destination={site}>
          <SiteTitle site={site} maxLineCount={maxLineCount} isBestForTv={isBestForTv} />
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={match && match.field !== 'name' ? undefined : maxLineCount}
          >
            {subtitle}
          </Text>
          {licenceWarning !== null && <LicenceWarning transmitters={transmitters} />}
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
