import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isChosenOrigin } from '@/domain/geo/origin';
import { useOrigin } from '@/features/common/location/location-provider';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { useIsWindowNarrow } from '@/features/common/ui/layout/use-is-window-narrow';
import { Text } from '@/features/common/ui/text';

import { OriginSheet } from './origin-sheet';
import { useOriginName } from './use-origin-name';

/** The title row has no room for larger text. The sheet has the name at the full text size. */
const MAX_FONT_SCALE = 1.3;

/** Names the origin, and opens the sheet that changes it. It shrinks to fit its row. */
export function OriginButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWindowNarrow = useIsWindowNarrow();
  const origin = useOrigin();
  const originName = useOriginName(origin);
  const isPhonePosition = origin !== null && !isChosenOrigin(origin);
  const title = originName ?? (isPhonePosition ? 'My location' : 'Choose town');

  return (
    <>
      <Touchable
        label={`Measure from: ${title}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <Card style={[styles.pill, isWindowNarrow && styles.narrowPill]}>
          {!isWindowNarrow && (
            <Icon icon={isPhonePosition ? LocateFixed : MapPin} size={16} color="accent" />
          )}
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Card>
      </Touchable>
      {isSheetOpen && <OriginSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 999,
  },
  narrowPill: { gap: 2, paddingRight: 6 },
});
