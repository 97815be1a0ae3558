import { LIMITS, type ReportEdit } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../store';
import { useDraftMedia } from '../../media/attachment/useDraftMedia';
import { useEditDisabledReason } from './useEditDisabledReason';

/** Also checks the media limit, because the report can gain items while the draft is stored. */
export function useDraftDisabledReason(draft: Draft, edit: ReportEdit): string | undefined {
  const { t } = useTranslation();
  const editDisabledReason = useEditDisabledReason(draft.record_id, edit);
  const { media, recordMediaCount } = useDraftMedia(draft.id);
  const excessCount = recordMediaCount + media.length - LIMITS.mediaPerParent;
  if (editDisabledReason !== undefined || excessCount <= 0) return editDisabledReason;
  return t('reports.disabled.excessMedia', { count: excessCount });
}
