import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { useLocale, usePreferences } from '../../hooks';
import { clampDate } from './clampDate';
import type { DateTimePickerProps } from './DateTimePickerProps';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const isSystemLanguage = usePreferences().language === 'system';
  const [wheelValue, setWheelValue] = useState(value);
  const selection = clampDate(wheelValue, { minimumDate, maximumDate });

  return (
    <BottomSheet title={title} isVisible onClose={onCancel}>
      <NativeDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        // An explicit locale loses the phone's 24-hour setting, so it is set only when needed.
        locale={isSystemLanguage ? undefined : languageTag}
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
