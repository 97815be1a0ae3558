import type { FieldErrors } from '../errors';
import type { TenantConfig } from '../schemas/config';
import type { FieldValue } from '../schemas/recordBase';
import { diffFields } from './history';

// A retired site and a disabled user are accepted, because work recorded offline can arrive late.

export function validateSite(siteId: string | null, config: TenantConfig): FieldErrors {
  if (siteId === null || config.sites.some((site) => site.id === siteId)) return {};
  return { site_id: `no site with id ${siteId}` };
}

export function validateUser(field: string, userId: string, config: TenantConfig): FieldErrors {
  if (config.users.some((user) => user.id === userId)) return {};
  return { [field]: `no user with id ${userId}` };
}

export function validateFixedFields<Field extends string>(
  fields: readonly Field[],
  before: Record<Field, FieldValue>,
  after: Record<Field, FieldValue>,
): FieldErrors {
  const entries = diffFields(fields, before, after).map(({ field, old_value, new_value }) => [
    field,
    `cannot change from ${old_value} to ${new_value}`,
  ]);
  return Object.fromEntries(entries);
}
