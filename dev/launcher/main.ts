import { reportFailure } from '../../apps/server/src/reportFailure';
import { readDatabaseUrl } from '../../apps/server/src/settings';
import { getDevDatabaseUrl } from '../databaseUrl';
import { MEDIA_DIRECTORY } from './paths';
import { prepareDatabase } from './prepareDatabase';
import { runServices } from './runServices';
import { defineApiService, defineMetroService, definePreviewService } from './services';
import { readLauncherSettings } from './settings';
import { formatSummary } from './summary';

async function runDevelopmentServices(): Promise<void> {
  // `reportFailure` also reads the address from the environment.
  process.env.DATABASE_URL = getDevDatabaseUrl();
  const databaseUrl = readDatabaseUrl(process.env);
  const settings = readLauncherSettings(process.env);
  await prepareDatabase(databaseUrl, MEDIA_DIRECTORY);

  const { PORT, METRO_PORT, PREVIEW_PORT, LAN_ADDRESS } = settings;
  const apiUrl = `http://localhost:${PORT}`;
  const services = [
    defineApiService(settings, databaseUrl),
    defineMetroService(settings),
    definePreviewService(settings, apiUrl),
  ];
  const summary = formatSummary([
    `Preview  http://localhost:${PREVIEW_PORT}`,
    `API      ${apiUrl} (from a phone: http://${LAN_ADDRESS}:${PORT})`,
    `Metro    http://${LAN_ADDRESS}:${METRO_PORT}`,
    'Phone    Install the development build (docs/phone-build.md), open it on this network and',
    `         enter the Metro address. If it cannot reach ${LAN_ADDRESS}, set LAN_ADDRESS.`,
  ]);
  await runServices(services, summary);
}

await runDevelopmentServices().catch(reportFailure);
