import { orNotFound } from '../errors.js';
import { isSilentDisk } from '../files/disks/musicDisks.js';
import { bestLyrics } from '../tags/parseLyrics.js';
import { readOwnFile } from './ownFiles.js';
import { READ_LYRICS } from './readLyrics.js';
import { findLyricsSources } from './trackQueries.js';

const linesOfExcerpt = (lines, { startMs, durationMs }) =>
  lines
    .filter(({ timeMs }) => timeMs !== null)
    .map(({ timeMs, text }) => ({ timeMs: timeMs - startMs, text }))
    .filter(({ timeMs }) => timeMs >= 0 && timeMs < durationMs);

/** A track's lines, read from its files now. Timed ones win; then the side file does. */
export async function readTrackLyrics(
  { db, log, disks, ffmpegPath },
  caller,
  id,
) {
  const track = orNotFound(await findLyricsSources(db, caller, id), 'Track');
  const { folderPath } = track;
  const read = source =>
    readOwnFile({ db, disks }, READ_LYRICS, {
      ...source,
      folderPath,
      ffmpegPath,
    }).catch(error => {
      if (isSilentDisk(error)) {
        throw error;
      }
      log.warn(`No lyrics from ${source.path}: ${error.message}`);
      return [];
    });
  const lines = bestLyrics(
    await Promise.all([
      track.lyricsPath ? read({ path: track.lyricsPath }) : [],
      track.hasLyrics ? read({ path: track.path, embedded: true }) : [],
    ]),
  );
  return track.startMs === null ? lines : linesOfExcerpt(lines, track);
}
