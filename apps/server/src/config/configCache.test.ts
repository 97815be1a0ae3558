import { beforeAll, expect, it } from 'vitest';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/support/server';
import { buildMinimalTenantFile } from '../../../../test/support/server/testTenant';
import { getTenantId } from '../admin/getTenantId';
import { createConfigCache } from './configCache';

let environment: TestEnvironment;
let tenantId: string;
beforeAll(async () => {
  environment = await createTestEnvironment();
  const file = buildMinimalTenantFile();
  await environment.applyTenant(file);
  tenantId = await getTenantId(environment.database, file.slug);
  return environment.destroy;
});

it('shares one load between concurrent requests', async () => {
  const { getConfig } = createConfigCache(environment.database);

  const [first, second] = await Promise.all([getConfig(tenantId, 1), getConfig(tenantId, 1)]);

  expect(second).toBe(first);
});

it('loads again after a failed load', async () => {
  const { getConfig } = createConfigCache(environment.database);
  await environment.query('revoke select on sites from toeboard_app');
  await expect(getConfig(tenantId, 1)).rejects.toThrow();
  await environment.query('grant select on sites to toeboard_app');

  const config = await getConfig(tenantId, 1);

  expect(config.tenant.id).toBe(tenantId);
});
