-- Record ids come from the device, so they are unique per member only.
create table cycle_entries (
  user_id uuid not null references users on delete cascade,
  id uuid not null default gen_random_uuid(),
  period_start date not null,
  period_end date check (period_end >= period_start),
  primary key (user_id, id),
  unique (user_id, period_start)
);

create table ovulation_tests (
  user_id uuid not null references users on delete cascade,
  id uuid not null default gen_random_uuid(),
  tested_on date not null,
  primary key (user_id, id),
  unique (user_id, tested_on)
);

-- One receipt per accepted write. record_id has no foreign key because a receipt must outlive
-- its record to keep a replayed write from recreating it.
create table cycle_writes (
  user_id uuid not null references users on delete cascade,
  write_key text not null,
  client_id uuid not null,
  record_id uuid not null,
  written_at timestamptz,
  primary key (user_id, write_key)
);

-- A member's cycle log as one row. The planner inlines this function, so the partner summary can
-- join it without reading these tables directly.
create function get_cycle_log(member_id uuid) returns table (entries json, ovulation_tests json)
language sql stable as $$
  select
    (select coalesce(json_agg(entry order by "periodStart"), '[]') from (
      select id, period_start as "periodStart", period_end as "periodEnd"
      from cycle_entries where user_id = member_id
    ) entry),
    (select coalesce(json_agg(test order by "testedOn"), '[]') from (
      select id, tested_on as "testedOn" from ovulation_tests where user_id = member_id
    ) test)
$$;
