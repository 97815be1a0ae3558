import type { BackendClient, Credentials } from '@toeboard/shared';
import { createTableClients } from './tableClients';

/** Signs in, and returns the session with shorthands for the calls that most tests make. */
export async function signInUser(client: BackendClient, credentials: Credentials) {
  const { user, access_token, refresh_token } = await client.signIn(credentials);
  const options = { accessToken: access_token };

  async function getConfig() {
    return (await client.getConfig(null, options))!.body;
  }

  const config = await getConfig();

  return {
    ...user,
    credentials,
    refreshToken: refresh_token,
    options,
    config,
    getConfig,
    ...createTableClients(client, options, user, config),
  };
}

export type SignedInUser = Awaited<ReturnType<typeof signInUser>>;
