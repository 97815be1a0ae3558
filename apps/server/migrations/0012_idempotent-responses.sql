-- The record as the request left it. A replay returns it to a user who can no longer see the record.
alter table idempotency_keys add column record jsonb;
