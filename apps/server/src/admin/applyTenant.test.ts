import { beforeAll, describe, expect, it } from 'vitest';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/support/server';
import { buildMinimalTenantFile } from '../../../../test/support/server/testTenant';
import { loadTenantConfig } from '../config/configCache';
import { findTenantId } from '../db/owner/tenantRepository';
import type { TenantFile } from './tenantFile';

const QUAY = { key: 'quay', name: 'Quay', lat: 51.5, lng: -0 };

let environment: TestEnvironment;
beforeAll(async () => {
  environment = await createTestEnvironment();
  return environment.destroy;
});

async function createTenant(overrides: Partial<TenantFile> = {}) {
  const file = buildMinimalTenantFile(overrides);
  await environment.applyTenant(file);
  return file;
}

async function getConfig({ slug }: TenantFile) {
  return loadTenantConfig(environment.database, (await findTenantId(environment.database, slug))!);
}

describe('applying a tenant file', () => {
  it('lists everything that it creates', async () => {
    const file = buildMinimalTenantFile();

    expect(await environment.applyTenant(file)).toEqual([
      `Created tenant ${file.slug}`,
      'Created site depot',
      'Created form template incident version 1',
      'Created form template near_miss version 1',
      'Created form template observation version 1',
      'Created severity matrix',
      'Set approval chain incident to [supervisor, office]',
      'Set approval chain near_miss to [supervisor]',
      'Set approval chain observation to []',
      'Created checklist ladder version 1',
    ]);
  });

  it('refuses a time zone that Node has and PostgreSQL lacks', async () => {
    await expect(createTenant({ time_zone: 'Canada/East-Saskatchewan' })).rejects.toThrow(
      'time_zone: PostgreSQL has no time zone Canada/East-Saskatchewan',
    );
  });

  it('changes nothing the second time', async () => {
    const file = await createTenant({
      sites: [QUAY],
      terminology: { site: 'Yard', action: 'Fix' },
    });

    expect(await environment.applyTenant(file)).toEqual([]);
  });

  it('creates the tenant once when two runs race', async () => {
    const file = buildMinimalTenantFile();

    const results = await Promise.all([file, file].map(environment.applyTenant));

    expect(results.filter((changes) => changes.length > 0)).toHaveLength(1);
  });

  it('lists only what differs', async () => {
    const file = await createTenant();

    const changes = await environment.applyTenant({
      ...file,
      modules: ['reports'],
      severity_matrix: { ...file.severity_matrix, likelihood_levels: 4 },
      approval_chains: { ...file.approval_chains, observation: ['office'] },
    });

    expect(changes).toEqual([
      `Updated tenant ${file.slug}: modules`,
      'Updated severity matrix',
      'Set approval chain observation to [office]',
    ]);
  });

  it('changes nothing when its last statement fails', async () => {
    const file = await createTenant();
    const expectedConfig = await getConfig(file);
    await environment.query(`alter table checklist_versions add check (name <> 'Refused')`);
    const checklists = [{ ...file.checklists![0]!, name: 'Refused' }];

    const result = environment.applyTenant({ ...file, sites: [QUAY], checklists });

    await expect(result).rejects.toThrow('check constraint');
    expect(await getConfig(file)).toEqual(expectedConfig);
  });
});

describe('sites and checklists that the file stops listing', () => {
  it('are deactivated', async () => {
    const file = await createTenant();

    await environment.applyTenant({ ...file, sites: [QUAY], checklists: [] });

    expect(await getConfig(file)).toMatchObject({
      sites: [
        { key: 'depot', active: false },
        { key: 'quay', active: true },
      ],
      checklists: [{ key: 'ladder', active: false }],
    });
  });

  it('are reactivated with the same id and version when listed again', async () => {
    const file = await createTenant();
    const original = await getConfig(file);
    await environment.applyTenant({ ...file, sites: [QUAY], checklists: [] });

    await environment.applyTenant(file);

    const { sites, checklists } = await getConfig(file);
    expect([sites[0], checklists]).toEqual([original.sites[0], original.checklists]);
  });
});
