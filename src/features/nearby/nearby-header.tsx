import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isChosenOrigin } from '@/domain/geo/origin';
import type { OriginOption } from '@/domain/search/origin-search';
import { OriginNotice } from '@/features/common/location/origin-notice';
import { formatCount, formatNumber } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { Text } from '@/features/common/ui/text';

import { OriginResults } from './origin-results';
import { TopCard } from './top-card/top-card';
import type { NearbyList } from './use-nearby-list';

function describeCount({ sites, filters, isCorrection }: NearbyList): string {
  if (filters.query === '') return formatCount(sites.length, 'site');
  if (isCorrection) return `No exact match. ${formatCount(sites.length, 'similar name')}`;
  return formatCount(sites.length, 'match', 'matches');
}

/** "2 matches within 100 km of Halls Gap" */
function describeList(list: NearbyList): string {
  const { origin, query, radiusKm } = list.filters;
  const count = describeCount(list);
  if (radiusKm !== null)
    return `${count} within ${radiusKm} km${isChosenOrigin(origin) ? ` of ${origin.name}` : ''}`;
  if (query !== '') return count;
  return `${count}, ${origin ? 'nearest first' : 'A to Z'}`;
}

interface NearbyHeaderProps {
  list: NearbyList;
  onSelectOrigin: (option: OriginOption) => void;
}

/** The content above the rows. Localities lead, to stay above the keyboard, unless a station matches. */
export function NearbyHeader({ list, onSelectOrigin }: NearbyHeaderProps): ReactNode {
  const { origin, query } = list.filters;
  const hasSites = list.sites.length > 0;
  const isStationSearch = list.stationTransmitters !== null;
  const originResults = <OriginResults key={query} list={list} onSelect={onSelectOrigin} />;
  return (
    <View style={styles.header}>
      {!isStationSearch && originResults}
      <OriginNotice origin={origin} />
      {origin && <TopCard list={list} origin={origin} />}
      {isStationSearch && originResults}
      {hasSites && (
        <View style={styles.summary}>
          <Text role="heading" variant="caption" color="textSecondary">
            {describeList(list)}
          </Text>
          {query !== '' && list.excludedMatchCount > 0 && (
            <Button
              variant="link"
              label={`Show ${formatNumber(list.excludedMatchCount)} more`}
              aria-label={`Show ${formatNumber(list.excludedMatchCount)} more outside your filters`}
              onPress={list.showExcludedMatches}
              style={styles.showMore}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  // The touch target extends into the gaps above and below the line.
  showMore: { marginVertical: -8 },
});
