import dayjs from 'dayjs';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../../apps/mobile/src/components';
import { clampDate } from '../../../apps/mobile/src/device/dateTimePicker/clampDate';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/dateTimePicker/DateTimePickerProps';
import { fontFamilies, radii, spacing, useTheme, type Theme } from '../../../apps/mobile/src/theme';

const INPUTS_BY_MODE = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function HtmlDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, format } = INPUTS_BY_MODE[mode];

  function confirmSelection(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    onConfirm(clampDate(dayjs(input.value).toDate(), { minimumDate, maximumDate }));
  }

  return (
    <BottomSheet title={title} isVisible onClose={onCancel}>
      <input
        ref={inputRef}
        aria-label={title}
        type={type}
        required
        defaultValue={dayjs(value).format(format)}
        min={minimumDate && dayjs(minimumDate).format(format)}
        max={maximumDate && dayjs(maximumDate).format(format)}
        style={getInputStyle(theme)}
      />
      <Button label={t('common.done')} onPress={confirmSelection} />
    </BottomSheet>
  );
}

function getInputStyle({ colors, isDark }: Theme): CSSProperties {
  return {
    padding: spacing.lg,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: radii.input,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${fontFamilies.regular}`,
  };
}
