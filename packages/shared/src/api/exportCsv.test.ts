import { expect, it } from 'vitest';
import { createStubClient, STUB_OPTIONS } from '../../../../test/support/stubClient';

it("does not take a captive portal's page for an export", async () => {
  const client = await createStubClient((_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
  });

  await expect(client.exportCsv('reports', {}, STUB_OPTIONS)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
