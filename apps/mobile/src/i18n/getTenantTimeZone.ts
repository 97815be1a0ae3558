import { lruMemoize } from '@reduxjs/toolkit';
import type { TenantConfig } from '@toeboard/shared';

const getSupportedTimeZone = lruMemoize((timeZone: string): string => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
});

/**
 * Falls back to the phone's own zone. Hermes takes its zones from the operating system, and an older
 * phone throws a `RangeError` for a recent name such as `Europe/Kyiv`.
 */
export function getTenantTimeZone(config: TenantConfig | null): string {
  return getSupportedTimeZone(config?.tenant.time_zone ?? 'UTC');
}
