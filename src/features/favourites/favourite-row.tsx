import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { Favourite } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { openArrow, openSiteDetail } from '@/features/common/routes/routes';
import { SiteRow } from '@/features/common/sites/site-row';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

import { useRemoveFavourite } from './use-remove-favourite';

/** In points. After a shorter swipe, the row closes again. */
const REMOVAL_THRESHOLD = 112;
/** Removal waits for the spring to settle, and a quarter of the default mass halves that time. */
const SPRING_OPTIONS = { mass: 0.5 };

/** Fills the row, so that opening it slides the whole row out of view. */
function RemovalBackground(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.removal, { backgroundColor: colors.error }]}>
      <Text variant="labelStrong" color="onAccent">
        Remove
      </Text>
      <Icon icon={StarOff} color="onAccent" />
    </View>
  );
}

interface FavouriteRowProps {
  favourite: Favourite;
  site: IndexedSite;
  origin: Origin | null;
  onPressStar: () => void;
}

export function FavouriteRow({
  favourite,
  site,
  origin,
  onPressStar,
}: FavouriteRowProps): ReactNode {
  const { colors } = useTheme();
  const removeFavourite = useRemoveFavourite();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so a swipe ends inside it, as a press does.
  const [isSwiping, setIsSwiping] = useState(false);
  // Arrow measures from the phone, so it would not show the figures of a chosen origin.
  const opensDetail = isChosenOrigin(origin);
  const openSite = opensDetail ? openSiteDetail : openArrow;

  async function removeRow(): Promise<void> {
    const isRemoved = await removeFavourite(favourite, site.name);
    if (!isRemoved) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeRow}
    >
      <SiteRow
        site={site}
        origin={origin}
        accessibilityHint={
          opensDetail ? 'Shows this site’s details' : 'Points the arrow to this site'
        }
        accessibilityActions={[{ name: 'remove', label: 'Remove from favourites' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'remove') void removeRow();
        }}
        onPress={() => {
          if (!isSwiping) openSite({ siteId: site.id });
        }}
        accessory={
          <IconButton
            icon={Star}
            size={22}
            color="accent"
            isFilled
            label={`Remove ${site.name} from favourites`}
            onPress={() => {
              if (!isSwiping) onPressStar();
            }}
          />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  removal: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 16,
  },
});
