import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NearbyResults } from './nearby-results';
import { RadiusPicker } from './radius-picker';
import { TYPE_FILTERS } from '../../domain/site';
import { HeadingProvider } from '../heading/heading-provider';
import { usePreference } from '../preferences/preferences-provider';
import { openNewSiteEditor } from '../sites/site-routes';
import { SiteSearchField } from '../sites/site-search-field';
import { TypeChips } from '../sites/type-chips';
import { ChipRow } from '../ui/chip';
import { TabHeader } from '../ui/headers';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { useSearchText } from '../ui/use-search-text';

export function NearbyScreen(): ReactNode {
  const { searchText, query, setSearchText } = useSearchText();
  const [selectedTypes, setSelectedTypes] = usePreference('listTypes');
  return (
    <Screen isTab>
      <TabHeader
        title="Nearby"
        action={
          <IconButton icon={Plus} label="Add a custom site" onPress={() => openNewSiteEditor()} />
        }
      />
      <SiteSearchField value={searchText} onChangeText={setSearchText} />
      <View style={styles.filters}>
        <ChipRow>
          <RadiusPicker />
          <TypeChips
            types={TYPE_FILTERS}
            selectedTypes={selectedTypes}
            onChange={setSelectedTypes}
          />
        </ChipRow>
      </View>
      <HeadingProvider axis="forward">
        <NearbyResults query={query} />
      </HeadingProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: 4 },
});
