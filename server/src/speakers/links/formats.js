import { isPlainFile, streamExtension } from '../../../../protocol/media.js';
import { contentTypeOf } from '../../media/contentTypes.js';

/** DLNA's way to say that a stream can be sought by byte range, and held open while paused. */
export const STREAM_FEATURES =
  'DLNA.ORG_OP=01;DLNA.ORG_FLAGS=01700000000000000000000000000000';

const OTHER_SPELLINGS = {
  mp3: ['audio/mp3', 'audio/x-mpeg'],
  m4a: ['audio/x-m4a', 'audio/m4a'],
  aac: ['audio/vnd.dlna.adts', 'audio/x-aac'],
  flac: ['audio/x-flac'],
  ogg: ['application/ogg', 'audio/x-ogg'],
  wav: ['audio/x-wav', 'audio/wave'],
  aiff: ['audio/x-aiff'],
};
// A speaker lists containers. Most that name MP4 or Ogg lack these codecs in them.
const RARELY_DECODED = ['alac', 'opus', 'mp2', 'other'];
// FLAC is made whole before its first byte, and a speaker will not wait long.
const FLAC_MAX_MS = 20 * 60_000;

/**
 * How to send a track to a speaker that takes `mediaTypes`: the file itself, else FLAC where
 * that keeps it lossless, else MP3, which all of them play. `format` is null for the file itself.
 */
export function chooseFormat(track, { mediaTypes, converts, hasFailed }) {
  function inFormat(format) {
    const extension = streamExtension(track, { format });
    const spellings = [
      contentTypeOf(extension),
      ...(OTHER_SPELLINGS[extension] ?? []),
    ];
    const listed = spellings.find(type => mediaTypes.includes(type));
    return { format, extension, contentType: listed ?? spellings[0], listed };
  }

  if (!converts) {
    return inFormat(null);
  }
  const better = [
    isPlainFile(track) &&
      !RARELY_DECODED.includes(track.codec) &&
      inFormat(null),
    track.lossless && track.durationMs <= FLAC_MAX_MS && inFormat('flac'),
  ];
  return better.find(choice => choice.listed && !hasFailed) ?? inFormat('mp3');
}
