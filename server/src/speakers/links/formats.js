import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import round from 'lodash/round.js';
import { extensionOf, isPlainFile } from '../../../../protocol/media.js';
import { contentTypeOf } from '../../media/contentTypes.js';

/** DLNA's way to say that a stream can be sought by byte range, and held open while paused. */
const STREAMING =
  'DLNA.ORG_OP=01;DLNA.ORG_FLAGS=01700000000000000000000000000000';

/** Some TVs know MP3 only by the name of its profile. */
export const featuresOf = extension =>
  extension === 'mp3' ? `DLNA.ORG_PN=MP3;${STREAMING}` : STREAMING;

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
const ORDINARY_RATE_MAX = 48_000;
/** A smaller change is not heard, and is not worth a conversion. */
const AUDIBLE_DB = 0.5;

/**
 * How to send a track to a speaker that takes `mediaTypes`: the file itself, else FLAC, which
 * loses nothing more, else MP3, which all of them play. `format` is null for the file itself.
 * `changes` is what a conversion is to do to the sound: `{ gainDb, lowersRate }`, either optional.
 */
export function chooseFormat(
  track,
  { mediaTypes, converts, hasFailed, lacksHighRates, gainDb = 0 },
) {
  const isHighRate = converts && track.sampleRate > ORDINARY_RATE_MAX;
  const changes = pickBy({
    gainDb: converts && Math.abs(gainDb) >= AUDIBLE_DB && round(gainDb, 1),
    lowersRate: isHighRate && lacksHighRates,
  });

  function inFormat(format) {
    const extension = extensionOf(track, { format });
    const spellings = [
      contentTypeOf(extension),
      ...(OTHER_SPELLINGS[extension] ?? []),
    ];
    const listed = spellings.find(type => mediaTypes.includes(type));
    return {
      format,
      extension,
      contentType: listed ?? spellings[0],
      listed,
      changes,
      isHighRate: isHighRate && !lacksHighRates && format !== 'mp3',
    };
  }

  if (!converts) {
    return inFormat(null);
  }
  const better = [
    isPlainFile(track) &&
      isEmpty(changes) &&
      !RARELY_DECODED.includes(track.codec) &&
      inFormat(null),
    track.durationMs <= FLAC_MAX_MS && inFormat('flac'),
  ];
  return better.find(choice => choice.listed && !hasFailed) ?? inFormat('mp3');
}
