import { getLocalDate } from '@toeboard/shared';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n';
import { useDevice } from '../providers/DeviceContext';
import { AppPressable } from './AppPressable';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';
import { InputValue } from './InputValue';

interface DateFieldProps extends FormFieldProps {
  /** The value is `YYYY-MM-DD` in `date` mode, and an ISO 8601 timestamp in `datetime` mode. */
  mode: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string) => void;
  isPastAllowed?: boolean;
  isFutureAllowed?: boolean;
  /** Adds a button while the field has a value. */
  clearAction?: { label: string; onPress: () => void };
}

/**
 * A date opens at noon, because the picker keeps the time of day. Hermes stays in its old time zone
 * until a restart, so after travel a time near midnight would be read as another date.
 */
function getInitialSelection(mode: DateFieldProps['mode'], value: string | Date): Date {
  return (mode === 'date' ? dayjs(value).hour(12) : dayjs(value)).toDate();
}

export function DateField({
  mode,
  value,
  onChange,
  isPastAllowed = true,
  isFutureAllowed = true,
  clearAction,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { formatDate, formatDateTime } = useFormatters();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const text = value === null ? undefined : formatValue(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerOpenedAt(new Date());
  }

  function confirmSelection(selection: Date): void {
    setPickerOpenedAt(null);
    onChange(mode === 'date' ? getLocalDate(selection.getTime()) : selection.toISOString());
  }

  return (
    <FormField {...fieldProps}>
      <View style={styles.control}>
        <AppPressable
          aria-label={fieldProps.label}
          accessibilityValue={{ text }}
          onPress={openPicker}
        >
          <InputValue
            text={text}
            placeholder={t('common.choose')}
            leadingIcon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            isInvalid={fieldProps.error !== undefined}
          />
        </AppPressable>
        {clearAction && value !== null && (
          <IconButton icon="close" style={styles.clearButton} {...clearAction} />
        )}
        {pickerOpenedAt && (
          <DateTimePicker
            mode={mode}
            title={fieldProps.label}
            value={getInitialSelection(mode, value ?? pickerOpenedAt)}
            minimumDate={isPastAllowed ? undefined : dayjs(pickerOpenedAt).startOf('day').toDate()}
            maximumDate={isFutureAllowed ? undefined : pickerOpenedAt}
            onConfirm={confirmSelection}
            onCancel={() => setPickerOpenedAt(null)}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  clearButton: { position: 'absolute', end: 0 },
});
