import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { OriginSheet } from '@/features/common/localities/origin-sheet';
import { Button } from '@/features/common/ui/controls/button';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

import { LocationNotice } from './location-notice';
import { useLocationActions } from './location-provider';

/** In points at the default text size. With less width for the name, the button moves below it. */
const MIN_NAME_WIDTH = 128;

function ChosenOriginNotice({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { choosePhonePosition } = useLocationActions();
  return (
    <Card style={[styles.card, { borderColor: colors.warning }]}>
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <Icon icon={MapPin} size={18} color="warning" />
        <Text variant="label">Measured from {name}</Text>
      </View>
      <Button variant="link" label="Use my location" onPress={choosePhonePosition} />
    </Card>
  );
}

/** Names a chosen `origin`, or explains a missing one. Empty for the phone's position. */
export function OriginNotice({ origin }: { origin: Origin | null }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isChosenOrigin(origin) && <ChosenOriginNotice name={origin.name} />}
      {origin === null && (
        <View style={styles.missingOrigin}>
          <LocationNotice />
          <Button
            variant="secondary"
            icon={MapPin}
            label="Choose a town instead"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && <OriginSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  missingOrigin: { gap: 8 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 16,
  },
  name: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
});
