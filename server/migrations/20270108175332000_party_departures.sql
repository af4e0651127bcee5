-- Whoever has left is remembered too: the host can still remove them, and a visitor comes back as the same person.
alter table party_removals rename to party_departures;
alter table party_departures add was_removed boolean not null default true;
alter table party_departures alter was_removed set default false;

-- The turns that a person has had outlast their user, since everyone's rounds are counted from them.
alter table party_entries drop constraint party_entries_user_id_fkey;

create function withdraw_waiting_entries() returns trigger language plpgsql as $$
begin
  delete from party_entries where party_id = old.party_id and user_id = old.user_id and turn is null;
  return null;
end $$;

create trigger withdraw_entries after delete on party_people
  for each row execute function withdraw_waiting_entries();
