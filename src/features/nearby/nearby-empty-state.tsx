import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { usePreference } from '@/features/common/preferences/preferences-provider';
import { NoSearchMatches } from '@/features/common/search/no-search-matches';
import { formatCount } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { EmptyState } from '@/features/common/ui/feedback/empty-state';

import type { NearbyList } from './use-nearby-list';

export function NearbyEmptyState({ list }: { list: NearbyList }): ReactNode {
  const { query, types, radiusKm } = list.filters;
  const [, setRadiusKm] = usePreference('listRadiusKm');
  const [, setTypes] = usePreference('listTypes');

  if (query !== '') {
    const hasOriginOptions = list.originOptions.length > 0;
    if (list.excludedMatchCount === 0)
      return hasOriginOptions ? null : <NoSearchMatches query={query} />;
    const matchCount = list.isCorrection
      ? formatCount(list.excludedMatchCount, 'similar name')
      : formatCount(list.excludedMatchCount, 'match', 'matches');
    if (hasOriginOptions || list.stationTransmitters) {
      const siteCount = formatCount(list.excludedMatchCount, 'site');
      const label = `Show ${siteCount} outside your filters`;
      return <Button variant="secondary" label={label} onPress={list.showExcludedMatches} />;
    }
    return (
      <EmptyState
        icon={Search}
        title={`${matchCount} outside your filters`}
        message="Nothing matches within the distance and types you chose."
        action={{ label: `Show ${matchCount}`, onPress: list.showExcludedMatches }}
      />
    );
  }
  if (radiusKm !== null) {
    return (
      <EmptyState
        icon={RadioTower}
        title={`No sites within ${radiusKm} km`}
        message={
          types.length > 0
            ? 'Look further away, or choose other types.'
            : 'The nearest sites are further away.'
        }
        action={{ label: 'Show all', onPress: () => setRadiusKm(null) }}
      />
    );
  }
  return (
    <EmptyState
      icon={RadioTower}
      title="No sites of this type"
      message="The current data lists none."
      action={{ label: 'Show all types', onPress: () => setTypes([]) }}
    />
  );
}
