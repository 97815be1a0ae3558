import type { CorrectiveAction, Media, StatusEvent } from '@toeboard/shared';

interface ActionMedia {
  generalMedia: Media[];
  completionMedia: Media[];
}

/** The event that marked the action done, unless it has been reopened since. */
export function findCurrentCompletion(action: CorrectiveAction): StatusEvent | undefined {
  const event = action.status_events.filter(({ transition }) => transition !== 'close').at(-1);
  return event?.transition === 'complete' ? event : undefined;
}

/**
 * A file records its uploader but not its step. The raiser's files therefore never count as evidence
 * of completion, even if the raiser did the work: one of them may show the original hazard.
 */
export function partitionActionMedia(action: CorrectiveAction): ActionMedia {
  const completerIds = action.status_events
    .filter(
      ({ transition, actor_id }) => transition === 'complete' && actor_id !== action.raised_by,
    )
    .map(({ actor_id }) => actor_id);
  return {
    generalMedia: action.media.filter(({ uploader_id }) => !completerIds.includes(uploader_id)),
    completionMedia: action.media.filter(({ uploader_id }) => completerIds.includes(uploader_id)),
  };
}
