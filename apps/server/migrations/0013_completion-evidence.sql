alter table media add column is_completion_evidence boolean not null default false;
