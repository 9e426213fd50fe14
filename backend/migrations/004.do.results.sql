create table results (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  report_id uuid not null references reports on delete cascade,
  -- Save order, which decides the latest of two results collected on one date.
  sequence_number bigint generated always as identity,
  created_at timestamptz not null,
  measured_on date not null,
  lab_name text,

  -- The row as printed. marker_code is null for an "other" row.
  marker_code text,
  printed_name text not null,
  value double precision not null,
  comparator text check (comparator in ('<', '>')),
  unit text,
  lab_ref_low double precision,
  lab_ref_high double precision,
  lab_ref_unit text,
  printed_ranges jsonb not null,
  stated_cycle_phase text,

  -- How the row was read and who has checked it.
  confidence double precision not null check (confidence between 0 and 1),
  flag_reasons text[] not null,
  source_row_index integer,
  is_member_edited boolean not null,
  is_reviewer_verified boolean not null,
  corrected_from jsonb,

  -- The score, rewritten whenever the row, the profile or the cycle log changes.
  value_canonical double precision,
  status text check (status in ('optimal', 'in_range', 'attention')),
  direction text check (direction in ('low', 'high')),
  reference_range jsonb,
  optimal_range jsonb,
  range_source text,
  referral jsonb,
  cycle_phase text,
  cycle_day integer,
  scoring_flags text[] not null,

  -- The review queue's filter and order. needs_review mirrors needsReview in the domain.
  needs_review boolean not null generated always as (
    marker_code is not null and confidence < 0.7
    and not is_member_edited and not is_reviewer_verified
  ) stored,
  urgency_rank smallint not null generated always as (
    case referral ->> 'urgency' when 'urgent' then 0 when 'prompt' then 1 else 2 end
  ) stored
);

create index results_user_id_index on results (user_id, measured_on desc, sequence_number desc);
create index results_report_id_index on results (report_id);
create index results_review_queue_index on results (urgency_rank, created_at, id)
  include (user_id) where needs_review;
-- Lets the partner summary read latest_results in order and without the table.
create index results_latest_index
  on results (user_id, marker_code, measured_on desc, sequence_number desc)
  include (status, value, comparator, unit) where status is not null;

-- The rows that rings count. Filter it by user_id.
create view latest_results as
select distinct on (user_id, marker_code) *
from results
where status is not null
order by user_id, marker_code, measured_on desc, sequence_number desc;
