import { Picker } from '@react-native-picker/picker';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SelectProps } from './selectProps';

/** Android's picker cannot be styled, so it lies unseen over `children` and takes their touches. */
export function DialogPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SelectProps<Value>>): ReactElement {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);

  function handleValueChange(pickedValue: string): void {
    const pickedOption = options.find((option) => option.value === pickedValue);
    if (pickedOption) onChange(pickedOption.value);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker<string>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedOption?.value ?? ''}
        onValueChange={handleValueChange}
        style={styles.picker}
      >
        {!selectedOption && <Picker.Item label={t('common.choose')} value="" enabled={false} />}
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  picker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
});
