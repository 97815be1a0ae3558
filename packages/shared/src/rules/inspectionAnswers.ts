import { createValidationError, type ApiError, type FieldErrors } from '../errors';
import type { TenantConfig } from '../schemas/config';
import type { AnswerResult, Inspection } from '../schemas/inspection';
import type { InspectionAnswerInput, InspectionCompletion } from '../schemas/transition';
import { isAnswered } from './answers';
import { findChecklist } from './templates';

export function isFailNoteMissing(answer: {
  result: AnswerResult | null;
  note?: string | null;
}): boolean {
  return answer.result === 'fail' && !isAnswered(answer.note ?? null);
}

/** An action names its source by answer id alone, so no two inspections can share one. */
export function createAnswerIdInUseError(): ApiError {
  return createValidationError({ answers: 'an answer id belongs to another inspection' });
}

function hasDuplicateIds(answers: InspectionAnswerInput[]): boolean {
  const ids = answers.flatMap(({ id, media = [] }) => [id, ...media.map((item) => item.id)]);
  return new Set(ids).size < ids.length;
}

function describeItemProblem([answer, duplicateAnswer]: InspectionAnswerInput[]): string | null {
  if (!answer) return 'is required';
  if (duplicateAnswer) return 'must be answered once';
  return isFailNoteMissing(answer) ? 'needs a note when result is fail' : null;
}

/** Returns an entry, keyed `answers.<item id>`, for each item that is not answered correctly. */
export function validateInspectionCompletion(
  inspection: Inspection,
  { checklist_version, answers }: InspectionCompletion,
  config: TenantConfig,
): FieldErrors {
  const checklist = findChecklist(config, inspection.checklist_id, checklist_version);
  if (!checklist) return { checklist_version: `checklist has no version ${checklist_version}` };

  const errors: FieldErrors = {};
  for (const item of checklist.items) {
    const problem = describeItemProblem(answers.filter((answer) => answer.item_id === item.id));
    if (problem) errors[`answers.${item.id}`] = problem;
  }
  const itemIds = new Set(checklist.items.map((item) => item.id));
  for (const { item_id } of answers) {
    if (!itemIds.has(item_id))
      errors[`answers.${item_id}`] = 'is not an item of this checklist version';
  }
  if (hasDuplicateIds(answers)) errors.answers = 'each answer id and media id must appear once';
  return errors;
}
