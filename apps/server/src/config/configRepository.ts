import { tenantConfigSchema, type TenantConfig } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';

/**
 * One statement reads one snapshot, so the result never holds half of a change. It filters by
 * tenant itself because admin commands run it as the owner.
 */
export async function selectTenantConfig(
  transaction: Transaction,
  tenantId: string,
): Promise<TenantConfig> {
  const { rows } = await sql`
    select
      to_json(tenants) as tenant,
      array(
        select to_json(sites) from sites where tenant_id = tenants.id order by name, key
      ) as sites,
      array(
        select to_json(form_templates) from form_templates
        where tenant_id = tenants.id order by report_type, version
      ) as form_templates,
      array(
        select to_jsonb(checklists) || to_jsonb(checklist_versions)
        from checklists join checklist_versions using (tenant_id)
        where tenant_id = tenants.id and checklist_id = checklists.id order by key, version
      ) as checklists,
      (
        select to_json(severity_matrices) from severity_matrices where tenant_id = tenants.id
      ) as severity_matrix,
      array(
        select to_json(approval_chains) from approval_chains
        where tenant_id = tenants.id order by report_type
      ) as approval_chains,
      array(
        select json_build_object('id', id, 'name', name, 'role', role, 'active', active)
        from users where tenant_id = tenants.id order by name, id
      ) as users
    from tenants
    where id = ${tenantId}
  `.execute(transaction);
  return tenantConfigSchema.parse(rows[0]);
}
