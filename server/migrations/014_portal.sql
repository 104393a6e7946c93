create table portals (
  id uuid primary key,
  name text not null
);

create table portal_keys (
  id uuid primary key default gen_random_uuid(),
  portal_id uuid not null references portals,
  key_hash text not null unique,
  suffix text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);

create table portal_requests (
  request_id uuid primary key references requests,
  portal_id uuid not null references portals
);
create index on requests (updated_at, id) where source = 'portal';

create table phrases (
  id uuid primary key,
  user_id uuid not null references users,
  text text not null
);
create index on phrases (user_id);
