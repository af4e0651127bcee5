import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createHousehold } from '../access/household.js';
import { like } from '../accounts/householdSteps.js';

export const run = promisify(execFile);

/** A household whose member "kitchen" likes a track in each of two folders, and has both in a playlist. */
export async function createUsedHousehold() {
  const { server, owner, member, tracks, close } = await createHousehold();
  const { folderIds } = (
    await owner.patch(`/api/members/${member.user.id}`, {})
  ).body;
  const kitchen = await server.addUser('member', {
    username: 'kitchen',
    folderIds,
  });
  await like(kitchen, tracks.main);
  await like(kitchen, tracks.private);
  await kitchen.post('/api/wave', {});
  await kitchen.post('/api/playlists', {
    name: 'Both',
    trackIds: [tracks.private.id, tracks.main.id],
  });
  const { variables } = server;
  const backUp = file =>
    run('pg_dump', ['--format=custom', '--file', file, variables.DATABASE_URL]);
  return { variables, kitchen, backUp, close };
}
