import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRecordTitles } from '../../hooks';
import { joinDetails, listMediaCounts, useFormatters } from '../../i18n';
import {
  findDraftKind,
  selectDraftWithAnswers,
  selectRecord,
  type Draft,
  type RecordKind,
} from '../../store';

interface DraftDescription {
  kind: RecordKind | undefined;
  /** The draft's title, or "No title yet". */
  title: string;
  /** "Saved yesterday, 16:20". */
  savedAt: string;
  /** "12 answers · 2 photos · 1 video", or an empty string. */
  contentSummary: string;
}

export function useDraftDescription(draft: Draft): DraftDescription {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getDraftTitle } = useRecordTitles();
  const kind = useAppSelector((state) =>
    findDraftKind(draft, selectRecord(state, draft.record_id)),
  );
  const answers = useAppSelector(
    (state) => selectDraftWithAnswers(state, draft.id).filter(({ id }) => id !== draft.id),
    shallowEqual,
  );
  const parts = [draft, ...answers];
  const media = parts.flatMap((part) => part.media);
  const savedTimeMs = Math.max(...parts.map((part) => Date.parse(part.updated_at)));
  return {
    kind,
    title: getDraftTitle(draft),
    savedAt: t('drafts.savedAt', { time: formatDateTime(savedTimeMs, { isInline: true }) }),
    contentSummary: joinDetails([
      answers.length > 0 && t('drafts.answerCount', { count: answers.length }),
      ...listMediaCounts(t, media),
    ]),
  };
}
