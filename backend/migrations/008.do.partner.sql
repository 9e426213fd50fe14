-- user_a_id created the invite; user_b_id joined with its code.
create table partner_links (
  id uuid primary key default gen_random_uuid(),
  user_a_id uuid not null references users on delete cascade,
  user_b_id uuid references users on delete cascade check (user_b_id <> user_a_id),
  invite_code text not null,
  status text not null check (status in ('pending', 'active', 'ended')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  linked_at timestamptz
);
create index on partner_links (user_a_id);
create index on partner_links (user_b_id);
create unique index on partner_links (invite_code) where status = 'pending';

-- One row for each member of a pending or active link. Its primary key allows a member one such
-- link in either role, which no unique index on partner_links can express.
create table partner_link_members (
  user_id uuid primary key references users on delete cascade,
  link_id uuid not null references partner_links on delete cascade
);
create index on partner_link_members (link_id);

-- A member without a row shares nothing.
create table share_settings (
  user_id uuid primary key references users on delete cascade,
  share_markers boolean not null,
  share_cycle boolean not null,
  share_protocol boolean not null
);
