import type { SeverityMatrix } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormField } from '../../../components';
import type { SeverityLevels } from '../../../store';
import type { ReportFormValues } from '../fields/reportFormValues';
import { findRating } from './findRating';
import { SeverityCard } from './SeverityCard';
import { SeveritySheet } from './SeveritySheet';

interface SeverityFieldProps {
  matrix: SeverityMatrix;
  isSheetOpen: boolean;
  setIsSheetOpen: (isOpen: boolean) => void;
}

export function SeverityField({
  matrix,
  isSheetOpen,
  setIsSheetOpen,
}: SeverityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ReportFormValues, 'severity'>({
    name: 'severity',
    rules: {
      validate: (levels) =>
        !levels || findRating(matrix, levels) !== null || t('reports.severity.outdated'),
    },
  });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function saveLevels(levels: SeverityLevels | null): void {
    field.onChange(levels);
    setIsSheetOpen(false);
  }

  return (
    <FormField
      label={t('reports.severity.title')}
      hint={t('forms.optional')}
      error={fieldState.error?.message}
    >
      <SeverityCard rating={findRating(matrix, field.value)} onPress={openSheet} />
      {isSheetOpen && (
        <SeveritySheet
          matrix={matrix}
          initialLevels={field.value}
          onSave={saveLevels}
          onRemove={field.value ? () => saveLevels(null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}
