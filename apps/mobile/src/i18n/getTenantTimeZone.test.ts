import { expect, it } from 'vitest';
import { buildTenantConfig } from '../../../../test/support/builders';
import { getTenantTimeZone } from './getTenantTimeZone';

it("returns the tenant's zone", () => {
  expect(getTenantTimeZone(buildTenantConfig({ time_zone: 'Europe/Kyiv' }))).toBe('Europe/Kyiv');
});

it("returns the phone's zone when the phone does not know the tenant's", () => {
  const config = buildTenantConfig({ time_zone: 'Europe/Unknown' });

  expect(getTenantTimeZone(config)).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
