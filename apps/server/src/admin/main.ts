import { Command } from 'commander';
import { runMigrations } from '../db/migrations';
import { reportFailure } from '../reportFailure';
import { readDatabaseUrl } from '../settings';
import { addApiKeyCommands } from './apiKeyCommands';
import { addTenantCommands } from './tenantCommands';
import { addUserCommands } from './userCommands';
import { addWebhookCommands } from './webhookCommands';

const program = new Command('npm run admin --')
  .description('Administer the Toeboard database that DATABASE_URL names.')
  .showHelpAfterError();

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    const names = await runMigrations(readDatabaseUrl(process.env));
    const lines = names.map((name) => `Applied migration ${name}`);
    console.log(lines.length > 0 ? lines.join('\n') : 'No pending migrations');
  });
addTenantCommands(program);
addUserCommands(program);
addApiKeyCommands(program);
addWebhookCommands(program);

await program.parseAsync().catch(reportFailure);
