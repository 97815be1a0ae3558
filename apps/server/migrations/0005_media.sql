-- A file and the record that lists it can arrive in either order, so each has its own table.

-- One row for each item of a record's media list.
create table media (
  id uuid not null,
  tenant_id uuid not null,
  record_type text not null check (record_type in ('reports', 'inspections', 'corrective_actions')),
  record_id uuid not null,
  sequence_number bigint generated always as identity,
  parent_type text not null check (parent_type in ('report', 'inspection_answer', 'action')),
  parent_id uuid not null,
  kind text not null check (kind in ('photo', 'video')),
  duration_ms integer,
  uploader_id uuid not null,
  remote_key text,
  size_bytes integer,
  upload_state text not null check (upload_state in ('pending', 'uploaded', 'failed')),
  listed_at timestamptz not null default now(),
  primary key (record_id, record_type, id),
  check ((upload_state = 'uploaded') = (remote_key is not null)),
  foreign key (tenant_id, uploader_id) references users (tenant_id, id)
);
create index on media (id);

-- One row for each stored file. The key includes the uploader, so one user's id never collides
-- with another's.
create table media_files (
  id uuid not null,
  tenant_id uuid not null,
  uploader_id uuid not null,
  parent_type text not null check (parent_type in ('report', 'inspection_answer', 'action')),
  parent_id uuid not null,
  kind text not null check (kind in ('photo', 'video')),
  remote_key text not null,
  content_type text not null,
  size_bytes integer not null,
  received_at timestamptz not null default now(),
  primary key (id, uploader_id),
  foreign key (tenant_id, uploader_id) references users (tenant_id, id)
);

call enable_tenant_isolation('media');
call enable_tenant_isolation('media_files');

grant select, insert, delete, update (remote_key, size_bytes, upload_state) on media to toeboard_app;
grant select, insert on media_files to toeboard_app;
