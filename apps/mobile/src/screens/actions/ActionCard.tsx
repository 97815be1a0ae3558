import { useNavigation } from '@react-navigation/native';
import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useTerms } from '../../i18n';
import { selectUser, selectUsersById } from '../../store';
import { RecordCard } from '../records/RecordCard';
import { SyncStateLabel } from '../sync/SyncStateLabel';
import { ActionStatusChip } from './ActionStatusChip';
import { useDueStatus } from './useDueStatus';

export function ActionCard({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const navigation = useNavigation();
  const { dueText, overdueText } = useDueStatus(action);
  const isOwner = useAppSelector(selectUser).id === action.owner_id;
  const owner = useAppSelector(selectUsersById).get(action.owner_id);
  return (
    <RecordCard
      kind="action"
      title={action.title}
      details={joinDetails([getTerm('action'), !isOwner && owner?.name, dueText])}
      chips={
        <>
          <ActionStatusChip status={action.status} />
          {overdueText !== null && <StatusChip label={t('actions.overdue')} tone="danger" />}
        </>
      }
      trailing={<SyncStateLabel recordId={action.id} />}
      onPress={() => navigation.navigate('ActionDetail', { actionId: action.id })}
    />
  );
}
