import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectivityBanner, Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectAreRecordsStale } from './loadState';

export function RecordListNotices({ onOpenQueue }: { onOpenQueue: () => void }): ReactElement {
  const { t } = useTranslation();
  const isStale = useAppSelector(selectAreRecordsStale);
  return (
    <>
      <ConnectivityBanner onPress={onOpenQueue} />
      {isStale && <Notice tone="warning" icon="warning" message={t('records.refreshFailed')} />}
    </>
  );
}
