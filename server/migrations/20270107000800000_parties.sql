create table parties (
  id uuid primary key default gen_random_uuid(),
  join_code text not null unique,
  host_id uuid not null unique references users on delete cascade,
  host_session_id uuid not null unique references sessions on delete cascade,
  playing_track_id bigint,
  -- Null while the host's wave fills in.
  playing_entry_id bigint,
  changed_at timestamptz not null default now()
);

-- A person is at one party at a time, on all of their devices. The host is one of them.
create table party_people (
  user_id uuid primary key references users on delete cascade,
  party_id uuid not null references parties on delete cascade
);
create index on party_people (party_id);

create table party_entries (
  id bigint generated always as identity primary key,
  party_id uuid not null references parties on delete cascade,
  user_id uuid not null references users on delete cascade,
  track_id bigint not null,
  -- Counts up as entries are played. Null while this one waits.
  turn integer
);
create index on party_entries (party_id);

-- The entries that can be played: their file is there, and whoever added them may still hear it.
create view playable_party_entries as
  select e.*, t.album_id
  from party_entries e
  join tracks t on t.id = e.track_id and t.available
  join folder_access a on a.user_id = e.user_id and a.folder_id = t.folder_id
  join music_folders f on f.id = t.folder_id and f.in_use;

-- People also leave by cascade, when they are removed or the host is signed out.
create function announce_party_leaver() returns trigger language plpgsql as $$
begin
  perform publish('party-changed', json_build_object('partyId', old.party_id));
  return null;
end $$;

create trigger announce_leaver after delete or update on party_people
  for each row execute function announce_party_leaver();
