import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon } from '../../../components';
import { iconSizes, spacing } from '../../../theme';
import type { SeverityRating } from './findRating';
import { SeverityRow } from './SeverityRow';

interface SeverityCardProps {
  rating: SeverityRating | null;
  /** Opens the picker. Without it, the card is read-only, and absent while there is no rating. */
  onPress?: () => void;
}

export function SeverityCard({ rating, onPress }: SeverityCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (!rating && !onPress) return null;
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <SeverityRow
        rating={rating}
        placeholder={t('reports.severity.set')}
        trailing={onPress && <Icon name="chevron-forward" size={iconSizes.sm} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
