create table api_keys (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references tenants,
  name text not null,
  -- The SHA-256 of the key, in hex.
  key_hash text not null unique,
  created_at timestamptz not null default now(),
  revoked_at timestamptz
);

-- Nothing is granted: keys are looked up as the owner, before the tenant is known.
call enable_tenant_isolation('api_keys');
