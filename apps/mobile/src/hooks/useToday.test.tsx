import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DAY_MS } from '../../../../test/support/durations';
import { useToday } from './useToday';

describe('useToday', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:59:58') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    [1999, '2027-01-08'],
    [2000, '2027-01-09'],
    [2000 + DAY_MS, '2027-01-10'],
  ])('%i ms after 23:59:58 returns %s', (elapsedMs, expectedDate) => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expectedDate);
  });

  it('updates on foreground without waiting for the timer', () => {
    const { result } = renderHook(useToday);
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    jest.setSystemTime(new Date('2027-01-11T07:00:00'));
    act(() => onAppStateChange('active'));

    expect(result.current).toBe('2027-01-11');
  });
});
