import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IndexedSite } from '@/domain/sites/site-index';
import { BEST_FOR_TV_LABEL } from '@/features/common/sites/site-labels';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { formatCount } from '@/features/common/text/format';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import type { ExploreView } from './layout/explore-view';
import { PillButton } from './pill-button';

interface EdgeButtonProps {
  side: 'left' | 'right';
  sites: readonly IndexedSite[];
  bestTvSite: IndexedSite | undefined;
  onList: (listing: SiteListing) => void;
}

/** Counts the `sites` beyond one edge, and marks the edge that `bestTvSite` is beyond. */
function EdgeButton({ side, sites, bestTvSite, onList }: EdgeButtonProps): ReactNode {
  const bestTvText = useIsTextLarge() ? 'TV' : BEST_FOR_TV_LABEL;
  if (sites.length === 0) return null;

  const title = `${formatCount(sites.length, 'site')} to your ${side}`;
  const chevron = side === 'left' ? { leadingIcon: ChevronLeft } : { trailingIcon: ChevronRight };
  if (!bestTvSite || !sites.includes(bestTvSite)) {
    return (
      <PillButton
        {...chevron}
        text={String(sites.length)}
        label={title}
        onPress={() => onList({ title, sites })}
      />
    );
  }

  const otherSites = sites.filter((site) => site !== bestTvSite);
  return (
    <PillButton
      {...chevron}
      text={otherSites.length > 0 ? `${bestTvText} +${otherSites.length}` : bestTvText}
      label={`${title}, including the best TV site`}
      color="accent"
      onPress={() => onList({ title, sites: [bestTvSite, ...otherSites] })}
    />
  );
}

interface CountButtonsProps extends Pick<EdgeButtonProps, 'bestTvSite' | 'onList'> {
  view: ExploreView;
}

/** Counts the sites that have no label in view: beyond each edge, and ahead. Each opens its list. */
export function CountButtons({ view, bestTvSite, onList }: CountButtonsProps): ReactNode {
  const { leftSites, overflowSites, rightSites } = view;
  const overflowTitle = `${formatCount(overflowSites.length, 'more site')} ahead`;
  const overflowText = useIsTextLarge()
    ? `+${overflowSites.length}`
    : `${overflowSites.length} more`;

  return (
    <View style={styles.row}>
      <View style={styles.edge}>
        <EdgeButton side="left" sites={leftSites} bestTvSite={bestTvSite} onList={onList} />
      </View>
      {overflowSites.length > 0 && (
        <PillButton
          text={overflowText}
          label={overflowTitle}
          onPress={() => onList({ title: overflowTitle, sites: overflowSites })}
        />
      )}
      <View style={styles.edge}>
        <EdgeButton side="right" sites={rightSites} bestTvSite={bestTvSite} onList={onList} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  edge: { minWidth: 56 },
});
