create table restores (
  backup_at timestamptz not null,
  restored_at timestamptz primary key
);

create index on requests (created_at)
  where urgency = 'urgent' and assigned_expert_id is null and not is_finished;
