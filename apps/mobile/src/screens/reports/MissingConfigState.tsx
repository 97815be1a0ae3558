import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { requestSync, selectIsRefreshing } from '../../store';

export function MissingConfigState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(selectIsRefreshing);

  if (isRefreshing) return <LoadingState message={t('reports.noConfiguration.loading')} />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.noConfiguration')}
      message={message}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(requestSync()) }}
    />
  );
}
