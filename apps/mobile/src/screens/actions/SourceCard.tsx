import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconDisc } from '../../components';
import { iconSizes, spacing } from '../../theme';
import { useSourceSummary } from './useSourceSummary';

interface SourceCardProps {
  sourceType: CorrectiveAction['source_type'];
  sourceId: string;
  /** Makes the card a link for users who may open the source. */
  isLink?: boolean;
}

export function SourceCard({ sourceType, sourceId, isLink }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { appearance, title, openSource } = useSourceSummary(sourceType, sourceId);
  const onPress = isLink ? openSource : undefined;
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <IconDisc {...appearance} />
      <View style={styles.text}>
        <AppText variant="caption" tone="neutral">
          {t('actions.source.label')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={iconSizes.sm} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
