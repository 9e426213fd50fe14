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
  -- The task is in each schedule that starts before this date. Null for a draft's.
  listed_until date generated always as (
    case
      when starts_on is null then null
      when ends_on is null or suspension_reason is not null then 'infinity'
      else ends_on
    end
  ) stored,
  unique (protocol_id, key)
);
create index on tasks (user_id, listed_until);

create table task_checks (
  user_id uuid not null references users on delete cascade,
  date date not null,
  task_key text not null,
  task_id uuid not null references tasks on delete cascade,
  done boolean not null,
  checked_at timestamptz not null,
  -- The client ids of the latest writes, newest first, by which a replay is recognised.
  write_ids uuid[] not null default '{}',
  -- A week's checks lie on as many pages as there are checks, so they are read from this index
  -- alone. That needs recent pages to be vacuumed.
  primary key (user_id, date, task_key) include (done)
) with (autovacuum_vacuum_insert_scale_factor = 0.002);
create index on task_checks (task_id);

-- A member's schedule since start_date as one row, without drafts. The planner inlines this
-- function and computes only the selected columns. task_timings is tasks without their text.
create function get_schedule(member_id uuid, start_date date) returns table (
  version integer, approved_at timestamptz, next_steps jsonb, has_open_draft boolean,
  tasks json, task_timings json, checks json
) language sql stable as $$
  with listed_tasks as not materialized (
    select * from tasks where user_id = member_id and listed_until > start_date
  )
  select version, approved_at, next_steps,
    exists (select from protocols where user_id = member_id and status in ('draft', 'in_review')),
    (select coalesce(json_agg(task), '[]') from (
      select id, key, pillar, title, why, frequency, linked_marker_codes as "linkedMarkerCodes",
        evidence, source, starts_on as "startsOn", ends_on as "endsOn",
        suspension_reason as "suspensionReason"
      from listed_tasks order by position
    ) task),
    (select coalesce(json_agg(timing), '[]') from (
      select key, frequency, starts_on as "startsOn", ends_on as "endsOn" from listed_tasks
    ) timing),
    (select coalesce(json_agg(task_check), '[]') from (
      select task_key as "taskKey", date
      from task_checks where user_id = member_id and date >= start_date and done
    ) task_check)
  from (select) member
  left join protocols on user_id = member_id and status = 'approved'
$$;
