import type { MediaKind } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { ENGLISH_LOCALE } from '../../../../../test/support/locales';
import { createI18n } from '../../i18n/createI18n';
import type { QueueItem, SyncError } from '../../sync/queueItem';
import { describeSyncErrors } from './describeSyncErrors';

const { t } = createI18n(ENGLISH_LOCALE, { site: 'Pit' });

const answerLabels = new Map([['treatment', 'Treatment given']]);

function buildItemBase(error: Partial<SyncError> | null) {
  return {
    id: 'item',
    sequence_number: 1,
    table: 'reports' as const,
    record_id: 'report',
    partition_key: 'report',
    attempts: error ? 1 : 0,
    last_error: error && {
      code: 'validation_failed',
      message: 'technical text',
      is_retryable: false,
      ...error,
    },
    created_at: 0,
  };
}

function buildUpsert(error: Partial<SyncError> | null): QueueItem {
  return { ...buildItemBase(error), op: 'upsert', payload: {} };
}

function buildUpload(kind: MediaKind, code: string): QueueItem {
  const file = { id: 'media', kind, relative_path: 'media.jpg', size_bytes: 1 };
  const payload = { ...file, parent_type: 'report' as const, parent_id: 'report' };
  return { ...buildItemBase({ code }), op: 'upload_media', payload };
}

function describeItems(items: QueueItem[]) {
  return describeSyncErrors(t, items, answerLabels);
}

describe('describeSyncErrors', () => {
  it('returns null when no item has an error', () => {
    expect(describeItems([buildUpsert(null)])).toBeNull();
  });

  it.each([
    ['validation_failed', 'did not accept this report'],
    ['invalid_credentials', 'did not recognise your sign-in'],
    ['invalid_token', 'did not recognise your sign-in'],
    ['account_disabled', 'Your account was disabled'],
    ['forbidden', 'not allowed to send this report'],
    ['module_disabled', 'is switched off for your account'],
    ['not_found', 'could not find this report'],
    ['request_timeout', 'too slow'],
    ['upload_conflict', 'was interrupted'],
    ['payload_too_large', 'too large'],
    ['unsupported_media_type', 'cannot read the format'],
    ['range_not_satisfiable', 'was interrupted'],
    ['rate_limited', 'too busy'],
    ['internal_error', 'could not take this report'],
    ['service_unavailable', 'out of service'],
    ['no_response', 'connection dropped'],
    ['timeout', 'too slow'],
    ['aborted', 'was interrupted'],
    ['invalid_response', 'If you are on Wi-Fi'],
    ['file_missing', 'can no longer find'],
    ['unexpected', 'Something went wrong on this phone'],
  ])('explains the code %s', (code, expectedText) => {
    expect(describeItems([buildUpsert({ code })])).toContain(expectedText);
  });

  it.each(['quota_exceeded', 'constructor'])(
    'gives a general message for the unknown code %s',
    (code) => {
      expect(describeItems([buildUpsert({ code })])).toBe(
        'The server could not take this report. Your work is still safe on this phone.',
      );
    },
  );

  it.each([
    [['answers.treatment', 'title'], 'Check: “Treatment given”, “Title”.'],
    [['site_id'], 'Check: “Pit”.'],
    [['lat', 'lng'], 'Check: “Location”.'],
    [['media.0.id'], 'Check: “Photos and video”.'],
    [['answers.unknown_key'], 'Check: “Answers”.'],
  ])('names the invalid fields %j by their labels', (paths, expectedText) => {
    const fields = Object.fromEntries(paths.map((path) => [path, 'is invalid']));

    expect(describeItems([buildUpsert({ fields })])).toContain(expectedText);
  });

  it('omits an invalid field that the form does not show', () => {
    expect(describeItems([buildUpsert({ fields: { template_version: 'is invalid' } })])).toBe(
      'The server did not accept this report. Your work is still safe on this phone.',
    );
  });

  it('gives the conflict message alone', () => {
    expect(describeItems([buildUpsert({ code: 'record_conflict' })])).toBe(
      'Record changed by someone else',
    );
  });

  it.each(['forbidden', 'not_found'])('explains %s on a completion as a reassignment', (code) => {
    const table = 'corrective_actions';
    const payload = {
      table,
      transition: 'complete',
      status_version: 0,
      completion_note: 'Done',
    } as const;

    expect(describeItems([{ ...buildItemBase({ code }), op: 'transition', table, payload }])).toBe(
      'You are no longer assigned to this action. Your work is still safe on this phone.',
    );
  });

  it('groups uploads by kind and error', () => {
    const items = [
      buildUpload('photo', 'payload_too_large'),
      buildUpload('video', 'file_missing'),
      buildUpload('photo', 'payload_too_large'),
    ];

    expect(describeItems(items)).toBe(
      'The server refused 2 photos as too large. Toeboard can no longer find a video on this phone. The report itself has arrived.',
    );
  });

  it('does not say that a report has arrived while it is queued behind a failed photo', () => {
    expect(describeItems([buildUpload('photo', 'payload_too_large'), buildUpsert(null)])).toBe(
      'The server refused a photo as too large. The report itself will still be sent.',
    );
  });
});
