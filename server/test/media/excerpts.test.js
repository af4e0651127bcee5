import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { analyseTrack } from '../../src/analysis/queue/analyseTrack.js';
import { findWaitingTrack } from '../../src/analysis/queue/jobQueries.js';
import { REASONS } from '../../src/scanner/reasons.js';
import { chooseFormat } from '../../src/speakers/links/formats.js';
import { cueFile } from '../support/cueSheet.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { rescan, writeInto, writeMusic } from '../support/music.js';
import { hearSegments, hearStream } from './hearTrack.js';
import { startMediaServer } from './mediaServer.js';
import {
  SAMPLE_RATE,
  decode,
  encode,
  signal,
  sweep,
  worstError,
} from './testSignals.js';

const STARTS = { One: 0, Two: 1 + 1 / 75, Three: 3 + 38 / 75 };
const SECONDS = 4.5;
const SOUND = signal(SECONDS, sweep);
const IMAGES = {
  flac: 'flac.flac',
  wavpack: 'wavpack.wv',
  tta: 'tta.tta',
  mp3: 'mp3.mp3',
  aac: 'aac.m4a',
};

async function endToEnd(tracks, hear) {
  const parts = await Promise.all(tracks.map(({ id }) => hear(id)));
  return Float32Array.from(parts.flatMap(part => [...part]));
}

describe('the tracks that a cue sheet cuts from a file', needsFfmpeg, () => {
  let media;
  const writeSheet = (folder, name, starts) =>
    writeInto(
      folder,
      `${name}.cue`,
      `TITLE "${name}"\n${cueFile(name, starts)}`,
    );
  async function tracksOf(name) {
    const { items } = (await media.member.get('/api/tracks')).body;
    return items
      .filter(({ albumTitle }) => albumTitle === name)
      .sort((one, other) => one.albumPosition - other.albumPosition);
  }

  before(async () => {
    media = await startMediaServer(async folder => {
      const names = Object.values(IMAGES);
      await encode(folder, SOUND, `${names.join(' ')} -ar 192000 high.flac`);
      for (const name of [...names, 'high.flac']) {
        await writeSheet(folder, name, STARTS);
      }
    });
  });
  after(() => media.close());

  for (const [codec, name] of Object.entries(IMAGES)) {
    it(`join to the sample as segments of ${codec}`, async () => {
      const whole = await decode(path.join(media.musicDir, name));
      const heard = await endToEnd(await tracksOf(name), id =>
        hearSegments(media.member, id),
      );
      assert.equal(heard.length, SOUND.length);
      // An AAC decoder fills some bands with noise of its own.
      assert.ok(worstError(whole, heard) < (codec === 'aac' ? 0.01 : 1e-4));
    });
  }

  for (const [query, tolerance] of Object.entries({
    'quality=original': 1e-6,
    'format=alac': 1e-6,
    'format=mp3': 0.03,
  })) {
    it(`join to the sample as streams with ${query}`, async () => {
      const heard = await endToEnd(await tracksOf(IMAGES.flac), id =>
        hearStream(media.member, id, query),
      );
      assert.equal(heard.length, SOUND.length);
      assert.ok(
        worstError(heard, SOUND, { from: 2000, to: SOUND.length - 2000 }) <
          tolerance,
      );
    });
  }

  it('keep a high sample rate in their original, which has ranges', async () => {
    const [, { id }] = await tracksOf('high.flac');
    const { status, body } = await media.member.get(
      `/api/tracks/${id}/stream`,
      { range: 'bytes=0-41' },
    );
    assert.deepEqual(
      [status, body.readUIntBE(18, 3) >> 4, body.readUInt32BE(22)],
      [206, 192_000, Math.round((STARTS.Three - STARTS.Two) * 192_000)],
    );
  });

  it('go to a speaker in a format that it lists', async () => {
    const [track] = await tracksOf(IMAGES.wavpack);
    const sent = mediaTypes =>
      chooseFormat(track, { mediaTypes, converts: true }).extension;
    assert.deepEqual(
      [sent(['audio/flac']), sent(['audio/x-wavpack'])],
      ['flac', 'mp3'],
    );
  });

  it('are analysed each by its own sound', async () => {
    const { db, context } = media.server;
    const [folder] = context.folders;
    for (const { id } of await tracksOf(IMAGES.aac)) {
      const track = await findWaitingTrack(db, folder.id, id);
      await analyseTrack({ db, ffmpegPath: 'ffmpeg' }, folder, track);
    }
    const ends = await db.rows(sql`
      select (sum(frame_count) over (order by position))::integer as frame
      from track_analysis join tracks on id = track_id`);
    assert.deepEqual(
      ends.map(({ frame }) => frame),
      [STARTS.Two, STARTS.Three, SECONDS].map(second =>
        Math.round(second * SAMPLE_RATE),
      ),
    );
  });

  it('are cut afresh once the sheet’s times are mended', async () => {
    const [{ id }] = await tracksOf(IMAGES.flac);
    await hearStream(media.member, id);
    await writeSheet(media.musicDir, IMAGES.flac, { ...STARTS, Two: 1 });
    await rescan(media.server);
    assert.equal((await hearStream(media.member, id)).length, SAMPLE_RATE);
  });
});

it('without ffmpeg, an image plays as one track and the owner is told why', async test => {
  const media = await startMediaServer(
    async folder => {
      await writeMusic(folder, [{ path: 'a.wav', seconds: 5 }]);
      await writeInto(folder, 'a.cue', cueFile('a.wav', STARTS));
    },
    { FFMPEG_PATH: path.join(import.meta.dirname, 'no ffmpeg') },
  );
  test.after(() => media.close());
  const owner = await media.server.addUser('owner');
  const itemsOf = async route => (await owner.get(`/api/${route}`)).body.items;
  assert.deepEqual(
    (await itemsOf('tracks')).map(track => track.durationMs),
    [5000],
  );
  assert.equal((await media.get('a.wav', 'stream')).status, 200);
  assert.equal(
    (await itemsOf('library/problems'))[0].code,
    REASONS.cueSheetNeedsFfmpeg,
  );
});
