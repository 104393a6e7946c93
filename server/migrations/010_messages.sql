create table conversations (
  id uuid primary key default gen_random_uuid(),
  title text, -- Null for the conversation of a pair, whose member_ids are sorted.
  -- On this row, so that the statement that locks it also reads the current members.
  member_ids uuid[] not null,
  last_position integer not null default 0,
  notified_position integer not null default 0, -- The last message that a push has covered.
  push_due_at timestamptz,
  last_message_at timestamptz not null
);
create unique index on conversations (member_ids) where title is null;
create index on conversations (push_due_at) where push_due_at is not null;

-- One row for each present or former member.
create table conversation_reads (
  conversation_id uuid not null references conversations,
  user_id uuid not null references users,
  first_position integer not null, -- Earlier messages were sent before the user joined.
  read_position integer not null,
  primary key (conversation_id, user_id)
);
create index on conversation_reads (user_id);

create table messages (
  conversation_id uuid not null references conversations,
  position integer not null, -- Consecutive from 1, so a device can detect a gap in its cache.
  id uuid not null unique,
  sender_id uuid not null references users,
  content jsonb not null,
  counts_as_unread boolean not null,
  sent_at timestamptz not null,
  device_at timestamptz,
  primary key (conversation_id, position)
);

create table voice_notes (
  message_id uuid primary key references messages (id),
  media_key text not null
);

-- Directory search. Both extensions are trusted, so the database's owner may create them.
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- " dr helene leboeuf" for "Dr Hélène Lebœuf": each word follows a space, so that
-- `like '% hel%'` matches the start of a word. Names are qualified for pg_restore.
create function fold_words(text) returns text language sql immutable strict parallel safe as $$
  select regexp_replace(
    ' ' || lower(public.unaccent('public.unaccent', $1)), '[[:punct:][:space:]]+', ' ', 'g')
$$;

alter table users add name_words text generated always as (fold_words(display_name)) stored;
alter table establishments add name_words text generated always as (fold_words(name)) stored;
alter table expert_groups add name_words text generated always as (fold_words(name)) stored;
create index on users using gin (name_words gin_trgm_ops);
create index on users (name_words);
create index on users (establishment_id);
create index on users (profession);
