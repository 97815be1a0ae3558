import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconLabel } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useFormatters } from '../../i18n';
import { selectUsersById } from '../../store';
import { createThemedStyles, getOutlineColor, radii, spacing } from '../../theme';

/** The reason for a report's rejection. Renders nothing in any other status. */
export function RejectionNotice({ report }: { report: Report }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const usersById = useAppSelector(selectUsersById);
  const rejection = report.status_events.at(-1);
  if (report.status !== 'rejected' || report.reject_reason === null || !rejection) return null;

  const { actor_id, at } = rejection;
  return (
    <View accessible style={styles.notice}>
      <IconLabel icon="close-circle" tone="danger" label={t('reportDetail.rejected')} />
      <AppText selectable variant="bodyStrong">
        {report.reject_reason}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {joinDetails([actor_id && usersById.get(actor_id)?.name, formatDateTime(at)])}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  notice: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: getOutlineColor(tones.danger),
    borderRadius: radii.input,
    backgroundColor: tones.danger.background,
  },
}));
