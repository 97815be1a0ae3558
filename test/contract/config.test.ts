import { findLatestTemplate, findTemplate } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { DEMO_TENANTS } from '../../dev/demo';
import { BACKENDS, createTestTenant } from './backends';

describe.each(BACKENDS)('configuration on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  it.each(DEMO_TENANTS)('returns the settings of $name', async (file) => {
    const { slug, name, time_zone, modules, role_modules = {}, terminology = {} } = file;

    const { config, tenant_id } = (await createTestTenant(backend, file)).worker;

    const templates = config.form_templates.map(({ report_type, fields }) => [report_type, fields]);
    const chains = config.approval_chains.map(({ report_type, steps }) => [report_type, steps]);
    const sites = file.sites.map((site) => ({ ...site, id: expect.any(String), active: true }));
    expect(config.tenant).toEqual({
      id: tenant_id,
      slug,
      name,
      time_zone,
      modules,
      role_modules,
      terminology,
    });
    expect(new Set(config.sites)).toEqual(new Set(sites));
    expect(Object.fromEntries(templates)).toEqual(file.form_templates);
    expect(Object.fromEntries(chains)).toEqual(file.approval_chains);
    expect(config.severity_matrix).toEqual(file.severity_matrix);
  });

  it("lists only the tenant's users, without their email addresses", async () => {
    await createTestTenant(backend);

    const { id, name, config } = (await createTestTenant(backend)).worker;

    expect(config.users).toEqual([{ id, name, role: 'worker', active: true }]);
  });

  it('returns null for a current ETag, also after the same file is applied again', async () => {
    const { worker, updateTenant } = await createTestTenant(backend);
    const { etag } = (await backend.client.getConfig(null, worker.options))!;

    await updateTenant({});

    expect(await backend.client.getConfig(etag, worker.options)).toBeNull();
  });

  it('returns the new settings for an ETag from before a change', async () => {
    const { worker, updateTenant } = await createTestTenant(backend);
    const { etag } = (await backend.client.getConfig(null, worker.options))!;

    await updateTenant({ terminology: { near_miss: 'Close call' } });

    const config = await backend.client.getConfig(etag, worker.options);
    expect(config!.body.tenant.terminology).toEqual({ near_miss: 'Close call' });
  });

  it('returns a new user for an ETag from before their creation', async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const { etag } = (await backend.client.getConfig(null, worker.options))!;

    await addUser('office');

    expect((await backend.client.getConfig(etag, worker.options))!.body.users).toHaveLength(2);
  });

  it('adds a version for a changed template and keeps the earlier one', async () => {
    const { file, worker, updateTenant } = await createTestTenant(backend);

    await updateTenant({ form_templates: { ...file.form_templates, incident: [] } });

    const config = await worker.getConfig();
    expect(findLatestTemplate(config, 'incident')).toMatchObject({ version: 2, fields: [] });
    expect(findTemplate(config, 'incident', 1)!.fields).toEqual(file.form_templates.incident);
  });

  it('adds a version with the same id for a changed checklist', async () => {
    const { file, worker, updateTenant } = await createTestTenant(backend, {
      checklists: [
        { key: 'scaffold', name: 'Scaffold', items: [{ id: 'ties', text: 'Ties hold' }] },
      ],
    });
    const [firstVersion] = worker.config.checklists;
    const item = { id: 'tags', text: 'Inspection tag is up to date' };

    await updateTenant({ checklists: [{ ...file.checklists[0]!, items: [item] }] });

    expect((await worker.getConfig()).checklists).toEqual([
      firstVersion,
      { ...firstVersion, version: 2, items: [{ ...item, order: 1 }] },
    ]);
  });

  it('deactivates a site that the tenant file omits', async () => {
    const { file, worker, updateTenant } = await createTestTenant(backend);
    const site = worker.config.sites[0]!;

    await updateTenant({ sites: file.sites.filter(({ key }) => key !== site.key) });

    expect((await worker.getConfig()).sites).toContainEqual({ ...site, active: false });
  });
});
