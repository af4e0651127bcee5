import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createHousehold } from '../access/household.js';
import { like } from '../accounts/householdSteps.js';

export const run = promisify(execFile);

/** A household whose member "kitchen" likes a track in each of two folders, has both in a playlist, and has left other marks. */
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
  const rules = { all: [{ gt: { rating: 3 } }] };
  for (const { status, body } of [
    await kitchen.put(`/api/tracks/${tracks.main.id}/rating`, { rating: 80 }),
    await kitchen.put(`/api/albums/${tracks.main.albumId}/like`),
    await kitchen.post('/api/playlists', { name: 'Starred', rules }),
    await kitchen.put(`/api/wave/saved/${randomUUID()}`, {
      name: 'Evening',
      settings: { mood: 'calm', rules },
    }),
    await kitchen.post('/api/wave/keep-outs', {
      kind: 'track',
      target: tracks.private.id,
    }),
  ]) {
    assert.ok(status < 300, body?.error?.message);
  }
  const { variables } = server;
  const backUp = file =>
    run('pg_dump', ['--format=custom', '--file', file, variables.DATABASE_URL]);
  return { variables, kitchen, backUp, close };
}
