import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/support/server';
import { buildMinimalTenantFile } from '../../../../test/support/server/testTenant';
import { getTenantId } from '../admin/getTenantId';
import { buildInsert, buildUpdate, executeBatch, type BatchStatement } from './batches';

let environment: TestEnvironment;
let tenantId: string;
beforeAll(async () => {
  environment = await createTestEnvironment();
  const file = buildMinimalTenantFile();
  await environment.applyTenant(file);
  tenantId = await getTenantId(environment.database, file.slug);
  return environment.destroy;
});

function buildSite(overrides = {}) {
  const id = randomUUID();
  const location = { lat: 53.48, lng: -2.24 };
  return {
    id,
    tenant_id: tenantId,
    key: id,
    name: 'Yard',
    active: true,
    ...location,
    ...overrides,
  };
}

function runBatch(statements: Record<string, BatchStatement>) {
  return environment.database
    .transaction()
    .execute((transaction) => executeBatch(transaction, statements));
}

function selectSites(id: string) {
  return environment.query('select * from sites where id = $1', [id]);
}

it('returns the row count of each statement that has something to do', async () => {
  const rowCounts = await runBatch({
    twoSites: buildInsert('sites', [buildSite(), buildSite()]),
    noSites: buildInsert('sites', []),
    emptyQuery: sql`select where false`,
  });

  expect(rowCounts).toEqual({ twoSites: 2, emptyQuery: 0 });
});

it('stores values unchanged', async () => {
  const site = buildSite({ name: `O'Neill "North" \\ 🚧\n`, lat: 1e-7, lng: 0.1 + 0.2 });

  await runBatch({ site: buildInsert('sites', [site]) });

  expect(await selectSites(site.id)).toEqual([site]);
});

it('rejects a row whose key is in use', async () => {
  const site = buildSite();

  const batch = runBatch({ newSites: buildInsert('sites', [site, site]) });

  await expect(batch).rejects.toThrow('duplicate key');
});

it('leaves a row whose key is in use out of the count with skipConflicts', async () => {
  const site = buildSite();

  const batch = runBatch({ newSites: buildInsert('sites', [site, site], { skipConflicts: true }) });

  await expect(batch).resolves.toEqual({ newSites: 1 });
});

it('updates only the given columns of the given row', async () => {
  const [site, otherSite] = [buildSite(), buildSite()];
  await runBatch({ newSites: buildInsert('sites', [site, otherSite]) });

  await runBatch({ site: buildUpdate('sites', site.id, { name: 'Quay' }) });

  expect(await selectSites(site.id)).toEqual([{ ...site, name: 'Quay' }]);
  expect(await selectSites(otherSite.id)).toEqual([otherSite]);
});

it('refuses a column name that is not an identifier', () => {
  const site = buildSite({ 'name) select': 'Yard' });

  expect(() => buildInsert('sites', [site])).toThrow('invalid column name');
});
