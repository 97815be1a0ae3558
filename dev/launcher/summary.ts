import { ALL_DEMO_USERS, DEMO_PASSWORD, DEMO_TENANTS } from '../demo';

function formatLogins(): string[] {
  const emailWidth = Math.max(...ALL_DEMO_USERS.map(({ email }) => email.length));
  return DEMO_TENANTS.flatMap((tenant) => {
    const users = ALL_DEMO_USERS.filter(({ tenantSlug }) => tenantSlug === tenant.slug);
    const userLines = users.map(({ email, name }) => `    ${email.padEnd(emailWidth)}  ${name}`);
    return [`  ${tenant.name}`, ...userLines];
  });
}

export function formatSummary(addressLines: string[]): string {
  return [
    '',
    'Toeboard is running. Press Ctrl-C to stop.',
    '',
    ...addressLines.map((line) => `  ${line}`),
    '',
    `Test logins (password: ${DEMO_PASSWORD})`,
    '',
    ...formatLogins(),
    '',
  ].join('\n');
}
