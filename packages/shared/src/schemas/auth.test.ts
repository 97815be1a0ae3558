import { expect, it } from 'vitest';
import { generateId } from '../../../../test/support/builders';
import { credentialsSchema } from './auth';

it('normalises the email and leaves the password as typed', () => {
  const password = ` ${generateId().toUpperCase()} `;

  const credentials = credentialsSchema.parse({ email: ' Worker@Example.COM ', password });

  expect(credentials).toEqual({ email: 'worker@example.com', password });
});
