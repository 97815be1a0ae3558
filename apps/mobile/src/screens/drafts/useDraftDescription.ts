import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useFocusedSelector, useRecordTitles } from '../../hooks';
import { joinDetails, listMediaCounts, useFormatters } from '../../i18n';
import {
  findDraftKind,
  selectDraftWithAnswers,
  selectRecord,
  type Draft,
  type RecordKind,
  type RootState,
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

function selectAnswers(state: RootState, draft: Draft): Draft[] {
  return selectDraftWithAnswers(state, draft.id).filter(({ id }) => id !== draft.id);
}

export function useDraftDescription(draft: Draft): DraftDescription {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getDraftTitle } = useRecordTitles();
  const kind = useAppSelector((state) =>
    findDraftKind(draft, selectRecord(state, draft.record_id)),
  );
  const answerCount = useAppSelector((state) => selectAnswers(state, draft).length);
  const media = useAppSelector(
    (state) => [draft, ...selectAnswers(state, draft)].flatMap((part) => part.media),
    shallowEqual,
  );
  const savedTimeMs = useFocusedSelector((state) =>
    Math.max(...[draft, ...selectAnswers(state, draft)].map((part) => Date.parse(part.updated_at))),
  );
  return {
    kind,
    title: getDraftTitle(draft),
    savedAt: t('drafts.savedAt', { time: formatDateTime(savedTimeMs, { isInline: true }) }),
    contentSummary: joinDetails([
      answerCount > 0 && t('drafts.answerCount', { count: answerCount }),
      ...listMediaCounts(t, media),
    ]),
  };
}
