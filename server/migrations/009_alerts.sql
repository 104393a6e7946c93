-- A token is bound to a session, so sign-out, revocation and expiry all stop its pushes.
create table push_tokens (
  token text primary key,
  service text not null check (service in ('apns', 'fcm')),
  session_id uuid not null unique references sessions on delete cascade,
  user_id uuid not null references users
);
create index on push_tokens (user_id);

create table muted_notification_categories (
  user_id uuid not null references users,
  category text not null,
  primary key (user_id, category)
);
