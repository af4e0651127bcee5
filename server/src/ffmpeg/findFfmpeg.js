import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The ffmpeg command, or null where it does not run. */
export async function findFfmpeg({ ffmpegPath }, log) {
  try {
    await promisify(execFile)(ffmpegPath, ['-version'], { timeout: 10_000 });
    return ffmpegPath;
  } catch {
    log.warn(
      `ffmpeg was not found (tried "${ffmpegPath}"). Music still plays in its own format, but conversion and sound analysis are off. Install ffmpeg or set FFMPEG_PATH, then restart.`,
    );
    return null;
  }
}
