export const schedule = `
create table series (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  title text not null,
  place text not null,
  weekdays int[] not null,
  start_time text not null,
  duration_min int not null,
  start_date date not null,
  end_date date not null
);
create index on series (team_id);

create table events (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  series_id uuid references series on delete set null,
  type text not null check (type in ('training', 'match', 'tournament', 'other')),
  title text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  first_day date not null,
  last_day date not null,
  meet_at timestamptz,
  place text not null,
  opponent text,
  home_away text check (home_away in ('home', 'away')),
  deadline_at timestamptz,
  answers_locked boolean not null default false,
  cancelled boolean not null default false,
  auto_reminded_at timestamptz,
  manual_reminded_at timestamptz
);
create index on events (team_id, starts_at, id);
create index on events (series_id);
create index on events (coalesce(deadline_at, starts_at)) where auto_reminded_at is null;

create table absences (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  member_id uuid not null references members on delete cascade,
  from_day date not null,
  to_day date check (to_day >= from_day),
  weekdays int[],
  kind text not null check (kind in ('holiday', 'injury', 'illness', 'other')),
  note text
);
create index on absences (team_id, from_day, id);
create index on absences (member_id);

-- absence_id and answered_by have no foreign key: an answer outlives a deleted account as a count.
create table answers (
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references members on delete cascade,
  status text check (status in ('in', 'unsure', 'out')),
  source text check (source in ('self', 'parent', 'coach')),
  reason text,
  version int not null default 0,
  op_ids text[] not null default '{}',
  answered_by uuid,
  updated_at timestamptz,
  absence_id uuid,
  primary key (event_id, member_id),
  check ((status is null) = (source is null))
) with (fillfactor = 85);
create index on answers (member_id);

create table attendance (
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references members on delete cascade,
  present boolean not null,
  ticked_by uuid,
  ticked_at timestamptz not null,
  primary key (event_id, member_id)
);
create index on attendance (member_id);

create table carpools (
  id uuid primary key,
  seq bigint generated always as identity,
  team_id uuid not null references teams on delete cascade,
  event_id uuid not null references events on delete cascade,
  driver_member_id uuid not null references members on delete cascade,
  driver_user_id uuid references users on delete set null,
  seats int not null check (seats > 0),
  note text,
  unique (event_id, driver_member_id)
);
create index on carpools (team_id);
create index on carpools (driver_member_id);

create table rides (
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references members on delete cascade,
  carpool_id uuid not null references carpools on delete cascade,
  primary key (event_id, member_id)
);
create index on rides (carpool_id);
create index on rides (member_id);

create table duties (
  id uuid primary key,
  seq bigint generated always as identity,
  team_id uuid not null references teams on delete cascade,
  event_id uuid not null references events on delete cascade,
  title text not null,
  assignee_member_id uuid references members on delete set null,
  done boolean not null default false
);
create index on duties (event_id);
create index on duties (team_id);
create index on duties (assignee_member_id);
`;
