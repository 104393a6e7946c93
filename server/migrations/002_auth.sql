-- Keyed by identifier and not by user, so that an unknown identifier locks like a real one.
create table sign_in_attempts (
  identifier_hash text primary key,
  failure_count integer not null,
  last_attempt_at timestamptz not null
);

-- One for each user, so that a new code replaces the previous one.
create table sign_in_challenges (
  id uuid not null unique,
  user_id uuid primary key references users,
  code_hash text, -- Null when the user has an authenticator.
  sent_code_count integer not null,
  language text not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_id uuid not null,
  device_kind text not null check (device_kind in ('phone', 'browser')),
  device_name text not null,
  token_family_hash text not null unique,
  refresh_token_hash text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on sessions (user_id);
