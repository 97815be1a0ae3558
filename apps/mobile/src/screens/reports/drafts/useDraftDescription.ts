import { useTranslation } from 'react-i18next';
import { useRecordTitles } from '../../../hooks';
import { joinDetails, listMediaCounts, useFormatters } from '../../../i18n';
import type { ReportDraft } from '../../../store';

interface DraftDescription {
  /** The draft's title, or "No title yet". */
  title: string;
  /** "Saved yesterday, 16:20". */
  savedAt: string;
  /** "2 photos · 1 video", or an empty string. */
  mediaSummary: string;
}

export function useDraftDescription(draft: ReportDraft): DraftDescription {
  const { media, updated_at } = draft;
  const { getDraftTitle } = useRecordTitles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return {
    title: getDraftTitle(draft),
    savedAt: t('reports.drafts.savedAt', { time: formatDateTime(updated_at, { isInline: true }) }),
    mediaSummary: joinDetails(listMediaCounts(t, media)),
  };
}
