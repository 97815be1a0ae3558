import type { ReactElement } from 'react';
import { AppPressable } from './AppPressable';
import { FilterChipContent } from './FilterChipContent';

interface FilterChipProps {
  label: string;
  /** `checkbox` for a chip that switches on and off by itself. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  role = 'radio',
  isSelected,
  onPress,
}: FilterChipProps): ReactElement {
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <FilterChipContent label={label} isSelected={isSelected} />
    </AppPressable>
  );
}
