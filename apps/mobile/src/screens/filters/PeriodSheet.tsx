import { periodSchema, type Period } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChoiceButtons, DateField, Divider } from '../../components';
import { isSamePeriod, listPeriodPresets } from './periods';
import { usePeriodLabel } from './usePeriodLabel';
import { useTenantToday } from './useTenantToday';

interface PeriodSheetProps {
  initialPeriod: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ initialPeriod, onSelect, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const [period, setPeriod] = useState(initialPeriod);
  const isValid = periodSchema.safeParse(period).success;
  const options = listPeriodPresets(useTenantToday()).map((preset) => ({
    ...preset,
    value: String(preset.weekCount),
    label: getPeriodLabel(preset.period),
  }));

  function selectPreset(value: string): void {
    const preset = options.find((option) => option.value === value);
    if (preset) onSelect(preset.period);
  }

  function applyDates(): void {
    if (isValid) onSelect(period);
  }

  function renderDateField(name: keyof Period, error?: string): ReactElement {
    return (
      <DateField
        mode="date"
        label={t(`filters.period.${name}`)}
        value={period[name] ?? null}
        error={error}
        onChange={(date) => setPeriod({ ...period, [name]: date })}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('filters.period.label')}
      onClose={onClose}
      footer={<Button label={t('filters.period.apply')} onPress={applyDates} />}
    >
      <ChoiceButtons
        hasEqualWidths
        label={t('filters.period.presets')}
        options={options}
        value={options.find((option) => isSamePeriod(option.period, period))?.value ?? null}
        onChange={selectPreset}
      />
      <Divider />
      {renderDateField('start_date')}
      {renderDateField('end_date', isValid ? undefined : t('filters.period.reversed'))}
    </BottomSheet>
  );
}
