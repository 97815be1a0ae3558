import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectSyncState } from '../../../store';
import { useSyncErrorText } from '../../sync/useSyncErrorText';

interface SyncFailureNoticeProps {
  recordId: string;
  onOpenQueue: () => void;
}

export function SyncFailureNotice({
  recordId,
  onOpenQueue,
}: SyncFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const hasFailed = useAppSelector((state) => selectSyncState(state, recordId) === 'failed');
  const errorText = useSyncErrorText(recordId);
  if (!hasFailed || errorText === null) return null;
  return (
    <Notice
      tone="danger"
      message={errorText}
      action={{ label: t('reportDetail.openQueue'), onPress: onOpenQueue }}
    />
  );
}
