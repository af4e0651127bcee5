import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { bytes, id3Tag, littleEndian } from './id3Tag.js';
import { waitFor } from './waitFor.js';

const TAG_NAMES = {
  title: 'TITLE',
  artist: 'ARTIST',
  album: 'ALBUM',
  albumArtist: 'ALBUMARTIST',
  number: 'TRACKNUMBER',
  disc: 'DISCNUMBER',
  year: 'DATE',
  genre: 'GENRE',
  bpm: 'BPM',
  lyrics: 'LYRICS',
};

const chunk = (id, body) =>
  bytes(id, littleEndian(body.length), body, Buffer.alloc(body.length % 2));

function toneChunks({ seconds = 1, sampleRate = 8000, frequency }) {
  const samples = Int16Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, index) =>
      8000 * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
  const monoSixteenBit = bytes(
    [1, 0, 1, 0],
    littleEndian(sampleRate),
    littleEndian(sampleRate * 2),
    [2, 0, 16, 0],
  );
  return [chunk('fmt ', monoSixteenBit), chunk('data', bytes(samples.buffer))];
}

function tagsOf(track) {
  const given = Object.keys(TAG_NAMES).filter(field => track[field]);
  return {
    ...Object.fromEntries(given.map(field => [TAG_NAMES[field], track[field]])),
    ...track.tags,
  };
}

/** Writes a file of any kind into a music folder, with the folders above it. */
export async function writeInto(directory, storedPath, content) {
  const file = path.join(directory, storedPath);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

/**
 * Writes each track as a tagged WAV tone. Only `path` is needed. The rest:
 * the fields of TAG_NAMES, `tags` (any others, by name), `cover` (a picture's
 * bytes), `id3Version`, `seconds`, `sampleRate` and `frequency` (else a pitch of its own).
 */
export async function writeMusic(directory, tracks) {
  for (const track of tracks) {
    const frequency = 200 + (800 * crc32(track.path)) / 2 ** 32;
    const wave = bytes(
      'WAVE',
      ...toneChunks({ frequency, ...track }),
      chunk(
        'id3 ',
        id3Tag(tagsOf(track), {
          cover: track.cover,
          version: track.id3Version,
        }),
      ),
    );
    await writeInto(directory, track.path, chunk('RIFF', wave));
  }
}

/** Resolves once a test server's scan is idle. */
export const scanned = server =>
  waitFor(async () => {
    const { scanner, folders } = server.context;
    const { state } = await scanner.status(folders.map(({ id }) => id));
    return state === 'idle';
  });

/** Scans again, and resolves when that is done. */
export async function rescan(server) {
  await server.context.scanner.start();
  await scanned(server);
}
