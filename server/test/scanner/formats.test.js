import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { REASONS } from '../../src/scanner/reasons.js';
import { lyricsInTags } from '../../src/tags/lyricsInTags.js';
import { knownTags } from '../../src/tags/tagFields.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { FRONT_COVER, bigEndian, bytes, id3Tag } from '../support/id3Tag.js';
import { jpeg, setUpAudioFiles } from './audioFiles.js';
import { apeTag, dffFile, id3v1Tag, withWmaPictures } from './olderFormats.js';

const TITLE = 'Café Ωmega';
const BACK_COVER = 4;
// The file, ffmpeg's options for it, and its container and codec.
const FORMATS = [
  ['plain.mp3', '', 'mp3 mp3'],
  ['constant.mp3', '-write_xing 0 -ar 22050 -b:a 56k', 'mp3 mp3'],
  ['variable.mp3', '-write_xing 0 -q:a 4', 'mp3 mp3'],
  ['raw.aac', '-write_id3v2 1', 'adts aac'],
  ['float.wav', '-c:a pcm_f32le', 'wav pcm'],
  ['large.wav', '-rf64 always', 'wav pcm'],
  ['named.aif', '', 'aiff pcm'],
  ['boxed.mka', '-c:a flac', 'matroska flac'],
  ['fragments.m4a', '-movflags empty_moov -frag_duration 500000', 'mp4 aac'],
  ['keyed.m4a', '-movflags use_metadata_tags', 'mp4 aac'],
  ['alac.mp3', '-c:a alac -f ipod', 'mp4 alac'],
  ['flac.mp3', '-f flac', 'flac flac'],
  ['vorbis.m4a', '-f ogg', 'ogg vorbis'],
  ['late.ogg', '-output_ts_offset 3', 'ogg vorbis'],
  ['late.opus', '-output_ts_offset 3', 'ogg opus'],
  ['flac.oga', '', 'ogg flac'],
  ['rare.tta', '', 'other tta'],
  ['packed.wv', '', 'wavpack wavpack'],
  ['ripped.wma', '', 'asf wma'],
  ['saved.mkv', '', 'matroska vorbis'],
  ['saved.m4v', '', 'mp4 aac'],
  ['saved.mov', '', 'mp4 aac'],
  ['saved.3gp', '-c:a aac', 'mp4 aac'],
  ['saved.flv', '', 'other mp3'],
];
const UNTAGGED = ['bare.tta', 'bare.wv', 'bare.wav'];

describe('reading audio files', needsFfmpeg, () => {
  const {
    encode,
    write,
    contentOf,
    read,
    readContent,
    rawTagsOf,
    coverOfContent,
  } = setUpAudioFiles([
    ...FORMATS.map(([name, options]) => ({
      path: name,
      options,
      tags: { title: TITLE },
    })),
    ...UNTAGGED.map(name => ({ path: name, options: '-bitexact' })),
  ]);

  for (const [name, , format] of FORMATS) {
    it(`knows ${name} by its content`, async () => {
      const { container, codec, durationMs, tags } = await read(name);
      assert.deepEqual([`${container} ${codec}`, tags.title], [format, TITLE]);
      assert.ok(Math.abs(durationMs - 2000) <= 100, `${durationMs} ms`);
    });
  }

  it('passes over a video, but not sound with a still picture', async () => {
    const withFrames = (name, count) => ({
      path: name,
      options: `-filter_complex color=s=32x32,trim=end_frame=${count}[${name}] -map [${name}] -map 0`,
    });
    const videos = ['clip.mp4', 'clip.webm', 'clip.flv', 'clip.mpg'];
    const stills = ['still.mp4', 'still.mkv'];
    await encode([
      ...videos.map(name => withFrames(name, 50)),
      ...stills.map(name => withFrames(name, 1)),
    ]);
    for (const name of videos) {
      assert.deepEqual(await read(name), { isVideo: true }, name);
    }
    for (const name of stills) {
      assert.equal(Math.round((await read(name)).durationMs / 1000), 2, name);
    }
  });

  it('finds the cover of an M4A file, whatever it is marked as', async () => {
    await encode([
      {
        path: 'covered.m4a',
        options:
          '-filter_complex color=s=32x32,trim=end_frame=1 -c:v bmp -disposition:v attached_pic',
      },
    ]);
    const content = await contentOf('covered.m4a');
    const typeAt = content.indexOf('covr') + 'covr'.length + 11;
    for (const type of [0, 12, 13, 27]) {
      content[typeAt] = type;
      assert.ok((await readContent(content)).picture);
      assert.equal((await coverOfContent()).toString('latin1', 0, 2), 'BM');
    }
  });

  it('does not believe a length header that the file belies', async () => {
    const whole = await contentOf('plain.mp3');
    const half = await readContent(whole.subarray(0, whole.length / 2));
    const twice = await readContent(bytes(whole, whole));
    assert.deepEqual(
      [half, twice].map(({ durationMs }) => Math.round(durationMs / 1000)),
      [1, 4],
    );
  });

  it('times a WMA file that was cut short', async () => {
    const whole = await contentOf('ripped.wma');
    const { durationMs } = await readContent(
      whole.subarray(0, whole.length / 2),
    );
    assert.equal(Math.round(durationMs / 1000), 1);
  });

  it('finds the tags and the length behind stray bytes', async () => {
    const strays = [
      '\r\n',
      Buffer.alloc(500),
      bytes(id3Tag({ GENRE: 'Dub' }), 'junk'),
    ];
    for (const [source, name] of [
      ['plain.mp3', 'stray.mp3'],
      ['flac.mp3', 'stray.flac'],
    ]) {
      for (const stray of strays) {
        await write(name, bytes(stray, await contentOf(source)));
        const { tags, durationMs } = await read(name);
        assert.deepEqual(
          [tags.title, Math.round(durationMs / 500)],
          [TITLE, 4],
        );
      }
    }
  });

  it('reads the lyrics in a Lyrics3 block', async () => {
    const block = 'LYRICSBEGININD0000211LYR00019[00:01]Out it goes\n';
    const size = `${block.length}`.padStart(6, '0');
    const { tags } = await readContent(
      bytes(
        await contentOf('plain.mp3'),
        block,
        size,
        'LYRICS200',
        id3v1Tag({ title: 'Ebb' }),
      ),
    );
    assert.ok(tags.hasLyrics);
    assert.deepEqual(lyricsInTags(knownTags((await rawTagsOf()).native)), [
      { timeMs: 1000, text: 'Out it goes' },
    ]);
  });

  it('times a piece of an Ogg stream that has a large cover', async () => {
    // In two tags, since Linux takes no argument of more than 128 KB.
    const half = jpeg('front', 75_000).toString('base64');
    const files = ['covered.ogg', 'covered.opus'].map(name => ({
      path: name,
      options: '-output_ts_offset 3',
      tags: { coverart: half, backart: half },
    }));
    await encode(files);
    for (const file of files) {
      const { durationMs } = await read(file.path);
      assert.ok(Math.abs(durationMs - 2000) <= 100, `${durationMs} ms`);
    }
  });

  it('refuses tags without sound, and a playlist named like a song', async () => {
    const flac = await contentOf('flac.mp3');
    const flacHeader = flac.subarray(0, flac.indexOf(bytes([0xff, 0xf8]), 100));
    for (const content of [
      flacHeader,
      bytes(flacHeader, Buffer.alloc(flac.length)),
      bytes(id3Tag({ TITLE }), Buffer.alloc(50_000)),
      "ffconcat version 1.0\nfile 'plain.mp3'\n",
    ]) {
      assert.equal((await readContent(content)).problem, REASONS.noAudio);
    }
  });

  it('refuses noise in which a few bytes look like frames', async () => {
    const noise = Buffer.concat(
      Array.from({ length: 3000 }, (_, at) =>
        hash('sha512', `${at}`, 'buffer'),
      ),
    );
    assert.equal((await readContent(noise, null)).problem, REASONS.needsFfmpeg);
  });

  it('keeps whole sound that lies behind a gap', async () => {
    const [flac, mp3] = [
      await contentOf('flac.mp3'),
      await contentOf('plain.mp3'),
    ];
    const firstFrame = flac.indexOf(bytes([0xff, 0xf8]), 100);
    for (const content of [
      bytes(
        flac.subarray(0, firstFrame),
        Buffer.alloc(300),
        flac.subarray(firstFrame),
      ),
      bytes(id3Tag({ TITLE }), Buffer.alloc(300, 'left over'), mp3),
    ]) {
      const { tags, durationMs } = await readContent(content);
      assert.deepEqual([tags.title, Math.round(durationMs / 500)], [TITLE, 4]);
    }
  });

  for (const name of UNTAGGED) {
    it(`reads an MP3’s tags around ${name}, and still knows its sound`, async () => {
      const [sound, cover] = [await contentOf(name), jpeg('front')];
      const bare = await read(name);
      for (const content of [
        bytes(sound, id3v1Tag({ title: 'Sap' })),
        bytes(id3Tag({ TITLE: 'Sap' }, { cover: jpeg('front', 9000) }), sound),
        bytes(
          sound,
          apeTag({
            Title: 'Sap',
            'Cover Art (Back)': jpeg('back'),
            'Cover Art (Front)': cover,
          }),
        ),
      ]) {
        const { tags, codec, durationMs } = await readContent(content);
        assert.deepEqual(
          [tags.title, codec, durationMs],
          ['Sap', bare.codec, bare.durationMs],
        );
      }
      assert.deepEqual(await coverOfContent(), cover);
    });
  }

  it('reads DSDIFF without ffmpeg, and knows its sound whatever its tags', async () => {
    const cover = jpeg('front');
    const bare = await readContent(dffFile(id3Tag({})), null);
    const { codec, durationMs, tags, fingerprint } = await readContent(
      dffFile(id3Tag({ TITLE }, { cover })),
      null,
    );
    assert.deepEqual(
      [codec, durationMs, tags.title, fingerprint, await coverOfContent()],
      ['dsd', 1000, TITLE, bare.fingerprint, cover],
    );
  });

  it('finds the whole front cover of a WMA file', async () => {
    const cover = jpeg('front');
    await readContent(
      withWmaPictures(await contentOf('ripped.wma'), [
        [BACK_COVER, jpeg('back')],
        [FRONT_COVER, cover],
      ]),
    );
    assert.deepEqual(await coverOfContent(), cover);
  });

  it('takes nothing for a cover that cannot be drawn', async () => {
    for (const cover of ['BM, a bitmap', 'C:/Covers/front.jpg']) {
      const { picture } = await readContent(
        bytes(id3Tag({}, { cover }), await contentOf('plain.mp3')),
      );
      assert.equal(picture, null);
    }
  });

  it('finds the cover that older Ogg taggers wrote', async () => {
    await encode([
      { path: 'old.ogg', tags: { coverart: jpeg('front').toString('base64') } },
    ]);
    assert.ok((await read('old.ogg')).picture);
  });

  it('reads FLAC inside Ogg without ffmpeg, with a picture that spans its pages', async () => {
    const cover = jpeg('front', 60_000);
    const sized = content => bytes(bigEndian(content.length), content);
    const block = bytes(
      bigEndian(FRONT_COVER),
      sized('image/jpeg'),
      sized(''),
      Buffer.alloc(16),
      sized(cover),
    );
    await encode([
      {
        path: 'pictured.oga',
        tags: {
          title: TITLE,
          METADATA_BLOCK_PICTURE: block.toString('base64'),
        },
      },
    ]);
    const { tags, picture, awaitsFfmpeg } = await read('pictured.oga', null);
    assert.deepEqual(
      [tags.title, Boolean(picture), awaitsFfmpeg],
      [TITLE, true, undefined],
    );
    assert.ok(cover.equals(await coverOfContent('pictured.oga')));
  });

  it('without ffmpeg, times an MP3 that has no length header, and says when a file needs it', async () => {
    for (const name of ['constant.mp3', 'variable.mp3', 'vorbis.m4a']) {
      assert.deepEqual(await read(name, null), await read(name));
    }
    assert.deepEqual(await read('rare.tta', null), {
      problem: REASONS.needsFfmpeg,
      awaitsFfmpeg: true,
    });
  });

  it('gives a reason or storable values for a file damaged anywhere', async () => {
    const damage = fc.array(
      fc.tuple(fc.integer({ min: -600, max: 400 }), fc.nat(255)),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...FORMATS),
      damage,
      async ([name], changes) => {
        const content = await contentOf(name);
        for (const [at, byte] of changes) {
          content[(at + content.length) % content.length] = byte;
        }
        const {
          problem,
          durationMs,
          sampleRate = 1,
        } = await readContent(content, null);
        const fits = value =>
          Number.isInteger(value) && value >= 0 && value < 2 ** 31;
        assert.ok(problem || [durationMs, sampleRate].every(fits));
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
