import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, fontFamilies } from '../../theme';
import { Button } from '../Button';
import type { SelectProps } from './selectProps';

/** The iOS wheel. It reports each row that it stops on, so the value changes only on Done. */
export function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [pendingValue, setPendingValue] = useState(value);
  const pendingOption = options.find((option) => option.value === pendingValue) ?? options[0];

  return (
    <>
      <Picker<Value>
        accessibilityLabel={label}
        selectedValue={pendingOption?.value}
        onValueChange={(pickedValue) => setPendingValue(pickedValue)}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      {pendingOption && (
        <Button label={t('common.done')} onPress={() => onChange(pendingOption.value)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { fontFamily: fontFamilies.regular, color: colors.text },
}));
