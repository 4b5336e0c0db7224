import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { isChosenOrigin } from '@/domain/geo/origin';
import type { IndexedSite } from '@/domain/sites/site-index';
import { createSiteTarget } from '@/domain/sites/site-target';
import { OriginOptionRow } from '@/features/common/localities/origin-option-row';
import { NoSearchMatches } from '@/features/common/search/no-search-matches';
import { PagedSection } from '@/features/common/search/paged-section';
import { SiteRow } from '@/features/common/sites/site-row';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { formatCount, joinDetails } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

import { searchMap, type MapSearchProps } from './map-search';

const PAGE_SIZE = 20;
/** More localities than this would push every site below the screen. */
const MAX_LOCALITY_COUNT_BEFORE_SITES = 4;

/** Localities or a pasted point, then sites. */
export function SearchResults({
  query,
  origin,
  typeFilters,
  onSelectSite,
  onSelectOrigin,
}: MapSearchProps & { query: string }): ReactNode {
  const siteIndex = useSiteIndex();
  const [isUnfiltered, setIsUnfiltered] = useState(false);
  const types = isUnfiltered ? [] : typeFilters;
  const { originOptions, sites, matchBySiteId, excludedMatchCount, isCorrection } = searchMap(
    siteIndex,
    { query, types, origin },
  );
  // Showing the filtered-out sites hides no locality.
  const [initialLocalityCount] = useState(
    sites.length > 0 ? MAX_LOCALITY_COUNT_BEFORE_SITES : PAGE_SIZE,
  );
  const sitesTitle = joinDetails(
    isCorrection ? 'Did you mean this site?' : 'Sites',
    isChosenOrigin(origin) && `measured from ${origin.name}`,
  );

  function renderSite(site: IndexedSite): ReactNode {
    const match = matchBySiteId.get(site.id);
    return (
      <SiteRow
        key={site.id}
        site={site}
        origin={origin}
        typeFilters={types}
        match={match}
        onPress={() => onSelectSite(site, createSiteTarget(site, types, match?.transmitter))}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {originOptions.length + sites.length + excludedMatchCount === 0 && (
          <NoSearchMatches query={query} />
        )}
        <PagedSection
          title={isCorrection ? 'Did you mean this place?' : 'Places'}
          itemName="place"
          items={originOptions}
          initialCount={initialLocalityCount}
          pageSize={PAGE_SIZE}
          renderItem={(option, index) => (
            <OriginOptionRow key={index} option={option} onSelect={onSelectOrigin} />
          )}
        />
        <PagedSection
          title={sitesTitle}
          itemName="site"
          items={sites}
          initialCount={PAGE_SIZE}
          pageSize={PAGE_SIZE}
          renderItem={renderSite}
        />
        {excludedMatchCount > 0 && (
          <Button
            variant="secondary"
            label={`Show ${formatCount(excludedMatchCount, 'site')} outside your filters`}
            onPress={() => setIsUnfiltered(true)}
          />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
});
