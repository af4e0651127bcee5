import sql from 'sql-template-tag';

export const findOwnFolders = (db, { folderIds }) =>
  db.rows(sql`
    select f.id, f.path, coalesce(totals.tracks, 0)::integer as "trackCount"
    from music_folders f left join folder_totals totals on totals.folder_id = f.id
    where f.id = any(${folderIds}::bigint[]) order by f.id`);

/** A link that is in use stays. */
export const openToVisitors = (tx, partyId, { link, folderIds }) =>
  tx.run(sql`
    update parties set visitor_link = coalesce(visitor_link, ${link}), visitor_folder_ids = ${folderIds}
    where id = ${partyId}`);

export const closeToVisitors = (tx, partyId) =>
  tx.run(sql`
    with closed as (
      update parties set former_links = former_links || visitor_link, visitor_link = null, visitor_folder_ids = '{}'
      where id = ${partyId} and visitor_link is not null
    )
    delete from party_people using users u where party_id = ${partyId} and u.id = user_id and u.role = 'visitor'`);

/** The party that a link leads to, or once led to. Also locks it, so that arrivals are counted one by one. */
export const findByLink = (tx, link, passHash) =>
  tx.row(sql`
    select p.id, p.join_code as "joinCode", (select username from users where id = p.host_id) as "hostName",
      ${link} = any(p.former_links) as "isClosed",
      exists (select from party_departures where party_id = p.id and was_removed) as "asksHost",
      exists (select from party_departures where party_id = p.id and was_removed and pass_hash = ${passHash})
        as "wasRemoved"
    from parties p where p.visitor_link = ${link} or ${link} = any(p.former_links)
    for no key update`);

/**
 * Someone who left with the pass of `passHash` gets their id again, and with it the turns that they have had.
 * The key is no username's, so the name stays free for members and other parties.
 */
export const insertVisitor = (
  tx,
  partyId,
  { name, passHash, admitted, days },
) =>
  tx.row(sql`
    with returned as (
      delete from party_departures where party_id = ${partyId} and pass_hash = ${passHash} and not was_removed
      returning user_id
    ), created as (
      insert into users (id, username, username_key, role, expires_at)
      values (coalesce((select user_id from returned), gen_random_uuid()), ${name},
        'VISITOR ' || gen_random_uuid(), 'visitor', now() + ${days} * interval '1 day')
      returning id
    )
    insert into party_people (user_id, party_id, admitted) select id, ${partyId}, ${admitted} from created
    returning user_id as "userId"`);

export const admitVisitor = (tx, partyId, userId) =>
  tx.run(sql`
    update party_people set admitted = true where party_id = ${partyId} and user_id = ${userId}`);
