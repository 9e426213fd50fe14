create table questions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  sequence_number bigint generated always as identity,
  body text not null,
  -- Age, sex and marker values are copies from the moment of asking.
  age integer not null,
  sex_at_birth text not null check (sex_at_birth in ('female', 'male')),
  marker_snapshots jsonb not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  read_answer_count integer not null default 0,
  created_at timestamptz not null
);

create index questions_user_id_index on questions (user_id, sequence_number desc);
create index questions_inbox_index on questions (status, sequence_number);

create table answers (
  id uuid primary key default gen_random_uuid(),
  question_id uuid not null references questions on delete cascade,
  answer_index integer not null,
  specialist_id uuid references users on delete set null,
  body text not null,
  created_at timestamptz not null,
  unique (question_id, answer_index)
);

create index answers_specialist_id_index on answers (specialist_id);
