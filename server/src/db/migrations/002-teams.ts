export const teams = `
create table teams (
  id uuid primary key,
  name text not null,
  sport text not null,
  logo_id uuid,
  time_zone text not null,
  invite_code text not null unique,
  trial_ends_at timestamptz not null,
  subscription_owner_id uuid references users on delete set null,
  subscription_expires_at timestamptz,
  default_deadline_hours int not null default 24,
  reminder_hours int not null default 12,
  created_at timestamptz not null
);

create table members (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  user_id uuid references users on delete set null,
  name text,
  birthday date,
  photo_id uuid,
  role text not null default 'player' check (role in ('coach', 'player')),
  active boolean not null default true,
  barred boolean not null default false,
  joined_at timestamptz not null
);
create index on members (team_id);
create index on members (user_id, team_id);

create table guardian_links (
  team_id uuid not null references teams on delete cascade,
  member_id uuid not null references members on delete cascade,
  parent_user_id uuid not null references users on delete cascade,
  primary key (member_id, parent_user_id)
);
create index on guardian_links (parent_user_id, team_id);
create index on guardian_links (team_id);

-- Who has access to a team, and through whom.
create view member_users as
  select team_id, id as member_id, user_id, 'self' as relation, role = 'coach' as is_coach
  from members where active and user_id is not null
  union all
  select link.team_id, link.member_id, link.parent_user_id, 'parent', false
  from guardian_links link join members on members.id = link.member_id where members.active;

create table barred_users (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (team_id, user_id)
);

create table personal_invites (
  code_hash text primary key,
  team_id uuid not null references teams on delete cascade,
  member_id uuid not null references members on delete cascade,
  kind text not null check (kind in ('guardian', 'self')),
  issued_by uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on personal_invites (team_id);

create table images (
  id uuid primary key,
  team_id uuid references teams on delete cascade,
  user_id uuid references users on delete cascade,
  content_type text not null,
  bytes bytea not null,
  check ((team_id is null) <> (user_id is null))
);
create index on images (team_id);
create index on images (user_id);
alter table users add foreign key (photo_id) references images on delete set null;
alter table teams add foreign key (logo_id) references images on delete set null;
alter table members add foreign key (photo_id) references images on delete set null;
create index on members (photo_id) where photo_id is not null;

create table seasons (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  name text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date)
);
create index on seasons (team_id, start_date);
`;
