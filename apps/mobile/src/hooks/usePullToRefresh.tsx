import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { requestSync, selectIsRefreshing } from '../store';
import { useTheme } from '../theme';
import { useAppDispatch, useAppSelector } from './storeHooks';

/**
 * Returns a `refreshControl` that requests a sync and repeats the online-only reads. Automatic
 * refreshes do not show its spinner.
 */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors, tones } = useTheme();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isRefreshing) setIsPulled(false);

  function handleRefresh(): void {
    dispatch(requestSync());
    void queryClient.invalidateQueries();
    setIsPulled(true);
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={tones.info.foreground}
      colors={[tones.info.foreground]}
      progressBackgroundColor={colors.surface}
    />
  );
}
