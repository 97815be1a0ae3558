import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatReference } from '@toeboard/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState, Screen, ScreenHeader } from '../../components';
import { useAppDispatch, useAppSelector, useRetryAdvice } from '../../hooks';
import {
  loadRecordWithLinks,
  pinRecord,
  selectAreLinksCached,
  selectHasLocalContent,
} from '../../store';

interface RecordLoaderProps {
  recordId: string;
  children: ReactElement;
}

/** Wraps a detail screen. It loads a record that is too old to be cached, and keeps it while open. */
export function RecordLoader({ recordId, children }: RecordLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const advice = useRetryAdvice();
  const areLinksCached = useAppSelector((state) => selectAreLinksCached(state, recordId));
  const hasLocalContent = useAppSelector((state) => selectHasLocalContent(state, recordId));
  const [isReady, setIsReady] = useState(hasLocalContent);

  useEffect(() => dispatch(pinRecord(recordId)), [dispatch, recordId]);
  const { isSuccess, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['recordWithLinks', recordId],
    enabled: !areLinksCached || !isReady,
    queryFn: ({ signal }) => dispatch(loadRecordWithLinks(recordId, signal)).then(() => null),
  });

  // The screen itself explains a record that is absent, and once shown it is never replaced.
  if (!isReady && (isSuccess || isPaused)) setIsReady(true);
  if (isReady) return children;

  const title = t('records.fallbackTitle', { reference: formatReference(recordId) });
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {isFetching ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('records.older.openFailed')}
          message={advice}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      )}
    </Screen>
  );
}
