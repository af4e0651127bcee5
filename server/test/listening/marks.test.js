import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import maxBy from 'lodash/maxBy.js';
import {
  importMarks,
  recordMarks,
  setMark,
  undoImportedMarks,
} from '../../src/listening/marks.js';
import { mergeHistory } from '../../src/listening/mergeQueries.js';
import { handOnMarks } from '../../src/listening/successionQueries.js';
import { startSharedServer } from '../support/sharedServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from '../wave/waveLibrary.js';

const mark = (subject, subjectId, field, value, at = minutesAgo(0)) => ({
  id: randomUUID(),
  kind: 'mark',
  subject,
  subjectId,
  field,
  value,
  at,
});

const server = await startSharedServer();

describe('the listener’s own marks', () => {
  let user, caller, one, two, three;
  const get = async path => (await user.get(`/api/${path}`)).body;
  const idsIn = async path => (await get(path)).items.map(({ id }) => id);
  const rate = (path, rating) => user.put(`/api/${path}/rating`, { rating });

  beforeEach(async () => {
    user = await addListener(server);
    caller = { userId: user.user.id, folderIds: [user.folderId] };
    [one, two, three] = await addTracks(server.db, user.folderId, [{}, {}, {}]);
  });

  it('rates tracks and albums in whole stars, and sorts and filters by that', async () => {
    for (const [list, idField] of [
      ['tracks', 'id'],
      ['albums', 'albumId'],
    ]) {
      const [first, second, third] = [one, two, three].map(
        track => track[idField],
      );
      await rate(`${list}/${first}`, 80);
      await rate(`${list}/${second}`, 40);
      await rate(`${list}/${third}`, 100);
      await rate(`${list}/${first}`, null);
      for (const bad of [0, 4, 50, 120, 'good', undefined]) {
        assert.equal((await rate(`${list}/${second}`, bad)).status, 400);
      }

      assert.equal((await get(`${list}/${first}`)).rating, null);
      assert.equal((await get(`${list}/${second}`)).rating, 40);
      assert.deepEqual(await idsIn(`${list}?sort=rating`), [
        third,
        second,
        first,
      ]);
      assert.deepEqual(await idsIn(`${list}?minRating=60`), [third]);
    }
  });

  it('likes an album or an artist, and leaves the likes of their tracks alone', async () => {
    await send(user, eventOf('like', one));
    for (const [list, idField] of [
      ['albums', 'albumId'],
      ['artists', 'artistId'],
    ]) {
      await user.put(`/api/${list}/${one[idField]}/like`);
      await user.put(`/api/${list}/${two[idField]}/like`);
      assert.equal((await get(`${list}?liked=true`)).total, 2);
      await user.delete(`/api/${list}/${one[idField]}/like`);

      assert.deepEqual(await idsIn(`${list}?liked=true&sort=liked`), [
        two[idField],
      ]);
      assert.equal((await get(`${list}/${two[idField]}`)).liked, true);
      assert.deepEqual((await get('marks/recent?field=liked'))[list], [
        { id: one[idField], liked: false },
        { id: two[idField], liked: true },
      ]);
    }
    assert.deepEqual(await idsIn('tracks?liked=true'), [one.id]);
  });

  it('counts finishes as plays, and shows no mark or play to anyone else', async () => {
    const at = minutesAgo(5);
    await send(
      user,
      eventOf('finish', one, { at }),
      eventOf('finish', one, { at: minutesAgo(9) }),
      eventOf('skip', one),
      mark('track', one.id, 'rating', 60),
      mark('track', one.id, 'resumeMs', 90_000),
    );
    const marksOf = async listener => {
      const { body } = await listener.get(`/api/tracks/${one.id}`);
      return [body.playCount, body.lastPlayedAt, body.rating, body.resumeMs];
    };
    const other = await server.addUser('member', {
      folderIds: [user.folderId],
    });
    assert.deepEqual(await marksOf(user), [2, at, 60, 90_000]);
    assert.deepEqual(await marksOf(other), [0, null, null, null]);
  });

  it('keeps the latest choice, in whatever order and however often they arrive', async () => {
    const arrivals = fc.array(
      fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }),
      { minLength: 1, maxLength: 3 },
    );
    await fc.assert(
      fc.asyncProperty(arrivals, async batches => {
        const [{ id }] = await addTracks(server.db, user.folderId, [{}]);
        const choice = age => ({
          ...mark(
            'track',
            id,
            'resumeMs',
            age % 3 ? age : null,
            minutesAgo(age),
          ),
          id: `${id}-${age}`,
        });
        for (const batch of batches) {
          await send(user, ...batch.map(choice));
        }
        const latest = maxBy(batches.flat().map(choice), 'at');
        assert.equal((await get(`tracks/${id}`)).resumeMs, latest.value);
      }),
      { numRuns: 12, seed: 17 },
    );
  });

  it('does not let a device whose clock is ahead win by sending again', async () => {
    const early = mark('album', one.albumId, 'rating', 20, minutesAgo(-60));
    await send(user, early);
    await rate(`albums/${one.albumId}`, 100);

    assert.equal((await send(user, early)).duplicates, 1);
    assert.equal((await get(`albums/${one.albumId}`)).rating, 100);
  });

  it('rejects a bad mark alone, and any rating from a TV', async () => {
    const stranger = await addListener(server);
    const [unseen] = await addTracks(server.db, stranger.folderId, [
      { artist: 'Unseen' },
    ]);
    const bad = [
      mark('artist', one.artistId, 'resumeMs', 20),
      mark('track', one.id, 'rating', 30),
      mark('track', one.id, 'resumeMs', 2 ** 31),
      mark('track', one.id, 'constructor', 1),
      mark('album', one.albumId, 'liked', null),
      mark('album', unseen.albumId, 'liked', true),
      mark('artist', unseen.artistId, 'liked', true),
    ];
    assert.deepEqual(
      await send(user, ...bad, mark('track', one.id, 'rating', 20)),
      { accepted: 1, duplicates: 0, rejected: bad.length },
    );

    await recordMarks(server.db, { ...caller, sharedScreen: true }, [
      mark('track', one.id, 'rating', 100, new Date()),
      mark('track', one.id, 'resumeMs', 5000, new Date()),
    ]);
    const { rating, resumeMs } = await get(`tracks/${one.id}`);
    assert.deepEqual([rating, resumeMs], [20, 5000]);
  });

  it('lets an import lose to choices made here, and undoes only what it added', async () => {
    const importId = randomUUID();
    const marksNow = async () =>
      (await get('tracks?sort=artist')).items.map(track => [
        track.rating,
        track.liked,
      ]);
    await rate(`tracks/${one.id}`, 20);
    await setMark(server.db, caller, mark('track', one.id, 'liked', false));
    const imported = [one, two, three].flatMap(({ id }) => [
      mark('track', id, 'rating', 80, id === two.id ? minutesAgo(1) : null),
      mark('track', id, 'liked', true, null),
    ]);

    assert.equal(await importMarks(server.db, caller, importId, imported), 4);
    assert.equal(
      await importMarks(server.db, caller, randomUUID(), imported),
      0,
    );
    await send(user, mark('track', two.id, 'rating', 40, minutesAgo(30)));
    assert.deepEqual(await marksNow(), [
      [20, false],
      [40, true],
      [80, true],
    ]);
    assert.equal((await get('account/export')).likes[0].at, null);

    await undoImportedMarks(server.db, caller, importId);
    assert.deepEqual(await marksNow(), [
      [20, false],
      [40, false],
      [null, false],
    ]);
  });

  it('follows a replaced file, joined albums and a split artist', async () => {
    await send(
      user,
      mark('track', one.id, 'rating', 100),
      mark('track', one.id, 'resumeMs', 7000),
      mark('album', one.albumId, 'rating', 60, minutesAgo(1)),
      mark('album', two.albumId, 'rating', 20, minutesAgo(2)),
      mark('album', two.albumId, 'liked', true),
      mark('artist', one.artistId, 'liked', true),
      mark('artist', one.artistId, 'rating', 40),
    );
    const gone = (field, from, to) => ({
      fromId: from[field],
      toId: to[field],
      isGone: true,
    });
    await server.db.transaction(async tx => {
      await mergeHistory(tx, 'track', [{ fromId: one.id, toId: two.id }]);
      await handOnMarks(
        tx,
        'album',
        [one, two].map(from => gone('albumId', from, three)),
      );
      await handOnMarks(
        tx,
        'artist',
        [two, three].map(to => gone('artistId', one, to)),
      );
    });

    const exported = await get('account/export');
    const section = (name, ...fields) =>
      exported[name].map(row => fields.map(field => row[field]));
    assert.deepEqual(section('ratings', 'title', 'rating'), [[two.title, 100]]);
    assert.deepEqual(section('resumePlaces', 'title', 'resumeMs'), [
      [two.title, 7000],
    ]);
    assert.deepEqual(section('albumRatings', 'album', 'rating'), [
      [three.album, 60],
    ]);
    assert.deepEqual(section('artistRatings', 'rating'), [[40], [40]]);
    assert.deepEqual(section('albumLikes', 'album'), [[three.album]]);
    assert.deepEqual(section('artistLikes', 'artist').sort(), [
      [two.artist],
      [three.artist],
    ]);
  });
});
