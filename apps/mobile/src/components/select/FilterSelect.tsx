import type { ReactElement } from 'react';
import { FilterChipContent } from '../FilterChipContent';
import { Select } from './Select';
import type { SelectProps } from './selectProps';

interface FilterSelectProps<Value extends string> extends Omit<SelectProps<Value>, 'onChange'> {
  /** The label of the option that clears the filter, such as "All types". */
  clearLabel: string;
  onChange: (value: Value | null) => void;
}

const CLEAR_VALUE = '';

/** A chip that shows `label` while `value` is null, and otherwise the selected option. */
export function FilterSelect<Value extends string>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Select<Value | typeof CLEAR_VALUE>
      label={label}
      options={[{ value: CLEAR_VALUE, label: clearLabel }, ...options]}
      value={value ?? CLEAR_VALUE}
      onChange={(pickedValue) => onChange(pickedValue === CLEAR_VALUE ? null : pickedValue)}
    >
      <FilterChipContent
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        hasChevron
      />
    </Select>
  );
}
