import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SiteListing } from './site-list-sheet';
import type { ExploreView } from '../../domain/explore-view';
import { formatCount } from '../../domain/format';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface CountButtonsProps {
  view: ExploreView;
  onList: (listing: SiteListing) => void;
}

/** Counts the sites that have no label in view: beyond each edge, and ahead. Each opens its list. */
export function CountButtons({ view, onList }: CountButtonsProps): ReactNode {
  const { leftSites, overflowSites, rightSites } = view;
  const overflowText = useIsTextLarge()
    ? `+${overflowSites.length}`
    : `${overflowSites.length} more`;

  function renderButton(listing: SiteListing, content: ReactNode): ReactNode {
    if (listing.sites.length === 0) return null;
    return (
      <Touchable label={listing.title} onPress={() => onList(listing)}>
        <Card style={styles.pill}>{content}</Card>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.edge}>
        {renderButton(
          { title: `${formatCount(leftSites.length, 'site')} to your left`, sites: leftSites },
          <>
            <Icon icon={ChevronLeft} size={18} />
            <Text variant="labelStrong">{leftSites.length}</Text>
          </>,
        )}
      </View>
      <View style={styles.centre}>
        {renderButton(
          {
            title: `${formatCount(overflowSites.length, 'more site')} ahead`,
            sites: overflowSites,
          },
          <Text variant="labelStrong" numberOfLines={1}>
            {overflowText}
          </Text>,
        )}
      </View>
      <View style={[styles.edge, styles.rightEdge]}>
        {renderButton(
          { title: `${formatCount(rightSites.length, 'site')} to your right`, sites: rightSites },
          <>
            <Text variant="labelStrong">{rightSites.length}</Text>
            <Icon icon={ChevronRight} size={18} />
          </>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  edge: { minWidth: 72, alignItems: 'flex-start' },
  rightEdge: { alignItems: 'flex-end' },
  centre: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 36,
    minWidth: 60,
    paddingHorizontal: 8,
    borderRadius: 999,
  },
});
