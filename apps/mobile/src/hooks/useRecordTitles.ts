import { formatReference } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import {
  findDraftTitle,
  findRecordTitle,
  selectConfig,
  selectRecordsById,
  type Draft,
} from '../store';
import { useAppSelector } from './storeHooks';

interface RecordTitles {
  /** A record that is not cached is named by its reference. */
  getRecordTitle: (recordId: string) => string;
  getDraftTitle: (draft: Draft) => string;
}

export function useRecordTitles(): RecordTitles {
  const { t } = useTranslation();
  const recordsById = useAppSelector(selectRecordsById);
  const config = useAppSelector(selectConfig);
  return {
    getRecordTitle(recordId) {
      const tableRecord = recordsById.get(recordId);
      const title = tableRecord && findRecordTitle(tableRecord, config);
      return title ?? t('records.fallbackTitle', { reference: formatReference(recordId) });
    },
    getDraftTitle: (draft) =>
      findDraftTitle(draft, recordsById.get(draft.record_id), config) ?? t('common.untitled'),
  };
}
