import type { ReactNode } from 'react';

import { TYPE_LABELS } from './type-labels';
import type { TypeFilter } from '../../domain/site';
import { Chip } from '../ui/chip';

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
  return types.map((type) => {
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
