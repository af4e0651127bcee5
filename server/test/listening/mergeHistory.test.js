import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import {
  TRACK_REFERENCES,
  mergeHistory,
} from '../../src/listening/mergeQueries.js';
import { startTestServer } from '../support/testServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from '../wave/waveLibrary.js';

describe("merging two tracks' history", () => {
  let server;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  /** Columns that refer to tracks, by a foreign key or only by their name, and are not in TRACK_REFERENCES. */
  async function unknownReferences() {
    const columns = await server.db.rows(sql`
      select t.relname || '.' || c.attname as name
      from pg_class t join pg_attribute c on c.attrelid = t.oid
      where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
        and (c.attname like '%track_id%' or exists (
          select from pg_constraint
          where conrelid = t.oid and c.attnum = any(conkey) and confrelid = 'tracks'::regclass))
      order by name`);
    return columns
      .map(({ name }) => name)
      .filter(name => !(name in TRACK_REFERENCES));
  }

  it('knows every column that refers to a track', async () => {
    assert.deepEqual(await unknownReferences(), []);

    await server.db.run(
      sql`create table remarks (song bigint references tracks, next_track_id bigint)`,
    );
    assert.deepEqual(await unknownReferences(), [
      'remarks.next_track_id',
      'remarks.song',
    ]);
  });

  it('moves plays, playlist entries and keep-outs, and lets the later like hold', async () => {
    const user = await addListener(server);
    const tracks = await addTracks(server.db, user.folderId, [{}, {}, {}, {}]);
    const [likedLately, heir, likedLongAgo, otherHeir] = tracks;
    await send(
      user,
      eventOf('finish', likedLately),
      eventOf('like', likedLately, { at: minutesAgo(1) }),
      eventOf('unlike', heir, { at: minutesAgo(2) }),
      eventOf('unlike', otherHeir, { at: minutesAgo(3) }),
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
      mergeHistory(tx, {
        fromIds: [likedLately.id, likedLongAgo.id],
        toIds: [heir.id, otherHeir.id],
      }),
    );

    const read = async (path, field) =>
      (await user.get(`/api/${path}`)).body.items.map(item => item[field]);
    const [one, other] = [heir.id, otherHeir.id];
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
});
