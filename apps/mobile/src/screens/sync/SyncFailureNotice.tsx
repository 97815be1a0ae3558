import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectRecordQueueItems, selectSyncState } from '../../store';
import { isItemInConflict } from '../../sync/retryPolicy';
import { ConflictNotice } from './ConflictNotice';
import { useSyncErrorText } from './useSyncErrorText';

/** Explains a record's failed sync on its detail screen. Renders nothing otherwise. */
export function SyncFailureNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Tabs'>['navigation']>();
  const hasFailed = useAppSelector((state) => selectSyncState(state, recordId) === 'failed');
  const hasConflict = useAppSelector((state) =>
    selectRecordQueueItems(state, recordId).some(isItemInConflict),
  );
  const errorText = useSyncErrorText(recordId);

  if (hasConflict) return <ConflictNotice recordId={recordId} />;
  if (!hasFailed || errorText === null) return null;
  return (
    <Notice
      tone="danger"
      message={errorText}
      action={{
        label: t('forms.openQueue'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }),
      }}
    />
  );
}
