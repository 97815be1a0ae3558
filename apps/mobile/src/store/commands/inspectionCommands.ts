import { findLatestChecklist, type Checklist, type Inspection } from '@toeboard/shared';
import type { RootState } from '../rootReducer';
import { selectConfig } from '../selectors/sessionSelectors';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { enqueueTransition, enqueueUpdate, type SubmitOutcome } from './recordCommands';

export interface ScheduleFields {
  checklist_id: string;
  site_id: string;
  assignee_id: string;
  scheduled_for: string;
}

export function requireLatestChecklist(state: RootState, checklistId: string): Checklist {
  const config = selectConfig(state);
  const checklist = config && findLatestChecklist(config, checklistId);
  if (checklist) return checklist;
  throw new CommandError('config_missing', `no cached checklist with id ${checklistId}`);
}

/** Queues a new scheduled inspection, and returns its id. */
export function scheduleInspection(fields: ScheduleFields): AppThunk<Promise<string>> {
  return async (dispatch, getState, { generateId, getTimestamp }) => {
    const { version } = requireLatestChecklist(getState(), fields.checklist_id);
    const id = generateId();
    await dispatch(
      enqueueUpdate({
        table: 'inspections',
        id,
        fields: {
          ...fields,
          kind: 'scheduled',
          checklist_version: version,
          created_at: getTimestamp(),
        },
      }),
    );
    return id;
  };
}

export function cancelInspection(
  { id, status_version }: Inspection,
  reason: string,
): AppThunk<Promise<SubmitOutcome>> {
  return enqueueTransition(id, {
    table: 'inspections',
    transition: 'cancel',
    status_version,
    reason,
  });
}
