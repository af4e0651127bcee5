import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { createFakeSonos } from '../../../dev/fakes/fakeSonos.js';
import { parseStrictly } from '../../../dev/fakes/serveSpeaker.js';
import { startSecondServer } from '../devices/twoProcesses.js';
import { createApiCaller } from '../support/apiCaller.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import {
  addSpeaker,
  beginCast,
  castTrack,
  commandToPlay,
} from '../support/testSpeaker.js';
import { waitFor } from '../support/waitFor.js';

const AWKWARD_TITLE = '</dc:title><res>x</res> & "ü" ]]> &amp; 🎵';
const statusOf = async url => (await fetch(url, { method: 'HEAD' })).status;
const becomes = (speaker, state) =>
  waitFor(() => speaker.inspect().state === state);
const pausing = track => ({
  ...commandToPlay(track),
  revision: 2,
  sound: { revision: 2, wanted: false },
});
const reported = (person, path, test) =>
  waitFor(async () => [(await person.get(path)).body].find(test));

describe('casts', () => {
  let musicDir, server, member, track;
  before(async () => {
    musicDir = await mkdtemp(join(tmpdir(), 'woodnote-casts-'));
    await writeMusic(musicDir, [
      { path: 'long.wav', title: AWKWARD_TITLE, seconds: 200 },
    ]);
    server = await startTestServer({
      MUSIC_DIR: musicDir,
      BASE_PATH: '/music',
    });
    await scanned(server);
    member = await server.addUser();
    [track] = (await member.get('/api/tracks')).body.items;
  });
  after(() => server.close().then(() => rm(musicDir, { recursive: true })));

  async function speakerFor(t, options) {
    const speaker = await addSpeaker(server, { name: t.name, ...options });
    t.after(speaker.switchOff);
    return speaker;
  }

  it('lists a speaker without its address, until it has long been unheard', async t => {
    const speaker = await speakerFor(t);
    const listed = {
      id: speaker.id,
      name: t.name,
      model: 'Shelf speaker',
      inUse: false,
    };
    const { items, searches } = (await member.get('/api/speakers')).body;
    assert.deepEqual([items, searches], [[listed], false]);

    await server.db.run(
      sql`update speakers set seen_at = now() - interval '2 minutes'`,
    );
    assert.deepEqual((await member.get('/api/speakers')).body.items, []);
    assert.equal(
      (await member.post('/api/casts', { speakerId: speaker.id })).status,
      404,
    );
  });

  it('stops listing a Sonos room as soon as it has joined another', async t => {
    const { addPlayer } = createFakeSonos();
    const [den, hall] = ['Den', 'Hall'].map(room => addPlayer(room));
    async function search() {
      for (const player of [den, hall]) {
        t.after((await addSpeaker(server, {}, player)).switchOff);
      }
      return (await member.get('/api/speakers')).body.items.map(
        ({ name }) => name,
      );
    }
    assert.deepEqual(await search(), ['Den', 'Hall']);
    hall.follows = den;
    assert.deepEqual(await search(), ['Den + Hall']);
  });

  it('takes no address from a client, and says when a speaker is off', async t => {
    const speaker = await speakerFor(t);
    assert.equal(
      (await member.post('/api/casts', { speakerId: server.url })).status,
      400,
    );
    speaker.switchOff();
    const { status, body } = await member.post('/api/casts', {
      speakerId: speaker.id,
    });
    assert.deepEqual([status, body.error.code], [409, 'speaker_silent']);
  });

  it('sends tags as text, and a link to the file that holds no secret of the session', async t => {
    const { url, description } = await castTrack(
      member,
      await speakerFor(t),
      track,
    );
    const texts = name =>
      [...parseStrictly(description).getElementsByTagName(name)].map(
        each => each.textContent,
      );
    assert.deepEqual(
      [texts('dc:title'), texts('res')],
      [[AWKWARD_TITLE], [url]],
    );
    assert.match(
      url,
      new RegExp(`^${server.url}/api/speaker-links/[0-9a-f]{32}/track.wav$`),
    );

    const response = await fetch(url, { headers: { range: 'bytes=0-3' } });
    assert.deepEqual(
      [
        response.status,
        response.headers.get('content-type'),
        await response.text(),
      ],
      [206, 'audio/x-wav', 'RIFF'],
    );
  });

  it('converts for a speaker that lacks the format', needsFfmpeg, async t => {
    const { url } = await castTrack(
      member,
      await speakerFor(t, { mediaTypes: ['audio/x-flac'] }),
      track,
    );
    const response = await fetch(url, { headers: { range: 'bytes=0-3' } });
    assert.deepEqual(
      [response.headers.get('content-type'), await response.text()],
      ['audio/x-flac', 'fLaC'],
    );
  });

  it('keeps a link alive while it plays, and no longer', async t => {
    const speaker = await speakerFor(t);
    const { url, path } = await castTrack(member, speaker, track);
    const passMinutes = minutes =>
      server.db.run(
        sql`update speaker_links set expires_at = expires_at - ${minutes} * interval '1 minute'`,
      );
    const freshLinks = sql`
      select from speaker_links l join casts c on c.id = l.cast_id
      where c.speaker_id = ${speaker.id} and l.expires_at > now() + interval '3 minutes'`;
    await passMinutes(3);
    await waitFor(() => server.db.run(freshLinks));

    await member.put(path, {
      ...commandToPlay(),
      revision: 2,
      load: { revision: 2, positionMs: 0 },
    });
    await reported(member, path, ({ revision }) => revision === 2);
    await passMinutes(5);
    assert.equal(await statusOf(url), 404);
  });

  const endings = {
    'signing out': ({ person }) => person.post('/api/auth/logout'),
    'leaving the speaker': ({ person, path }) => person.delete(path),
  };
  for (const [name, end] of Object.entries(endings)) {
    it(`${name} ends the link and stops the sound`, async t => {
      const [person, speaker] = [await server.addUser(), await speakerFor(t)];
      const { url, path } = await castTrack(person, speaker, track);
      assert.equal((await end({ person, path })).status, 204);
      assert.equal(await statusOf(url), 404);
      await becomes(speaker, 'STOPPED');
    });
  }

  it('plays nothing from a folder that the listener lacks, or has lost', async t => {
    const [person, speaker] = [await server.addUser(), await speakerFor(t)];
    const { url } = await castTrack(person, speaker, track);
    await server.db.run(
      sql`delete from folder_access where user_id = ${person.user.id}`,
    );
    assert.equal(await statusOf(url), 404);

    const path = await beginCast(person, speaker);
    await person.put(path, commandToPlay(track));
    await reported(person, path, ({ plays }) => plays[0]?.outcome === 'failed');
    assert.equal(speaker.inspect().played.length, 1);
  });

  it('lets another member take the speaker, and tells the first', async t => {
    const [other, speaker] = [await server.addUser(), await speakerFor(t)];
    const first = await castTrack(member, speaker, track);
    await reported(other, '/api/speakers', ({ items }) =>
      items.some(({ id, inUse }) => id === speaker.id && inUse),
    );
    const second = await castTrack(other, speaker, track);
    await reported(other, second.path, ({ state }) => state === 'playing');
    assert.equal((await member.get(first.path)).body.ending, 'taken');
    assert.deepEqual(
      [await statusOf(first.url), await statusOf(second.url)],
      [404, 200],
    );
  });

  it('can be taken up again where the answer to that was lost', async t => {
    const path = await beginCast(member, await speakerFor(t));
    const rejoin = async () =>
      `/api/casts/${(await member.post(`${path}/rejoin`)).body.id}`;
    const paths = [path, await rejoin(), await rejoin()];
    const answers = await Promise.all(paths.map(each => member.get(each)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [404, 404, 200],
    );
  });

  it('ignores a command that was overtaken, and keeps the sleep timer', async t => {
    const speaker = await speakerFor(t);
    const { path } = await castTrack(member, speaker, track);
    await reported(member, path, ({ state }) => state === 'playing');
    await member.put(path, {
      ...commandToPlay(track),
      revision: 3,
      pauseInMs: 500,
    });
    await member.put(path, { ...commandToPlay(track), revision: 2 });
    await becomes(speaker, 'PAUSED_PLAYBACK');
  });

  it('is driven by one of two processes, and outlasts a restart', async t => {
    const second = await startSecondServer(server);
    const speaker = await speakerFor(t);
    const { path } = await castTrack(
      createApiCaller(second.url, member.token),
      speaker,
      track,
    );
    await reported(member, path, ({ state }) => state === 'playing');
    await second.close();
    await server.restart();

    await member.put(path, pausing(track));
    await becomes(speaker, 'PAUSED_PLAYBACK');
    assert.equal(speaker.inspect().played.length, 1);
  });
});
