-- The queue that a listener's Subsonic apps hand to each other. `place` is that of the current entry.
create table saved_queues (
  user_id uuid primary key references users on delete cascade,
  place integer not null,
  position_ms integer not null,
  changed_at timestamptz not null default now(),
  changed_by text not null
);

create table saved_queue_entries (
  id bigint generated always as identity primary key,
  user_id uuid not null references saved_queues on delete cascade,
  place integer not null,
  track_id bigint not null references tracks on delete cascade,
  unique (user_id, place)
);

-- Only Subsonic apps show these.
alter table resume_places add comment text;
alter table playlists add comment text, add created_at timestamptz not null default now();
update playlists set created_at = updated_at;

-- However a secret ends, the streams that it opened must stop.
create function announce_revoked_secret() returns trigger language plpgsql as $$
begin
  perform publish('app-secret-revoked', json_build_object('userId', old.user_id));
  return null;
end $$;

create trigger announce_end after delete on app_secrets
  for each row execute function announce_revoked_secret();
