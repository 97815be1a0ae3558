import type { ReportType, Role } from '@toeboard/shared';
import { buildReportInput, generateId } from '../../support/builders';
import { sendRequest } from '../../support/server/httpClient';
import { signIn } from '../../support/server/testTenant';
import type { Phone } from '../pages/Phone';
import { expect, test as baseTest } from './fixtures';

export const REPORT_TITLE = 'Cut hand on banding strap';

const INCIDENT_ANSWERS = {
  treatment: 'First aid',
  work_stopped: false,
  immediate_action: 'Dressed the cut.',
};

interface ReviewFixtures {
  /** Submits a report as `worker` over HTTP. An incident has two approval steps, and a near miss one. */
  seedReport: (type: ReportType) => Promise<void>;
  /** Opens that report on the phone of a new user whose approval it is waiting for. */
  openReportAs: (role: Role) => Promise<Phone>;
}

export const test = baseTest.extend<ReviewFixtures>({
  seedReport: ({ server, worker }, use) =>
    use(async (type) => {
      const session = await signIn(server, worker.email, worker.password);
      const client = { url: server.url, accessToken: session.body.access_token };
      const config = (await sendRequest(client, 'GET', '/config')).body;
      const answers = type === 'incident' ? INCIDENT_ANSWERS : {};
      const response = await sendRequest(client, 'PUT', `/records/reports/${generateId()}`, {
        json: buildReportInput(config, { type, title: REPORT_TITLE, answers }),
      });
      expect(response.status).toBe(200);
    }),

  openReportAs: ({ openPhone, tenant }, use) =>
    use(async (role) => {
      const phone = await openPhone(await tenant.createUser(role));
      await phone.getCard(REPORT_TITLE).click();
      return phone;
    }),
});

export { expect };
