import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { POWER_UNITS, splitPowerUnit, type PowerInput } from '@/domain/custom-site/power-input';
import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';

import { FieldRow } from './inputs/field-row';

export function PowerField({ index }: { index: number }): ReactNode {
  const { control, getValues, setValue } = useFormContext<SiteFormInput>();
  const name = `transmitters.${index}.power.text` as const;
  const { field: unitField } = useController({ control, name: `transmitters.${index}.power.unit` });

  /** Moves a unit in the text, as in "5 kW", to the unit control, so that the two agree. */
  function extractUnit(): void {
    const power = splitPowerUnit(getValues(name));
    if (power === null) return;
    setValue(name, power.text, { shouldDirty: true, shouldValidate: true });
    unitField.onChange(power.unit);
  }

  function selectUnit(unit: PowerInput['unit']): void {
    extractUnit();
    unitField.onChange(unit);
  }

  const accessory = (
    <SegmentedControl
      label="Unit"
      values={POWER_UNITS}
      selectedValue={unitField.value}
      formatValue={String}
      onSelect={selectUnit}
    />
  );
  return (
    <FieldRow
      fields={[
        {
          name,
          label: 'Power (optional)',
          inputMode: 'decimal',
          accessory,
          onPaste: extractUnit,
          onBlur: extractUnit,
        },
      ]}
    />
  );
}
