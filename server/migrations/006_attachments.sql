create table attachments (
  id uuid primary key,
  kind text not null check (kind in ('photo', 'file', 'archiveSeries')),
  author_id uuid not null references users,
  request_id uuid references requests, -- Null while staged.
  round_item_id uuid, -- No foreign key: a photo can arrive before its item, or outlive it.
  source_patient jsonb not null,
  captured_at timestamptz not null,
  photo_view text check (photo_view in ('overview', 'midRange', 'closeUp')),
  file_name text,
  upload_state text not null default 'uploading'
    check (upload_state in ('uploading', 'uploaded', 'failed')),
  storage_key text unique, -- The prefix of the attachment's objects.
  size_bytes bigint not null default 0,
  source_sha256 text,
  tagged_patient jsonb, -- The identity in a photo's DICOM tags.
  -- A staged attachment is erased once it has expired, has no claim and has no origin device.
  expires_at timestamptz not null,
  origin_device_id uuid,
  claim_device_ids uuid[] not null default '{}',
  claimed_at timestamptz
);
create index on attachments (request_id) where request_id is not null;
create index on attachments (author_id) where request_id is null or upload_state <> 'uploaded';
create index on attachments (expires_at) where request_id is null;
create index on attachments (round_item_id) where round_item_id is not null;

-- Identities that a correction replaced. A photo taken before it can still be on its way.
create table previous_identities (
  id bigint generated always as identity primary key,
  patient_id uuid not null references patients,
  identity jsonb not null
);
create index on previous_identities (patient_id);

create table round_items (
  id uuid primary key,
  author_id uuid not null references users,
  patient jsonb not null,
  note text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on round_items (author_id);
create index on round_items (expires_at);
