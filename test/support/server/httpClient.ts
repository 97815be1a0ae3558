export interface RequestOptions {
  json?: unknown;
  body?: BodyInit;
  headers?: Record<string, string>;
}

/** Sends raw HTTP, so that tests can see statuses and headers and can break the API's rules. */
export async function sendRequest(
  { url, accessToken }: { url: string; accessToken?: string },
  method: string,
  path: string,
  { json, body, headers }: RequestOptions = {},
) {
  const response = await fetch(url + path, {
    method,
    body: json === undefined ? body : JSON.stringify(json),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

export type TestResponse = Awaited<ReturnType<typeof sendRequest>>;
