import { createSelector } from '@reduxjs/toolkit';
import { hasDraftContent, type Draft, type DraftOfKind } from '../drafts';
import type { RootState } from '../rootReducer';
import { STABLE_LIST } from './lists';

export function selectDraft(state: RootState, draftId: string): Draft | undefined {
  return state.drafts.entities[draftId];
}

export function selectDraftOfKind<Kind extends Draft['kind']>(
  state: RootState,
  draftId: string,
  kind: Kind,
): DraftOfKind<Kind> | undefined {
  const draft = selectDraft(state, draftId);
  return draft?.kind === kind ? (draft as DraftOfKind<Kind>) : undefined;
}

/** The unfinished draft of `kind` for a record, to resume instead of starting another. */
export function selectRecordDraft<Kind extends Draft['kind']>(
  state: RootState,
  recordId: string,
  kind: Kind,
): DraftOfKind<Kind> | undefined {
  return Object.values(state.drafts.entities).find(
    (draft): draft is DraftOfKind<Kind> => draft.kind === kind && draft.record_id === recordId,
  );
}

/** A run and its answers are submitted and deleted together. Any other draft stands alone. */
export function selectDraftWithAnswers(state: RootState, draftId: string): Draft[] {
  const draft = selectDraft(state, draftId);
  if (draft?.kind !== 'inspection_run') return draft ? [draft] : [];
  return Object.values(state.drafts.entities).filter(
    ({ record_id }) => record_id === draft.record_id,
  );
}

/**
 * True once the draft has a queue item, even one still being written, or the record it creates is
 * cached. A draft that was changed after that record's creation holds work that was never sent.
 */
export function selectIsDraftSubmitted(state: RootState, draftId: string): boolean {
  if (Object.values(state.queue.entities).some((item) => item.draft_id === draftId)) return true;
  const record = state.records.entities[draftId]?.record;
  if (!record) return false;
  const draft = selectDraft(state, draftId);
  return !draft || Date.parse(draft.updated_at) <= Date.parse(record.created_at);
}

/** What users count as drafts, most recently changed first. An inspection run is one. */
export const selectDrafts = createSelector(
  [(state: RootState) => state.drafts.entities],
  (draftsById) =>
    Object.values(draftsById)
      .filter((draft) => draft.kind !== 'inspection_answer')
      .filter(hasDraftContent)
      .sort((first, second) => Date.parse(second.updated_at) - Date.parse(first.updated_at)),
  // Answering a checklist item changes no listed draft, so it must not re-render the lists.
  STABLE_LIST,
);

export const selectReportDrafts = createSelector([selectDrafts], (drafts) =>
  drafts.filter((draft) => draft.kind === 'new_report'),
);

export function selectDraftWithOpenGallery(state: RootState): Draft | undefined {
  return Object.values(state.drafts.entities).find((draft) => draft.is_gallery_open);
}
