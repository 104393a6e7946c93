create table password_links (
  id uuid primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('invitation', 'reset')),
  token_hash text not null unique,
  email text not null, -- A link is valid only while this is the user's address.
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on password_links (user_id);

create table authenticator_enrolments (
  user_id uuid primary key references users,
  encrypted_totp_secret text not null,
  expires_at timestamptz not null
);

alter table users add column reset_suspended_until timestamptz;
