import Pencil from 'lucide-react-native/icons/pencil';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FavouriteChange } from '@/domain/dataset/dataset-update';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { summariseFavouriteChanges } from '@/features/common/sites-store/favourite-changes';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { Button } from '@/features/common/ui/controls/button';
import { showToast } from '@/features/common/ui/feedback/toast';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

function ChangeRow({ previousName, newName, siteDetails }: FavouriteChange): ReactNode {
  const isRemoved = newName === null;
  return (
    <View accessible style={styles.row}>
      <Icon icon={isRemoved ? StarOff : Pencil} size={20} color="warning" />
      <View style={styles.rowText}>
        <Text variant="label">
          {isRemoved ? `${previousName} is no longer listed` : `${previousName} is now ${newName}`}
        </Text>
        <Text variant="detail" color="textSecondary">
          {siteDetails}
        </Text>
      </View>
    </View>
  );
}

/** Lists the favourites that dataset updates removed or renamed, until the user dismisses it. */
export function FavouriteChangesNotice(): ReactNode {
  const { colors } = useTheme();
  const { logError } = useDependencies();
  const favouriteChanges = useSitesStore((state) => state.favouriteChanges);
  const dismissFavouriteChanges = useSitesStore((state) => state.dismissFavouriteChanges);

  function reportFailure(error: unknown): void {
    logError('Deleting the favourite changes failed', error);
    showToast({ tone: 'error', message: 'Couldn’t dismiss this notice. Try again.' });
  }

  if (favouriteChanges.length === 0) return null;
  return (
    <Card style={[styles.card, { borderColor: colors.warning }]}>
      <View>
        <Text role="heading" variant="bodyStrong">
          Your favourites changed
        </Text>
        <Text variant="detail" color="textSecondary">
          A data update {summariseFavouriteChanges(favouriteChanges)}.
        </Text>
      </View>
      {favouriteChanges.map((change, index) => (
        <ChangeRow key={index} {...change} />
      ))}
      <Button
        variant="secondary"
        label="Dismiss"
        onPress={() => dismissFavouriteChanges().catch(reportFailure)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rowText: { flex: 1 },
});
