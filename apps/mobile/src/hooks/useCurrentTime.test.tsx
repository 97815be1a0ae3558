import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCurrentTime } from './useCurrentTime';

const START_TIME_MS = Date.parse('2027-01-08T09:00:00Z');

describe('useCurrentTime', () => {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
  afterEach(() => jest.useRealTimers());

  it('advances once per interval', () => {
    const { result } = renderHook(() => useCurrentTime(1000));

    act(() => jest.advanceTimersByTime(2500));

    expect(result.current).toBe(START_TIME_MS + 2000);
  });

  it('updates on foreground without waiting for the timer', () => {
    const { result } = renderHook(() => useCurrentTime());
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    const nextDayMs = Date.parse('2027-01-09T07:00:00Z');

    jest.setSystemTime(nextDayMs);
    act(() => onAppStateChange('active'));

    expect(result.current).toBe(nextDayMs);
  });
});
