import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { loadTowns } from './basemap-assets';
import { formatCount } from '../../domain/format';
import { searchMap } from '../../domain/map-search';
import type { IndexedSite } from '../../domain/site-index';
import type { Town } from '../../domain/town';
import { usePosition } from '../location/location-provider';
import { SiteRow } from '../sites/site-row';
import { NoSearchMatches } from '../sites/site-search-field';
import { useSiteIndex } from '../sites/sites-provider';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const PAGE_SIZE = 20;
/** More sites than this would push the towns behind the keyboard. */
const MAX_SITE_COUNT_BEFORE_TOWNS = 2;

interface SearchResultsProps {
  query: string;
  onSelectSite: (site: IndexedSite) => void;
  onSelectTown: (town: Town) => void;
}

function TownResult({ town, onPress }: { town: Town; onPress: () => void }): ReactNode {
  return (
    <Touchable label={`${town.name}, town in ${town.state}`} onPress={onPress} style={styles.town}>
      <Text variant="bodyStrong">{town.name}</Text>
      <Text variant="detail" color="textSecondary">
        {town.state}
      </Text>
    </Touchable>
  );
}

export function SearchResults({
  query,
  onSelectSite,
  onSelectTown,
}: SearchResultsProps): ReactNode {
  const siteIndex = useSiteIndex();
  const position = usePosition();
  const [extraSiteCount, setExtraSiteCount] = useState(0);
  const { sites, towns, namedSiteCount } = useMemo(
    () => searchMap(siteIndex, loadTowns(), query),
    [siteIndex, query],
  );
  const initialSiteCount =
    towns.length > 0 ? Math.min(namedSiteCount, MAX_SITE_COUNT_BEFORE_TOWNS) : PAGE_SIZE;
  const siteCount = initialSiteCount + extraSiteCount;
  const nextPageSize = Math.min(sites.length - siteCount, PAGE_SIZE);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {sites.length + towns.length === 0 && <NoSearchMatches query={query} />}
        {sites.length > 0 && (
          <Section title="Sites">
            <RowCard>
              {sites.slice(0, siteCount).map((site) => (
                <SiteRow
                  key={site.id}
                  site={site}
                  origin={position}
                  query={query}
                  onPress={() => onSelectSite(site)}
                />
              ))}
              {nextPageSize > 0 && (
                <Button
                  variant="link"
                  label={`Show ${formatCount(nextPageSize, siteCount > 0 ? 'more site' : 'site')}`}
                  onPress={() => setExtraSiteCount(extraSiteCount + PAGE_SIZE)}
                />
              )}
            </RowCard>
          </Section>
        )}
        {towns.length > 0 && (
          <Section title="Towns">
            <RowCard>
              {towns.slice(0, PAGE_SIZE).map((town) => (
                <TownResult key={town.id} town={town} onPress={() => onSelectTown(town)} />
              ))}
            </RowCard>
          </Section>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 8, paddingTop: 4, paddingBottom: 16 },
  town: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 16,
  },
});
