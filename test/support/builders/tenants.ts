import type { Role, RuleContext, TenantConfig } from '@toeboard/shared';
import {
  CONSTRUCTION_TENANT,
  DEMO_PASSWORD,
  type TenantFile,
  type UserInput,
} from '../../../dev/demo';
import { FakeBackend } from '../../../dev/fake-backend';
import { generateId } from './ids';

/** The configuration of Example Construction under a unique slug. */
export function buildTenantFile(overrides: Partial<TenantFile> = {}): TenantFile {
  return { ...CONSTRUCTION_TENANT, slug: `tenant-${generateId()}`, ...overrides };
}

/** A user with a unique email address. */
export function buildUserInput(tenantSlug: string, role: Role = 'worker'): UserInput {
  const email = `${role}-${generateId()}@example.com`;
  return { tenantSlug, role, email, name: `Test ${role}`, password: DEMO_PASSWORD };
}

/** Without overrides, the tenant and site ids equal those of `createDemoBackend()`. */
export function buildTenantConfig(overrides: Partial<TenantFile> = {}): TenantConfig {
  return new FakeBackend().applyTenant({ ...CONSTRUCTION_TENANT, ...overrides });
}

/** The context of a request by a new user with `role`. */
export function buildRuleContext(role: Role = 'worker', config = buildTenantConfig()): RuleContext {
  const actor = { id: generateId(), tenant_id: config.tenant.id, role };
  return { actor, config, now: '2027-01-08T09:30:00.000Z', generateId };
}
