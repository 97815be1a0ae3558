import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow } from '../../../components';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import type { SeverityRating } from './findRating';
import { getRatingColors } from './getRatingColors';

interface SeverityRowProps {
  rating: SeverityRating | null;
  /** Shown while `rating` is null. */
  placeholder: string;
  trailing?: ReactNode;
}

/** The risk score in its band's colour, with the band's label and the two levels. */
export function SeverityRow({ rating, placeholder, trailing }: SeverityRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={rating?.label ?? placeholder}
      subtitle={
        rating ? t('reports.severity.levels', { ...rating }) : t('reports.severity.formula')
      }
      leading={<ScoreBadge rating={rating} />}
      trailing={trailing}
    />
  );
}

function ScoreBadge({ rating }: Pick<SeverityRowProps, 'rating'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { foreground, background } = rating ? getRatingColors(theme, rating) : theme.tones.info;
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {rating === null ? (
        <Icon name="grid" color={foreground} />
      ) : (
        <AppText
          aria-label={t('reports.severity.riskScore', { score: rating.score })}
          variant="heading"
          style={{ color: foreground }}
        >
          {rating.score}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.iconDisc,
    minHeight: sizes.iconDisc,
    padding: spacing.xs,
    borderRadius: radii.input,
  },
});
