import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { clampDate } from './clampDate';
import type { DateTimePickerProps } from './DateTimePickerProps';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const [wheelValue, setWheelValue] = useState(value);
  const selection = clampDate(wheelValue, { minimumDate, maximumDate });

  return (
    <BottomSheet title={title} isVisible onClose={onCancel}>
      <NativeDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={selection}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setWheelValue(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
