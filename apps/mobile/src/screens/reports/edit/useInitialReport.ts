import type { Report } from '@toeboard/shared';
import { useMemo } from 'react';
import { useAppStore } from '../../../hooks';
import { selectReport } from '../../../store';

/** The report as it was when the form opened, which is the version that the user's change is based on. */
export function useInitialReport(reportId: string): Report | undefined {
  const store = useAppStore();
  return useMemo(() => selectReport(store.getState(), reportId), [store, reportId]);
}
