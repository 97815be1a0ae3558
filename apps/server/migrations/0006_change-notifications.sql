-- Server processes cache a tenant's configuration by config_version, and keep sockets open for
-- sessions. Triggers keep both current, whether an admin command or plain SQL makes the change.

create function advance_config_version() returns trigger
language plpgsql as $$
begin
  new.config_version := old.config_version + 1;
  perform pg_notify(
    'toeboard_events',
    json_build_object('type', 'config_changed', 'tenant_id', new.id)::text
  );
  return new;
end $$;

create trigger advance_config_version before update on tenants
  for each row execute function advance_config_version();

create function mark_config_changed() returns trigger
language plpgsql as $$
begin
  update tenants
  set config_version = config_version + 1
  where id = coalesce(new.tenant_id, old.tenant_id);
  return null;
end $$;

create trigger mark_config_changed after insert or delete or update of name, role, active on users
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on sites
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on form_templates
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on severity_matrices
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on approval_chains
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on checklists
  for each row execute function mark_config_changed();
create trigger mark_config_changed after insert or delete or update on checklist_versions
  for each row execute function mark_config_changed();

create function notify_session_ended() returns trigger
language plpgsql as $$
begin
  perform pg_notify(
    'toeboard_events',
    json_build_object('type', 'session_ended', 'session_id', old.id)::text
  );
  return null;
end $$;

create trigger notify_session_ended after delete on sessions
  for each row execute function notify_session_ended();
