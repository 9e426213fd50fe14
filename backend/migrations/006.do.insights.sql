create table insights (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  month text not null,
  -- Marker codes.
  improved text[] not null,
  changed text[] not null,
  focus text[] not null,
  -- How many markers have a scored result that was collected in the month.
  new_result_count integer not null,
  created_at timestamptz not null,
  primary key (user_id, month)
);
