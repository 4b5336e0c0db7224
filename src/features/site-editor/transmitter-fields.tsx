import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from './field-row';
import { FieldLabel } from './form-text-input';
import { getBand, getFrequencyUnit } from '../../domain/frequency-bands';
import { POLARISATIONS, TYPE_FILTERS } from '../../domain/site';
import type { SiteFormInput } from '../../domain/site-form';
import { POLARISATION_LABELS } from '../sites/site-labels';
import { TYPE_BADGE_LABELS } from '../sites/type-labels';
import { Chip } from '../ui/chip';
import { SegmentedControl } from '../ui/segmented-control';

const TYPES = TYPE_FILTERS.filter((type) => type !== 'TEMPORARY');
const POLARISATION_CHIP_LABELS = { ...POLARISATION_LABELS, M: 'Mixed' };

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
            label={POLARISATION_CHIP_LABELS[polarisation]}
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
  const unit = getFrequencyUnit(typeField.value);
  const { minimum, maximum } = getBand(typeField.value, unit);
  return (
    <>
      <SegmentedControl
        label="Type"
        values={TYPES}
        selectedValue={typeField.value}
        formatValue={(type) => TYPE_BADGE_LABELS[type]}
        onSelect={(type) => typeField.onChange(type)}
      />
      <FieldRow
        fields={[
          {
            name: `${path}.frequency`,
            label: 'Frequency',
            unit,
            placeholder: `${minimum} to ${maximum}`,
            inputMode: 'decimal',
          },
        ]}
      />
      <PolarisationField index={index} />
      <FieldRow
        fields={[
          { name: `${path}.callSign`, label: 'Call sign (optional)', autoCapitalize: 'characters' },
          { name: `${path}.power`, label: 'Power (optional)', unit: 'W', inputMode: 'decimal' },
        ]}
      />
      <FieldRow
        fields={[
          { name: `${path}.notes`, label: 'Notes (optional)', multiline: true, autoCorrect: true },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  chip: { flexGrow: 1 },
});
