import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { decodeText } from '../text/decodeText.js';
import { diskTask } from '../files/disks/diskTask.js';
import { MAX_BYTES } from '../files/fileKinds.js';
import { askFfmpeg } from '../tags/askFfmpeg.js';
import { inOwnCodePage } from '../tags/codePages.js';
import { knownTags } from '../tags/tagFields.js';
import { lyricsInTags } from '../tags/lyricsInTags.js';
import { parseLyrics } from '../tags/parseLyrics.js';
import { readRawTags } from '../tags/readRawTags.js';
import { systemPath } from '../files/rawNames.js';

async function fromSideFile(file) {
  const bytes = await buffer(
    createReadStream(systemPath(file), { end: MAX_BYTES.lyrics - 1 }),
  );
  return parseLyrics(decodeText(bytes));
}

async function fromTags(file, ffmpegPath) {
  const linesIn = ({ native, format }) =>
    lyricsInTags(knownTags(native), format.sampleRate, inOwnCodePage);
  const lines = linesIn(await readRawTags(file, { skipCovers: true }));
  return lines.length > 0 || !ffmpegPath
    ? lines
    : linesIn(await askFfmpeg(ffmpegPath, file, { decode: false }));
}

/** The lines in a lyrics file, or in a track's tags. */
export const readLyrics = ({ file, embedded, ffmpegPath }) =>
  embedded ? fromTags(file, ffmpegPath) : fromSideFile(file);

export const READ_LYRICS = diskTask(import.meta.url, readLyrics);
