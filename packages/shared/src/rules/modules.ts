import { createApiError } from '../errors';
import type { Module, Tenant } from '../schemas/config';
import type { RecordTable } from '../schemas/recordBase';
import type { Role } from '../schemas/user';

type ModuleSettings = Pick<Tenant, 'modules' | 'role_modules'>;

export const MODULE_BY_TABLE: Record<RecordTable, Module> = {
  reports: 'reports',
  inspections: 'inspections',
  corrective_actions: 'actions',
};

/** `role_modules` narrows the tenant's modules for a role, and never adds one. */
export function hasModule(tenant: ModuleSettings, role: Role, module: Module): boolean {
  const roleModules = tenant.role_modules[role] ?? tenant.modules;
  return tenant.modules.includes(module) && roleModules.includes(module);
}

/**
 * The role that closes reports on behalf of `role`. One that cannot see actions cannot tell whether
 * a report is ready, so it leaves that to a reviewer role that can, if there is one.
 */
export function getCloseOutRole(tenant: ModuleSettings, role: Role): Role {
  const candidates: Role[] = [role, 'supervisor', 'office'];
  const hasBothModules = (candidate: Role): boolean =>
    hasModule(tenant, candidate, 'reports') && hasModule(tenant, candidate, 'actions');
  return candidates.find(hasBothModules) ?? role;
}

export function assertModule(tenant: ModuleSettings, role: Role, module: Module): void {
  if (hasModule(tenant, role, module)) return;
  throw createApiError('module_disabled', `module ${module} is not enabled for role ${role}`);
}
