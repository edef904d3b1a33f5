export const accounts = `
create table users (
  id uuid primary key,
  email text not null unique,
  name text,
  birthday date,
  photo_id uuid,
  account_kind text not null default 'player' check (account_kind in ('player', 'parent')),
  language text not null,
  mail_notices boolean not null default true,
  created_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  mode text not null,
  push_token text,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  id uuid primary key,
  seq bigint generated always as identity,
  email_hash text not null,
  code_hash text not null,
  wrong_attempts int not null default 0,
  used boolean not null default false,
  sent_at timestamptz not null
);
create index on sign_in_codes (email_hash);

create table request_counts (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);
`;
