import { describe, expect, it } from 'vitest';
import {
  buildMediaUpload,
  buildRuleContext,
  buildTenantConfig,
} from '../../../../test/support/builders';
import { MEBIBYTE } from '../limits';
import type { Media } from '../schemas';
import {
  addMedia,
  assertCanUploadMedia,
  assertMediaSize,
  isFileForMedia,
  replaceOwnMedia,
  validateMediaCount,
  type MediaOwner,
} from './media';

const OWNER: MediaOwner = { parent_type: 'report', parent_id: 'report-id', uploader_id: 'user-id' };

function buildUploadedPhoto(id: string, overrides: Partial<Media> = {}): Media {
  return {
    ...OWNER,
    id,
    kind: 'photo',
    duration_ms: null,
    remote_key: id,
    size_bytes: 1,
    upload_state: 'uploaded',
    ...overrides,
  };
}

describe('addMedia', () => {
  it('adds a new reference as a pending item', () => {
    const reference = { id: 'a', kind: 'video', duration_ms: 2000 } as const;

    expect(addMedia([], [reference], OWNER)).toEqual([
      {
        ...OWNER,
        ...reference,
        is_completion_evidence: false,
        remote_key: null,
        size_bytes: null,
        upload_state: 'pending',
      },
    ]);
  });

  it('keeps the upload state of an item that is listed again', () => {
    const media = [buildUploadedPhoto('a')];

    expect(addMedia(media, [{ id: 'a', kind: 'photo' }], OWNER)).toEqual(media);
  });
});

describe('replaceOwnMedia', () => {
  it("removes the sender's items that the list omits", () => {
    const [first, second] = [buildUploadedPhoto('a'), buildUploadedPhoto('b')];

    expect(replaceOwnMedia([first, second], [second], OWNER)).toEqual([second]);
  });

  it("keeps another user's items", () => {
    const media = [buildUploadedPhoto('a', { uploader_id: 'other-user-id' })];

    expect(replaceOwnMedia(media, [], OWNER)).toEqual(media);
  });
});

describe('validateMediaCount', () => {
  it.each([
    [10, {}],
    [11, { media: 'must have at most 10 items, received 11' }],
  ])('for %d items returns %j', (itemCount, errors) => {
    expect(validateMediaCount(Array(itemCount).fill(buildUploadedPhoto('a')))).toEqual(errors);
  });
});

describe('assertMediaSize', () => {
  it.each([
    ['photo', 20 * MEBIBYTE],
    ['video', 100 * MEBIBYTE],
  ] as const)('limits a %s to %d bytes', (kind, maxBytes) => {
    expect(() => assertMediaSize(kind, maxBytes)).not.toThrow();
    expect(() => assertMediaSize(kind, maxBytes + 1)).toThrow(`limit of ${maxBytes} bytes`);
  });
});

describe('assertCanUploadMedia', () => {
  it.each([
    ['report', 'reports'],
    ['inspection_answer', 'inspections'],
    ['action', 'actions'],
  ] as const)('for the parent type %s requires the module %s', (parentType, module) => {
    const { actor, config } = buildRuleContext('worker', buildTenantConfig({ modules: [] }));
    const upload = buildMediaUpload({ parent_type: parentType });

    expect(() => assertCanUploadMedia(actor, config.tenant, upload)).toThrow(
      `module ${module} is not enabled`,
    );
  });
});

describe('isFileForMedia', () => {
  it.each<[Partial<Media>, boolean]>([
    [{}, true],
    [{ id: 'b' }, false],
    [{ kind: 'video' }, false],
    [{ uploader_id: 'other-user-id' }, false],
    [{ parent_type: 'action' }, false],
    [{ parent_id: 'other-report-id' }, false],
  ])('for a file that differs by %j returns %s', (overrides, isMatch) => {
    expect(isFileForMedia(buildUploadedPhoto('a', overrides), buildUploadedPhoto('a'))).toBe(
      isMatch,
    );
  });
});
