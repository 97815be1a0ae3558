import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';
import { Platform } from 'react-native';

type PickerItem = ReactElement<{ label: string; value: string }>;

/** Picks an option in a `SelectField` or `FilterSelect` that has no search box. */
export function selectOption(selectLabel: string, optionLabel: string) {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) fireEvent.press(screen.getByRole('combobox', { name: selectLabel }));

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === selectLabel);
  const items = Children.toArray(picker?.props.children) as PickerItem[];
  const item = items.find(({ props }) => props.label === optionLabel);
  if (!picker || !item) throw new Error(`select "${selectLabel}" has no option "${optionLabel}"`);
  fireEvent(picker, 'valueChange', item.props.value, items.indexOf(item));

  if (hasSheet) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
