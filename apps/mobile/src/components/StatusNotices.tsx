import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/storeHooks';
import { useRuntime } from '../providers/RuntimeContext';
import {
  selectHasUnsavedWork,
  selectIsCacheIncomplete,
  selectIsStorageNearlyFull,
  selectSessionEndReason,
  selectUnreadableWorkCount,
} from '../store';
import { Notice } from './Notice';
import { SessionEndedNotice } from './SessionEndedNotice';

/** One notice for each current problem with the session or with the phone's storage. */
export function StatusNotices(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const hasUnsavedWork = useAppSelector(selectHasUnsavedWork);
  const unreadableWorkCount = useAppSelector(selectUnreadableWorkCount);
  const isCacheIncomplete = useAppSelector(selectIsCacheIncomplete);
  const isStorageNearlyFull = useAppSelector(selectIsStorageNearlyFull);

  return (
    <>
      {sessionEndReason && (
        <SessionEndedNotice
          reason={sessionEndReason}
          onSignIn={() => void runtime.leaveEndedSession()}
        />
      )}
      {hasUnsavedWork && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t('common.storage.unsavedTitle')}
          message={t('common.storage.unsavedMessage')}
        />
      )}
      {unreadableWorkCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t('common.storage.unreadableTitle', { count: unreadableWorkCount })}
          message={t('common.storage.unreadableMessage')}
        />
      )}
      {isCacheIncomplete && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('common.storage.cacheTitle')}
          message={t('common.storage.cacheMessage')}
        />
      )}
      {isStorageNearlyFull && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('common.storage.nearlyFullTitle')}
          message={t('common.storage.nearlyFullMessage')}
        />
      )}
    </>
  );
}
