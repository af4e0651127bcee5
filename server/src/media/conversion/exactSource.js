import { hash } from 'node:crypto';
import { HIGH_RATES, MONO_OR_STEREO } from '../../ffmpeg/filters.js';
import { encodeFile } from './encodeFile.js';
import { AS_FLAC, seeksExactly } from './ffmpegOptions.js';

// Up to here, decoding from the start is as quick as a seek.
const OPENING_SECONDS = 10;

/** All of a track's file as one even FLAC, which its excerpts share. */
async function copyOfFile(converter, { file, fileVersion, isJoined }, demand) {
  const owner = { id: hash('sha1', file), version: fileVersion };
  const encoding = {
    file,
    isJoined,
    filters: [MONO_OR_STEREO, HIGH_RATES],
    options: AS_FLAC,
  };
  const copy = await converter.openFile(
    owner,
    'exact.flac',
    demand,
    (target, job) => encodeFile(converter, { ...encoding, target }, job),
  );
  await copy.handle.close();
  return copy.file;
}

/**
 * The `{ file, canSeek }` to decode a `second` of a track's file from. One that
 * does not seek exactly is first converted whole into one that does.
 */
export async function exactSource(converter, track, second, demand) {
  const original = { file: track.file, canSeek: seeksExactly(track) };
  if (original.canSeek || (second <= OPENING_SECONDS && !track.isJoined)) {
    return original;
  }
  try {
    return { file: await copyOfFile(converter, track, demand), canSeek: true };
  } catch (error) {
    if (error.code === 'no_room') {
      return original;
    }
    throw error;
  }
}
