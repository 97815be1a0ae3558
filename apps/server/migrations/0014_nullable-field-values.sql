-- json_populate_recordset, which writes these rows, reads a JSON null as a SQL null.
alter table field_changes
  alter column old_value drop not null,
  alter column new_value drop not null;
