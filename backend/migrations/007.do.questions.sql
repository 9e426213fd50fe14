create table questions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  body text not null,
  -- Age, sex and marker values are copies from the moment of asking.
  age integer not null,
  sex_at_birth text not null check (sex_at_birth in ('female', 'male')),
  marker_snapshots jsonb not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  created_at timestamptz not null
);

create index questions_user_id_index on questions (user_id, created_at desc);
create index questions_inbox_index on questions (status, created_at, id) where status <> 'closed';

create table answers (
  id uuid primary key,
  question_id uuid not null references questions on delete cascade,
  answer_index integer not null,
  specialist_id uuid references users on delete set null,
  body text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (question_id, answer_index)
);

create index answers_specialist_id_index on answers (specialist_id);
