import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../theme';
import { useDueStatus } from '../useDueStatus';
import { useUserNames } from '../useUserNames';

/** At the default text size. Columns that do not fit side by side are stacked. */
const MIN_COLUMN_WIDTH = 110;

export function OwnerAndDueDate({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndDate } = useFormatters();
  const getUserName = useUserNames();
  const { overdueText } = useDueStatus(action);
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <View style={styles.columns}>
      <View accessible style={columnStyle}>
        <AppText variant="caption" tone="neutral">
          {t('actions.form.owner')}
        </AppText>
        <AppText variant="bodyStrong">{getUserName(action.owner_id)}</AppText>
      </View>
      <View accessible style={columnStyle}>
        <AppText variant="caption" tone="neutral">
          {t('actions.detail.due')}
        </AppText>
        <AppText variant="bodyStrong">{formatDayAndDate(action.due_date)}</AppText>
        {overdueText !== null && (
          <AppText variant="captionStrong" tone="danger">
            {overdueText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
