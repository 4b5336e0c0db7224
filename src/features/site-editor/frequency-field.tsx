import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { readFrequency } from '@/domain/custom-site/frequency-input';
import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { findChannel, getBand, getFrequencyUnit } from '@/domain/sites/frequency-bands';
import type { TransmitterType } from '@/domain/sites/site';
import { formatFrequency, joinDetails } from '@/features/common/text/format';

import { FieldRow } from './inputs/field-row';
import { ALPHANUMERIC_KEYBOARD, type FormTextInputProps } from './inputs/form-text-input';

const CHANNEL_FIELDS = {
  DTV: { label: 'RF channel or frequency', placeholder: 'e.g. 28 or 529.5', prefix: 'RF' },
  DAB: { label: 'Block or frequency', placeholder: 'e.g. 9A or 202.928', prefix: 'Block' },
};

/** "RF 28 · 529.5 MHz", whichever of the two `text` holds. */
function describeChannelInput(text: string, type: 'DTV' | 'DAB'): string | undefined {
  const { value: frequencyValue } = readFrequency(text, type);
  if (frequencyValue === undefined) return undefined;
  const channel = findChannel(type, frequencyValue);
  return joinDetails(
    channel && `${CHANNEL_FIELDS[type].prefix} ${channel}`,
    formatFrequency({ frequencyValue, frequencyUnit: getFrequencyUnit(type) }),
  );
}

function createInputProps(text: string, type: TransmitterType): Omit<FormTextInputProps, 'name'> {
  if (type === 'DTV' || type === 'DAB') {
    const { label, placeholder } = CHANNEL_FIELDS[type];
    const interpretation = describeChannelInput(text, type);
    return { label, placeholder, interpretation, ...ALPHANUMERIC_KEYBOARD };
  }
  const unit = getFrequencyUnit(type);
  const { minimum, maximum } = getBand(type, unit);
  return {
    label: 'Frequency',
    placeholder: `${minimum} to ${maximum}`,
    unit,
    inputMode: 'decimal',
  };
}

export function FrequencyField({ index }: { index: number }): ReactNode {
  const { control } = useFormContext<SiteFormInput>();
  const name = `transmitters.${index}.frequency` as const;
  const [text, type] = useWatch({ control, name: [name, `transmitters.${index}.type`] });
  return <FieldRow fields={[{ name, ...createInputProps(text, type) }]} />;
}
