import type { TFunction } from 'i18next';

/** "Next in 4 s" or "Next in 24 min". It stops at 1 s, because the retry timer can fire late. */
export function formatRetryDelay(t: TFunction, delayMs: number): string {
  const seconds = Math.max(1, Math.floor(delayMs / 1000));
  if (seconds < 60) return t('sync.card.nextInSeconds', { count: seconds });
  return t('sync.card.nextInMinutes', { count: Math.ceil(seconds / 60) });
}
