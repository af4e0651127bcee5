-- Where each user left their latest albums, playlists and hand-built queues.
create table recent_queues (
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('album', 'playlist', 'queue')),
  id text not null,
  at timestamptz(3) not null,
  session_id uuid references sessions on delete set null,
  -- Null once it is heard out or removed. The row stays, so that older news cannot bring it back.
  place json,
  primary key (user_id, kind, id)
);
create index on recent_queues (session_id);
