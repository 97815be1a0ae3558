import { expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { startSignedInApp } from '../../../../../test/support/runtime';
import { selectCanEditReportAsDraft } from '..';

it('does not offer Edit as draft for a refused update whose cached report is lost', async () => {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  const reportId = await app.submitReport();
  app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
  await app.patchReport(reportId, { likelihood: 2, consequence: 2 });
  await app.setOnline(false);
  app.phone.cacheStore.rows.clear();
  await app.restartApp();
  expect(selectCanEditReportAsDraft(app.state, reportId)).toBe(false);
});
