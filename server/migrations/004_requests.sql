create table patients (
  id uuid primary key,
  author_id uuid not null references users,
  establishment_id uuid not null references establishments,
  last_name text not null,
  first_name text not null,
  birth_date date not null,
  sex text not null check (sex in ('F', 'M', 'U')),
  local_id text,
  is_provisional boolean not null,
  search_text text not null
);

create table requests (
  id uuid primary key,
  type text not null check (type in ('generic', 'stroke', 'derm', 'oncoderm')),
  status text not null
    check (status in ('sent', 'received', 'inProgress', 'answered', 'closed', 'cancelled')),
  is_finished boolean not null generated always as (status in ('closed', 'cancelled')) stored,
  urgency text not null check (urgency in ('routine', 'urgent')),
  source text not null check (source in ('app', 'portal')),
  consent text not null check (consent in ('patient', 'representative', 'emergency')),
  requester_id uuid not null references users,
  target_group_id uuid not null references expert_groups,
  escalation_group_id uuid references expert_groups, -- A backup group that joined the request.
  assigned_expert_id uuid references users,
  patient_id uuid not null references patients,
  question text not null,
  history text not null,
  diagnosis jsonb,
  stroke jsonb,
  derm jsonb,
  close_reason text,
  version integer not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on requests (requester_id, is_finished, updated_at desc, id desc);
create index on requests (target_group_id, is_finished, updated_at desc, id desc);
create index on requests (escalation_group_id, is_finished, updated_at desc, id desc)
  where escalation_group_id is not null;
create index on requests (patient_id);

create table replies (
  id uuid primary key,
  position bigint generated always as identity,
  request_id uuid not null references requests,
  author_id uuid not null references users,
  kind text not null check (kind in ('opinion', 'question', 'info')),
  text text not null,
  conclusion text check (conclusion in ('advice', 'transfer', 'followUp', 'none')),
  is_late boolean not null,
  created_at timestamptz not null
);
create index on replies (request_id, position);

create table request_reads (
  request_id uuid not null references requests,
  user_id uuid not null references users,
  version integer not null,
  primary key (request_id, user_id)
);
