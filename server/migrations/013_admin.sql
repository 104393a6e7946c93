alter table users add column erased_at timestamptz;

create table tickets (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  outcome text check (outcome in ('erased', 'dismissed')),
  resolved_at timestamptz
);
create unique index on tickets (user_id) where outcome is null;

-- One narrow row for each request, so that the activity page reads no clinical table.
create table request_activity (
  request_id uuid primary key references requests,
  group_id uuid not null,
  created_at timestamptz not null,
  seconds_to_open integer,
  seconds_to_answer integer,
  type text not null
);
create index on request_activity (created_at);

create index on patients (birth_date);
create index on audit_events (user_id, at, id) where user_id is not null;
create index on audit_events (patient_id) where patient_id is not null;
create index on audit_events (request_id) where patient_id is null and request_id is not null;

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'audit_events is append-only: % is not allowed', tg_op
    using errcode = 'insufficient_privilege';
end
$$;

create trigger audit_events_append_only
  before update or delete or truncate on audit_events
  for each statement execute function refuse_audit_change();
-- By default a session could skip the trigger by setting session_replication_role.
alter table audit_events enable always trigger audit_events_append_only;
