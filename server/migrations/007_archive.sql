create table archive_links (
  establishment_id uuid primary key references establishments,
  url text not null,
  encrypted_credentials text not null
);
