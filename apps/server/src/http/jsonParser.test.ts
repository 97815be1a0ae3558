import { randomUUID } from 'node:crypto';
import { LIMITS, recordTransitionSchema } from '@toeboard/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { buildAnswer } from '../../../../test/support/server/testRecords';
import { createTestTenant, putReport } from '../../../../test/support/server/testTenant';
import { countJsonEntries } from './jsonParser';

const encodeJson = (value: unknown) => Buffer.from(JSON.stringify(value));

describe('countJsonEntries', () => {
  it.each([
    ['array items', [1, 2, 3], 3],
    ['object keys', { first: 1, second: 2 }, 2],
    ['nested entries', { list: [{ id: 1 }, { id: 2 }] }, 5],
    ['no punctuation in a string', ['a, [b], {c}'], 1],
    ['no punctuation after an escaped quote', ['6", 8", 10"'], 1],
    ['the items after a string that ends in a backslash', ['C:\\', 1, 2], 3],
  ])('counts %s', (_name, value, expectedCount) => {
    expect(countJsonEntries(encodeJson(value))).toBe(expectedCount);
  });
});

describe('the JSON entry limit', () => {
  it('is above the entry count of the largest valid request', () => {
    const media = Array.from({ length: LIMITS.mediaPerParent }, () => ({
      id: randomUUID(),
      kind: 'video',
      duration_ms: LIMITS.videoDurationMs,
    }));
    const completion = recordTransitionSchema.parse({
      table: 'inspections',
      transition: 'complete',
      status_version: 0,
      checklist_version: 1,
      answers: Array(LIMITS.checklistItemCount).fill(buildAnswer({ note: 'Cracked', media })),
    });

    expect(countJsonEntries(encodeJson(completion))).toBeLessThan(LIMITS.jsonEntryCount);
  });

  it('is stated in the 413 for a body that exceeds it', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const { worker } = await createTestTenant(server);
    const media = Array(LIMITS.jsonEntryCount).fill(0);

    const { status, body } = await putReport(worker, randomUUID(), { media });

    const expectedMessage = expect.stringContaining(`limit of ${LIMITS.jsonEntryCount} `);
    expect([status, body.error.message]).toEqual([413, expectedMessage]);
  });
});
