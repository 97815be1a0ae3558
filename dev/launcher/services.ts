import { createRequire } from 'node:module';
import { loadJwtSecret } from './jwtSecret';
import { MEDIA_DIRECTORY, resolveRepositoryPath } from './paths';
import type { Service } from './runServices';
import type { LauncherSettings } from './settings';

const EXPO_DEFAULTS = {
  // Without these two, Expo contacts its own servers and downloads React Native DevTools.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Stops Expo from rewriting tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function defineExpoProcess(
  workspace: string,
  port: number,
  variables: NodeJS.ProcessEnv,
): Omit<Service, 'name' | 'portVariable'> {
  return {
    port,
    nodeArguments: [EXPO_CLI_PATH, 'start', '--port', String(port)],
    workingDirectory: resolveRepositoryPath(workspace),
    environment: { ...EXPO_DEFAULTS, ...process.env, ...variables },
  };
}

/** The production entry point, with development settings. */
export function defineApiService(settings: LauncherSettings, databaseUrl: string): Service {
  const { PORT, PREVIEW_PORT } = settings;
  return {
    name: 'api',
    port: PORT,
    portVariable: 'PORT',
    nodeArguments: ['--import', 'tsx', 'src/main.ts'],
    workingDirectory: resolveRepositoryPath('apps/server'),
    environment: {
      LOG_LEVEL: 'warn',
      ...process.env,
      // Every interface, so that a phone can connect.
      HOST: '0.0.0.0',
      PORT: String(PORT),
      DATABASE_URL: databaseUrl,
      JWT_SECRET: loadJwtSecret(resolveRepositoryPath('.data/jwt-secret')),
      MEDIA_DIRECTORY,
      CORS_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  };
}

export function defineMetroService({ PORT, METRO_PORT, LAN_ADDRESS }: LauncherSettings): Service {
  const variables = { EXPO_PUBLIC_API_URL: `http://${LAN_ADDRESS}:${PORT}` };
  return {
    name: 'metro',
    portVariable: 'METRO_PORT',
    ...defineExpoProcess('apps/mobile', METRO_PORT, variables),
  };
}

/** Without `apiUrl`, the preview uses the fake backend. */
export function definePreviewService({ PREVIEW_PORT }: LauncherSettings, apiUrl?: string): Service {
  const variables = { EXPO_PUBLIC_API_URL: apiUrl };
  return {
    name: 'preview',
    portVariable: 'PREVIEW_PORT',
    ...defineExpoProcess('dev/preview', PREVIEW_PORT, variables),
  };
}
