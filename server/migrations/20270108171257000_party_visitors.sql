-- A visitor is a user with no password and no folders, who lasts as long as their place at a party.
alter table users drop constraint users_role_check,
  add check (role in ('owner', 'member', 'guest', 'visitor'));

alter table parties
  -- Null while visitors are not let in.
  add visitor_link text unique,
  add former_links text[] not null default '{}',
  add visitor_folder_ids bigint[] not null default '{}',
  -- What the host's device last said, and when.
  add reported_state text not null default 'paused',
  add position_ms integer not null default 0,
  add reported_at timestamptz not null default now(),
  -- When that device last asked for the party while it had no socket.
  add polled_at timestamptz;

-- False for a visitor who waits for the host's word.
alter table party_people add admitted boolean not null default true,
  add joined_at timestamptz not null default clock_timestamp();

create table party_votes (
  entry_id bigint not null references party_entries on delete cascade,
  user_id uuid not null references party_people on delete cascade,
  primary key (entry_id, user_id)
);
create index on party_votes (user_id);

-- A removed visitor's user is gone, so their device is known by the pass that it still holds.
create table party_removals (
  party_id uuid not null references parties on delete cascade,
  user_id uuid not null,
  pass_hash bytea,
  primary key (party_id, user_id)
);

create table ended_parties (
  join_code text primary key,
  ended_at timestamptz not null default now()
);

-- The folders that each person may add from. A visitor's are those chosen for them that the host still has.
create view party_folder_access as
  select user_id, folder_id from folder_access
  union all
  select me.user_id, a.folder_id
  from party_people me
  join users u on u.id = me.user_id and u.role = 'visitor'
  join parties p on p.id = me.party_id
  join folder_access a on a.user_id = p.host_id and a.folder_id = any(p.visitor_folder_ids)
  where me.admitted;

create or replace view playable_party_entries as
  select e.*, t.album_id
  from party_entries e
  join tracks t on t.id = e.track_id and t.available
  join party_folder_access a on a.user_id = e.user_id and a.folder_id = t.folder_id
  join music_folders f on f.id = t.folder_id and f.in_use
  where e.removed_by is null;

-- Places and parties end in many ways, cascades included.
create function end_visit() returns trigger language plpgsql as $$
begin
  delete from users where id = old.user_id and role = 'visitor';
  return null;
end $$;

create trigger end_visit after delete on party_people for each row execute function end_visit();

create function note_ended_party() returns trigger language plpgsql as $$
begin
  insert into ended_parties (join_code) values (old.join_code)
  on conflict (join_code) do update set ended_at = now();
  return null;
end $$;

create trigger note_end after delete on parties for each row execute function note_ended_party();

-- A device that closes cannot say so. If it has only lost its socket, it reports again.
create function follow_party_host() returns trigger language plpgsql as $$
begin
  if old.playing @> '{"isParty": true, "isPlaying": true}' then
    update parties set reported_state = 'paused', reported_at = now(),
      position_ms = position_ms + 1000 * extract(epoch from least(now() - reported_at, interval '1 day'))
    where host_session_id = old.session_id and reported_state = 'playing';
  end if;
  update parties set polled_at = null where host_session_id = new.session_id;
  perform publish('party-changed', json_build_object('partyId', id))
  from parties where host_session_id = coalesce(new.session_id, old.session_id);
  return null;
end $$;

create trigger follow_party_host after insert or delete on sockets
  for each row execute function follow_party_host();
