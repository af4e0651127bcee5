import sql from 'sql-template-tag';

// An address that has not answered lately may belong to another device by now.
const isPresent = sql`s.takes_commands and s.seen_at > now() - interval '1 minute'`;

export async function saveSpeaker(
  db,
  { deviceName, address, name, model, takesCommands, abilities },
) {
  const { id } = await db.row(sql`
    insert into speakers (device_name, address, name, model, takes_commands, abilities)
    values (${deviceName}, ${address}, ${name}, ${model}, ${takesCommands}, ${abilities})
    on conflict (device_name, address) do update
    set name = excluded.name, model = excluded.model, takes_commands = excluded.takes_commands,
      abilities = excluded.abilities, seen_at = now()
    returning id`);
  return id;
}

export const listSpeakers = db =>
  db.rows(sql`
    select s.id, s.name, s.model,
      exists (
        select from casts c
        where c.speaker_id = s.id and c.ending is null and (c.progress -> 'wantsSound')::boolean
      ) as "inUse"
    from speakers s where ${isPresent} order by lower(s.name), s.id`);

export const findSpeaker = (db, id) =>
  db.row(
    sql`select s.address, s.abilities from speakers s where s.id = ${id} and ${isPresent}`,
  );

export const deleteLongUnseen = db =>
  db.run(
    sql`delete from speakers where greatest(seen_at, driven_at) < now() - interval '30 days'`,
  );

/** The speaker, unless another process is driving it. One that died is replaced after a while. */
export const holdSpeaker = (db, id, driver) =>
  db.row(sql`
    update speakers set driver = ${driver}, driven_at = now()
    where id = ${id} and (driver is null or driver = ${driver} or driven_at < now() - interval '45 seconds')
    returning address, abilities`);

export const releaseSpeakers = (db, ids, driver) =>
  db.run(
    sql`update speakers set driver = null where id = any(${ids}::uuid[]) and driver = ${driver}`,
  );
