-- One row for each wrong password. It has no tenant, because the account may not exist.
create table password_failures (
  id bigint primary key generated always as identity,
  -- A SHA-256 in hex, because people sometimes type their password into the e-mail field.
  email_hash text not null,
  client_address text not null,
  expires_at timestamptz not null
);
create index on password_failures (email_hash);
create index on password_failures (expires_at);

-- With no policy and no grant, only the owner can use it.
alter table password_failures enable row level security;
