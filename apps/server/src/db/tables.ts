import type {
  CorrectiveAction,
  FieldChange,
  Inspection,
  InspectionAnswer,
  Media,
  MediaUpload,
  RecordTable,
  Report,
  ReportType,
  Site,
  StatusEvent,
  TableRecord,
  Tenant,
  User,
} from '@toeboard/shared';
import type { ColumnType, Generated } from 'kysely';
import type { Recurrence } from '../schedules/recurrence';

/** Written as JSON text, because pg would send a JavaScript array as a PostgreSQL array. */
type JsonColumn = ColumnType<unknown, string, string>;

type ConfigRow<Columns> = Omit<Columns, 'id'> & { id: Generated<string>; tenant_id: string };

type RecordRow<Fields> = Omit<Fields, 'media' | 'status_events' | 'field_changes'> & {
  finished_at: string | null;
  search_terms: string | null;
};

/** The columns that link a row to a record in any of the three record tables. */
export interface RecordLink {
  tenant_id: string;
  record_type: RecordTable;
  record_id: string;
}

export type DeliveryStatus = 'pending' | 'delivered' | 'failed';

/** The tables of `migrations/` that queries built with Kysely use. */
export interface Tables {
  tenants: Omit<Tenant, 'id'> & { id: Generated<string>; config_version: Generated<number> };
  users: ConfigRow<User & { password_hash: string }>;
  sessions: { id: Generated<string>; tenant_id: string; user_id: string; expires_at: string };
  api_keys: ConfigRow<{
    name: string;
    key_hash: string;
    created_at: Generated<string>;
    revoked_at: string | null;
  }>;
  password_failures: { email_hash: string; client_address: string; expires_at: string };
  webhooks: ConfigRow<{
    url: string;
    secret: string;
    active: Generated<boolean>;
    created_at: Generated<string>;
  }>;
  webhook_deliveries: RecordLink & {
    webhook_id: string;
    event_id: string;
    payload: string;
    status: DeliveryStatus;
    attempt_count: number;
    next_attempt_at: string;
    last_error: string | null;
    created_at: string;
    finished_at: string | null;
  };
  sites: ConfigRow<Site>;
  form_templates: ConfigRow<{ report_type: ReportType; version: number; fields: JsonColumn }>;
  severity_matrices: ConfigRow<{
    likelihood_levels: number;
    consequence_levels: number;
    bands: JsonColumn;
  }>;
  approval_chains: ConfigRow<{ report_type: ReportType; steps: JsonColumn }>;
  checklists: ConfigRow<{ key: string; active: boolean }>;
  checklist_versions: {
    tenant_id: string;
    checklist_id: string;
    version: number;
    name: string;
    items: JsonColumn;
  };
  inspection_schedules: ConfigRow<{
    key: string;
    checklist_id: string;
    site_id: string;
    assignee_id: string;
    recurrence: Recurrence;
    active: boolean;
  }>;
  schedule_occurrences: {
    tenant_id: string;
    schedule_id: string;
    date: string;
    inspection_id: string;
  };
  reports: RecordRow<Report>;
  inspections: RecordRow<Omit<Inspection, 'answers'>>;
  inspection_answers: InspectionAnswer & { tenant_id: string };
  corrective_actions: RecordRow<CorrectiveAction>;
  idempotency_keys: RecordLink & { user_id: string; key: string; record: TableRecord['record'] };
  status_events: RecordLink & StatusEvent;
  field_changes: RecordLink & FieldChange;
  media: RecordLink & Media & { listed_at: Generated<string> };
  media_files: MediaUpload & {
    tenant_id: string;
    uploader_id: string;
    remote_key: string;
    content_type: string;
    size_bytes: number;
    received_at: Generated<string>;
  };
}
