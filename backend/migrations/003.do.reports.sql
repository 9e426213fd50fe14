create table reports (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  collected_on date not null,
  lab_name text,
  status text not null
    check (status in ('uploaded', 'reading', 'needs_confirm', 'confirmed', 'failed')),
  error_text text,
  -- The collection date that extraction read from the document.
  printed_collected_on date,
  created_at timestamptz not null,
  confirmed_at timestamptz
);

create index reports_user_id_index on reports (user_id, collected_on desc);

create table report_files (
  report_id uuid not null references reports on delete cascade,
  file_index integer not null,
  user_id uuid not null references users on delete cascade,
  file_path text not null,
  mime_type text not null,
  byte_count integer not null,
  content_hash text not null,
  primary key (report_id, file_index)
);

create index report_files_user_id_index on report_files (user_id, content_hash);

-- Rows exactly as extraction read them. Confirmation compares the member's rows with these.
create table extracted_rows (
  report_id uuid not null references reports on delete cascade,
  row_index integer not null,
  user_id uuid not null references users on delete cascade,
  fields jsonb not null,
  crop_path text,
  primary key (report_id, row_index)
);

create index extracted_rows_user_id_index on extracted_rows (user_id);
