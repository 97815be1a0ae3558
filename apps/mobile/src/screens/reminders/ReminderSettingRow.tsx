import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../components';
import { useAppDispatch, useAppSelector, useDevice } from '../../hooks';
import { requestReminderPermission, selectReminderPermission } from '../../store';

export function ReminderSettingRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSettings } = useDevice();
  const permission = useAppSelector(selectReminderPermission);
  const icon = permission === 'granted' ? 'notifications' : 'notifications-off';

  function changePermission(): void {
    if (permission === 'undetermined') void dispatch(requestReminderPermission());
    else openSettings();
  }

  return (
    <ListRow
      title={t('reminders.title')}
      subtitle={permission ? t(`reminders.status.${permission}`) : undefined}
      leading={<IconDisc icon={icon} tone="info" />}
      onPress={changePermission}
    />
  );
}
