import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createFakeSonos } from '../../../dev/fakes/fakeSonos.js';
import { createFakeSpeaker } from '../../../dev/fakes/fakeSpeaker.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import {
  addSpeaker,
  beginCast,
  commandToPlay,
} from '../support/testSpeaker.js';
import { waitFor } from '../support/waitFor.js';

// ReplayGain counts from -18 LUFS, so the track is at -6 and its album at -9.
const tags = {
  REPLAYGAIN_TRACK_GAIN: '-12 dB',
  REPLAYGAIN_ALBUM_GAIN: '-9 dB',
};
const TONE_DB = -15.3;

async function measure(url) {
  const input = Buffer.from(await (await fetch(url)).arrayBuffer());
  const { stderr } = spawnSync(
    'ffmpeg',
    '-i - -af volumedetect -f null -'.split(' '),
    { input },
  );
  const [, codec, rate] = /Audio: (\w+).*?(\d+) Hz/.exec(stderr);
  assert.doesNotMatch(String(stderr), /24 bit/);
  const meanDb = /mean_volume: (\S+)/.exec(stderr)[1];
  return `${codec} ${rate} Hz ${Math.round(meanDb - TONE_DB)} dB`;
}

describe('the sound that a speaker fetches', needsFfmpeg, () => {
  let musicDir, server, member, tracks;
  before(async () => {
    musicDir = await mkdtemp(join(tmpdir(), 'woodnote-cast-sound-'));
    await writeMusic(musicDir, [
      { path: 'loud.wav', album: 'Loud', sampleRate: 96_000, seconds: 3, tags },
    ]);
    spawnSync('ffmpeg', '-i loud.wav -ar 44100 lossy.mp3'.split(' '), {
      cwd: musicDir,
    });
    server = await startTestServer({ MUSIC_DIR: musicDir });
    await scanned(server);
    member = await server.addUser();
    tracks = (await member.get('/api/tracks')).body.items;
  });
  after(() => server.close().then(() => rm(musicDir, { recursive: true })));

  const taking = (...mediaTypes) => createFakeSpeaker({ mediaTypes });
  const cases = [
    [
      'is the file itself without normalization',
      taking('audio/wav', 'audio/flac'),
      'off',
      'pcm_s16le 96000 Hz 0 dB',
    ],
    [
      'is levelled by album, and stays lossless',
      taking('audio/wav', 'audio/flac'),
      'album',
      'flac 96000 Hz -5 dB',
    ],
    [
      'is levelled by track, as MP3 too',
      taking('audio/mpeg'),
      'track',
      'mp3 44100 Hz -8 dB',
    ],
    [
      'is not given a second lossy encoding, where the speaker takes FLAC',
      taking('audio/mpeg', 'audio/flac'),
      'track',
      'flac 44100 Hz -8 dB',
      'mp3',
    ],
    [
      'stops at 48 kHz for Sonos',
      createFakeSonos().addPlayer('Den'),
      'off',
      'flac 48000 Hz 0 dB',
    ],
  ];
  for (const [
    name,
    device,
    normalization,
    expected,
    container = 'wav',
  ] of cases) {
    it(name, async t => {
      const speaker = await addSpeaker(server, { name }, device);
      t.after(speaker.switchOff);
      await member.put(await beginCast(member, speaker), {
        ...commandToPlay(tracks.find(each => each.container === container)),
        normalization,
      });
      const { url } = await waitFor(() => speaker.inspect().played[0]);
      assert.equal(await measure(url), expected);
    });
  }
});
