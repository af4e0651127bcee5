import { registerFlacEncoder } from '@mediabunny/flac-encoder';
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

const vorbisComments = piece => ({
  TITLE: piece.title,
  ARTIST: piece.artist,
  ALBUMARTIST: piece.artist,
  ALBUM: piece.album,
  TRACKNUMBER: String(piece.trackNumber),
  DATE: String(piece.year),
  GENRE: piece.genre,
  LICENSE: 'CC0-1.0',
  ...(piece.hasBpmTag && { BPM: String(piece.bpm) }),
  ...(piece.plainLyrics && { LYRICS: piece.plainLyrics.join('\n') }),
});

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
