import {
  conversionStep,
  gainStep,
} from '../../src/components/info/soundSteps.js';
import { i18n } from '../../src/i18n/index.js';
import { downloadParts } from '../../src/platform/phone/audio/streams.js';
import { EQ_PRESETS } from '../../src/playback/sound/equalizer.js';
import { soundPathOf } from '../../src/playback/sound/soundPath.js';

const t = i18n.getFixedT('en', 'info');
const file = (codec, container, kbps, sampleRate, channels = 2) => ({
  codec,
  container,
  sampleRate,
  channels,
  lossless: kbps > 320,
  durationMs: 8000,
  sizeBytes: kbps * 1000,
});
const CD = file('flac', 'flac', 900, 44_100);
const BROWSER = { inSegments: true, mixRate: 44_100 };

const pathOf = (track, delivery, settings, capabilities = { eq: true }) =>
  soundPathOf({
    track,
    delivery: { query: { quality: 'original' }, gainDb: 0, ...delivery },
    download: delivery.download,
    engine: {
      capabilities: () => capabilities,
      downloadParts: (...given) => downloadParts('ios', ...given),
    },
    settings: {
      eqBands: EQ_PRESETS.flat,
      normalization: 'album',
      volume: 1,
      ...settings,
    },
  });
const stored = name => ({
  isDownload: true,
  download: { quality: 'high', fileNames: [name] },
});

it.each([
  ['None', '', CD, BROWSER],
  ['None', '', file('flac', 'flac', 2800, 96_000), {}],
  [
    'Resampled to 44.1 kHz',
    'By your server',
    file('flac', 'flac', 2800, 96_000),
    BROWSER,
  ],
  [
    'To FLAC · nothing lost',
    'By your server',
    file('alac', 'mp4', 900, 44_100),
    BROWSER,
  ],
  [
    'Resampled to 44.1 kHz',
    'By this device',
    file('opus', 'ogg', 96, 48_000),
    BROWSER,
  ],
  [
    'To MP3 · 320 kbit/s · Mixed to stereo',
    'By your server',
    file('aac', 'mp4', 320, 44_100, 6),
    BROWSER,
  ],
  [
    'To MP3 · 128 kbit/s',
    'By your server',
    CD,
    { query: { quality: 'normal' } },
  ],
  ['To MP3 · 256 kbit/s', 'By your server · Downloaded', CD, stored('0.mp3')],
  ['None', 'Downloaded', CD, stored('0.flac')],
])('names a conversion “%s” (%#)', (value, aside, track, delivery) => {
  const step = conversionStep(t, pathOf(track, delivery));
  expect([step.value.normalize('NFKC'), step.aside]).toEqual([value, aside]);
});

it('names only the gain and effects that the engine applies', () => {
  const bass = { eqBands: EQ_PRESETS.bass, eqPreset: 'bass', spatial: true };
  const gain = (...given) => gainStep(t, pathOf(CD, ...given));
  expect(gain({ gainDb: -3.21 }).value).toMatch(/^−3.2\sdB · album loudness$/);
  expect(gain({}, bass)).toMatchObject({
    aside: 'Equalizer: Bass',
    changesSound: true,
  });
  expect(gain({}, bass, {})).toMatchObject({
    value: 'None',
    changesSound: false,
  });
});
