-- History is ordered by sequence_number, because a device's clock can be wrong.

create table status_events (
  id uuid primary key,
  tenant_id uuid not null references tenants,
  record_type text not null check (record_type in ('reports', 'inspections', 'corrective_actions')),
  record_id uuid not null,
  sequence_number bigint generated always as identity,
  transition text not null,
  from_status text,
  to_status text not null,
  actor_id uuid,
  reason text,
  at timestamptz not null,
  received_at timestamptz not null,
  foreign key (tenant_id, actor_id) references users (tenant_id, id)
);
create index on status_events (record_id);

create table field_changes (
  id uuid primary key,
  tenant_id uuid not null references tenants,
  record_type text not null check (record_type in ('reports', 'inspections', 'corrective_actions')),
  record_id uuid not null,
  sequence_number bigint generated always as identity,
  field text not null,
  old_value jsonb not null,
  new_value jsonb not null,
  actor_id uuid,
  at timestamptz not null,
  foreign key (tenant_id, actor_id) references users (tenant_id, id)
);
create index on field_changes (record_id);

call enable_tenant_isolation('status_events');
call enable_tenant_isolation('field_changes');

-- Without update or delete, history is append-only.
grant select, insert on status_events, field_changes to toeboard_app;
