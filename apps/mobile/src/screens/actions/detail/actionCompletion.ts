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

export function partitionActionMedia({ media }: CorrectiveAction): ActionMedia {
  return {
    generalMedia: media.filter((item) => !item.is_completion_evidence),
    completionMedia: media.filter((item) => item.is_completion_evidence),
  };
}
