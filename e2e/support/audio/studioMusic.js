import { writeFile } from 'node:fs/promises';
import { EQ_BANDS_HZ } from '../../../src/playback/sound/equalizer.js';
import {
  SAMPLE_RATE,
  encode,
  signal,
  sine,
  sweep,
} from '../../../server/test/media/testSignals.js';

/** One sweep, cut in two at a frame that is no whole millisecond and ends no codec's packet. */
export const ALBUM = { samples: signal(11, sweep), joinFrame: 147 * 2203 };
export const ALBUM_FORMATS = ['flac', 'mp3', 'm4a', 'opus', 'ogg'];
export const IMAGE_FORMATS = ['flac', 'mp3', 'opus'];
export const LONG_SWEEP = signal(28, sweep);
export const TONE_LEVEL = 0.25;
export const BAND_LEVEL = 0.01;
export const BEATS = { fast: 126, slow: 120, firstMs: 250, toneHz: 440 };

const beat = bpm => time => {
  const sinceBeat = (time + 60 - BEATS.firstMs / 1000) % (60 / bpm);
  return sine(3000, 0.5)(sinceBeat) * Math.exp(-sinceBeat / 0.003);
};

const everyBand = time =>
  EQ_BANDS_HZ.reduce((sum, hz) => sum + sine(hz, BAND_LEVEL)(time), 0);

const fullScaleBursts = time =>
  time % 0.5 < 0.3 ? Math.sign(sine(70 + 400 * time, 1)(time)) * 0.999 : 0;

const inEveryFormat = name =>
  ALBUM_FORMATS.map(format => `-b:a 128k ${name}.${format}`).join(' ');

const albumFiles = name =>
  `${inEveryFormat(name)} -ar 48000 ${name}.48k.flac -ar 96000 ${name}.96k.flac`;

/** The album in one file. Its tracks are known by their titles, as others are by their paths. */
const writeCueSheet = (folder, format) =>
  writeFile(
    `${folder}/${format}.cue`,
    `TITLE "${format} image"
    FILE "${format}.${format}" WAVE
    TRACK 01 AUDIO
      TITLE "first.image.${format}"
      INDEX 01 00:00:00
    TRACK 02 AUDIO
      TITLE "second.image.${format}"
      INDEX 01 00:${ALBUM.joinFrame / SAMPLE_RATE}`,
  );

export async function writeStudioMusic(folder) {
  await Promise.all(IMAGE_FORMATS.map(format => writeCueSheet(folder, format)));
  const beats = bpm =>
    signal(24, time => beat(bpm)(time) + sine(BEATS.toneHz, 0.1)(time));
  const files = [
    [ALBUM.samples.subarray(0, ALBUM.joinFrame), albumFiles('first')],
    [ALBUM.samples.subarray(ALBUM.joinFrame), albumFiles('second')],
    [
      ALBUM.samples,
      IMAGE_FORMATS.map(format => `-b:a 128k ${format}.${format}`).join(' '),
    ],
    [
      LONG_SWEEP,
      `${inEveryFormat('sweep')} sweep.wv -c:a alac alac.m4a -c:a flac sweep.mka`,
    ],
    [signal(20, sine(220, TONE_LEVEL)), 'low.flac -t 1 broken.wav'],
    [signal(20, sine(330, TONE_LEVEL)), 'high.flac high.wma'],
    [
      signal(1, sine(220, TONE_LEVEL)),
      `-af aloop=199:${SAMPLE_RATE} -sample_fmt s16 long.flac -af aloop=199:${SAMPLE_RATE} -ac 2 -sample_fmt s16 stereo.flac`,
    ],
    [signal(30, everyBand), 'bands.flac'],
    [signal(6, fullScaleBursts), 'loud.flac'],
    // Each on a side of its own, so that a mix of the two can be told apart.
    [beats(BEATS.fast), '-af pan=stereo|FL=c0 fast.flac'],
    [beats(BEATS.slow), '-af pan=stereo|FR=c0 slow.flac'],
  ];
  return Promise.all(
    files.map(([samples, outputs]) => encode(folder, samples, outputs)),
  );
}
