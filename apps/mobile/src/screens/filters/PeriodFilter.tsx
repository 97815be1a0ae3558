import type { Period } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppPressable } from '../../components';
import { FilterChipContent } from '../../components/FilterChipContent';
import { ALL_TIME, isSamePeriod } from './periods';
import { PeriodSheet } from './PeriodSheet';
import { usePeriodLabel } from './usePeriodLabel';

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({ period, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const label = usePeriodLabel()(period);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectPeriod(selectedPeriod: Period): void {
    setIsOpen(false);
    onChange(selectedPeriod);
  }

  return (
    <>
      <AppPressable
        aria-label={`${t('filters.period.label')}: ${label}`}
        aria-expanded={isOpen}
        onPress={openSheet}
      >
        <FilterChipContent hasChevron label={label} isSelected={!isSamePeriod(period, ALL_TIME)} />
      </AppPressable>
      {isOpen && (
        <PeriodSheet
          initialPeriod={period}
          onSelect={selectPeriod}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
