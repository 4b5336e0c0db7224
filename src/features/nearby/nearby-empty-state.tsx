import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import type { NearbyList } from './use-nearby-list';
import { formatCount } from '../../domain/format';
import { usePreference } from '../preferences/preferences-provider';
import { NoSearchMatches } from '../sites/site-search-field';
import { EmptyState } from '../ui/empty-state';

export function NearbyEmptyState({ list }: { list: NearbyList }): ReactNode {
  const { query, types, radiusKm } = list.filters;
  const [, setRadiusKm] = usePreference('listRadiusKm');
  const [, setTypes] = usePreference('listTypes');

  if (list.excludedMatchCount === 0) return <NoSearchMatches query={query} />;
  if (query !== '') {
    const matchCount = formatCount(list.excludedMatchCount, 'match', 'matches');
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
