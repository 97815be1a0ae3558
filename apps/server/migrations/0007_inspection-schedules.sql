create table inspection_schedules (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  key text not null,
  checklist_id uuid not null,
  site_id uuid not null,
  assignee_id uuid not null,
  recurrence jsonb not null,
  active boolean not null,
  unique (tenant_id, id),
  unique (tenant_id, key),
  foreign key (tenant_id, checklist_id) references checklists (tenant_id, id),
  foreign key (tenant_id, site_id) references sites (tenant_id, id),
  foreign key (tenant_id, assignee_id) references users (tenant_id, id)
);

-- The inspection that a schedule created for a date. The row stays when a user moves or cancels
-- that inspection, so it is not created again. It is deleted when the job cancels the inspection.
create table schedule_occurrences (
  tenant_id uuid not null,
  schedule_id uuid not null,
  date date not null,
  inspection_id uuid not null,
  primary key (schedule_id, date),
  foreign key (tenant_id, schedule_id) references inspection_schedules (tenant_id, id),
  foreign key (tenant_id, inspection_id) references inspections (tenant_id, id)
);

call enable_tenant_isolation('inspection_schedules');
call enable_tenant_isolation('schedule_occurrences');

grant select on inspection_schedules to toeboard_app;
grant select, insert, delete on schedule_occurrences to toeboard_app;
