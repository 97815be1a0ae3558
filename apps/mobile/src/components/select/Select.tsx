import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { AppPressable } from '../AppPressable';
import { BottomSheet } from '../BottomSheet';
import { DialogPicker } from './DialogPicker';
import { SearchableOptions } from './SearchableOptions';
import type { SelectProps } from './selectProps';
import { WheelPicker } from './WheelPicker';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 20;

/** Makes `children` open the platform's picker, or a searchable list if there are many options. */
export function Select<Value extends string>({
  children,
  ...props
}: PropsWithChildren<SelectProps<Value>>): ReactElement {
  const { label, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  if (!isSearchable && Platform.OS !== 'ios') {
    return <DialogPicker {...props}>{children}</DialogPicker>;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <AppPressable
        role="combobox"
        aria-label={label}
        accessibilityValue={{ text: options.find((option) => option.value === value)?.label }}
        aria-expanded={isOpen}
        onPress={openSheet}
      >
        {children}
      </AppPressable>
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {isSearchable ? (
          <SearchableOptions {...props} onChange={selectValue} />
        ) : (
          <WheelPicker {...props} onChange={selectValue} />
        )}
      </BottomSheet>
    </>
  );
}
