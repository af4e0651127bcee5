import sql from 'sql-template-tag';

/** Gives the answer stored under `id`, or null and holds `id` until the transaction ends. Waits for any other holder. */
export const claimAnswer = async (tx, id) =>
  (
    await tx.row(sql`
      insert into stored_answers (id) values (${id})
      on conflict (id) do update set id = excluded.id
      returning encrypted`)
  ).encrypted;

export const storeAnswer = (tx, id, encrypted) =>
  tx.run(
    sql`update stored_answers set encrypted = ${encrypted} where id = ${id}`,
  );

export const deleteOldAnswers = db =>
  db.run(
    sql`delete from stored_answers where created_at < now() - interval '1 day'`,
  );
