import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE_FILTERS } from '@/domain/sites/site';
import { OriginButton } from '@/features/common/localities/origin-button';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { openNewSiteEditor } from '@/features/common/routes/routes';
import { SiteSearchField } from '@/features/common/search/site-search-field';
import { useSearchText } from '@/features/common/search/use-search-text';
import { TypeChips } from '@/features/common/sites/type-chips';
import { ChipRow } from '@/features/common/ui/controls/chip';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { TabHeader } from '@/features/common/ui/layout/headers';
import { Screen } from '@/features/common/ui/layout/screen';

import { NearbyResults } from './nearby-results';
import { RadiusPicker } from './radius-picker';

export function NearbyScreen(): ReactNode {
  const { searchText, query, setSearchText } = useSearchText();
  const [selectedTypes, setSelectedTypes] = usePreference('listTypes');
  return (
    <Screen isTab>
      <TabHeader
        title="Nearby"
        action={
          <>
            <OriginButton />
            <IconButton icon={Plus} label="Add a custom site" onPress={() => openNewSiteEditor()} />
          </>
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
      <NearbyResults query={query} onClearSearch={() => setSearchText('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: 4 },
});
