import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { requestSync } from '../../store';
import { selectLoadState } from './loadState';

/** Shows the given empty state once records have loaded, and until then the reason they have not. */
export function EmptyRecordList(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectLoadState);

  switch (loadState) {
    case 'loaded':
      return <EmptyState {...props} />;
    case 'loading':
      return <LoadingState message={t('records.loading')} />;
    case 'offline':
    case 'sessionEnded':
      return (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t(`records.${loadState}.title`)}
          message={t(`records.${loadState}.message`)}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('records.loadFailed.title')}
          message={t('records.loadFailed.message')}
          action={{ label: t('common.tryAgain'), onPress: () => dispatch(requestSync()) }}
        />
      );
  }
}
