import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_RADII_KM, type Preferences } from '../../domain/preferences';
import { usePreference } from '../preferences/preferences-provider';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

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
