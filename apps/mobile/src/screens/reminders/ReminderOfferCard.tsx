import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Card, IconDisc, ListRow } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import {
  dismissReminderOffer,
  requestReminderPermission,
  selectShouldOfferReminders,
} from '../../store';
import { spacing } from '../../theme';

/** Explains reminders before the system's prompt, which iOS shows only once. */
export function ReminderOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shouldOfferReminders = useAppSelector(selectShouldOfferReminders);
  if (!shouldOfferReminders) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('reminders.offer.title')}
        subtitle={t('reminders.offer.message')}
        leading={<IconDisc icon="notifications" tone="info" />}
      />
      <ButtonRow>
        <Button
          variant="text"
          label={t('reminders.offer.decline')}
          onPress={() => dispatch(dismissReminderOffer())}
        />
        <Button
          variant="tinted"
          isCompact
          label={t('reminders.offer.accept')}
          onPress={() => void dispatch(requestReminderPermission())}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
