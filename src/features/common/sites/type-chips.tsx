import { useState, type ReactNode } from 'react';

import type { TypeFilter } from '@/domain/sites/site';
import { Chip } from '@/features/common/ui/controls/chip';

import { TYPE_LABELS } from './type-labels';

interface TypeChipsProps<Type> {
  types: readonly Type[];
  selectedTypes: readonly Type[];
  onChange: (selectedTypes: Type[]) => void;
}

/** One checkbox chip for each of `types`, for a `ChipRow`. */
export function TypeChips<Type extends TypeFilter>({
  types,
  selectedTypes,
  onChange,
}: TypeChipsProps<Type>): ReactNode {
  // The types selected at launch come first, so that no filter in effect is scrolled out of view.
  const [orderedTypes] = useState(() => [
    ...new Set([...types.filter((type) => selectedTypes.includes(type)), ...types]),
  ]);
  return orderedTypes.map((type) => {
    const isSelected = selectedTypes.includes(type);
    const otherTypes = selectedTypes.filter((selectedType) => selectedType !== type);
    return (
      <Chip
        key={type}
        label={TYPE_LABELS[type]}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherTypes : [...otherTypes, type])}
      />
    );
  });
}
