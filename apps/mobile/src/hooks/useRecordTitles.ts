import { useTranslation } from 'react-i18next';
import { useTerms } from '../i18n';
import { selectRecordsById, type ReportDraft } from '../store';
import { useAppSelector } from './storeHooks';

interface RecordTitles {
  getRecordTitle: (recordId: string) => string;
  getDraftTitle: (draft: ReportDraft) => string;
}

export function useRecordTitles(): RecordTitles {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const recordsById = useAppSelector(selectRecordsById);
  return {
    getRecordTitle(recordId) {
      const tableRecord = recordsById.get(recordId);
      if (tableRecord?.table === 'inspections') return getTerm('inspection');
      return tableRecord?.record.title ?? t('common.untitled');
    },
    getDraftTitle: (draft) => draft.values.title.trim() || t('common.untitled'),
  };
}
