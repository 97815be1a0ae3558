import type { ActionInput, ActionPatch, CorrectiveAction } from '../schemas/correctiveAction';
import type { Media, MediaReference } from '../schemas/media';
import type { Actor, ChangeContext } from './context';
import {
  appendStatusEvent,
  buildRecordBase,
  diffFields,
  diffMedia,
  type FieldDifference,
} from './history';
import { addMedia, replaceOwnMedia, type MediaOwner } from './media';
import { omitUndefined } from './patch';

// These functions validate nothing, so the phone can use them to show any queued change.

const SCALAR_FIELDS = [
  'source_type',
  'source_id',
  'site_id',
  'title',
  'description',
  'owner_id',
  'due_date',
] as const;

export function getActionMediaOwner(actionId: string, actor: Actor): MediaOwner {
  return { parent_type: 'action', parent_id: actionId, uploader_id: actor.id };
}

/** The action's media, followed by the new `references` as evidence of completion. */
export function addCompletionMedia(
  action: CorrectiveAction,
  references: MediaReference[],
  actor: Actor,
): Media[] {
  return addMedia(action.media, references, getActionMediaOwner(action.id, actor)).map((item) =>
    action.media.includes(item) ? item : { ...item, is_completion_evidence: true },
  );
}

export function buildRaisedAction(
  id: string,
  input: ActionInput,
  context: ChangeContext,
): CorrectiveAction {
  const { media = [], created_at, source_id = null, site_id = null, ...requiredFields } = input;
  const action: CorrectiveAction = {
    ...buildRecordBase(id, created_at, context),
    ...requiredFields,
    source_id,
    site_id,
    raised_by: context.actor.id,
    status: 'open',
    completion_note: null,
    completed_by: null,
    closed_at: null,
    media: addMedia([], media, getActionMediaOwner(id, context.actor)),
  };
  return appendStatusEvent(
    action,
    {
      record_type: 'corrective_actions',
      transition: 'raise',
      from_status: null,
      reason: null,
      at: action.created_at,
    },
    context,
  );
}

/** Overwrites the fields that `patch` names, except that a linked action keeps its source's site. */
export function applyActionPatch(
  action: CorrectiveAction,
  patch: ActionPatch,
  { actor }: ChangeContext,
): CorrectiveAction {
  const { media, created_at, site_id = action.site_id, ...scalarFields } = patch;
  return {
    ...action,
    ...omitUndefined(scalarFields),
    site_id: action.source_type === 'none' ? site_id : action.site_id,
    media: media
      ? replaceOwnMedia(action.media, media, getActionMediaOwner(action.id, actor))
      : action.media,
  };
}

export function diffActions(before: CorrectiveAction, after: CorrectiveAction): FieldDifference[] {
  return [...diffFields(SCALAR_FIELDS, before, after), ...diffMedia(before.media, after.media)];
}
