-- One row for each open socket, so two tabs of one session have two. Each server process
-- keeps its own rows fresh. A database crash empties the table, and devices connect again.
create unlogged table sockets (
  address uuid primary key,
  session_id uuid not null,
  user_id uuid not null,
  -- False in a browser tab other than the one used last.
  in_front boolean not null,
  playing jsonb,
  opened_at timestamptz not null default now(),
  seen_at timestamptz not null default now()
);
create index on sockets (user_id);

-- Messages on their way to another process that are too large for NOTIFY.
create unlogged table parcels (
  id uuid primary key default gen_random_uuid(),
  body text not null,
  sent_at timestamptz not null default now()
);

create table tv_codes (
  code text primary key,
  -- Only the screen that asked for the code holds the secret, and so can collect the session.
  secret_hash bytea not null unique,
  device_name text not null,
  approved_by uuid references sessions on delete cascade,
  expires_at timestamptz not null
);

-- Sends a message to the subscribers of database/bus.js.
create function publish(topic text, message json) returns void
  language sql
  return pg_notify('woodnote', json_build_object('topic', topic, 'message', message)::text);

-- Sessions end in many ways, cascades included, and each must close their sockets.
create function announce_ended_session() returns trigger language plpgsql as $$
begin
  perform publish('session-ended', json_build_object('userId', old.user_id, 'sessionId', old.id));
  return null;
end $$;

create trigger announce_end after delete on sessions
  for each row execute function announce_ended_session();
