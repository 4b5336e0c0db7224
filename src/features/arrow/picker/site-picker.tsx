import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAimingOrigin } from '@/features/common/location/location-provider';
import { TvChoiceRow } from '@/features/common/reception/tv-choice-row';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { NoSearchMatches } from '@/features/common/search/no-search-matches';
import { SiteSearchField } from '@/features/common/search/site-search-field';
import { useSearchText } from '@/features/common/search/use-search-text';
import { SiteRow } from '@/features/common/sites/site-row';
import { useSiteIndex, useSitesStore } from '@/features/common/sites-store/sites-provider';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { CardSegment } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { VirtualList } from '@/features/common/ui/layout/virtual-list';

import { selectTarget, type ArrowTarget } from '../use-arrow-target';
import { createPickerTarget, listPickerItems, type PickerItem } from './site-picker-items';

interface SitePickerProps {
  target: ArrowTarget | null;
  onClose: () => void;
}

export function SitePicker({ target, onClose }: SitePickerProps): ReactNode {
  const siteIndex = useSiteIndex();
  const favourites = useSitesStore((state) => state.favourites);
  const origin = useAimingOrigin();
  const { searchText, query, setSearchText } = useSearchText();
  const type = target?.type ?? 'DTV';
  const recommendations = useTvRecommendations(type === 'DTV' ? origin : null) ?? [];
  const items = listPickerItems({ siteIndex, favourites, recommendations, origin, query, type });

  function selectItem(item: PickerItem): void {
    selectTarget(createPickerTarget(siteIndex, item, target));
    onClose();
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    const { site, recommendation } = item;
    const isFirst = item.indexInSection === 0;
    return (
      <View style={isFirst && styles.firstItem}>
        {isFirst && <Section title={item.sectionTitle} />}
        <CardSegment isFirst={isFirst} isLast={item.isLast}>
          {recommendation && origin ? (
            <TvChoiceRow
              recommendation={recommendation}
              number={item.indexInSection + 1}
              origin={origin}
              onPress={() => selectItem(item)}
            />
          ) : (
            <SiteRow
              site={site}
              origin={origin}
              match={item.match}
              onPress={() => selectItem(item)}
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <Sheet title="Choose a site" isFullHeight onClose={onClose}>
      <SiteSearchField value={searchText} onChangeText={setSearchText} />
      <VirtualList
        // A new query starts at the top of the list.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => `${item.sectionTitle}/${item.site.id}`}
        ListEmptyComponent={<NoSearchMatches query={query} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  firstItem: { gap: 8, paddingTop: 12 },
});
