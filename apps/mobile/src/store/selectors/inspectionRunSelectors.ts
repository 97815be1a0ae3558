import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  findChecklist,
  isAnswered,
  isFailNoteMissing,
  noteSchema,
  type AnswerResult,
  type Checklist,
  type Inspection,
} from '@toeboard/shared';
import type { InspectionAnswerDraft, InspectionRunDraft } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectMediaProcessingCount } from './draftMediaSelectors';
import { selectDraftOfKind, selectDrafts } from './draftSelectors';
import { STABLE_LIST } from './lists';
import { selectConfig } from './sessionSelectors';

export type ResultCounts = Record<AnswerResult, number>;

export interface RunProgress {
  itemCount: number;
  answeredCount: number;
  /** Notes that a failed item lacks, or that exceed the length limit. */
  invalidNoteCount: number;
  resultCounts: ResultCounts;
  isComplete: boolean;
}

type AnswersByItemId = ReadonlyMap<string, InspectionAnswerDraft>;

const NO_ANSWERS: AnswersByItemId = new Map();

const sortChecklistItems = weakMapMemoize((checklist: Checklist): Checklist => ({
  ...checklist,
  items: [...checklist.items].sort((first, second) => first.order - second.order),
}));

/** The checklist version of an inspection or a run, with its items in order. */
export function selectChecklist(
  state: RootState,
  { checklist_id, checklist_version }: Pick<Inspection, 'checklist_id' | 'checklist_version'>,
): Checklist | undefined {
  const config = selectConfig(state);
  const checklist = config && findChecklist(config, checklist_id, checklist_version);
  return checklist ? sortChecklistItems(checklist) : undefined;
}

export function selectRun(state: RootState, runId: string): InspectionRunDraft | undefined {
  return selectDraftOfKind(state, runId, 'inspection_run');
}

export function selectRunChecklist(state: RootState, runId: string): Checklist | undefined {
  const run = selectRun(state, runId);
  return run && selectChecklist(state, run);
}

/** The runs that have at least one answer. */
export const selectUnfinishedRuns = createSelector(
  [selectDrafts],
  (drafts) => drafts.filter((draft) => draft.kind === 'inspection_run'),
  STABLE_LIST,
);

export function selectUnfinishedRun(
  state: RootState,
  inspectionId: string,
): InspectionRunDraft | undefined {
  return selectUnfinishedRuns(state).find((run) => run.record_id === inspectionId);
}

const selectAnswersByInspectionId = createSelector(
  [(state: RootState) => state.drafts.entities],
  (draftsById) => {
    const answersByInspectionId = new Map<string, Map<string, InspectionAnswerDraft>>();
    for (const draft of Object.values(draftsById)) {
      if (draft.kind !== 'inspection_answer') continue;
      const answers = answersByInspectionId.get(draft.record_id) ?? new Map();
      answersByInspectionId.set(draft.record_id, answers.set(draft.item_id, draft));
    }
    return answersByInspectionId;
  },
);

export function selectRunAnswers(state: RootState, runId: string): AnswersByItemId {
  const run = selectRun(state, runId);
  return (run && selectAnswersByInspectionId(state).get(run.record_id)) ?? NO_ANSWERS;
}

export function selectAnswerNote(state: RootState, answerId: string): string {
  return selectDraftOfKind(state, answerId, 'inspection_answer')?.values.note ?? '';
}

export function countResults(answers: { result: AnswerResult }[]): ResultCounts {
  const resultCounts = { pass: 0, fail: 0, na: 0 };
  for (const { result } of answers) resultCounts[result] += 1;
  return resultCounts;
}

function isNoteInvalid(answer: InspectionAnswerDraft['values']): boolean {
  if (isFailNoteMissing(answer)) return true;
  return isAnswered(answer.note) && !noteSchema.safeParse(answer.note).success;
}

export const selectRunProgress = createSelector(
  [selectRunChecklist, selectRunAnswers],
  (checklist, answersByItemId): RunProgress => {
    const itemIds = checklist?.items.map(({ id }) => id) ?? [...answersByItemId.keys()];
    const answers = itemIds.flatMap((itemId) => answersByItemId.get(itemId)?.values ?? []);
    const invalidNoteCount = answers.filter(isNoteInvalid).length;
    return {
      itemCount: itemIds.length,
      answeredCount: answers.length,
      invalidNoteCount,
      resultCounts: countResults(answers),
      isComplete: answers.length === checklist?.items.length && invalidNoteCount === 0,
    };
  },
);

/** The indexes of the items that lack an answer or a required note, in ascending order. */
export const selectIncompleteItemIndexes = createSelector(
  [selectRunChecklist, selectRunAnswers],
  (checklist, answersByItemId) =>
    (checklist?.items ?? []).flatMap((item, index) => {
      const answer = answersByItemId.get(item.id);
      return !answer || isNoteInvalid(answer.values) ? [index] : [];
    }),
);

export function selectIsRunProcessingMedia(state: RootState, runId: string): boolean {
  const answers = [...selectRunAnswers(state, runId).values()];
  return answers.some(({ id }) => selectMediaProcessingCount(state, id) > 0);
}
