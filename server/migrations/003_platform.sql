create table feed_counters (
  user_id uuid primary key references users,
  epoch uuid not null default gen_random_uuid(),
  sequence bigint not null default 0
);

create table feed_entries (
  user_id uuid not null,
  sequence bigint not null,
  record_type text not null,
  record_id text not null,
  created_at timestamptz not null,
  primary key (user_id, sequence)
);
create index on feed_entries using brin (created_at);

create table command_receipts (
  user_id uuid not null,
  command_id uuid not null,
  input_hash text not null,
  accepted_at timestamptz not null,
  primary key (user_id, command_id)
);
create index on command_receipts using brin (accepted_at);

create table audit_events (
  id bigint generated always as identity primary key,
  action text not null,
  user_id uuid references users,
  request_id uuid,
  patient_id uuid,
  at timestamptz not null,
  device_at timestamptz,
  details jsonb not null,
  is_in_timeline boolean not null
);
create index on audit_events (request_id, id) where is_in_timeline;

create table jobs (
  id bigint generated always as identity primary key,
  type text not null,
  key text,
  payload jsonb not null,
  run_at timestamptz not null,
  attempt_count integer not null default 0,
  lease_id uuid,
  lease_expires_at timestamptz,
  unique (type, key)
);
create index on jobs (type, run_at);
