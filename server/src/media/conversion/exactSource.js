import { hash } from 'node:crypto';
import { encodeFile } from './encodeFile.js';
import {
  ALWAYS_STEREO,
  AS_FLAC,
  HIGH_RATES,
  MONO_OR_STEREO,
  seeksExactly,
} from './ffmpegOptions.js';

// Up to here, decoding from the start is as quick as a seek.
const OPENING_SECONDS = 10;

/** All of a track's file as one even FLAC, which its excerpts share. */
async function copyOfFile(converter, { file, fileVersion, isJoined }, demand) {
  const owner = { id: hash('sha1', file), version: fileVersion };
  // The copy keeps the channels that it starts with, and a mono opening may have a stereo body.
  const filters = [
    MONO_OR_STEREO,
    ...(isJoined ? [ALWAYS_STEREO] : []),
    HIGH_RATES,
  ];
  const copy = await converter.openFile(
    owner,
    'exact.flac',
    demand,
    (target, job) =>
      encodeFile(converter, { file, filters, options: AS_FLAC, target }, job),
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
