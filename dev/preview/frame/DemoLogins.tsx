import type { ReactElement } from 'react';
import { ALL_DEMO_USERS, DEMO_PASSWORD, DEMO_TENANTS } from '../../demo';

export function DemoLogins(): ReactElement {
  return (
    <section>
      <h2>Demo logins</h2>
      <p>
        Password: <code>{DEMO_PASSWORD}</code>
      </p>
      {DEMO_TENANTS.map(({ slug, name }) => (
        <div key={slug}>
          <h3>{name}</h3>
          <ul>
            {ALL_DEMO_USERS.filter(({ tenantSlug }) => tenantSlug === slug).map(({ email }) => (
              <li key={email}>
                <code>{email}</code>
              </li>
            ))}
          </ul>
        </div>
      ))}
    </section>
  );
}
