create table call_sessions (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null default gen_random_uuid(),
  request_id uuid references requests,
  conversation_id uuid references conversations,
  subject_id uuid not null generated always as (coalesce(request_id, conversation_id)) stored,
  kind text not null check (kind in ('voice', 'video')),
  caller_id uuid not null references users,
  ringing_user_ids uuid[] not null,
  rings_until timestamptz not null,
  started_at timestamptz not null,
  answered_at timestamptz,
  ended_at timestamptz,
  outcome text check (outcome in ('missed', 'declined', 'finished')),
  check (num_nonnulls(request_id, conversation_id) = 1)
);
create unique index on call_sessions (subject_id) where ended_at is null;
create index on call_sessions (caller_id, started_at);

create table call_participants (
  id uuid primary key default gen_random_uuid(),
  call_id uuid not null references call_sessions,
  user_id uuid not null references users,
  session_id uuid not null, -- No foreign key: this row outlives the session's.
  is_muted boolean not null default false,
  is_camera_on boolean not null default false,
  ticket_hash text,
  ticket_expires_at timestamptz,
  socket_id uuid, -- The socket that redeemed the last ticket. An earlier one is closed.
  joined_at timestamptz not null,
  last_seen_at timestamptz not null,
  left_at timestamptz
);
create index on call_participants (call_id);
create unique index on call_participants (call_id, user_id) where left_at is null;
create unique index on call_participants (ticket_hash) where ticket_hash is not null;

-- Signals in transit between server processes. An offer can exceed the size limit of NOTIFY.
-- A row is deleted on delivery, or when its recipient leaves.
create unlogged table call_signals (
  id bigint generated always as identity primary key,
  recipient_id uuid not null,
  sender_id uuid not null,
  signal json not null
);
create index on call_signals (recipient_id);
