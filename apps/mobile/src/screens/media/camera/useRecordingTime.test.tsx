import { act, renderHook } from '@testing-library/react-native';
import { useRecordingTime } from './useRecordingTime';

jest.useFakeTimers();

it.each([
  [18_000, 18_000],
  [63_000, 60_000],
])('reports %i ms of recording as %i ms', (elapsedMs, expectedMs) => {
  const { result } = renderHook(() => useRecordingTime(true));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedMs);
});

it('resets to 0 when the recording stops', () => {
  const { result, rerender } = renderHook(useRecordingTime, { initialProps: true });
  act(() => jest.advanceTimersByTime(5000));

  rerender(false);

  expect(result.current).toBe(0);
});
