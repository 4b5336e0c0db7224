import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadTowns } from './basemap-assets';
import { SearchResults } from './search-results';
import { StatusBarScrim } from './status-bar-scrim';
import { searchMap } from '../../domain/map-search';
import { createSearchKey } from '../../domain/search-key';
import type { IndexedSite } from '../../domain/site-index';
import type { Town } from '../../domain/town';
import { useSiteIndex } from '../sites/sites-provider';
import { SearchField } from '../ui/search-field';
import { SCREEN_PADDING, useTheme } from '../ui/theme';
import { useSearchText } from '../ui/use-search-text';

interface MapLayoutProps {
  map: ReactNode;
  onSelectSite: (site: IndexedSite) => void;
  onSelectTown: (town: Town) => void;
  /** The controls below the search field. */
  children: ReactNode;
}

/** The search field and controls over the map. Search results replace the map and controls. */
export function MapLayout({
  map,
  onSelectSite,
  onSelectTown,
  children,
}: MapLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { searchText, query, setSearchText } = useSearchText();
  const siteIndex = useSiteIndex();
  const isSearching = query !== '';

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
  }

  function selectSite(site: IndexedSite): void {
    closeSearch();
    onSelectSite(site);
  }

  function selectTown(town: Town): void {
    closeSearch();
    onSelectTown(town);
  }

  /** Goes to the result that the text identifies. An ambiguous search keeps its list. */
  function submitSearch(): void {
    const { sites, towns } = searchMap(siteIndex, loadTowns(), searchText);
    const searchKey = createSearchKey(searchText);
    const [town, namesakeTown] = towns.filter(({ nameKey }) => nameKey === searchKey);
    const [site, otherSite] = sites;
    if (town && !namesakeTown) selectTown(town);
    else if (site && !otherSite && towns.length === 0) selectSite(site);
  }

  return (
    <View testID="screen" style={styles.screen}>
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + 8 },
          isSearching ? { backgroundColor: colors.background } : styles.transparent,
        ]}
      >
        <SearchField
          label="Search the map"
          placeholder="Find a site or town"
          value={searchText}
          onChangeText={setSearchText}
          onSubmit={submitSearch}
        />
        {isSearching ? (
          <SearchResults
            key={query}
            query={query}
            onSelectSite={selectSite}
            onSelectTown={selectTown}
          />
        ) : (
          children
        )}
      </View>
      {/* Last, so that a screen reader reaches the controls before the markers. */}
      <View
        aria-hidden={isSearching}
        onTouchStart={Keyboard.dismiss}
        style={StyleSheet.absoluteFill}
      >
        {map}
        <StatusBarScrim />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, zIndex: 1, gap: 4, paddingHorizontal: SCREEN_PADDING },
  transparent: { pointerEvents: 'box-none' },
});
