-- Enumerations are text with a check: under a policy, an enum comparison cannot use an index.

create table tenants (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  name text not null,
  time_zone text not null,
  terminology jsonb not null,
  modules text[] not null check (modules <@ array['reports', 'inspections', 'actions']),
  role_modules jsonb not null,
  config_version integer not null default 1
);

create table users (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  -- The subject of the user's tokens.
  auth_uid text not null generated always as (id::text) stored,
  name text not null,
  email text not null unique,
  role text not null check (role in ('worker', 'supervisor', 'office')),
  active boolean not null default true,
  password_hash text not null,
  unique (tenant_id, id)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  foreign key (tenant_id, user_id) references users (tenant_id, id)
);
create index on sessions (user_id);

create table sites (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  key text not null,
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  active boolean not null,
  unique (tenant_id, id),
  unique (tenant_id, key)
);

create table form_templates (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  report_type text not null check (report_type in ('incident', 'near_miss', 'observation')),
  version integer not null check (version >= 1),
  fields jsonb not null,
  unique (tenant_id, report_type, version)
);

create table severity_matrices (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null unique references tenants,
  likelihood_levels integer not null check (likelihood_levels between 3 and 5),
  consequence_levels integer not null check (consequence_levels between 3 and 5),
  bands jsonb not null
);

create table approval_chains (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  report_type text not null check (report_type in ('incident', 'near_miss', 'observation')),
  steps jsonb not null check (steps <@ '["supervisor", "office"]'),
  unique (tenant_id, report_type)
);

create table checklists (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  key text not null,
  active boolean not null,
  unique (tenant_id, id),
  unique (tenant_id, key)
);

create table checklist_versions (
  tenant_id uuid not null,
  checklist_id uuid not null,
  version integer not null check (version >= 1),
  name text not null,
  items jsonb not null,
  primary key (tenant_id, checklist_id, version),
  foreign key (tenant_id, checklist_id) references checklists (tenant_id, id)
);

alter table tenants enable row level security;
create policy tenant_isolation on tenants using (id = get_current_tenant_id());
call enable_tenant_isolation('users');
call enable_tenant_isolation('sessions');
call enable_tenant_isolation('sites');
call enable_tenant_isolation('form_templates');
call enable_tenant_isolation('severity_matrices');
call enable_tenant_isolation('approval_chains');
call enable_tenant_isolation('checklists');
call enable_tenant_isolation('checklist_versions');

-- Requests only read configuration, and cannot read sessions, e-mail addresses or password hashes.
grant select
  on tenants, sites, form_templates, severity_matrices, approval_chains, checklists,
    checklist_versions
  to toeboard_app;
grant select (id, tenant_id, name, role, active) on users to toeboard_app;
