import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BestTvCard } from './best-tv-card';
import { NearestCard } from './nearest-card';
import type { NearbyList } from './use-nearby-list';
import { formatCount, formatNumber } from '../../domain/format';
import { LocationNotice } from '../location/location-notice';
import { useTvRecommendations } from '../sites/use-tv-recommendations';
import { Button } from '../ui/button';
import { Section } from '../ui/section';

function describeList({ sites, filters }: NearbyList): string {
  const count =
    filters.query === ''
      ? formatCount(sites.length, 'site')
      : formatCount(sites.length, 'match', 'matches');
  if (filters.origin === null) return `${count}, A to Z`;
  return filters.radiusKm === null
    ? `${count}, nearest first`
    : `${count} within ${filters.radiusKm} km`;
}

/** The cards and the summary above the rows. */
export function NearbyHeader({ list }: { list: NearbyList }): ReactNode {
  const { origin, query, types } = list.filters;
  const [nearestSite] = list.sites;
  const recommendations = useTvRecommendations(origin);
  const showsTvCard = query === '' && (types.length === 0 || types.includes('DTV'));
  const isNearestBestForTv = showsTvCard && nearestSite === recommendations[0]?.site;
  return (
    <View style={styles.header}>
      <LocationNotice />
      {origin && nearestSite && !isNearestBestForTv && (
        <NearestCard site={nearestSite} position={origin} query={query} />
      )}
      {origin && showsTvCard && (
        <BestTvCard
          recommendations={recommendations}
          position={origin}
          isNearestSite={isNearestBestForTv}
        />
      )}
      {nearestSite && query !== '' && list.excludedMatchCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatNumber(list.excludedMatchCount)} more outside your filters`}
          onPress={list.showExcludedMatches}
        />
      )}
      {nearestSite && <Section title={describeList(list)} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 8 } });
