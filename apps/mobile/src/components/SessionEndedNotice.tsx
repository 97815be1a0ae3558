import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EndedSession } from '../store';
import { Notice } from './Notice';

interface SessionEndedNoticeProps {
  reason: EndedSession['reason'];
  onSignIn?: () => void;
}

export function SessionEndedNotice({ reason, onSignIn }: SessionEndedNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone={reason === 'session_expired' ? 'warning' : 'danger'}
      icon="lock-closed"
      title={t(`common.sessionEnded.${reason}.title`)}
      message={t(`common.sessionEnded.${reason}.message`)}
      action={onSignIn && { label: t('common.sessionEnded.signInAgain'), onPress: onSignIn }}
    />
  );
}
