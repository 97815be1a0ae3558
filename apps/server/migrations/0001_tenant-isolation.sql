-- Requests run as toeboard_app, which owns nothing, so row-level security always applies to it.
-- A role belongs to the whole cluster, so a migration of another database can race with this one.
do $$
begin
  if to_regrole('toeboard_app') is null then
    create role toeboard_app nologin;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

do $$
begin
  if not pg_has_role('toeboard_app', 'usage') then
    grant toeboard_app to current_user;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

-- Null outside a tenant transaction, where every policy then matches no row.
create function get_current_tenant_id() returns uuid
language sql stable
return nullif(current_setting('app.tenant_id', true), '')::uuid;

-- Call this for every table that has a tenant_id column.
create procedure enable_tenant_isolation(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format(
    'create policy tenant_isolation on %s using (tenant_id = get_current_tenant_id())',
    table_name
  );
end $$;
