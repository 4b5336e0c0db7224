import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_RADII_KM, type Preferences } from '@/domain/ports/preferences';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { Chip } from '@/features/common/ui/controls/chip';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Icon } from '@/features/common/ui/icon';
import { RowCard } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';

function formatRadius(radiusKm: number | null): string {
  return radiusKm === null ? 'All distances' : `${radiusKm} km`;
}

export function RadiusPicker(): ReactNode {
  const [selectedRadiusKm, setRadiusKm] = usePreference('listRadiusKm');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRadius(radiusKm: Preferences['listRadiusKm']): void {
    setRadiusKm(radiusKm);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={formatRadius(selectedRadiusKm)}
        aria-label={`Radius: ${formatRadius(selectedRadiusKm)}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Show sites within" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent role="radiogroup">
            <RowCard>
              {LIST_RADII_KM.map((radiusKm) => (
                <Touchable
                  key={formatRadius(radiusKm)}
                  role="radio"
                  aria-checked={radiusKm === selectedRadiusKm}
                  label={formatRadius(radiusKm)}
                  onPress={() => selectRadius(radiusKm)}
                  style={styles.option}
                >
                  <Text variant="label">{formatRadius(radiusKm)}</Text>
                  {radiusKm === selectedRadiusKm && <Icon icon={Check} color="accent" />}
                </Touchable>
              ))}
            </RowCard>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
});
