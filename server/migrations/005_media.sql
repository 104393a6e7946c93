create table uploads (
  id uuid primary key,
  user_id uuid not null references users,
  storage_id uuid not null default gen_random_uuid(), -- Unlike id, no client chooses it.
  size_bytes integer not null,
  stored_chunk_indexes integer[] not null default '{}',
  sha256 text, -- Set once the stored chunks have been verified against it.
  is_consumed boolean not null default false,
  updated_at timestamptz not null
);
create index on uploads (user_id) where not is_consumed;
create index on uploads (updated_at);
