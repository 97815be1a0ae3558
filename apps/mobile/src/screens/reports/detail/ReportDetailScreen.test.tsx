import { act, screen } from '@testing-library/react-native';
import type { Report } from '@toeboard/shared';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import { generateId } from '../../../../../../test/support/builders';
import {
  enqueueReport,
  enqueueReportWithoutWaiting,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../../test/support/jest';
import { seedReport } from '../../../../../../test/support/workFixtures';
import { requestSync } from '../../../store';

const TITLE = 'Cut hand';
const PAST_TIMESTAMP = new Date(2025, 0, 7, 14, 5).toISOString();

async function openReport() {
  await openTab('Records');
  await pressButton(new RegExp(`^${TITLE}`));
}

async function renderReport(overrides: Partial<Report> = {}, backend = createDemoBackend()) {
  const report = seedReport(backend, { title: TITLE, ...overrides });
  const app = await renderApp({ backend });
  await openReport();
  return { app, report };
}

/** Returns the accessible group that holds `label` and its value. */
function getGroup(label: string) {
  let element = screen.getByText(label).parent;
  while (element && !element.props.accessible) element = element.parent;
  return element;
}

describe('Report detail', () => {
  it('names the report by its type and reference', async () => {
    await renderReport({ id: '7f3a9c21-0000-4000-8000-000000000000' });

    expect(screen.getByRole('heading', { name: 'Near miss 7F3A-9C21' })).toBeOnTheScreen();
  });

  it('shows the author, site, time and description', async () => {
    await renderReport({ occurred_at: PAST_TIMESTAMP, description: 'Strap sprang back.' });

    expect(screen.getByText('Demo Worker · North Yard · 7 Jan 2025, 14:05')).toBeOnTheScreen();
    expect(screen.getByText('Strap sprang back.')).toBeOnTheScreen();
  });

  it('shows a thumbnail for each photo', async () => {
    const app = await renderApp();
    await enqueueReportWithoutWaiting(app, { title: TITLE, mediaKinds: ['photo', 'photo'] });
    await app.waitForSync();

    await openReport();

    expect(screen.getAllByRole('button', { name: /photo \d of 2/i })).toHaveLength(2);
  });

  it('shows the severity with its score and levels', async () => {
    await renderReport({ likelihood: 4, consequence: 3, risk_score: 12, severity_label: 'High' });

    expect(getGroup('High')).toHaveTextContent(/12.*Likelihood 4 × consequence 3/);
  });

  it.each([
    ['Treatment given', { treatment: 'First aid' }, 'First aid'],
    ['Was work stopped?', { work_stopped: false }, 'No'],
    ['Days lost', { days_lost: 0 }, '0'],
    ['Expected return to work', { return_date: '2025-03-15' }, '15 Mar 2025'],
    ['Immediate action taken', {}, 'Not answered'],
  ])('shows the field "%s" with the answers %j', async (label, answers, expectedText) => {
    await renderReport({ type: 'incident', answers });

    expect(getGroup(label)).toHaveTextContent(label + expectedText);
  });

  it('shows a report that synced after its template and site changed with its own version', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReportWithoutWaiting(app, { title: TITLE, answers: { work_stopped: true } });
    const newField = {
      key: 'height',
      label: 'Fall height',
      kind: 'number',
      required: true,
    } as const;
    app.backend.applyTenant({
      ...CONSTRUCTION_TENANT,
      sites: CONSTRUCTION_TENANT.sites.filter(({ name }) => name === 'Riverside'),
      form_templates: { ...CONSTRUCTION_TENANT.form_templates, near_miss: [newField] },
    });
    await app.setAirplaneMode(false);

    await openReport();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(getGroup('Was work stopped?')).toHaveTextContent(/Yes$/);
    expect(screen.queryByText('Fall height')).not.toBeOnTheScreen();
    expect(screen.getByText(/North Yard/)).toBeOnTheScreen();
  });

  it('says when its template version is not cached', async () => {
    await renderReport({ template_version: 2 });

    expect(screen.getByText(/form that is not on this phone yet/)).toBeOnTheScreen();
  });

  it.each([
    [{ lat: 0, lng: -2.2426 }, '0.00000, -2.24260'],
    [{ lat: null, lng: null }, 'Not recorded'],
  ])('shows the location %j', async (location, expectedText) => {
    await renderReport(location);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains when the report leaves the cache while it is open', async () => {
    const { app, report } = await renderReport();
    const record = { ...report, author_id: generateId() };

    await act(async () => {
      app.backend.seedRecord({ table: 'reports', record });
      app.getStore().dispatch(requestSync());
    });

    expect(await screen.findByText('This report is no longer on this phone')).toBeOnTheScreen();
  });
});

describe('a failed sync in Report detail', () => {
  async function renderRefusedReport() {
    const app = await renderApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await enqueueReport(app, TITLE);
    await openReport();
  }

  it('gives the reason', async () => {
    await renderRefusedReport();

    expect(screen.getByText(/not allowed to send this report/)).toBeOnTheScreen();
  });

  it('opens the Sync queue', async () => {
    await renderRefusedReport();

    await pressButton('Open Sync queue');

    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  });
});

describe('the history in Report detail', () => {
  it('says that a queued report is waiting to be sent', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReport(app, TITLE);

    await openReport();

    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Waiting for the supervisor', 'Step 1 of 2, then the safety office'],
    [1, 'Waiting for the safety office', 'Step 2 of 2'],
  ])('names the role at approval step %i', async (step, expectedTitle, expectedDetails) => {
    await renderReport({ approval_chain: ['supervisor', 'office'], approval_step: step });

    expect(getGroup(expectedTitle)).toHaveTextContent(expectedDetails, { exact: false });
  });

  it('explains the approval of a report whose chain is empty', async () => {
    const backend = createDemoBackend();
    const approval_chains = { ...CONSTRUCTION_TENANT.approval_chains, near_miss: [] };
    backend.applyTenant({ ...CONSTRUCTION_TENANT, approval_chains });

    await renderReport({}, backend);

    expect(screen.getByText('Submitted, no approval needed')).toBeOnTheScreen();
  });

  it('tells the approver that the report is waiting for them', async () => {
    const backend = createDemoBackend();
    seedReport(backend, { title: TITLE });
    await renderApp({ backend, user: DEMO_USERS.supervisor });

    await pressButton(new RegExp(TITLE));

    expect(screen.getByText('Waiting for you')).toBeOnTheScreen();
  });

  it('shows who rejected the report, when and why', async () => {
    const backend = createDemoBackend();
    const id = generateId();
    const rejection = {
      id: generateId(),
      record_type: 'reports',
      record_id: id,
      transition: 'reject',
      from_status: 'in_review',
      to_status: 'rejected',
      actor_id: backend.getUser(DEMO_USERS.supervisor.email).id,
      reason: 'Wrong site.',
      at: PAST_TIMESTAMP,
      received_at: PAST_TIMESTAMP,
    } as const;

    await renderReport({ id, status: 'rejected', status_events: [rejection] }, backend);

    expect(getGroup('Demo Supervisor · 7 Jan 2025, 14:05')).toHaveTextContent(
      /Rejected.*Wrong site\./,
    );
    expect(screen.queryByText(/^Waiting/)).not.toBeOnTheScreen();
  });
});
