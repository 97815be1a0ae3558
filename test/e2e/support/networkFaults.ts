import type { Phone } from '../pages/Phone';
import { API_HOST } from './exportPreview';

/**
 * Resets the connection after the server has answered the next request whose method and path start
 * with `requestLinePrefix`. The returned array receives the server's status for each such request.
 *
 * A proxy would not do: Chromium resends a request that fails on a reused connection, so the app
 * would never see the failure.
 */
export async function dropNextResponse(
  phone: Phone,
  serverUrl: string,
  requestLinePrefix: string,
): Promise<number[]> {
  const statuses: number[] = [];
  phone.errorLog.allowConsoleError(/net::ERR_CONNECTION_RESET/);
  await phone.page.route(`http://${API_HOST}/**`, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    const requestLine = `${route.request().method()} ${pathname}`;
    if (!requestLine.startsWith(requestLinePrefix)) return route.fallback();

    // Node sends this request, and only Chromium resolves API_HOST.
    const response = await route.fetch({ url: serverUrl + pathname + search });
    statuses.push(response.status());
    return statuses.length === 1 ? route.abort('connectionreset') : route.fulfill({ response });
  });
  return statuses;
}

/** Answers every API request whose path matches `pathGlob` with the given error. */
export async function failRequests(
  phone: Phone,
  pathGlob: string,
  status: number,
  code: string,
): Promise<void> {
  phone.errorLog.allowConsoleError(new RegExp(`status of ${status}`));
  await phone.page.route(`http://${API_HOST}${pathGlob}`, (route) =>
    route.fulfill({ status, json: { error: { code, message: 'injected failure' } } }),
  );
}

/** Leaves every API request whose path matches `pathGlob` unanswered. */
export async function stallRequests(phone: Phone, pathGlob: string): Promise<void> {
  await phone.page.route(`http://${API_HOST}${pathGlob}`, () => undefined);
}
