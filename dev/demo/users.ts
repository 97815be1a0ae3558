import type { Role } from '@toeboard/shared';
import { CONSTRUCTION_TENANT } from './constructionTenant';
import { QUARRY_TENANT } from './quarryTenant';
import type { TenantFile, UserInput } from './types';

export const DEMO_PASSWORD = 'toeboard-demo';

function buildDemoUser(tenant: TenantFile, role: Role, name: string, email: string): UserInput {
  return { tenantSlug: tenant.slug, role, name, email, password: DEMO_PASSWORD };
}

/** The users of Example Construction. Nothing is ever assigned to `newWorker`. */
export const DEMO_USERS = {
  worker: buildDemoUser(CONSTRUCTION_TENANT, 'worker', 'Demo Worker', 'worker@example.com'),
  supervisor: buildDemoUser(
    CONSTRUCTION_TENANT,
    'supervisor',
    'Demo Supervisor',
    'supervisor@example.com',
  ),
  office: buildDemoUser(CONSTRUCTION_TENANT, 'office', 'Demo Office', 'office@example.com'),
  newWorker: buildDemoUser(
    CONSTRUCTION_TENANT,
    'worker',
    'Demo New Worker',
    'new-worker@example.com',
  ),
};

export const QUARRY_USERS = {
  worker: buildDemoUser(QUARRY_TENANT, 'worker', 'Quarry Worker', 'worker@example.org'),
  supervisor: buildDemoUser(
    QUARRY_TENANT,
    'supervisor',
    'Quarry Supervisor',
    'supervisor@example.org',
  ),
  office: buildDemoUser(QUARRY_TENANT, 'office', 'Quarry Office', 'office@example.org'),
};

export const ALL_DEMO_USERS = [...Object.values(DEMO_USERS), ...Object.values(QUARRY_USERS)];
