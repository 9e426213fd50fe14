create table users (
  id uuid primary key default gen_random_uuid(),
  -- Lower case. Closing an account erases email and password_hash.
  email text unique,
  password_hash text,
  email_verified_at timestamptz,
  role text not null check (role in ('member', 'reviewer', 'specialist')),
  display_name text,
  sex_at_birth text check (sex_at_birth in ('female', 'male')),
  birth_date date,
  time_zone text not null default 'UTC',
  typical_cycle_length integer,
  reminder_time text,
  unit_system text not null default 'conventional' check (unit_system in ('si', 'conventional')),
  health_profile jsonb not null default '{}',
  disclaimer_accepted_at timestamptz,
  created_at timestamptz not null,
  -- Set on a staff account that may no longer sign in.
  disabled_at timestamptz,
  -- Set between a member's deletion request and the job that deletes the row.
  closed_at timestamptz
);
create index users_closed_index on users (closed_at) where closed_at is not null;

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table email_codes (
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('verification', 'reset')),
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);

create table staff_accesses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  staff_id uuid not null references users,
  staff_role text not null,
  action text not null,
  created_at timestamptz not null
);
create index on staff_accesses (user_id, created_at);
create index on staff_accesses (staff_id);

-- Unlogged, so that counting a request waits for no disk. A crash of PostgreSQL resets the counts.
create unlogged table rate_limit_counters (
  -- SHA-256 of the limit's name and its subject: an email, a user id or an IP address.
  key_hash bytea primary key,
  request_count integer not null,
  expires_at timestamptz not null
);

-- Files that no committed row references: still being written, or released for deletion.
create table unreferenced_files (
  file_path text primary key,
  delete_after timestamptz not null
);

-- One row for each running job, renewed by its worker.
create table job_leases (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null unique,
  queue_name text not null,
  expires_at timestamptz not null
);
