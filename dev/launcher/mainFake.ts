import { reportFailure } from '../../apps/server/src/reportFailure';
import { runServices } from './runServices';
import { definePreviewService } from './services';
import { readLauncherSettings } from './settings';
import { formatSummary } from './summary';

async function runFakePreview(): Promise<void> {
  const settings = readLauncherSettings(process.env);
  const summary = formatSummary([
    `Preview  http://localhost:${settings.PREVIEW_PORT}`,
    'Backend  In memory, inside the page. A reload discards the records that have synced.',
  ]);
  await runServices([definePreviewService(settings)], summary);
}

await runFakePreview().catch(reportFailure);
