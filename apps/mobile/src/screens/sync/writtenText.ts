import type { InspectionAnswerInput } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import type { TransitionItem, UpsertItem, WriteItem } from '../../sync/queueItem';
import { findFieldLabel, type AnswerLabels } from './fieldLabels';

export interface WrittenText {
  label: string;
  text: string;
}

/** Pairs of a field path, as in an API error, and its value. */
type FieldEntry = [path: string, value: unknown];

function listNoteEntries(answers: InspectionAnswerInput[]): FieldEntry[] {
  return answers.map(({ item_id, note }) => [`answers.${item_id}`, note]);
}

function listTransitionEntries({ payload }: TransitionItem): FieldEntry[] {
  if ('answers' in payload) return listNoteEntries(payload.answers);
  if ('completion_note' in payload) return [['completion_note', payload.completion_note]];
  return 'reason' in payload ? [['reason', payload.reason]] : [];
}

function listUpsertEntries({ table, payload }: UpsertItem): FieldEntry[] {
  if (table === 'inspections') return [];
  const answers = table === 'reports' ? Object.entries(payload.answers ?? {}) : [];
  return [
    ['title', payload.title],
    ['description', payload.description],
    ...answers.map(([key, value]): FieldEntry => [`answers.${key}`, value]),
  ];
}

/** Everything that the user typed for `item`, each with the label of its field. */
export function listWrittenText(
  t: TFunction,
  item: WriteItem,
  answerLabels: AnswerLabels,
): WrittenText[] {
  const entries = item.op === 'upsert' ? listUpsertEntries(item) : listTransitionEntries(item);
  return entries.flatMap(([path, value]) => {
    const label = findFieldLabel(t, path, answerLabels);
    const text = typeof value === 'number' ? t('common.numericAnswer', { value }) : value;
    return label && text && typeof text === 'string' ? [{ label, text }] : [];
  });
}
