create table protocols (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  version integer not null,
  based_on_report_id uuid references reports on delete set null,
  -- A rejection returns a protocol to draft. A replaced draft is superseded with no approved_at.
  status text not null check (status in ('draft', 'in_review', 'approved', 'superseded')),
  -- The rules' input. Null once superseded.
  basis jsonb,
  next_steps jsonb not null default '[]',
  removed_task_keys text[] not null default '{}',
  acknowledged_warning_keys text[] not null default '{}',
  -- Counts reviewers' actions, so that a decision on an outdated view is refused.
  revision integer not null default 1,
  editor_id uuid references users,
  reviewer_id uuid references users,
  review_note text,
  urgency_rank smallint not null default 2,
  created_at timestamptz not null,
  queued_at timestamptz not null,
  approved_at timestamptz
);
create index on protocols (user_id);
create index on protocols (based_on_report_id);
create index on protocols (editor_id) where editor_id is not null;
create index on protocols (reviewer_id) where reviewer_id is not null;
create unique index protocols_approved_index on protocols (user_id) where status = 'approved';
create unique index protocols_open_index on protocols (user_id)
  where status in ('draft', 'in_review');
create index protocols_queue_index on protocols (urgency_rank, queued_at, id)
  where status in ('draft', 'in_review');

create table tasks (
  id uuid primary key default gen_random_uuid(),
  protocol_id uuid not null references protocols on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Names the same task across versions.
  key text not null,
  position integer not null,
  pillar text not null check (pillar in ('food', 'supplements', 'movement', 'lifestyle')),
  title text not null check (char_length(title) <= 80),
  why text not null check (char_length(why) <= 500),
  frequency text not null check (frequency in ('daily', 'weekly')),
  linked_marker_codes text[] not null,
  evidence text,
  source text,
  origin text not null default 'rule' check (origin in ('rule', 'edited', 'added')),
  -- The rule's why before a reviewer edited the task.
  rule_why text,
  -- The member's dates. A draft's tasks have no starts_on; ends_on is exclusive.
  starts_on date,
  ends_on date,
  suspension_reason text,
  unique (protocol_id, key)
);
create index on tasks (user_id, ends_on);

create table task_checks (
  user_id uuid not null references users on delete cascade,
  date date not null,
  task_key text not null,
  task_id uuid not null references tasks on delete cascade,
  done boolean not null,
  checked_at timestamptz not null,
  -- The client ids of the latest writes, newest first, by which a replay is recognised.
  write_ids uuid[] not null default '{}',
  primary key (user_id, date, task_key)
);
create index on task_checks (task_id);
