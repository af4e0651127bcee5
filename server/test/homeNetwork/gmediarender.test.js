import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import {
  ON_THE_NETWORK,
  OWN_ADDRESS,
  needsClosedNetwork,
} from './closedNetwork.js';
import { signInPhone } from './signInPhone.js';
import { PORT, startRenderer } from './startRenderer.js';

const TITLES = ['Salt & <Pepper>', 'Second', 'Third', 'Fourth'];
const CONTROL_PATHS = {
  AVTransport: 'rendertransport1',
  RenderingControl: 'rendercontrol1',
};

/** Asks the renderer itself, past the server. */
async function askRenderer(service, action, output) {
  const type = `urn:schemas-upnp-org:service:${service}:1`;
  const response = await fetch(
    `http://${OWN_ADDRESS}:${PORT}/upnp/control/${CONTROL_PATHS[service]}`,
    {
      method: 'POST',
      headers: {
        connection: 'close',
        'content-type': 'text/xml',
        soapaction: `"${type}#${action}"`,
      },
      body: `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body><u:${action} xmlns:u="${type}"><InstanceID>0</InstanceID><Channel>Master</Channel></u:${action}></s:Body></s:Envelope>`,
    },
  );
  return new RegExp(`<${output}>([^<]*)`).exec(await response.text())?.[1];
}

const rendererState = () =>
  askRenderer('AVTransport', 'GetTransportInfo', 'CurrentTransportState');
const rendererSecond = async () =>
  Number(
    (await askRenderer('AVTransport', 'GetPositionInfo', 'RelTime'))
      .split(':')
      .reduce((sum, part) => sum * 60 + Number(part), 0),
  );

describe('casting from the app to gmediarender', needsClosedNetwork, () => {
  let musicDir, server, renderer, member, phone;
  const playing = () => phone.player.state.get();
  const second = () => phone.player.position.get().positionMs / 1000;
  const soundsAt = (title, fromSecond) =>
    waitFor(
      async () =>
        playing().status === 'playing' &&
        playing().current.track.title === title &&
        [second(), await rendererSecond()].every(
          each => each > fromSecond && each < fromSecond + 60,
        ),
      () =>
        `${title} at ${fromSecond} s, not ${playing().current.track.title}, ${playing().status} at ${second()} s`,
    );

  before(async () => {
    musicDir = await mkdtemp(path.join(tmpdir(), 'woodnote-cast-'));
    await writeMusic(
      musicDir,
      TITLES.map((title, index) => ({
        path: `${index}.wav`,
        title,
        seconds: 300,
      })),
    );
    server = await startTestServer({
      ...ON_THE_NETWORK,
      MUSIC_DIR: musicDir,
      BASE_PATH: '/music',
    });
    renderer = startRenderer();
    await scanned(server);
    member = await server.addUser();
    phone = await signInPhone(server, member);
  });
  after(async () => {
    renderer.kill('SIGKILL');
    phone.close();
    await server.close();
    await rm(musicDir, { recursive: true });
  });

  it('finds it, and carries on there from the same place', async () => {
    const { items } = (await member.get('/api/tracks')).body;
    const tracks = TITLES.map(title =>
      items.find(track => track.title === title),
    );
    phone.player.playTracks(tracks, { context: { kind: 'library' } });
    phone.player.seek(100_000);
    const speaker = await waitFor(
      async () => (await member.get('/api/speakers')).body.items[0],
    );
    assert.equal(speaker.name, 'Den');

    await phone.speakers.playOn(speaker);
    await soundsAt(TITLES[0], second() + 1);
    assert.match(
      await askRenderer('AVTransport', 'GetPositionInfo', 'TrackMetaData'),
      /Salt &amp;amp; &amp;lt;Pepper/,
    );
  });

  it('pauses, seeks and sets the volume', async () => {
    phone.player.pause();
    await waitFor(async () => (await rendererState()) === 'PAUSED_PLAYBACK');
    phone.player.seek(20_000);
    phone.player.play();
    await soundsAt(TITLES[0], 20);

    phone.player.volume.merge({ volume: 0.35 });
    await waitFor(
      async () =>
        (await askRenderer(
          'RenderingControl',
          'GetVolume',
          'CurrentVolume',
        )) === '35',
    );
  });

  it('counts a skip, and joins the next track without a stop', async () => {
    phone.player.next();
    await soundsAt('Second', 0);
    phone.player.seek(288_000);
    const cuedUrl = await waitFor(() =>
      askRenderer('AVTransport', 'GetMediaInfo', 'NextURI'),
    );
    await soundsAt('Third', 1);
    assert.equal(
      await askRenderer('AVTransport', 'GetPositionInfo', 'TrackURI'),
      cuedUrl,
    );

    await phone.outbox.flush();
    const { items } = (await member.get('/api/events')).body;
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ['skip'],
    );
  });

  it('hands playback back, paused, when the renderer is switched off', async () => {
    renderer.kill('SIGKILL');
    await waitFor(() => phone.speakers.current.get() === null);
    assert.equal(phone.toasts.current.get().text, 'speakers:over.vanished');
    assert.deepEqual(
      [playing().current.track.title, playing().status],
      ['Third', 'paused'],
    );
  });
});
