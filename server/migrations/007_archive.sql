create table archive_links (
  establishment_id uuid primary key references establishments,
  url text not null,
  encrypted_credentials text not null
);

-- The state of the import is the attachment's upload_state.
create table archive_series (
  attachment_id uuid primary key references attachments on delete cascade,
  establishment_id uuid not null references establishments,
  study_uid text not null,
  series_uid text not null,
  label jsonb not null,
  progress real not null default 0,
  frame_count integer not null default 0,
  failure jsonb,
  refusals jsonb not null default '[]',
  manifest json
);
