import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../system/logError';
import { clampDate } from './clampDate';
import type { DateTimePickerProps } from './DateTimePickerProps';

type DialogOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

/** Resolves to null when the dialog is dismissed or cannot open. */
function showDialog(options: DialogOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: (error) => {
        logError(error);
        resolve(null);
      },
    });
  });
}

/** Android has no combined dialog, so `datetime` shows the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const range = { minimumDate, maximumDate };

  const showDialogs = useEffectEvent(async () => {
    const date = await showDialog({ mode: 'date', value: clampDate(value, range), ...range });
    return date && mode === 'datetime' ? showDialog({ mode: 'time', value: date }) : date;
  });

  const reportSelection = useEffectEvent((selection: Date | null) => {
    // The time dialog does not enforce the range.
    if (selection) onConfirm(clampDate(selection, range));
    else onCancel();
  });

  useEffect(() => {
    let isOpen = true;
    void showDialogs().then((selection) => {
      if (!isOpen) return;
      isOpen = false;
      reportSelection(selection);
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      DateTimePickerAndroid.dismiss('date').catch(logError);
      DateTimePickerAndroid.dismiss('time').catch(logError);
    };
  }, []);

  return null;
}
