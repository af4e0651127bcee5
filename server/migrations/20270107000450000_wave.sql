create table waves (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  settings jsonb not null,
  seed jsonb,
  -- Fetched ahead of a press of the button that may never come.
  prepared boolean not null,
  created_at timestamptz not null default now(),
  used_at timestamptz not null default now()
);
create index on waves (user_id);

-- A batch follows its parent, and its id is the cursor for what follows it. So the
-- batches form a tree, and a reply that was lost leaves only an unused branch.
create table wave_batches (
  id bigint generated always as identity primary key,
  wave_id uuid not null references waves on delete cascade,
  parent_id bigint,
  -- Handed out by earlier batches and given back unheard.
  dropped_ids bigint[] not null,
  track_ids bigint[] not null,
  -- For each track, why it was picked.
  reasons json not null,
  -- For each track, the settings that had to give way.
  widened json not null,
  unique (wave_id, parent_id, dropped_ids)
);

create table wave_keep_outs (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('track', 'album', 'artist', 'genre')),
  -- An id, or for a genre its folded name.
  target text not null,
  name text not null,
  detail text,
  unique (user_id, kind, target)
);

-- The transaction that last wrote a row, by which a process finds what it has not yet read.
-- A time would not do: a slow transaction commits rows that look older than the last reading.
alter table tracks add changed_in xid8 not null default pg_current_xact_id();
alter table track_analysis add changed_in xid8 not null default pg_current_xact_id();
create index on tracks (changed_in);
create index on track_analysis (changed_in);

create function stamp_change() returns trigger language plpgsql as $$
begin
  new.changed_in = pg_current_xact_id();
  return new;
end $$;
create trigger stamp_change before update on tracks
  for each row execute function stamp_change();
create trigger stamp_change before update of audio_key, bpm, features on track_analysis
  for each row execute function stamp_change();

-- Stored, so that the dots stay where they are through rescans and restarts.
create table taste_maps (
  folder_ids bigint[] primary key,
  layout jsonb not null
);
