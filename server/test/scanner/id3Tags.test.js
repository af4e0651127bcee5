import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { lyricsInTags } from '../../src/tags/lyricsInTags.js';
import { knownTags } from '../../src/tags/tagFields.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { bigEndian, bytes, id3Tag } from '../support/id3Tag.js';
import { jpeg, setUpAudioFiles } from './audioFiles.js';
import { apeTag, id3v1Tag } from './olderFormats.js';

const TITLE = 'Café Ωmega';

describe('ID3 tags as taggers write them', needsFfmpeg, () => {
  const { contentOf, readContent, coverOfContent, rawTagsOf } = setUpAudioFiles(
    [
      { path: 'plain.mp3', tags: { title: TITLE } },
      { path: 'bare.mp3', options: '-id3v2_version 0' },
    ],
  );

  it('keeps the artists of an ID3v2.3 tag as they were written', async () => {
    const sound = await contentOf('plain.mp3');
    for (const artist of [
      ['HI/LO'],
      ['Up / Down'],
      ['Верх / Низ'],
      ['//slash//'],
      ['HI/LO / Elm'],
      ['One', 'Two'],
    ]) {
      const tag = id3Tag({ ARTIST: artist }, { version: 3 });
      assert.deepEqual(
        (await readContent(bytes(tag, sound))).tags.artist,
        artist,
      );
    }
  });

  it('parts a list of artists only at slashes that are not in the credit', async () => {
    const tag = id3Tag(
      { ARTIST: 'HI/LO & Elm', ARTISTS: 'HI/LO/Elm' },
      { version: 3 },
    );
    const { tags } = await readContent(
      bytes(tag, await contentOf('plain.mp3')),
    );
    assert.deepEqual(tags.artists, ['HI/LO', 'Elm']);
  });

  it('reads the short frame names of ID3v2.2 in a later tag', async () => {
    const frame = bytes('TT2\0', bigEndian(4), [0, 0, 0], 'Ebb');
    for (const version of [3, 4]) {
      const tag = bytes('ID3', [version, 0, 0], bigEndian(frame.length), frame);
      const { tags } = await readContent(
        bytes(tag, await contentOf('bare.mp3')),
      );
      assert.equal(tags.title, 'Ebb');
    }
  });

  it('loses no lyrics after a slash in a custom ID3v2.3 frame', async () => {
    const tag = id3Tag(
      { UNSYNCEDLYRICS: '[00:01]In / out\n[00:02]home' },
      { version: 3 },
    );
    await readContent(bytes(tag, await contentOf('bare.mp3')));
    const { native } = await rawTagsOf();
    assert.deepEqual(
      lyricsInTags(knownTags(native)).map(({ text }) => text),
      ['In / out', 'home'],
    );
  });

  it('reads the text and picture of an unsynchronised ID3v2.3 tag', async () => {
    const cover = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0, 1]);
    const plain = id3Tag({ ALBUM: TITLE }, { version: 3, cover });
    const tag = Buffer.alloc(plain.length);
    tag.write(plain.toString('latin1').replaceAll('\xff', '\xff\0'), 'latin1');
    tag[5] = 0x80;
    const { tags } = await readContent(
      bytes(tag, await contentOf('plain.mp3')),
    );
    assert.deepEqual([tags.album, await coverOfContent()], [TITLE, cover]);
  });

  it('reads ID3v2 tags with an extended header, or with the wrong kind of frame size', async () => {
    const [album, cover] = ['A long name. '.repeat(20).trim(), jpeg('front')];
    const tag = version =>
      id3Tag({ ALBUM: album, ARTIST: 'HI/LO' }, { version, cover });
    const extended = (plain, header) =>
      bytes(
        plain.subarray(0, 10),
        header,
        plain.subarray(10, -header.length),
      ).fill(0x40, 5, 6);
    for (const odd of [
      extended(tag(3), bytes(bigEndian(10), [0x80, 0], bigEndian(0), 'sum!')),
      extended(tag(4), bytes(bigEndian(6), [1, 0])),
      tag(3).fill(4, 3, 4),
    ]) {
      const { tags } = await readContent(
        bytes(odd, await contentOf('plain.mp3')),
      );
      assert.deepEqual(
        [tags.album, tags.artist, await coverOfContent()],
        [album, ['HI/LO'], cover],
      );
    }
  });

  it('lets the first of stacked ID3v2 tags win, and the others fill in', async () => {
    for (const [version, earlier] of [
      [3, 3],
      [4, 4],
      [4, 3],
      [3, 4],
    ]) {
      const { tags } = await readContent(
        bytes(
          id3Tag({ TITLE, ARTIST: 'HI/LO' }, { version }),
          id3Tag(
            { TITLE: 'Old', ARTIST: 'Elm', ALBUM: 'Bark' },
            { version: earlier },
          ),
          await contentOf('bare.mp3'),
        ),
      );
      assert.deepEqual(
        [tags.title, tags.artist, tags.album],
        [TITLE, ['HI/LO'], 'Bark'],
      );
    }
  });

  it('reads ID3v1 on either side of an APE tag', async () => {
    const both = [
      id3v1Tag({ title: 'Sap', artist: 'Ash' }),
      apeTag({ REPLAYGAIN_TRACK_GAIN: '-2 dB' }),
    ];
    for (const ending of [both, both.toReversed()]) {
      const { tags } = await readContent(
        bytes(await contentOf('bare.mp3'), ...ending),
        null,
      );
      assert.deepEqual(
        [tags.title, tags.artist, tags.trackLufs],
        ['Sap', ['Ash'], -16],
      );
    }
  });
});
