import fastifyStatic from '@fastify/static';
import { test as baseTest, expect } from '@playwright/test';
import Fastify from 'fastify';
import type { UserInput } from '../../../dev/demo';
import { getLaunchOptions } from '../../support/browser';
import { startTestServer, type TestServer } from '../../support/server';
import { Phone } from '../pages/Phone';
import { createTranslator, type Translator } from './createTranslator';
import { API_HOST } from './exportPreview';
import { TestTenant } from './TestTenant';

interface WorkerFixtures {
  previewUrl: string;
  /** The real server, with a database and a media directory of its own. */
  server: TestServer;
}

interface TestFixtures {
  /** The app's strings in the language of the browser's locale. */
  t: Translator;
  tenant: TestTenant;
  /** A field worker's account in `tenant`. */
  worker: UserInput;
  /** Opens the app in a new browser context, and signs in if `user` is given. */
  openPhone: (user?: UserInput) => Promise<Phone>;
  /** Signed in as `worker`, on the Dashboard. */
  phone: Phone;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const fileServer = Fastify({ forceCloseConnections: true });
      await fileServer.register(fastifyStatic, { root: process.env.E2E_BUNDLE_DIRECTORY! });
      await use(await fileServer.listen({ host: '127.0.0.1', port: 0 }));
      await fileServer.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ previewUrl }, use) => {
      const server = await startTestServer({ corsOrigins: [previewUrl] });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ server }, use) => {
      const { args = [], ...options } = getLaunchOptions();
      const hostRule = `MAP ${API_HOST} ${new URL(server.url).host}`;
      await use({ ...options, args: [...args, `--host-resolver-rules=${hostRule}`] });
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  t: ({ locale }, use) => use(createTranslator(locale!)),

  tenant: async ({ server }, use) => use(await TestTenant.create(server)),

  worker: async ({ tenant }, use) => use(await tenant.createUser('worker')),

  openPhone: async ({ browser, t }, use) => {
    const phones: Phone[] = [];
    await use(async (user) => {
      const phone = new Phone(await browser.newPage(), t);
      phones.push(phone);
      await phone.startApp();
      if (user) await phone.signIn(user);
      return phone;
    });

    const unexpectedErrors = phones.flatMap((phone) => phone.errorLog.listUnexpectedErrors());
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(unexpectedErrors, 'page errors and unexpected console errors').toEqual([]);
  },

  phone: async ({ openPhone, worker }, use) => use(await openPhone(worker)),
});

export { expect };
