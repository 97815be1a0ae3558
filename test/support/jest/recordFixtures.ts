import type { MediaKind, Report, ReportInput, RuleContext } from '@toeboard/shared';
import {
  attachDraftMedia,
  selectConfig,
  startReportDraft,
  submitReportDraft,
} from '../../../apps/mobile/src/store';
import { DEMO_USERS, type UserInput } from '../../../dev/demo';
import type { FakeBackend } from '../../../dev/fake-backend';
import { buildMediaBytes, buildReport, buildReportInput, generateId } from '../builders';
import type { RenderedApp } from './renderApp';

export function buildUserContext(
  backend: FakeBackend,
  user: UserInput = DEMO_USERS.worker,
): RuleContext {
  return {
    actor: backend.getUser(user.email),
    config: backend.getTenantConfig(user.tenantSlug),
    now: new Date().toISOString(),
    generateId,
  };
}

/** Stores a report by `author` on the backend. By default it is a near miss in review. */
export function seedReport(
  backend: FakeBackend,
  overrides: Partial<Report> = {},
  author?: UserInput,
) {
  const record = buildReport(buildUserContext(backend, author), overrides);
  backend.seedRecord({ table: 'reports', record });
  return record;
}

interface SubmitOptions extends Partial<ReportInput> {
  mediaKinds?: MediaKind[];
  mediaSizeBytes?: number;
}

/** Submits a report without opening the form, and returns its id. It does not wait for the sync. */
export async function submitReport(
  app: RenderedApp,
  { mediaKinds = [], mediaSizeBytes = 1024, ...overrides }: SubmitOptions,
) {
  const input = buildReportInput(selectConfig(app.getStore().getState())!, overrides);
  const draftId = await app.dispatch(startReportDraft(input.type));
  for (const kind of mediaKinds) {
    const uri = app.phone.files.createTemporaryFile(buildMediaBytes(kind, mediaSizeBytes));
    await app.dispatch(attachDraftMedia(draftId, { uri, kind }));
  }
  await app.dispatch(submitReportDraft(draftId, input));
  return draftId;
}
