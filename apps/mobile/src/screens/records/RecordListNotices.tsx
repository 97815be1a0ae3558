import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectivityBanner, Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectCanSync, selectHasRefreshFailed, type RootState } from '../../store';
import { selectLoadState } from './loadState';

function selectIsListStale(state: RootState): boolean {
  return (
    selectLoadState(state) === 'loaded' && selectCanSync(state) && selectHasRefreshFailed(state)
  );
}

export function RecordListNotices({ onOpenQueue }: { onOpenQueue: () => void }): ReactElement {
  const { t } = useTranslation();
  const isStale = useAppSelector(selectIsListStale);
  return (
    <>
      <ConnectivityBanner onPress={onOpenQueue} />
      {isStale && <Notice tone="warning" icon="warning" message={t('records.refreshFailed')} />}
    </>
  );
}
