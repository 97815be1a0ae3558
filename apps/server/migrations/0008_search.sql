-- The server computes search_terms with the rules that the phone uses on its cache. It is null on
-- a row that has not been indexed yet, and the server indexes those rows when it starts.
alter table reports add column search_terms tsvector;
alter table inspections add column search_terms tsvector;
alter table corrective_actions add column search_terms tsvector;

-- Every search reads a GIN index's whole pending list, so the list is kept short (in kB).
create index on reports using gin (search_terms) with (gin_pending_list_limit = 256);
create index on inspections using gin (search_terms) with (gin_pending_list_limit = 256);
create index on corrective_actions using gin (search_terms) with (gin_pending_list_limit = 256);

create index on reports (id) where search_terms is null;
create index on inspections (id) where search_terms is null;
create index on corrective_actions (id) where search_terms is null;

-- Orders search results, as occurred_at does for reports and created_at for actions.
create function get_inspection_time(
  completed_at timestamptz, cancelled_at timestamptz, scheduled_for date, created_at timestamptz
) returns timestamptz
language sql immutable parallel safe
return coalesce(completed_at, cancelled_at, scheduled_for::timestamp at time zone 'UTC', created_at);

-- Search pages, unfiltered and by each filter.
create index on reports (tenant_id, occurred_at, id);
create index on reports (tenant_id, author_id, occurred_at, id);
create index on reports (tenant_id, site_id, occurred_at, id);
create index on reports (tenant_id, status, occurred_at, id);
create index on reports (tenant_id, type, occurred_at, id);
create index on reports (tenant_id, risk_score) where risk_score is not null;
create index on reports (tenant_id, severity_label) where severity_label is not null;

create index on inspections (tenant_id,
  get_inspection_time(completed_at, cancelled_at, scheduled_for, created_at), id);
create index on inspections (tenant_id, assignee_id,
  get_inspection_time(completed_at, cancelled_at, scheduled_for, created_at), id);
create index on inspections (tenant_id, site_id,
  get_inspection_time(completed_at, cancelled_at, scheduled_for, created_at), id);
create index on inspections (tenant_id, status,
  get_inspection_time(completed_at, cancelled_at, scheduled_for, created_at), id);

create index on corrective_actions (tenant_id, created_at, id);
create index on corrective_actions (tenant_id, owner_id, created_at, id);
create index on corrective_actions (tenant_id, site_id, created_at, id);
create index on corrective_actions (tenant_id, status, created_at, id);
create index on corrective_actions (tenant_id, created_at, id) where status <> 'closed';

-- Export batches.
create index on reports (tenant_id, received_at, id);
create index on inspections (tenant_id, received_at, id);
create index on corrective_actions (tenant_id, received_at, id);

-- The most-failed checklist items.
create index on inspection_answers (tenant_id, inspection_id) include (item_id)
  where result = 'fail';
