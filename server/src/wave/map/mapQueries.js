import sql from 'sql-template-tag';

export async function findLayout(db, folderIds) {
  const map = await db.row(
    sql`select layout from taste_maps where folder_ids = ${folderIds}`,
  );
  return map?.layout;
}

export const saveLayout = (db, folderIds, layout) =>
  db.run(sql`
    insert into taste_maps (folder_ids, layout) values (${folderIds}, ${layout})
    on conflict (folder_ids) do update set layout = excluded.layout`);
