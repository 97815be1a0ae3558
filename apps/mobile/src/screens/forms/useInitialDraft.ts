import { useMemo } from 'react';
import { useAppStore } from '../../hooks';
import { selectDraftOfKind, type Draft, type DraftOfKind } from '../../store';

/**
 * Reads a draft without subscribing: a form owns its values while it is open, and it stays on screen
 * during the transition that follows the draft's deletion.
 */
export function useInitialDraft<Kind extends Draft['kind']>(
  draftId: string,
  kind: Kind,
): DraftOfKind<Kind> | undefined {
  const store = useAppStore();
  return useMemo(() => selectDraftOfKind(store.getState(), draftId, kind), [store, draftId, kind]);
}
