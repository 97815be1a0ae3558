-- A removed webhook keeps its row. Deleting it could fail a phone's write that is inserting a
-- delivery for it.
create table webhooks (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  url text not null,
  secret text not null,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  unique (tenant_id, id)
);
create unique index on webhooks (tenant_id, url) where active;

-- The outbox. A row is inserted in the transaction that changes the record.
create table webhook_deliveries (
  tenant_id uuid not null,
  webhook_id uuid not null,
  event_id uuid not null,
  record_type text not null check (record_type in ('reports', 'inspections', 'corrective_actions')),
  record_id uuid not null,
  -- Text rather than jsonb, so that every attempt sends the same bytes.
  payload text not null,
  status text not null default 'pending' check (status in ('pending', 'delivered', 'failed')),
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null default clock_timestamp(),
  last_error text,
  created_at timestamptz not null default clock_timestamp(),
  finished_at timestamptz,
  primary key (webhook_id, event_id),
  check ((status = 'pending') = (finished_at is null)),
  foreign key (tenant_id, webhook_id) references webhooks (tenant_id, id)
);
create index on webhook_deliveries (webhook_id, next_attempt_at) where status = 'pending';
create index on webhook_deliveries (finished_at) where finished_at is not null;

call enable_tenant_isolation('webhooks');
call enable_tenant_isolation('webhook_deliveries');

-- Requests can enqueue, and can read neither a secret nor a delivery.
grant select (id, tenant_id, active) on webhooks to toeboard_app;
grant insert on webhook_deliveries to toeboard_app;
