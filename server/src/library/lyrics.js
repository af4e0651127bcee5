import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { orNotFound } from '../errors.js';
import { decodeText } from '../text/decodeText.js';
import { MAX_BYTES } from '../files/fileKinds.js';
import { musicFilePath } from '../files/musicFiles.js';
import { askFfmpeg } from '../tags/askFfmpeg.js';
import { knownTags } from '../tags/tagFields.js';
import { lyricsInTags } from '../tags/lyricsInTags.js';
import { bestLyrics, parseLyrics } from '../tags/parseLyrics.js';
import { findLyricsSources } from './trackQueries.js';

async function fromSideFile(file) {
  const bytes = await buffer(
    createReadStream(file, { end: MAX_BYTES.lyrics - 1 }),
  );
  return parseLyrics(decodeText(bytes));
}

async function fromTags(file, ffmpegPath) {
  const { readRawTags } = await import('../tags/readRawTags.js');
  const linesIn = ({ native, format }) =>
    lyricsInTags(knownTags(native), format.sampleRate);
  const lines = linesIn(await readRawTags(file, { skipCovers: true }));
  return lines.length > 0 || !ffmpegPath
    ? lines
    : linesIn(await askFfmpeg(ffmpegPath, file, { decode: false }));
}

/** A track's lines, read from its files now. Timed ones win; then the side file does. */
export async function readTrackLyrics({ db, log, ffmpegPath }, caller, id) {
  const track = orNotFound(await findLyricsSources(db, caller, id), 'Track');
  const read = (storedPath, reader) =>
    musicFilePath(track.folderPath, storedPath)
      .then(file => reader(file, ffmpegPath))
      .catch(error => {
        log.warn(`No lyrics from ${storedPath}: ${error.message}`);
        return [];
      });
  return bestLyrics(
    await Promise.all([
      track.lyricsPath ? read(track.lyricsPath, fromSideFile) : [],
      track.hasLyrics ? read(track.path, fromTags) : [],
    ]),
  );
}
