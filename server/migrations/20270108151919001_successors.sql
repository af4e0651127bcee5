-- What an artist or album was split into, joined to or renamed to. Kept for good,
-- since a device may come back with a download or a mark at any time.
create table successors (
  kind text,
  from_id bigint,
  to_id bigint,
  primary key (kind, from_id, to_id)
);
insert into successors select 'artist', artist_id, successor_id from artist_successors;
drop table artist_successors;
