import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import {
  GUEST_PLAYLIST_TRACKS_MAX,
  PLAYLISTS_MAX,
  PLAYLIST_TRACKS_MAX,
} from '../../../protocol/playlists.js';
import { createHousehold } from '../access/household.js';
import { rescan, writeInto, writeMusic } from '../support/music.js';

describe('playlists', () => {
  let household;
  let member;
  let a, b, c;
  const musicDir = () => household.server.variables.MUSIC_DIR;
  const make = async (fields, person = member) =>
    `/api/playlists/${(await person.post('/api/playlists', { name: 'Mix', ...fields })).body.id}`;
  const read = async (path, person = member) => (await person.get(path)).body;
  const entryIdsOf = async path =>
    (await read(`${path}/entries`)).items.map(({ entryId }) => entryId);

  before(async () => {
    household = await createHousehold();
    ({ member } = household);
    await writeMusic(
      musicDir(),
      ['#1 a', 'b, é', 'c'].map((title, n) => ({
        path: `${title}.wav`,
        title,
        frequency: 200 + n,
      })),
    );
    await rescan(household.server);
    [a, b, c] = (await read('/api/tracks?sort=title')).items.map(
      ({ id }) => id,
    );
  });
  after(() => household.close());

  it('remove many entries at once, but none of another playlist, and say where each stood', async () => {
    const path = await make({ trackIds: [a, b, c, a, b] });
    const other = await make({ trackIds: [a] });
    const ids = await entryIdsOf(path);
    const entryIds = [ids[3], ids[0], ids[2], ...(await entryIdsOf(other))];
    const remove = async () =>
      (await member.post(`${path}/entries/remove`, { entryIds })).body.removed;
    assert.deepEqual(await remove(), [
      { entryId: ids[0], trackId: a, afterEntryId: null },
      { entryId: ids[2], trackId: c, afterEntryId: ids[1] },
      { entryId: ids[3], trackId: a, afterEntryId: ids[1] },
    ]);
    assert.deepEqual(await remove(), []);
    assert.deepEqual(await entryIdsOf(path), [ids[1], ids[4]]);
    assert.deepEqual((await read(other)).trackIds, [a]);
  });

  it('take names of 1 to 100 characters in any script, as text', async () => {
    for (const name of [
      'x',
      '🎻'.repeat(100),
      '夜のドライブ',
      `<b>"it's"</b>; --`,
    ]) {
      assert.equal((await read(await make({ name: ` ${name}\n` }))).name, name);
    }
    for (const name of [
      '',
      '   ',
      '\u200b\u3164',
      'x'.repeat(101),
      'zero\u0000byte',
    ]) {
      assert.equal((await member.post('/api/playlists', { name })).status, 400);
    }
  });

  it('take a null field or an empty cursor as left out', async () => {
    const path = await make({ shared: true, trackIds: [a] });
    const { body } = await member.patch(path, {
      name: 'New',
      shared: null,
      trackIds: null,
    });
    assert.deepEqual(
      [body.name, body.shared, body.trackIds],
      ['New', true, [a]],
    );
    assert.equal(
      (await read(`${path}/entries?cursor=&limit=`)).items.length,
      1,
    );
  });

  it('end up as a plain list would, whatever is added, moved and removed', () => {
    const step = fc.record({
      kind: fc.constantFrom('add', 'move', 'remove'),
      from: fc.nat(),
      to: fc.nat(),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 8, maxLength: 16 }),
        async steps => {
          const path = await make({ trackIds: [a, b, a] });
          const model = await entryIdsOf(path);
          for (const { kind, from, to } of steps) {
            const taken =
              kind === 'add' ? [] : model.splice(from % model.length, 1);
            const place = to % (model.length + 1);
            const afterEntryId = model[place - 1] ?? null;
            if (taken.length === 0) {
              const { body } = await member.post(`${path}/entries`, {
                trackIds: [c, c],
                afterEntryId,
              });
              model.splice(place, 0, ...body.entryIds);
            } else if (kind === 'move') {
              await member.patch(`${path}/entries/${taken}`, { afterEntryId });
              model.splice(place, 0, ...taken);
            } else {
              await member.delete(`${path}/entries/${taken}`);
            }
            assert.equal((await read(path)).trackCount, model.length);
          }
          assert.deepEqual(await entryIdsOf(path), model);
        },
      ),
      { seed: 7, numRuns: 6 },
    );
  });

  it('keep their order after many moves into one gap', async () => {
    const path = await make({ trackIds: [a, b, c] });
    const [first, ...others] = await entryIdsOf(path);
    for (let move = 1; move <= 71; move += 1) {
      await member.patch(`${path}/entries/${others[move % 2]}`, {
        afterEntryId: first,
      });
    }
    assert.deepEqual((await read(path)).trackIds, [a, c, b]);
  });

  it('merge edits from two devices, and refuse one that would overwrite', async () => {
    const path = await make({ trackIds: [a] });
    const { revision } = await read(path);
    const [entryId] = await entryIdsOf(path);
    await Promise.all(
      [b, c].map(id => member.post(`${path}/entries`, { trackIds: [id] })),
    );
    assert.equal(
      (await member.patch(path, { trackIds: [a, a], revision })).status,
      409,
    );
    await member.delete(`${path}/entries/${entryId}`);
    assert.equal(
      (await member.patch(`${path}/entries/${entryId}`, { afterEntryId: null }))
        .status,
      409,
    );
    assert.deepEqual((await read(path)).trackIds.sort(), [b, c].sort());
  });

  it('page through every entry once, in order or shuffled', async () => {
    const path = await make({ trackIds: Array(10).fill([a, b, c]).flat() });
    const shuffled = [];
    for (let cursor = '0'; cursor;) {
      const found = await read(
        `${path}/entries?seed=5&limit=7&cursor=${cursor}`,
      );
      shuffled.push(...found.items.map(({ entryId }) => entryId));
      cursor = found.nextCursor;
    }
    const inOrder = await entryIdsOf(path);
    assert.notDeepEqual(shuffled, inOrder);
    assert.deepEqual(shuffled.sort(), inOrder.sort());
  });

  it('tell others how many tracks are unavailable, and copy the rest', async () => {
    const { otherMember, tracks } = household;
    const path = await make({
      shared: true,
      trackIds: [a, tracks.private.id, a],
    });
    assert.equal((await read(path)).unavailableCount, 0);
    const seen = await read(path, otherMember);
    assert.deepEqual(
      [seen.trackIds, seen.unavailableCount, seen.ownerName],
      [[a, a], 1, member.user.username],
    );
    const copy = (await otherMember.post(`${path}/copy`)).body;
    assert.deepEqual(
      [copy.trackIds, copy.unavailableCount, copy.ownerId, copy.shared],
      [[a, a], 0, otherMember.user.id, false],
    );
  });

  it('keep tracks that their owner cannot see just now, when the list is replaced', async () => {
    const { owner, tracks } = household;
    const path = await make({ trackIds: [a, tracks.private.id, b] });
    const memberPath = `/api/members/${member.user.id}`;
    const { folderIds } = (await owner.patch(memberPath, {})).body;
    await owner.patch(memberPath, { folderIds: folderIds.slice(0, 1) });
    await member.patch(path, { trackIds: [b, a] });
    await owner.patch(memberPath, { folderIds });
    assert.deepEqual((await read(path)).trackIds, [b, tracks.private.id, a]);
  });

  it('export a file that a scan reads back, and no rescan undoes an edit or a delete', async () => {
    const { owner, server } = household;
    const exported = await read(`${await make({ trackIds: [a, b, a] })}/m3u8`);
    const imported = async () =>
      (await read('/api/playlists', owner)).items.filter(({ name }) =>
        name.startsWith('From'),
      );
    await Promise.all(
      ['From one', 'From two'].map(name =>
        writeInto(musicDir(), `${name}.m3u8`, exported),
      ),
    );
    await rescan(server);
    const [edited, deleted] = await imported();
    assert.deepEqual(edited.trackIds, [a, b, a]);

    await owner.post(`/api/playlists/${edited.id}/entries`, { trackIds: [c] });
    await owner.delete(`/api/playlists/${deleted.id}`);
    await Promise.all(
      ['From one', 'From two'].map(name =>
        writeInto(musicDir(), `${name}.m3u8`, 'c.wav'),
      ),
    );
    await rescan(server);
    assert.deepEqual(
      (await imported()).map(({ trackIds }) => trackIds),
      [[a, b, a, c]],
    );
  });

  it('refuse more than the stated limits, and sharing by a guest', async () => {
    const path = await make({ trackIds: [a] });
    const tooMany = await member.post(`${path}/entries`, {
      trackIds: Array(PLAYLIST_TRACKS_MAX).fill(a),
    });
    assert.equal(tooMany.body.error.code, 'playlist_full');

    const { guest } = household;
    assert.equal(
      (await guest.post('/api/playlists', { name: 'Mix', shared: true }))
        .status,
      403,
    );
    const tooLong = await guest.post('/api/playlists', {
      name: 'Mix',
      trackIds: Array(GUEST_PLAYLIST_TRACKS_MAX + 1).fill(
        household.tracks.demo.id,
      ),
    });
    assert.equal(tooLong.body.error.code, 'playlist_full');
    await Promise.all(
      Array.from({ length: PLAYLISTS_MAX.guest + 10 }, () => make({}, guest)),
    );
    assert.equal(
      (await read('/api/playlists', guest)).total,
      PLAYLISTS_MAX.guest,
    );
  });
});
