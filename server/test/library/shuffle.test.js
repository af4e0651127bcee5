import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WALKED_FROM_TRACKS } from '../../src/library/shuffleQueries.js';
import { startSharedServer } from '../support/sharedServer.js';
import { addListener, addTracks } from '../wave/waveLibrary.js';
import { read } from './libraryServer.js';

const server = await startSharedServer();

test('a shuffle keeps its order as the library grows large, and meets each of its tracks once', async () => {
  const [member, stranger] = [
    await addListener(server),
    await addListener(server),
  ];
  const add = async ({ folderId }, count) => {
    const given = Array(count).fill({ artist: `Band of ${count}` });
    return (await addTracks(server.db, folderId, given)).map(({ id }) => id);
  };
  const page = cursor =>
    read(member, '/tracks', {
      sort: 'shuffle',
      seed: 12_345,
      limit: 1000,
      ...(cursor && { cursor }),
    });
  async function idsFrom(cursor) {
    const { items, nextCursor } = await page(cursor);
    const rest = nextCursor ? await idsFrom(nextCursor) : [];
    return [...items.map(({ id }) => id), ...rest];
  }

  const earlier = await add(member, WALKED_FROM_TRACKS - 1);
  const begun = await page();
  await add(stranger, 10);
  const later = await add(member, 20);

  const [all, rest] = await Promise.all([idsFrom(), idsFrom(begun.nextCursor)]);
  assert.deepEqual(all.toSorted(), [...earlier, ...later].sort());
  const withoutLater = ids => ids.filter(id => !later.includes(id));
  assert.deepEqual(
    withoutLater([...begun.items.map(({ id }) => id), ...rest]),
    withoutLater(all),
  );
});
