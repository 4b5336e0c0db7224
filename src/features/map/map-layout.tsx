import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchResults } from './search-results';
import type { IndexedSite } from '../../domain/site-index';
import type { Town } from '../../domain/town';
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
  const isSearching = query !== '';

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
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
        />
        {isSearching ? (
          <SearchResults
            query={query}
            onSelectSite={(site) => {
              closeSearch();
              onSelectSite(site);
            }}
            onSelectTown={(town) => {
              closeSearch();
              onSelectTown(town);
            }}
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, zIndex: 1, gap: 4, paddingHorizontal: SCREEN_PADDING },
  transparent: { pointerEvents: 'box-none' },
});
