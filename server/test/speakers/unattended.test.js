import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import range from 'lodash/range.js';
import sql from 'sql-template-tag';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import {
  addSpeaker,
  beginCast,
  commandToPlay,
} from '../support/testSpeaker.js';
import { waitFor } from '../support/waitFor.js';

const JAZZ = { all: [{ is: { genre: 'Jazz' } }] };
const idsOf = tracks => tracks.map(({ id }) => id);

describe('with no app open', { concurrency: true }, () => {
  let musicDir, server;
  before(async () => {
    musicDir = await mkdtemp(join(tmpdir(), 'woodnote-unattended-'));
    await writeMusic(
      musicDir,
      range(24).map(number => ({
        path: `${number}.wav`,
        title: `Track ${number}`,
        artist: `Artist ${number}`,
        genre: number < 3 ? 'Jazz' : 'Folk',
      })),
    );
    server = await startTestServer({ MUSIC_DIR: musicDir });
    await scanned(server);
  });
  after(() => server.close().then(() => rm(musicDir, { recursive: true })));

  async function cast(t, person, tracks, fields) {
    const speaker = await addSpeaker(server, { name: t.name });
    t.after(speaker.switchOff);
    const path = await beginCast(person, speaker);
    const command = { ...commandToPlay(...tracks), ...fields };
    command.load.runId = randomUUID();
    assert.equal((await person.put(path, command)).status, 200);
    const playedIds = () =>
      speaker
        .inspect()
        .played.map(
          ({ description }) => /item id="(\d+)"/.exec(description)[1],
        );
    const report = async () => (await person.get(path)).body;
    return {
      report,
      played: count =>
        waitFor(
          () => playedIds().length >= count && playedIds().slice(0, count),
        ),
      async playedInAll() {
        await waitFor(async () => {
          const { state, plays } = await report();
          return plays.length > 0 && state === 'paused';
        });
        return playedIds();
      },
    };
  }

  const listFeed = (list, last, fields) => ({
    feed: {
      list: {
        list,
        seed: null,
        round: 0,
        after: last.id,
        omitted: [],
        ...fields,
      },
    },
  });

  it('a wave goes on, without what is kept out, and its finishes are recorded', async t => {
    const person = await server.addUser();
    const { id, tracks, nextCursor } = (await person.post('/api/wave', {}))
      .body;
    await person.post('/api/wave/keep-outs', {
      kind: 'track',
      target: tracks[1].id,
    });
    const { played, report } = await cast(t, person, tracks.slice(0, 2), {
      waveSessionIds: [id, id],
      feed: { wave: { settings: {}, waveId: id, cursor: nextCursor } },
    });
    const playedIds = await played(3);
    const next = (await person.get(`/api/wave/${id}/next?cursor=${nextCursor}`))
      .body;
    assert.deepEqual(playedIds, idsOf([tracks[0], ...next.tracks.slice(0, 2)]));

    const events = await waitFor(async () => {
      const { items } = (await person.get('/api/events')).body;
      return items.length >= 2 && items.reverse().slice(0, 2);
    });
    assert.deepEqual(
      events.map(event => [event.kind, event.trackId, event.waveSessionId]),
      playedIds.slice(0, 2).map(trackId => ['finish', trackId, id]),
    );
    const [{ index, track, waveSessionId }] = (await report()).added.items;
    assert.deepEqual(
      [index, track.title, waveSessionId],
      [2, next.tracks[0].title, id],
    );
  });

  it('a wave that the server has forgotten gives way to one with the same rules', async t => {
    const person = await server.addUser();
    const jazz = (await person.get('/api/tracks?genre=Jazz')).body.items;
    const { played } = await cast(t, person, [jazz[0]], {
      feed: { wave: { settings: { rules: JAZZ }, waveId: randomUUID() } },
    });
    assert.deepEqual(
      (await played(4)).filter(id => !idsOf(jazz).includes(id)),
      [],
    );
  });

  it('a shuffled list plays to its end, without what was taken out of the queue', async t => {
    const person = await server.addUser();
    const { items } = (
      await person.get('/api/tracks?genre=Folk&sort=shuffle&seed=7')
    ).body;
    const [first, removed, ...rest] = items.slice(-4);
    const { playedInAll } = await cast(
      t,
      person,
      [first],
      listFeed({ genre: 'Folk' }, first, {
        seed: 7,
        omitted: [{ key: removed.id }],
      }),
    );
    assert.deepEqual(await playedInAll(), idsOf([first, ...rest]));
  });

  it('a wave carries on from the end of a list, if that is switched on', async t => {
    const person = await server.addUser();
    const jazz = (await person.get('/api/tracks?genre=Jazz')).body.items;
    const { played, report } = await cast(
      t,
      person,
      [jazz[0]],
      listFeed({ genre: 'Jazz' }, jazz[0], { carriesOn: true }),
    );
    const playedIds = await played(5);
    assert.deepEqual(playedIds.slice(0, 3), idsOf(jazz));
    assert.equal(new Set(playedIds).size, 5);
    const { items, place } = (await report()).added;
    assert.ok(place.isAtEnd && place.waveId);
    assert.equal(items.at(-1).waveSessionId, place.waveId);
  });

  it('a wave passes over what is taken out of its mood, and of no other', async t => {
    const person = await server.addUser();
    const { id, tracks } = (await person.post('/api/wave', {})).body;
    const events = ['calm', 'upbeat'].map((mood, at) => ({
      id: randomUUID(),
      kind: 'correction',
      trackId: tracks[at + 1].id,
      mood,
      isWrong: true,
      at: new Date(),
    }));
    await person.post('/api/events', { events });
    const { played } = await cast(t, person, tracks.slice(0, 3), {
      waveSessionIds: [id, id, id],
      feed: { wave: { settings: { mood: 'calm' }, waveId: id } },
    });
    assert.deepEqual(await played(2), idsOf([tracks[0], tracks[2]]));
  });

  it('a smart playlist repeats', async t => {
    const person = await server.addUser();
    const { id, trackIds } = (
      await person.post('/api/playlists', { name: 'Jazz', rules: JAZZ })
    ).body;
    const first = { id: trackIds[0] };
    const { played } = await cast(
      t,
      person,
      [first],
      listFeed({ playlistId: id }, first, { repeats: true }),
    );
    assert.deepEqual(await played(5), [...trackIds, ...trackIds.slice(0, 2)]);
  });

  it('nothing more plays from a folder that the listener loses', async t => {
    const person = await server.addUser();
    const { items } = (await person.get('/api/tracks')).body;
    const { played, playedInAll } = await cast(t, person, items, {
      loops: true,
    });
    await played(1);
    await server.db.run(
      sql`delete from folder_access where user_id = ${person.user.id}`,
    );
    assert.ok((await playedInAll()).length < items.length);
  });
});
