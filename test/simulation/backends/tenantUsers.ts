import type { Role } from '@toeboard/shared';
import type { UserInput } from '../../../dev/demo';
import { buildUserInput } from '../../support/builders';

export function buildTenantUsers(tenantSlug: string): Record<Role, UserInput> {
  return {
    worker: buildUserInput(tenantSlug, 'worker'),
    supervisor: buildUserInput(tenantSlug, 'supervisor'),
    office: buildUserInput(tenantSlug, 'office'),
  };
}
