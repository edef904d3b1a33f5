export const notices = `
-- A notice holds ids, not names. It is worded when it is read, so a deleted account leaves no name behind.
create table notices (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  team_id uuid not null references teams on delete cascade,
  event_id uuid references events on delete set null,
  kind text not null,
  member_ids uuid[] not null,
  actor_id uuid,
  details jsonb not null,
  silent boolean not null,
  read boolean not null default false,
  created_at timestamptz not null,
  mail_due_at timestamptz,
  mail_attempts int not null default 0
);
create index on notices (user_id, seq);
create index on notices (team_id);
create index on notices (event_id);
create index on notices (mail_due_at) where mail_due_at is not null;
`;
