import type { SeverityMatrix } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Button, ButtonRow } from '../../../components';
import { useDevice, useIsShortWindow } from '../../../hooks';
import type { SeverityLevels } from '../../../store';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { findRating } from './findRating';
import { SeverityGrid } from './SeverityGrid';
import { SeverityRow } from './SeverityRow';

interface SeveritySheetProps {
  matrix: SeverityMatrix;
  initialLevels: SeverityLevels | null;
  failureMessage?: string | null;
  onSave: (levels: SeverityLevels) => void;
  /** Adds a button that removes the severity. */
  onRemove?: () => void;
  onClose: () => void;
}

/** The severity picker. Render it only while it is open. */
export function SeveritySheet({
  matrix,
  initialLevels,
  failureMessage,
  onSave,
  onRemove,
  onClose,
}: SeveritySheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [levels, setLevels] = useState(initialLevels);
  const rating = findRating(matrix, levels);
  // In a short window, the row under the grid can be out of view.
  const title =
    useIsShortWindow() && rating
      ? t('reports.severity.selected', { ...rating })
      : t('reports.severity.set');

  function selectLevels(newLevels: SeverityLevels): void {
    haptics.playFeedback('selection');
    setLevels(newLevels);
  }

  const footer = (
    <ButtonRow>
      {onRemove && (
        <Button variant="danger" label={t('reports.severity.remove')} onPress={onRemove} />
      )}
      <Button
        label={t('reports.severity.save')}
        isDisabled={!rating}
        onPress={() => levels && onSave(levels)}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      footer={footer}
      failureMessage={failureMessage}
      onClose={onClose}
    >
      <SeverityGrid matrix={matrix} value={levels} onChange={selectLevels} />
      <View accessible aria-live="polite" style={styles.selection}>
        <SeverityRow rating={rating} placeholder={t('reports.severity.noSelection')} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  selection: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tones.neutral.background,
  },
}));
