import type { ReactNode } from 'react';

import { formatNegatedLatitude } from '@/domain/custom-site/coordinate-input';
import type { Coordinates } from '@/domain/geo/geodesy';
import { Button } from '@/features/common/ui/controls/button';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';

interface MinusSignSheetProps {
  coordinates: Coordinates;
  onCorrect: (latitudeText: string) => void;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before saving a positive latitude whose negation is in Australia. */
export function MinusSignSheet({
  coordinates,
  onCorrect,
  onConfirm,
  onClose,
}: MinusSignSheetProps): ReactNode {
  const southernLatitude = formatNegatedLatitude(coordinates);
  return (
    <Sheet title="Is this site in Australia?" onClose={onClose}>
      <ScrollContent>
        <Text color="textSecondary">
          Its latitude has no minus sign, which puts it north of the equator.
        </Text>
        <Button
          label={`Yes, save as ${southernLatitude}`}
          onPress={() => onCorrect(southernLatitude)}
        />
        <Button variant="secondary" label="No, save as typed" onPress={onConfirm} />
      </ScrollContent>
    </Sheet>
  );
}
