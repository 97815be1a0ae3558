import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks';
import { selectRunProgress, type RunProgress } from '../../store';

function isSameProgress(
  { resultCounts: firstCounts, ...first }: RunProgress,
  { resultCounts: secondCounts, ...second }: RunProgress,
): boolean {
  return shallowEqual(first, second) && shallowEqual(firstCounts, secondCounts);
}

/** Re-renders when a count changes, and not for each keystroke of a note. */
export function useRunProgress(runId: string): RunProgress {
  return useAppSelector((state) => selectRunProgress(state, runId), isSameProgress);
}
