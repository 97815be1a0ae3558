import { Option } from 'commander';

export function createTenantOption(): Option {
  return new Option('--tenant <slug>', "the tenant's slug").makeOptionMandatory();
}

/** Help text for a command whose output is redirected to a file. */
export function formatRedirectExample(commandLine: string): string {
  return (
    '\nExample (--silent keeps the lines that npm prints out of the file):\n' +
    `  npm run --silent admin -- ${commandLine}`
  );
}
