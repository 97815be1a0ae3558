import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { parseCommandInput } from '../../apps/server/src/commandErrors';
import { findLanAddress } from './lanAddress';

const portSchema = z.coerce
  .number({ error: 'must be an integer from 1 to 65535' })
  .int()
  .min(1)
  .max(65_535);

const settingsSchema = z.object({
  PORT: portSchema.default(3000),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
  /** The address at which a phone reaches this computer. */
  LAN_ADDRESS: z.hostname().default(() => findLanAddress(networkInterfaces())),
});

export type LauncherSettings = z.output<typeof settingsSchema>;

export function readLauncherSettings(environment: NodeJS.ProcessEnv): LauncherSettings {
  return parseCommandInput(settingsSchema, environment, 'settings');
}
