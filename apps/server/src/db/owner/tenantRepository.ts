import type {
  ApprovalChain,
  Checklist,
  FormTemplate,
  SeverityMatrix,
  Site,
  Tenant,
} from '@toeboard/shared';
import type { Database, Transaction } from '../database';

export async function findTenantId(database: Database, slug: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('tenants')
    .select('id')
    .where('slug', '=', slug)
    .executeTakeFirst();
  return row?.id;
}

export async function upsertTenant(transaction: Transaction, tenant: Tenant): Promise<void> {
  const { id, slug, ...settings } = tenant;
  await transaction
    .insertInto('tenants')
    .values(tenant)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(settings))
    .execute();
}

export async function upsertSite(
  transaction: Transaction,
  tenantId: string,
  { key, name, lat, lng, active }: Omit<Site, 'id'>,
): Promise<void> {
  const values = { name, lat, lng, active };
  await transaction
    .insertInto('sites')
    .values({ ...values, tenant_id: tenantId, key })
    .onConflict((conflict) => conflict.columns(['tenant_id', 'key']).doUpdateSet(values))
    .execute();
}

export async function insertFormTemplate(
  transaction: Transaction,
  tenantId: string,
  template: Omit<FormTemplate, 'id'>,
): Promise<void> {
  await transaction
    .insertInto('form_templates')
    .values({ ...template, tenant_id: tenantId, fields: JSON.stringify(template.fields) })
    .execute();
}

export async function upsertSeverityMatrix(
  transaction: Transaction,
  tenantId: string,
  matrix: SeverityMatrix,
): Promise<void> {
  const values = { ...matrix, bands: JSON.stringify(matrix.bands) };
  await transaction
    .insertInto('severity_matrices')
    .values({ ...values, tenant_id: tenantId })
    .onConflict((conflict) => conflict.column('tenant_id').doUpdateSet(values))
    .execute();
}

export async function upsertApprovalChain(
  transaction: Transaction,
  tenantId: string,
  chain: ApprovalChain,
): Promise<void> {
  const steps = JSON.stringify(chain.steps);
  await transaction
    .insertInto('approval_chains')
    .values({ tenant_id: tenantId, report_type: chain.report_type, steps })
    .onConflict((conflict) => conflict.columns(['tenant_id', 'report_type']).doUpdateSet({ steps }))
    .execute();
}

/** Returns the id that every version of the checklist shares. */
export async function upsertChecklist(
  transaction: Transaction,
  tenantId: string,
  { key, active }: Pick<Checklist, 'key' | 'active'>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('checklists')
    .values({ tenant_id: tenantId, key, active })
    .onConflict((conflict) => conflict.columns(['tenant_id', 'key']).doUpdateSet({ active }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertChecklistVersion(
  transaction: Transaction,
  tenantId: string,
  { id, version, name, items }: Omit<Checklist, 'key' | 'active'>,
): Promise<void> {
  await transaction
    .insertInto('checklist_versions')
    .values({ tenant_id: tenantId, checklist_id: id, version, name, items: JSON.stringify(items) })
    .execute();
}
