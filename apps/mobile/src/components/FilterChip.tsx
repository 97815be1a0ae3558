import type { ReactElement } from 'react';
import { AppPressable } from './AppPressable';
import { FilterChipContent } from './FilterChipContent';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactElement {
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <FilterChipContent label={label} isSelected={isSelected} />
    </AppPressable>
  );
}
