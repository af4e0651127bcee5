import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import range from 'lodash/range.js';
import { WebSocket } from 'ws';
import { createSocketChannel } from '../../../src/api/socketChannel.js';
import { platformBasics } from '../../../src/platform/basics.js';
import { signInPhone } from '../homeNetwork/signInPhone.js';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { addSpeaker } from '../support/testSpeaker.js';
import { waitFor } from '../support/waitFor.js';

const CALM_JAZZ = { mood: 'calm', rules: { all: [{ is: { genre: 'Jazz' } }] } };
const MUSIC = range(12).map(at => ({
  path: `${at}.wav`,
  title: `Track ${at}`,
  artist: `Artist ${at}`,
  genre: at < 9 ? 'Jazz' : 'Folk',
  seconds: 120,
  ...(at < 3 && {
    artist: 'Trio',
    album: 'Suite',
    number: at + 1,
    tags: { WORK: 'Suite', MOVEMENTNUMBER: at + 1 },
  }),
}));

const shown = ({ player }) => player.state.get();
const coming = app => shown(app).items.slice(shown(app).index);

describe('two apps and a speaker', { concurrency: true }, () => {
  let musicDir, server;
  before(async () => {
    musicDir = await mkdtemp(join(tmpdir(), 'woodnote-home-'));
    await writeMusic(musicDir, MUSIC);
    server = await startTestServer({ MUSIC_DIR: musicDir });
    await scanned(server);
  });
  after(() => server.close().then(() => rm(musicDir, { recursive: true })));

  async function openApps(t) {
    const member = await server.addUser();
    const apps = [];
    for (const person of [member, await server.addSession(member.user.id)]) {
      const push = createSocketChannel({
        ...platformBasics,
        openSocket: url => new WebSocket(url),
      });
      apps.push(await signInPhone(server, person, { push }));
      t.after(apps.at(-1).close);
    }
    await waitFor(() => apps.every(app => app.devices.get()?.length === 2));
    return apps;
  }

  const playOnOther = ({ remote, devices, session }) =>
    remote.playOn(
      devices.get().find(({ id }) => id !== session.get().deviceId),
    );

  async function cast(t, app) {
    const speaker = await addSpeaker(server, { name: t.name });
    t.after(speaker.switchOff);
    await app.speakers.playOn(speaker);
    return () =>
      /item id="(\d+)"/.exec(speaker.inspect().track.description)?.[1];
  }

  const WAYS = {
    async 'started there'(phone) {
      await playOnOther(phone);
      await waitFor(() => phone.remote.device.get());
      await phone.wave.startWith(CALM_JAZZ);
    },
    async 'moved there'(phone) {
      await phone.wave.startWith(CALM_JAZZ);
      await playOnOther(phone);
    },
    async 'on its speaker'(_, desk, t) {
      await desk.wave.startWith(CALM_JAZZ);
      return cast(t, desk);
    },
  };

  for (const [way, begin] of Object.entries(WAYS)) {
    it(`a remote steers the other's wave, ${way}`, async t => {
      const [phone, desk] = await openApps(t);
      const onSpeaker = await begin(phone, desk, t);
      const soundingId = onSpeaker ?? (() => shown(desk).current?.track.id);
      const playing = isWanted =>
        waitFor(() => {
          const { track } = shown(phone).current ?? {};
          const isThere =
            phone.remote.device.get() && track?.id === soundingId();
          return isThere && track && isWanted(track) && track;
        });

      await playing(() => true);
      const opening = await waitFor(() =>
        shown(phone).items.find(({ track }) => track.movementNumber === 1),
      );
      phone.player.jumpTo(opening.id);
      await playing(track => track.work);
      phone.player.next();
      const keptOut = await playing(track => !track.work);

      phone.wave.keepOut({ kind: 'track', id: keptOut.id });
      const notCalm = await playing(({ id }) => id !== keptOut.id);
      phone.moodCorrections.correct(notCalm, 'calm');
      await playing(({ id }) => id !== notCalm.id);

      const { cursor } = shown(desk).feed.state;
      phone.player.clearUpcoming();
      await waitFor(() => shown(desk).feed.state.cursor !== cursor);
      for (const { track } of coming(desk)) {
        assert.match(track.title, /Track [0-8]$/);
        assert.ok(![keptOut.id, notCalm.id].includes(track.id));
      }
    });
  }

  it('a wave that a remote has switched on carries on on the speaker', async t => {
    const [phone, desk] = await openApps(t);
    await desk.library.playAll({ genre: 'Folk' }, {});
    const soundingId = await cast(t, desk);
    await waitFor(() => shown(phone).outputName === t.name && soundingId());
    phone.player.setCarryOn(true);
    const picked = await waitFor(() =>
      coming(phone).find(({ source }) => source === 'wave'),
    );
    phone.player.jumpTo(picked.id);
    await waitFor(() => shown(phone).context.kind === 'wave');
    await waitFor(() => soundingId() === picked.track.id);
  });
});
