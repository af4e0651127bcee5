import { access, constants } from 'node:fs/promises';
import { isRefusedFile } from '../../ffmpeg/runFfmpeg.js';
import { musicFilePath } from '../../files/musicFiles.js';
import { analyseFile } from '../analyseFile.js';
import { saveFailure, saveResult } from '../resultQueries.js';
import { systemPath } from '../../files/rawNames.js';

const FIRST_RETRY_MS = 60_000;
const LAST_RETRY_MS = 30 * 24 * 3_600_000;
const RETRY_GROWTH = 4;
const LENGTH_TOLERANCE_MS = 500;

// A disk that drops out looks just like a damaged or cut-off file, so damage is
// believed only the second time.
const retryOnce = ({ lastWaitMs }) => (lastWaitMs ? null : FIRST_RETRY_MS);

const keepRetrying = ({ lastWaitMs }) =>
  lastWaitMs
    ? Math.min(lastWaitMs * RETRY_GROWTH, LAST_RETRY_MS)
    : FIRST_RETRY_MS;

/** Analyses a track and saves the outcome. Resolves with the reason if it failed. */
export async function analyseTrack(
  { db, ffmpegPath, describe },
  folder,
  track,
) {
  let result;
  try {
    const file = await musicFilePath(folder.path, track.path);
    // To ffmpeg, a file that it may not read is just another damaged one.
    await access(systemPath(file), constants.R_OK);
    result = await analyseFile(ffmpegPath, file, { excerpt: track, describe });
  } catch (error) {
    const retryInMs = isRefusedFile(error)
      ? retryOnce(track)
      : keepRetrying(track);
    await saveFailure(db, track, { reason: error.message, retryInMs });
    return error.message;
  }
  const endsEarly = result.durationMs < track.durationMs - LENGTH_TOLERANCE_MS;
  const retryInMs = endsEarly ? retryOnce(track) : null;
  await saveResult(db, track, { ...result, retryInMs });
  return null;
}
