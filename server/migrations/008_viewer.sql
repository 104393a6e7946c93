alter table replies add column key_images jsonb not null default '[]';
