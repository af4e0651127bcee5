import { registerFlacEncoder } from '@mediabunny/flac-encoder';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  FlacOutputFormat,
  Output,
} from 'mediabunny';
import { SAMPLE_RATE_HZ } from './sound/signal.js';

// FLAC plays on every device, and encodes in a third of the time of MP3.
registerFlacEncoder();

const tagsOf = piece => ({
  TITLE: piece.title,
  ARTIST: piece.artist,
  ...(piece.guest && {
    ARTIST: `${piece.artist} feat. ${piece.guest}`,
    ARTISTS: [piece.artist, piece.guest],
  }),
  ALBUMARTIST: piece.artist,
  ALBUM: piece.album,
  TRACKNUMBER: piece.trackNumber,
  DISCNUMBER: piece.discNumber,
  DISCSUBTITLE: piece.discSubtitle,
  DATE: piece.year,
  ORIGINALDATE: piece.originalYear,
  RELEASETYPE: piece.releaseType,
  ALBUMVERSION: piece.edition,
  LABEL: piece.label,
  CATALOGNUMBER: piece.catalogNumber,
  GENRE: piece.genre,
  COMPOSER: piece.artist,
  PERFORMER: piece.performers,
  ...(piece.work && {
    WORK: piece.work,
    MOVEMENTNAME: piece.title,
    MOVEMENT: piece.index + 1,
  }),
  LICENSE: 'CC0-1.0',
  BPM: piece.hasBpmTag && piece.bpm,
  LYRICS: piece.plainLyrics?.join('\n'),
});

const vorbisComments = piece =>
  mapValues(pickBy(tagsOf(piece)), values => [values].flat().map(String));

/** Interleaved 16-bit stereo as the bytes of a tagged FLAC file. */
export async function encodeFlac(samples, piece) {
  const target = new BufferTarget();
  const output = new Output({ format: new FlacOutputFormat(), target });
  const source = new AudioSampleSource({ codec: 'flac' });
  output.addAudioTrack(source);
  output.setMetadataTags({ raw: vorbisComments(piece) });
  await output.start();

  const audio = new AudioSample({
    data: samples,
    format: 's16',
    numberOfChannels: 2,
    sampleRate: SAMPLE_RATE_HZ,
    timestamp: 0,
  });
  await source.add(audio);
  audio.close();
  await output.finalize();
  return new Uint8Array(target.buffer);
}
