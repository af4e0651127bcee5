import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import {
  mergeHistory,
  unmergeHistory,
} from '../../src/listening/mergeQueries.js';
import { REFERENCES } from '../../src/listening/references.js';
import { startSharedServer } from '../support/sharedServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from '../wave/waveLibrary.js';

const server = await startSharedServer();

describe("merging two tracks' history", () => {
  /** Columns that refer to tracks or albums, by a foreign key or only by their name, and are not in REFERENCES. */
  async function unknownReferences(kind) {
    const columns = await server.db.rows(sql`
      select t.relname || '.' || c.attname as name
      from pg_class t join pg_attribute c on c.attrelid = t.oid
      where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
        and (c.attname like ${`%${kind}_id%`} or exists (
          select from pg_constraint
          where conrelid = t.oid and c.attnum = any(conkey) and confrelid = ${`${kind}s`}::regclass))
      order by name`);
    return columns
      .map(({ name }) => name)
      .filter(name => !(name in REFERENCES[kind]));
  }

  it('knows every column that refers to a track or an album', async () => {
    assert.deepEqual(await unknownReferences('track'), []);
    assert.deepEqual(await unknownReferences('album'), []);

    await server.db.run(
      sql`create table remarks (song bigint references tracks, next_track_id bigint)`,
    );
    assert.deepEqual(await unknownReferences('track'), [
      'remarks.next_track_id',
      'remarks.song',
    ]);
  });

  it('moves plays, playlist entries and keep-outs, and lets the later like hold', async () => {
    const user = await addListener(server);
    const tracks = await addTracks(server.db, user.folderId, [{}, {}, {}, {}]);
    const [likedLately, successor, likedLongAgo, otherSuccessor] = tracks;
    await send(
      user,
      eventOf('finish', likedLately),
      eventOf('like', likedLately, { at: minutesAgo(1) }),
      eventOf('unlike', successor, { at: minutesAgo(2) }),
      eventOf('unlike', otherSuccessor, { at: minutesAgo(3) }),
      eventOf('like', likedLongAgo, { at: minutesAgo(4) }),
    );
    await user.post('/api/playlists', {
      name: 'All',
      trackIds: tracks.map(({ id }) => id),
    });
    await user.post('/api/wave/keep-outs', {
      kind: 'track',
      target: likedLately.id,
    });

    await server.db.transaction(tx =>
      mergeHistory(tx, 'track', [
        { fromId: likedLately.id, toId: successor.id },
        { fromId: likedLongAgo.id, toId: otherSuccessor.id },
      ]),
    );

    const read = async (path, field) =>
      (await user.get(`/api/${path}`)).body.items.map(item => item[field]);
    const [one, other] = [successor.id, otherSuccessor.id];
    assert.deepEqual(await read('events', 'trackId'), [
      one,
      one,
      one,
      other,
      other,
    ]);
    assert.deepEqual(await read('tracks?liked=true', 'id'), [one]);
    assert.deepEqual(await read('playlists', 'trackIds'), [
      [one, one, other, other],
    ]);
    assert.deepEqual(
      await server.db.rows(sql`select target from wave_keep_outs`),
      [{ target: one }],
    );
  });

  async function mergeTwoLiked() {
    const user = await addListener(server);
    const [lost, successor] = await addTracks(server.db, user.folderId, [
      {},
      {},
    ]);
    const at = minutesAgo(9);
    await send(
      user,
      ...[lost, successor].map(each => eventOf('like', each, { at })),
    );
    await user.post('/api/wave/keep-outs', { kind: 'track', target: lost.id });
    await mergeHistory(server.db, 'track', [
      { fromId: lost.id, toId: successor.id },
    ]);
    const merges = await server.db.rows(
      sql`select id from merges where from_id = ${lost.id}`,
    );
    return { user, successor, merges };
  }

  it('brings back no like or keep-out that was taken back while it was merged', async () => {
    const { user, successor, merges } = await mergeTwoLiked();
    const list = async path => (await user.get(`/api/${path}`)).body.items;
    await send(user, eventOf('unlike', successor));
    const [keepOut] = await list('wave/keep-outs');
    await user.delete(`/api/wave/keep-outs/${keepOut.id}`);
    await unmergeHistory(server.db, 'track', merges);
    assert.deepEqual(await list('tracks?liked=true'), []);
    assert.deepEqual(await list('wave/keep-outs'), []);
  });

  it('keeps nothing of a listener who is removed', async () => {
    const { user, merges } = await mergeTwoLiked();
    const noted = sql`select from merged_rows where merge_id = ${merges[0].id}`;
    assert.equal(await server.db.run(noted), 3);
    await server.db.run(sql`delete from users where id = ${user.user.id}`);
    assert.equal(await server.db.run(noted), 0);
  });
});
