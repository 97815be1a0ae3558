import type { SeverityMatrix } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsShortWindow } from '../../../hooks';
import type { SeverityLevels } from '../../../store';
import { findRating } from './findRating';
import { MatrixGrid } from './MatrixGrid';
import { SeverityCell } from './SeverityCell';

interface SeverityGridProps {
  matrix: SeverityMatrix;
  value: SeverityLevels | null;
  onChange: (levels: SeverityLevels) => void;
}

export function SeverityGrid({ matrix, value, onChange }: SeverityGridProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  function renderCell(likelihood: number, consequence: number): ReactElement | null {
    const rating = findRating(matrix, { likelihood, consequence });
    if (!rating) return null;
    return (
      <SeverityCell
        key={consequence}
        rating={rating}
        isSelected={value?.likelihood === likelihood && value.consequence === consequence}
        onPress={() => onChange({ likelihood, consequence })}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('reports.severity.title')}>
      <MatrixGrid matrix={matrix} renderCell={renderCell} isCompact={isShortWindow} />
    </View>
  );
}
