import { readdir } from 'node:fs/promises';

const ROWS_DIR = new URL('rows/', import.meta.url);
const areas = await Promise.all(
  (await readdir(ROWS_DIR)).map(file => import(new URL(file, ROWS_DIR))),
);

/**
 * A row is `{ route, about?, request?, answers }`. `request(household, person)`
 * runs afresh for each role and gives `{ path, body }`; `path` defaults to the route's.
 */
export const ACCESS_TABLE = areas.flatMap(area => area.rows);

export async function requestOf({ route, request }, household, person) {
  const [method, path] = route.split(' ');
  return { method, path, ...(await request?.(household, person)) };
}
