import assert from 'node:assert/strict';
import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import sql from 'sql-template-tag';
import { analyseTrack } from '../../../src/analysis/queue/analyseTrack.js';
import { pathFromSystem, systemPath } from '../../../src/files/rawNames.js';
import { REASONS } from '../../../src/scanner/reasons.js';
import { hearSegments, hearStream } from '../../media/hearTrack.js';
import { SAMPLE_RATE } from '../../media/testSignals.js';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { writeMusic } from '../../support/music.js';
import { picture } from '../scannedLibrary.js';

// Artist, album and title. In Shift JIS, the second byte of "ソ" and "表" is a backslash.
const NAMES = {
  'windows-1252': ['Hélène Brume', 'Été gris', 'Près du pont'],
  cp437: ['Müller', 'Späte Blätter', 'Schön'],
  'windows-1250': ['Żółta łódź', 'Pieśni', 'Świt'],
  'windows-1251': ['Тихий двор', 'Зима', 'Первый снег'],
  cp866: ['Тихий двор', 'Зима', 'Первый снег'],
  cp932: ['白樺', '冬のソリ', '表の雪'],
  gbk: ['白桦', '冬天的歌', '下雪了'],
  cp949: ['겨울', '바다의 노래', '첫눈'],
};

// Other systems refuse such names.
const onLinux = process.platform === 'linux' ? needsFfmpeg : { skip: true };

export const describeLegacyNames = library =>
  describe('names that are not UTF-8', onLinux, () => {
    it('are stored as text that leads back to the same bytes', () => {
      const piece = fc.oneof(
        fc.uint8Array({ maxLength: 3 }),
        fc.constantFrom('/', 'é', '\uef99', '\ufffd', '🌲'),
      );
      const property = fc.property(fc.array(piece), pieces => {
        const bytes = Buffer.concat(pieces.map(each => Buffer.from(each)));
        const stored = pathFromSystem(bytes);
        assert.ok(stored.isWellFormed());
        assert.deepEqual(Buffer.from(systemPath(stored)), bytes);
      });
      fc.assert(property, { seed: 8, numRuns: 500 });
    });

    async function song(more) {
      await writeMusic(library.outsideDir, [{ path: 'a.wav', ...more }]);
      return readFile(path.join(library.outsideDir, 'a.wav'));
    }

    async function writeIn(codePage, file, content) {
      const encoded = text => iconv.encode(text, codePage);
      await mkdir(encoded(path.dirname(file)), { recursive: true });
      await writeFile(encoded(file), content);
    }

    for (const [codePage, [artist, album, title]] of Object.entries(NAMES)) {
      it(`name untagged music, and find what lies beside it, in ${codePage}`, async () => {
        const folder = `${artist}/${album}`;
        const line = `01 ${title}.wav\r\n`;
        for (const [name, content] of Object.entries({
          [`${folder}/01 ${title}.wav`]: await song(),
          [`${folder}/01 ${title}.lrc`]: 'La la',
          [`${folder}/02 ${title}.mp3`]: '',
          [`${folder}/${album}.jpg`]: await picture('tan'),
          [`${folder}/${title}.m3u`]: iconv.encode(
            `../../${folder}/${line}${line}${line}`,
            codePage,
          ),
          '0.m3u8': `${folder}/${line}`,
        })) {
          await writeIn(codePage, library.file(name), content);
        }
        await library.scan();
        const { id, artworkUrl } = await library.track(title);
        const track = await library.get(`tracks/${id}`);
        assert.deepEqual(
          [track.artistName, track.albumTitle, track.path],
          [artist, album, `${folder}/01 ${title}.wav`],
        );
        assert.equal((await library.owner.get(artworkUrl)).status, 200);
        const { lines } = await library.get(`tracks/${id}/lyrics`);
        assert.equal(lines[0].text, 'La la');
        assert.deepEqual(
          (await library.playlists()).map(one => [
            one.name,
            ...one.trackTitles,
          ]),
          [['0', title], Array(4).fill(title)],
        );
        assert.deepEqual(await library.problems(), {
          [`${folder}/02 ${title}.mp3`]: REASONS.empty,
        });
      });
    }

    it('are played, converted and analysed, also behind a link', async () => {
      const target = path.join(library.outsideDir, 'Été');
      const content = await song({ lyrics: 'La', cover: await picture('tan') });
      await writeIn('latin1', `${target}/Pré.wav`, content);
      await symlink(
        ...[target, library.file('Là')].map(end => Buffer.from(end, 'latin1')),
      );
      await library.scan();
      const { id, artworkUrl } = await library.track('Pré');
      const { owner, server } = library;
      assert.deepEqual(
        (await owner.get(`/api/tracks/${id}/stream`)).body,
        content,
      );
      assert.equal((await owner.get(artworkUrl)).status, 200);
      assert.equal((await library.get(`tracks/${id}/lyrics`)).lines.length, 1);
      for (const heard of [
        await hearStream(owner, id, 'format=mp3'),
        await hearSegments(owner, id),
      ]) {
        assert.equal(Math.round(heard.length / SAMPLE_RATE), 1);
      }
      const failure = await analyseTrack(
        { db: server.db, ffmpegPath: 'ffmpeg' },
        { path: library.musicDir },
        await server.db.row(
          sql`select id, path, audio_key as "audioKey" from tracks`,
        ),
      );
      assert.equal(failure, null);
    });
  });
