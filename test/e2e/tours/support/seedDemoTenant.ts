import { randomBytes } from 'node:crypto';
import type { DemoHistory } from '../../../../dev/demo-history';
import { seedHistory } from '../../../../dev/launcher/seedHistory';
import type { TestServer } from '../../../support/server';

/** Seeds a copy of a demo tenant under a unique slug and e-mail addresses, and returns its users. */
export async function seedDemoTenant(
  server: TestServer,
  history: DemoHistory,
): Promise<DemoHistory['users']> {
  const slug = randomBytes(4).toString('hex');
  const getUniqueEmail = (email: string) => email.replace('@', `+${slug}@`);
  const tenant = { ...history.tenant, slug };
  await server.applyTenant(tenant);

  async function createUser(role: keyof DemoHistory['users']) {
    const demoUser = history.users[role];
    const user = { ...demoUser, tenantSlug: slug, email: getUniqueEmail(demoUser.email) };
    await server.createUser(user);
    return user;
  }

  const users = {
    worker: await createUser('worker'),
    supervisor: await createUser('supervisor'),
    office: await createUser('office'),
  };
  const schedules = history.schedules.map((schedule) => ({
    ...schedule,
    assignee: getUniqueEmail(schedule.assignee),
  }));
  await seedHistory(server.database, server.mediaDirectory, {
    ...history,
    tenant,
    users,
    schedules,
  });
  return users;
}
