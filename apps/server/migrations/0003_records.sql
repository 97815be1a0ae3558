-- In each record table, created_at is the device's time and received_at is the server's.
-- finished_at is null while the record is unfinished. The indexes on it and on received_at let the
-- working set be read without visiting closed history.

create table reports (
  id uuid primary key,
  tenant_id uuid not null,
  author_id uuid not null,
  site_id uuid not null,
  type text not null,
  template_version integer not null,
  title text not null check (char_length(title) between 3 and 120),
  description text not null,
  occurred_at timestamptz not null,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  answers jsonb not null,
  likelihood integer check (likelihood between 1 and 5),
  consequence integer check (consequence between 1 and 5),
  risk_score integer,
  severity_label text,
  status text not null
    check (status in ('draft', 'submitted', 'in_review', 'approved', 'rejected', 'closed')),
  status_version integer not null,
  approval_chain text[] not null,
  approval_step integer not null,
  reject_reason text,
  created_at timestamptz not null,
  received_at timestamptz not null,
  updated_at timestamptz not null,
  finished_at timestamptz,
  foreign key (tenant_id, author_id) references users (tenant_id, id),
  foreign key (tenant_id, site_id) references sites (tenant_id, id),
  foreign key (tenant_id, type, template_version)
    references form_templates (tenant_id, report_type, version)
);
create index on reports (tenant_id, finished_at);
create index on reports (tenant_id, author_id, finished_at);
create index on reports (tenant_id, author_id, received_at, id);

create table inspections (
  id uuid primary key,
  tenant_id uuid not null,
  checklist_id uuid not null,
  checklist_version integer not null,
  site_id uuid not null,
  assignee_id uuid not null,
  scheduled_for date,
  kind text not null check (kind in ('scheduled', 'ad_hoc')),
  status text not null
    check (status in ('planned', 'in_progress', 'completed', 'overdue', 'cancelled')),
  status_version integer not null,
  completed_at timestamptz,
  cancelled_at timestamptz,
  created_at timestamptz not null,
  received_at timestamptz not null,
  updated_at timestamptz not null,
  finished_at timestamptz,
  unique (tenant_id, id),
  foreign key (tenant_id, checklist_id, checklist_version)
    references checklist_versions (tenant_id, checklist_id, version),
  foreign key (tenant_id, site_id) references sites (tenant_id, id),
  foreign key (tenant_id, assignee_id) references users (tenant_id, id)
);
create index on inspections (tenant_id, finished_at);
create index on inspections (tenant_id, assignee_id, finished_at);
create index on inspections (tenant_id, assignee_id, received_at, id);

create table inspection_answers (
  id uuid primary key,
  tenant_id uuid not null,
  inspection_id uuid not null,
  sequence_number bigint generated always as identity,
  item_id text not null,
  result text not null check (result in ('pass', 'fail', 'na')),
  note text,
  unique (inspection_id, item_id),
  foreign key (tenant_id, inspection_id) references inspections (tenant_id, id)
);

create table corrective_actions (
  id uuid primary key,
  tenant_id uuid not null,
  source_type text not null check (source_type in ('report', 'inspection_answer', 'none')),
  -- Not a foreign key: an action raised during an inspection arrives before the answer it names.
  source_id uuid,
  site_id uuid,
  title text not null,
  description text not null,
  owner_id uuid not null,
  raised_by uuid not null,
  due_date date not null,
  status text not null
    check (status in ('open', 'done_pending_verification', 'closed', 'reopened')),
  status_version integer not null,
  completion_note text,
  completed_by uuid,
  closed_at timestamptz,
  created_at timestamptz not null,
  received_at timestamptz not null,
  updated_at timestamptz not null,
  finished_at timestamptz,
  check ((source_type = 'none') = (source_id is null)),
  foreign key (tenant_id, site_id) references sites (tenant_id, id),
  foreign key (tenant_id, owner_id) references users (tenant_id, id),
  foreign key (tenant_id, raised_by) references users (tenant_id, id),
  foreign key (tenant_id, completed_by) references users (tenant_id, id)
);
create index on corrective_actions (tenant_id, finished_at);
create index on corrective_actions (tenant_id, owner_id, finished_at);
create index on corrective_actions (tenant_id, owner_id, received_at, id);
create index on corrective_actions (tenant_id, raised_by, finished_at);
create index on corrective_actions (tenant_id, raised_by, received_at, id);
create index on corrective_actions (source_id);

create table idempotency_keys (
  tenant_id uuid not null,
  user_id uuid not null,
  record_type text not null check (record_type in ('reports', 'inspections', 'corrective_actions')),
  record_id uuid not null,
  key text not null,
  created_at timestamptz not null default now(),
  primary key (record_id, record_type, user_id, key),
  foreign key (tenant_id, user_id) references users (tenant_id, id)
);

call enable_tenant_isolation('reports');
call enable_tenant_isolation('inspections');
call enable_tenant_isolation('inspection_answers');
call enable_tenant_isolation('corrective_actions');
call enable_tenant_isolation('idempotency_keys');

grant select, insert, update on reports, inspections, corrective_actions to toeboard_app;
grant select, insert on inspection_answers, idempotency_keys to toeboard_app;
