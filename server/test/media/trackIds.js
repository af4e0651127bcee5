export async function trackIdsByPath(db) {
  const tracks = await db.rows({ text: 'select id, path from tracks' });
  return Object.fromEntries(tracks.map(({ id, path }) => [path, id]));
}
