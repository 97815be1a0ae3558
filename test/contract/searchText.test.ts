import type { RecordTable } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const REPORT_ID = '7f3a9c21-0000-4000-8000-000000000001';

describe.each(BACKENDS)('text search on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  async function searchIds(
    user: SignedInUser,
    search_text: string,
    table: RecordTable = 'reports',
  ) {
    const page = await backend.client.searchRecords(table, { search_text }, user.options);
    return page.records.map(({ record }) => record.id);
  }

  describe('of one report', () => {
    let worker: SignedInUser;
    beforeAll(async () => {
      ({ worker } = await createTestTenant(backend, buildMinimalTenantFile()));
      await worker.reports.create({
        id: REPORT_ID,
        title: 'Ice on the Café steps',
        description: 'Łukasz and O’Neil slipped. ЛЕСТНИЦА 脚手架上的木板松动 นั่งร้านไม่มั่นคง سُلَّم 🔥',
        answers: { cause: 'Blocked gutter' },
      });
    });

    it.each([
      ['blank text', '  '],
      ['another case without the accent', 'CAFE'],
      ['an added accent', 'stéps'],
      ['words in any order', ' steps   ice '],
      ["a word's beginning", 'slip'],
      ['a plain form of a letter', 'lukasz'],
      ['a straight apostrophe', "o'neil"],
      ['Cyrillic in lower case', 'лестниц'],
      ['a Chinese word inside a sentence', '木板'],
      ['one Chinese character', '动'],
      ['a Thai word inside a sentence', 'มั่นคง'],
      ['Arabic without vowel marks', 'سلم'],
      ['an emoji', '🔥'],
      ['a template answer', 'gutter'],
      ["the site's name", 'depot ice'],
      ["the author's name", 'test worker'],
      ['the reference', '7F3A-9C21'],
      ['the reference without its hyphen', '7f3a9c21'],
      ['the reference with a space and a number sign', '#7F3A 9C21'],
      ['half of the reference', '9c21'],
      ['the whole id', REPORT_ID],
      ['words among query operators', "!ice & (steps:* | ') \\ %"],
    ])('matches %s', async (_description, searchText) => {
      expect(await searchIds(worker, searchText)).toEqual([REPORT_ID]);
    });

    it.each([
      ['one missing word', 'ice roof'],
      ['the middle of a word', 'lipped'],
      ['Chinese characters that are not adjacent', '脚板'],
      ['two digits of the reference', '7f'],
      ['an OR operator', 'ice | roof'],
      ['a LIKE wildcard', '%'],
      ['a regular expression', '.*'],
      ['SQL', "' or true --"],
    ])('does not match %s', async (_description, searchText) => {
      expect(await searchIds(worker, searchText)).toEqual([]);
    });
  });

  it('follows an edit', async () => {
    const { worker } = await createTestTenant(backend);
    const { id } = await worker.actions.create({ title: 'Replace sling' });

    await worker.actions.upsert(id, { title: 'Replace shackle' });

    expect(await searchIds(worker, 'shackle', 'corrective_actions')).toEqual([id]);
    expect(await searchIds(worker, 'sling', 'corrective_actions')).toEqual([]);
  });

  it('follows the renaming of a site', async () => {
    const { worker, file, updateTenant } = await createTestTenant(
      backend,
      buildMinimalTenantFile(),
    );
    const { id } = await worker.reports.create();

    await updateTenant({ sites: [{ ...file.sites[0]!, name: 'Quayside' }] });

    expect(await searchIds(worker, 'quay')).toEqual([id]);
  });

  it("finds an inspection by its checklist's name and a note", async () => {
    const { worker } = await createTestTenant(backend, buildMinimalTenantFile());
    await worker.inspections.create();
    const inspection = await worker.inspections.create();

    await worker.inspections.transition(inspection, 'complete', {
      checklist_version: 1,
      answers: [buildAnswer({ result: 'fail', note: 'Third rung is bent' })],
    });

    expect(await searchIds(worker, 'ladder bent', 'inspections')).toEqual([inspection.id]);
  });
});
