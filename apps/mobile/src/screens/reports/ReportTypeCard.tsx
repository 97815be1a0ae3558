import type { ReportType } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconDisc, RECORD_APPEARANCE } from '../../components';
import { useTerms } from '../../i18n';
import { iconSizes, spacing } from '../../theme';

interface ReportTypeCardProps {
  type: ReportType;
  onPress: () => void;
}

export function ReportTypeCard({ type, onPress }: ReportTypeCardProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc {...RECORD_APPEARANCE[type]} />
      <View style={styles.text}>
        <AppText variant="heading">{getTerm(type)}</AppText>
        <AppText variant="caption" tone="neutral">
          {t(`reports.typeDescriptions.${type}`)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={iconSizes.sm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 22 },
  text: { flex: 1 },
});
