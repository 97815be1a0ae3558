import {
  addDays,
  getDateInTimeZone,
  parseInput,
  parseRecordUpsert,
  recordTransitionSchema,
  transitionRecord,
  upsertRecord,
  type MediaParentType,
  type MediaReference,
  type MediaUpload,
  type RecordTable,
  type Role,
  type RuleContext,
  type TableRecord,
  type TenantConfig,
  type User,
} from '@toeboard/shared';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { findActionSource, listReportActions } from '../fake-backend';
import type { DemoStep, FixtureName } from './types';

dayjs.extend(utc);
dayjs.extend(timezone);

const MINUTES_BETWEEN_STEPS = 47;
const FIXTURE_VIDEO_DURATION_MS = 2000;

export interface HistoryEnvironment {
  config: TenantConfig;
  users: Record<Role, User>;
  now: string;
  generateId: () => string;
}

export interface DemoFile {
  fixtureName: FixtureName;
  upload: MediaUpload;
  uploader: User;
}

/** Applies the shared rules at past times, and collects the records and files that result. */
export class HistoryWriter {
  readonly files: DemoFile[] = [];
  private readonly recordsById = new Map<string, TableRecord>();

  constructor(readonly environment: HistoryEnvironment) {}

  listRecords(): TableRecord[] {
    return [...this.recordsById.values()];
  }

  getDate(day: number): string {
    const { now, config } = this.environment;
    return addDays(getDateInTimeZone(now, config.tenant.time_zone), day);
  }

  /** A time between 07:00 and 11:00 in the tenant's time zone, which differs from day to day. */
  getStartTime(day: number): string {
    const shiftStart = dayjs.tz(
      `${this.getDate(day)} 07:00`,
      this.environment.config.tenant.time_zone,
    );
    return shiftStart.add(Math.abs(day * 53) % 240, 'minute').toISOString();
  }

  addFiles(
    actor: Role,
    parent_type: MediaParentType,
    parent_id: string,
    fixtureNames: FixtureName[] = [],
  ): MediaReference[] {
    const { generateId, users } = this.environment;
    const files = fixtureNames.map((fixtureName): DemoFile => {
      const kind = fixtureName.endsWith('.mp4') ? 'video' : 'photo';
      const upload = { id: generateId(), parent_type, parent_id, kind } as const;
      return { fixtureName, upload, uploader: users[actor] };
    });
    this.files.push(...files);
    return files.map(({ upload: { id, kind } }) => ({
      id,
      kind,
      duration_ms: kind === 'video' ? FIXTURE_VIDEO_DURATION_MS : null,
    }));
  }

  /** The first step for an id creates its record. */
  applySteps(table: RecordTable, id: string, steps: DemoStep[]): void {
    for (const step of steps) {
      const next = step.transition
        ? this.applyTransition(table, id, step)
        : this.applyUpsert(table, id, step);
      this.recordsById.set(id, next);
    }
  }

  private applyUpsert(table: RecordTable, id: string, step: DemoStep): TableRecord {
    const current = this.recordsById.get(id);
    const upsert = parseRecordUpsert(table, id, step.fields);
    const actionSource = findActionSource(
      this.listRecords(),
      upsert,
      this.environment.users[step.actor],
    );
    const context = this.createContext(step, current ?? actionSource);
    return upsertRecord(current, upsert, { ...context, actionSource });
  }

  private applyTransition(table: RecordTable, id: string, step: DemoStep): TableRecord {
    const current = this.recordsById.get(id);
    const request = parseInput(recordTransitionSchema, {
      table,
      transition: step.transition,
      status_version: current?.record.status_version,
      media: this.addFiles(step.actor, 'action', id, step.media),
      ...step.fields,
    });
    const linkedActions = listReportActions(this.listRecords(), id);
    return transitionRecord(id, current, request, {
      ...this.createContext(step, current),
      linkedActions,
    });
  }

  /** Dates a step after the start of its day, and after the last change to `previous`. */
  private createContext({ day, actor }: DemoStep, previous: TableRecord | undefined): RuleContext {
    const { config, users, generateId } = this.environment;
    const previousTimeMs = previous ? Date.parse(previous.record.updated_at) : 0;
    const earliestTimeMs = Math.max(Date.parse(this.getStartTime(day)), previousTimeMs);
    const now = dayjs(earliestTimeMs).add(MINUTES_BETWEEN_STEPS, 'minute').toISOString();
    return { actor: users[actor], config, now, generateId };
  }
}
