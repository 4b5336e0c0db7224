import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { POLARISATIONS, TYPE_OPTIONS } from '@/domain/sites/site';
import { POLARISATION_LABELS } from '@/features/common/sites/site-labels';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { Chip } from '@/features/common/ui/controls/chip';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';

import { FrequencyField } from './frequency-field';
import { FieldRow } from './inputs/field-row';
import { FieldLabel } from './inputs/form-text-input';
import { PowerField } from './power-field';

/** At most one chip is selected. Pressing it again clears the field. */
function PolarisationField({ index }: { index: number }): ReactNode {
  const { control } = useFormContext<SiteFormInput>();
  const { field } = useController({ control, name: `transmitters.${index}.polarisation` });
  return (
    <View>
      <FieldLabel>Polarisation (optional)</FieldLabel>
      <View style={styles.chips}>
        {POLARISATIONS.map((polarisation) => (
          <Chip
            key={polarisation}
            label={POLARISATION_LABELS[polarisation]}
            isSelected={field.value === polarisation}
            onPress={() => field.onChange(field.value === polarisation ? null : polarisation)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

export function TransmitterFields({ index }: { index: number }): ReactNode {
  const { control } = useFormContext<SiteFormInput>();
  const path = `transmitters.${index}` as const;
  const { field: typeField } = useController({
    control,
    name: `${path}.type`,
    rules: { deps: `${path}.frequency` },
  });
  return (
    <>
      <SegmentedControl
        label="Type"
        values={TYPE_OPTIONS}
        selectedValue={typeField.value}
        formatValue={(type) => TYPE_LABELS[type]}
        onSelect={(type) => typeField.onChange(type)}
      />
      <FrequencyField index={index} />
      <PolarisationField index={index} />
      <FieldRow
        fields={[
          { name: `${path}.callSign`, label: 'Call sign (optional)', autoCapitalize: 'characters' },
        ]}
      />
      <PowerField index={index} />
      <FieldRow
        fields={[
          { name: `${path}.notes`, label: 'Notes (optional)', multiline: true, autoCorrect: true },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  chip: { flexGrow: 1 },
});
