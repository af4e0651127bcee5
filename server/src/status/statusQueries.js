import sql from 'sql-template-tag';

export async function findServerId(db) {
  const { id } = await db.row(sql`select id from server_identity`);
  return id;
}
