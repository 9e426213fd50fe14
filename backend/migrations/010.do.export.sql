create table export_jobs (
  id uuid primary key default gen_random_uuid(),
  -- A new export replaces the member's previous one, which bounds the disk space of exports.
  user_id uuid not null unique references users on delete cascade,
  status text not null check (status in ('pending', 'ready', 'failed')),
  file_path text check ((file_path is not null) = (status = 'ready')),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on export_jobs (expires_at);
