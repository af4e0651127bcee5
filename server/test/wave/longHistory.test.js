import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import meanBy from 'lodash/meanBy.js';
import times from 'lodash/times.js';
import sql from 'sql-template-tag';
import { createIndexes } from '../../src/wave/index/indexes.js';
import { createModels } from '../../src/wave/model/models.js';
import { TRAINING } from '../../src/wave/parameters.js';
import { startTestServer } from '../support/testServer.js';
import {
  addListener,
  addTracks,
  eventOf,
  minutesAgo,
  send,
} from './waveLibrary.js';

const DAY = 24 * 60;

describe('the taste model of a history longer than is replayed', () => {
  let server, index, user, tracks;
  const ofArtist = name => tracks.filter(({ artist }) => artist === name);
  const rowOf = track => index.rowOf(track.id);

  /** Goes round the tracks, a minute each, back in time from `daysAgo`. */
  const addPlays = (kind, some, { count, daysAgo, teaches = true }) =>
    server.db.run(sql`
      insert into play_events (user_id, id, track_id, kind, position_ms, at, teaches)
      select ${user.user.id}, gen_random_uuid(), ids[1 + n % cardinality(ids)], ${kind}, 0,
        ${minutesAgo(daysAgo * DAY)}::timestamptz - n * interval '1 minute', ${teaches}
      from generate_series(1, ${count}::integer) n, cast(${some.map(({ id }) => id)} as bigint[]) ids`);

  function followUser() {
    const modelFor = createModels({ db: server.db });
    return () => modelFor({ userId: user.user.id, folderIds: [] }, index);
  }

  before(async () => {
    server = await startTestServer();
    user = await addListener(server);
    const by = (artist, count) => times(count, () => ({ artist }));
    tracks = await addTracks(server.db, user.folderId, [
      ...['Loved', 'Shunned', 'Party', 'Lately'].flatMap(name => by(name, 10)),
      ...by('Other', 4 * TRAINING.tracksPerLateEvent),
    ]);
    const longAgo = { count: 50, daysAgo: 400 };
    const others = { ...longAgo, count: ofArtist('Other').length };
    const lately = { count: TRAINING.eventsReplayed / 2 + 100, daysAgo: 1 };
    await addPlays('finish', ofArtist('Loved').slice(1), longAgo);
    await addPlays('skip', ofArtist('Shunned').slice(1), longAgo);
    await addPlays('finish', ofArtist('Party'), { ...longAgo, teaches: false });
    for (const kind of ['finish', 'skip']) {
      await addPlays(kind, ofArtist('Other'), others);
      await addPlays(kind, ofArtist('Lately'), lately);
    }
    await send(
      user,
      eventOf('like', tracks.at(-1), { at: minutesAgo(500 * DAY) }),
    );
    const indexFor = createIndexes(server.context);
    index = await indexFor({ folderIds: [user.folderId] });
  });
  after(() => server.close());

  it('has every count, last time and like exactly', async () => {
    const { history } = await followUser()();
    const totals = await server.db.rows(
      sql`select track_id as id, * from recounted_play_totals`,
    );
    assert.deepEqual(
      totals
        .map(rowOf)
        .map(row => [
          history.finishesOf(row),
          history.finishedAt(row),
          history.playedAt(row),
        ]),
      totals.map(({ plays, last_played_at, last_skipped_at }) => [
        plays,
        Number(last_played_at),
        Math.max(last_played_at, last_skipped_at),
      ]),
    );
    assert.ok(history.likedAt.has(rowOf(tracks.at(-1))));
  });

  it('takes in a few late events without training again or steering the session', async () => {
    const latestModel = followUser();
    const [unliked, liked, skipped] = ofArtist('Other');
    await send(user, eventOf('unlike', unliked), eventOf('finish', unliked));
    const model = await latestModel();

    const late = { at: minutesAgo(300) };
    await send(
      user,
      eventOf('like', unliked, late),
      eventOf('like', liked, late),
      eventOf('skip', skipped, late),
    );
    assert.ok((await latestModel()) === model);
    const { likedAt, playedAt } = model.history;
    assert.ok(likedAt.has(rowOf(liked)) && !likedAt.has(rowOf(unliked)));
    assert.equal(playedAt(rowOf(skipped)), Date.parse(late.at));
    assert.deepEqual(model.sessionAt(Date.now()).rowsOf('skip'), []);

    await send(user, ...times(3, () => eventOf('skip', skipped, late)));
    assert.ok((await latestModel()) !== model);
  });

  it('learns old taste from the totals, without reading the old events', async () => {
    await server.db.run(sql`
      alter table play_events disable trigger total_removed;
      delete from play_events where at < now() - interval '300 days'`);
    const { affinities } = await followUser()();
    const affinityFor = artist =>
      meanBy(ofArtist(artist), track =>
        affinities.part('artist', rowOf(track), Date.now()),
      );
    assert.ok(affinityFor('Loved') > 0.3);
    assert.ok(affinityFor('Shunned') < -0.3);
    assert.equal(affinityFor('Party'), 0);
  });
});
