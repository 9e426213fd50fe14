-- A dismissal hides a marker's test for as long as its reason and latest result stay the same.
create table test_dismissals (
  user_id uuid not null references users on delete cascade,
  marker_code text not null,
  reason text not null,
  last_measured_on date,
  dismissed_at timestamptz not null,
  primary key (user_id, marker_code)
);
