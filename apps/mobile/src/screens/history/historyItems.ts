import { isAnswered, type FieldChange, type FieldValue, type StatusEvent } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import type { IconAppearance } from '../../components';
import { joinDetails } from '../../i18n/formatters';
import { buildTimeline, type Edit, type RecordHistory } from './timeline';

export interface EventDescription {
  title: string;
  /** Defaults to a green check mark. */
  appearance?: IconAppearance;
}

export interface FieldDescription {
  label: string;
  /** Defaults to `String`. It is not called for null or blank text. */
  formatValue?: (value: FieldValue) => string;
}

/** Returns undefined for a field that users do not see. It is not called for `media`. */
export type DescribeField = (field: string) => FieldDescription | undefined;

export interface HistorySource {
  record: RecordHistory;
  /** Returns undefined for a transition that this release does not know. */
  describeEvent: (event: StatusEvent) => EventDescription | undefined;
  describeField: DescribeField;
  /** Replaces the title "Edited", unless it returns undefined. */
  getEditTitle?: (changes: FieldChange[]) => string | undefined;
}

export interface ChangeDescription {
  /** Ends with a colon or a question mark. */
  prefix: string;
  label: string;
  /** Undefined when the field had no value. */
  oldText?: string;
  newText: string;
}

export interface HistoryItem extends Pick<StatusEvent, 'id' | 'actor_id' | 'at' | 'reason'> {
  title: string;
  appearance: IconAppearance;
  changes: ChangeDescription[];
}

const COMPLETED: IconAppearance = { icon: 'checkmark-circle', tone: 'success' };
const EDITED: IconAppearance = { icon: 'create-outline', tone: 'neutral' };

function createChange(label: string, newText: string, oldText?: string): ChangeDescription {
  return { prefix: /[?:]$/.test(label) ? label : `${label}:`, label, oldText, newText };
}

function describeMediaChanges(t: TFunction, changes: FieldChange[]): ChangeDescription[] {
  if (changes.length === 0) return [];
  const addedCount = changes.filter(({ new_value }) => new_value !== null).length;
  const removedCount = changes.length - addedCount;
  const newText = joinDetails([
    addedCount > 0 && t('history.addedCount', { count: addedCount }),
    removedCount > 0 && t('history.removedCount', { count: removedCount }),
  ]);
  return [createChange(t('media.fieldLabel'), newText)];
}

/** Who changed a record, when and why, oldest first. */
export function listHistoryItems(t: TFunction, source: HistorySource): HistoryItem[] {
  function describeValueChange({ field, old_value, new_value }: FieldChange): ChangeDescription[] {
    const description = field === 'media' ? undefined : source.describeField(field);
    if (!description) return [];
    const { label, formatValue = String } = description;
    const oldText = isAnswered(old_value) ? formatValue(old_value) : undefined;
    const newText = isAnswered(new_value) ? formatValue(new_value) : t('history.noValue');
    return [createChange(label, newText, oldText)];
  }

  function createEditItem({ changes, ...edit }: Edit): HistoryItem {
    const mediaChanges = changes.filter(({ field }) => field === 'media');
    return {
      ...edit,
      title: source.getEditTitle?.(changes) ?? t('history.edited'),
      appearance: EDITED,
      reason: null,
      changes: [...changes.flatMap(describeValueChange), ...describeMediaChanges(t, mediaChanges)],
    };
  }

  function createEventItem(event: StatusEvent): HistoryItem {
    const description = source.describeEvent(event);
    return {
      ...event,
      title: description?.title ?? t('history.unknownEvent'),
      appearance: description?.appearance ?? COMPLETED,
      changes: [],
    };
  }

  return buildTimeline(source.record).map((item) =>
    'changes' in item ? createEditItem(item) : createEventItem(item),
  );
}
