import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useRetryAdvice } from '../../../hooks';
import type { SearchStatus } from './useServerResults';

interface SearchNoticeProps {
  status: SearchStatus;
  onRetry: () => void;
}

/** Says why a search may be missing older records. */
export function SearchNotice({ status, onRetry }: SearchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const advice = useRetryAdvice();
  if (status === 'offline') {
    return (
      <Notice tone="info" icon="phone-portrait-outline" message={t('records.search.offline')} />
    );
  }
  if (status !== 'failed') return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t('records.search.failedTitle')}
      message={t('records.search.failedMessage', { advice })}
      action={{ label: t('records.search.retry'), onPress: onRetry }}
    />
  );
}
