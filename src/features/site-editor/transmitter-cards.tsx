import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  createBlankTransmitterInput,
  isTransmitterInputBlank,
} from '@/domain/custom-site/custom-site';
import {
  MAX_TRANSMITTER_COUNT,
  TRANSMITTER_LIMIT_MESSAGE,
  type SiteFormInput,
} from '@/domain/custom-site/site-form';
import { Button } from '@/features/common/ui/controls/button';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { ConfirmSheet } from '@/features/common/ui/feedback/confirm-sheet';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { TOUCH_TARGET } from '@/features/common/ui/theme';

import { TransmitterFields } from './transmitter-fields';

/** One card for each transmitter. The last remaining one cannot be removed. */
export function TransmitterCards(): ReactNode {
  const { control, getValues } = useFormContext<SiteFormInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'transmitters' });
  const [indexToConfirm, setIndexToConfirm] = useState<number | null>(null);

  function addTransmitter(): void {
    append(createBlankTransmitterInput(getValues('transmitters').at(-1)?.type), {
      focusName: `transmitters.${fields.length}.frequency`,
    });
  }

  function requestRemoval(index: number): void {
    Keyboard.dismiss();
    if (isTransmitterInputBlank(getValues(`transmitters.${index}`))) remove(index);
    else setIndexToConfirm(index);
  }

  function confirmRemoval(index: number): void {
    setIndexToConfirm(null);
    remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} testID="transmitter-card" style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" variant="bodyStrong">
              {fields.length > 1 ? `Transmitter ${index + 1}` : 'Transmitter'}
            </Text>
            {fields.length > 1 && (
              <IconButton
                icon={Trash}
                size={20}
                color="textSecondary"
                label={`Remove transmitter ${index + 1}`}
                onPress={() => requestRemoval(index)}
              />
            )}
          </View>
          <TransmitterFields index={index} />
        </Card>
      ))}
      {fields.length < MAX_TRANSMITTER_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a transmitter"
          onPress={addTransmitter}
        />
      ) : (
        <Hint>{TRANSMITTER_LIMIT_MESSAGE}</Hint>
      )}
      {indexToConfirm !== null && (
        <ConfirmSheet
          title={`Remove transmitter ${indexToConfirm + 1}?`}
          message="Its frequency and other details go with it."
          confirmLabel="Remove"
          cancelLabel="Keep it"
          onConfirm={() => confirmRemoval(indexToConfirm)}
          onCancel={() => setIndexToConfirm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, paddingTop: 4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginRight: -12,
    marginBottom: -12,
  },
});
