-- A token is bound to a session, so sign-out, revocation and expiry all stop its pushes.
create table push_tokens (
  token text primary key,
  service text not null check (service in ('apns', 'fcm')),
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  language text not null
);
create index on push_tokens (user_id);
create index on push_tokens (session_id);

create table muted_notification_categories (
  user_id uuid not null references users,
  category text not null,
  primary key (user_id, category)
);

-- One row for each urgent request that is waiting for an expert's reply.
create table alerts (
  request_id uuid primary key references requests,
  was_nobody_on_duty boolean not null,
  started_at timestamptz not null,
  processed_until timestamptz not null -- The deadlines up to this time have been acted on.
);

create table alert_recipients (
  request_id uuid not null references alerts,
  user_id uuid not null references users,
  channel text not null default 'pending' check (channel in ('pending', 'push', 'sms', 'none')),
  ringing_since timestamptz,
  primary key (request_id, user_id)
);

create table test_alerts (
  user_id uuid primary key references users,
  requested_at timestamptz not null
);
