import sql from 'sql-template-tag';
import { SUBJECTS } from '../library/subjectQueries.js';
import { knownMarks, receiveMarks, timeOfChoice } from './markQueries.js';

const LABELS = {
  track: sql`t.title as name, t.artist_name as detail`,
  album: sql`al.title as name, al.artist_name as detail`,
  artist: sql`ar.name, null as detail`,
};

/** As `knownMarks`, each with its `target` and label. A genre is no row of the library, so its mark has a `name`. */
function knownKeepOuts(caller, marks) {
  const [{ subject }] = marks;
  if (subject === 'genre') {
    const rows = marks.map((mark, place) => ({ ...mark, place }));
    return sql`
      select *, "subjectId" as target, null as detail from json_to_recordset(${JSON.stringify(rows)})
        as given (place integer, id text, "subjectId" text, value boolean, at timestamptz, name text)`;
  }
  const { from, id } = SUBJECTS[subject];
  return sql`
    select m.*, m."subjectId"::text as target, ${LABELS[subject]}
    from (${knownMarks(caller, { subject, type: 'boolean' }, marks)}) m join ${from} on ${id} = m."subjectId"`;
}

/** Stores and counts `keptOut` marks of one subject, oldest first. */
export function upsertKeepOuts(db, caller, marks, now) {
  const [{ subject }] = marks;
  const at = timeOfChoice({ claimed: sql`m.at`, stored: sql`old.at`, now });
  return receiveMarks(db, caller, {
    known: knownKeepOuts(caller, marks),
    store: sql`
      insert into wave_keep_outs as held (user_id, kind, target, name, detail, kept_out, at)
      select distinct on (m.target) ${caller.userId}::uuid, ${subject}, m.target, m.name, m.detail, m.value, ${at}
      from known m join received using (id)
      left join wave_keep_outs old on (old.user_id, old.kind, old.target) = (${caller.userId}, ${subject}, m.target)
      order by m.target, m.place desc
      on conflict (user_id, kind, target) do update
      set (name, kept_out, at, import_id) = (excluded.name, excluded.kept_out, excluded.at, null)
      where excluded.at >= held.at or held.import_id is not null`,
  });
}

/** Adds keep-outs of one subject where the listener has made no choice. */
export const insertImportedKeepOuts = (db, caller, importId, marks) =>
  db.run(sql`
    insert into wave_keep_outs (user_id, kind, target, name, detail, at, import_id)
    select ${caller.userId}::uuid, ${marks[0].subject}, target, name, detail, least(coalesce(at, 'epoch'), now()), ${importId}::uuid
    from (${knownKeepOuts(caller, marks)}) known order by place
    on conflict do nothing`);
