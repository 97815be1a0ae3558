import type { FieldChange, StatusEvent } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { buildTimeline } from './timeline';

function getTimestamp(hour: number) {
  return new Date(Date.UTC(2027, 0, 8, hour)).toISOString();
}

function buildEvent(id: string, receivedHour: number, deviceHour = receivedHour) {
  return {
    id,
    at: getTimestamp(deviceHour),
    received_at: getTimestamp(receivedHour),
  } as StatusEvent;
}

function buildChange(id: string, hour: number, actorId = 'author'): FieldChange {
  return { id, field: id, old_value: 1, new_value: 2, actor_id: actorId, at: getTimestamp(hour) };
}

function listTimelineIds(events: StatusEvent[], changes: FieldChange[]) {
  return buildTimeline({ status_events: events, field_changes: changes }).map(({ id }) => id);
}

describe('buildTimeline', () => {
  it('groups the changes of one request', () => {
    const changes = [buildChange('title', 9), buildChange('site_id', 9)];

    expect(buildTimeline({ status_events: [], field_changes: changes })).toMatchObject([
      { changes },
    ]);
  });

  it.each([
    ['time', buildChange('site_id', 10)],
    ['actor', buildChange('site_id', 9, 'supervisor')],
  ])('separates changes that differ in %s', (_difference, change) => {
    expect(listTimelineIds([], [buildChange('title', 9), change])).toEqual(['title', 'site_id']);
  });

  it('orders an offline edit before the transition that was queued with it', () => {
    const events = [buildEvent('reject', 8), buildEvent('resubmit', 12, 9)];

    expect(listTimelineIds(events, [buildChange('title', 12)])).toEqual([
      'reject',
      'title',
      'resubmit',
    ]);
  });

  it("keeps a queued event last when the device's clock is behind", () => {
    const events = [buildEvent('submit', 8), buildEvent('approve', 1)];

    expect(listTimelineIds(events, [])).toEqual(['submit', 'approve']);
  });
});
