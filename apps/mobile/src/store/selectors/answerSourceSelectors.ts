import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectDraftOfKind } from './draftSelectors';
import { selectChecklist, selectUnfinishedRun } from './inspectionRunSelectors';
import { selectInspections } from './inspectionSelectors';
import { selectRefusedRuns } from './refusedRunSelectors';

export interface AnswerSource {
  inspectionId: string;
  /** Set while the answer belongs to an unfinished run on this phone. */
  runId: string | null;
  checklistName: string;
  /** Starts at 1. */
  itemNumber: number;
  itemText: string;
}

const selectFinishedAnswersById = createSelector(
  [selectInspections, selectRefusedRuns],
  (inspections, refusedRuns) =>
    new Map(
      [...inspections, ...refusedRuns.map(({ result }) => result)].flatMap((inspection) =>
        inspection.answers.map(({ id, item_id }) => [id, { inspection, item_id }] as const),
      ),
    ),
);

function findAnswerSource(state: RootState, answerId: string): AnswerSource | undefined {
  const draft = selectDraftOfKind(state, answerId, 'inspection_answer');
  const run = draft && selectUnfinishedRun(state, draft.record_id);
  const finishedAnswer = run ? undefined : selectFinishedAnswersById(state).get(answerId);
  const parent = run ?? finishedAnswer?.inspection;
  const checklist = parent && selectChecklist(state, parent);
  const item = checklist?.items.find(({ id }) => id === (finishedAnswer ?? draft)?.item_id);
  if (!parent || !checklist || !item) return undefined;
  return {
    inspectionId: run?.record_id ?? parent.id,
    runId: run?.id ?? null,
    checklistName: checklist.name,
    itemNumber: checklist.items.indexOf(item) + 1,
    itemText: item.text,
  };
}

/** The inspection and item of an answer. Undefined while the answer has not reached this phone. */
export const selectAnswerSource = weakMapMemoize(findAnswerSource);
