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

export function assertModule(tenant: ModuleSettings, role: Role, module: Module): void {
  if (hasModule(tenant, role, module)) return;
  throw createApiError('module_disabled', `module ${module} is not enabled for role ${role}`);
}
