import { describe, expect, it } from 'vitest';
import { buildReportInput, buildTenantConfig, generateId } from '../../../../test/support/builders';
import { reportInputSchema, reportPatchSchema } from './report';

const input = buildReportInput(buildTenantConfig());

function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => ({ id: generateId(), kind: 'photo' }));
}

function buildAnswers(answerCount: number, value: unknown) {
  const entries = Array.from({ length: answerCount }, (_, index) => [`field${index}`, value]);
  return { answers: Object.fromEntries(entries) };
}

function listInvalidPaths(overrides: object) {
  const { error } = reportInputSchema.safeParse({ ...input, ...overrides });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('reportInputSchema', () => {
  it.each([
    ['title', { title: 'abc' }, { title: ' ab ' }],
    ['title', { title: 'a'.repeat(120) }, { title: 'a'.repeat(121) }],
    ['description', { description: '' }, { description: undefined }],
    ['description', { description: 'a'.repeat(20_000) }, { description: 'a'.repeat(20_001) }],
    [
      'answers.note',
      { answers: { note: 'a'.repeat(2000) } },
      { answers: { note: 'a'.repeat(2001) } },
    ],
    ['answers.count', { answers: { count: 0 } }, { answers: { count: Infinity } }],
    ['answers.note', { answers: { note: null } }, { answers: { note: ['a'] } }],
    ['answers', buildAnswers(200, 0), buildAnswers(201, [])],
    ['lat', { lat: -90 }, { lat: -90.1 }],
    ['lng', { lng: 180 }, { lng: 180.1 }],
    ['likelihood', { likelihood: 5 }, { likelihood: 6 }],
    ['consequence', { consequence: 1 }, { consequence: 1.5 }],
    ['template_version', { template_version: 2 ** 31 - 1 }, { template_version: 2 ** 31 }],
    ['media', { media: buildPhotos(10) }, { media: buildPhotos(11) }],
  ])('accepts %s at its limit and refuses it beyond (%#)', (path, validFields, invalidFields) => {
    expect(listInvalidPaths(validFields)).toEqual([]);
    expect(listInvalidPaths(invalidFields)).toEqual([path]);
  });

  it('refuses a media id that is repeated in another case', () => {
    const [photo] = buildPhotos(1);

    const media = [photo, { ...photo, id: photo!.id.toUpperCase() }];

    expect(listInvalidPaths({ media })).toEqual(['media']);
  });

  it('drops the fields that the server sets', () => {
    expect(reportInputSchema.parse({ ...input, status: 'closed', risk_score: 1 })).toEqual(input);
  });
});

describe('reportPatchSchema', () => {
  it('adds no field that the patch omits', () => {
    expect(reportPatchSchema.parse({ lat: null })).toStrictEqual({ lat: null });
  });
});
