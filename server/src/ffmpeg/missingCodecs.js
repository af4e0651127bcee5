import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// The decoders of common music files, and the encoders that conversion names.
const WANTED = {
  decoders: ['aac', 'alac', 'flac', 'mp3', 'opus', 'vorbis'],
  encoders: ['aac', 'alac', 'flac', 'libmp3lame'],
};
const WITHOUT_THEM = {
  decoders: 'such files cannot be converted or analysed',
  encoders: 'nothing can be converted to those formats',
};

/** Some builds, such as a NAS maker's own, leave codecs out. An ffmpeg that does not run at all is `findFfmpeg`'s to report. */
export async function warnOfMissingCodecs({ ffmpegPath }, log) {
  for (const [kind, names] of Object.entries(WANTED)) {
    const listing = await promisify(execFile)(ffmpegPath, [`-${kind}`], {
      timeout: 10_000,
    }).catch(() => null);
    const isListed = name =>
      new RegExp(`^ A\\S{5} (${name} |.*\\(codec ${name}\\))`, 'm').test(
        listing.stdout,
      );
    const missing = listing ? names.filter(name => !isListed(name)) : [];
    if (missing.length > 0) {
      log.warn(
        `ffmpeg ("${ffmpegPath}") lacks these ${kind}, so ${WITHOUT_THEM[kind]}: ${missing.join(', ')}. Install a full build and set FFMPEG_PATH to it, then restart.`,
      );
    }
  }
}
