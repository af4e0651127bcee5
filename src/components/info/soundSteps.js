import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileMusic from 'lucide-react-native/icons/file-music';
import Headphones from 'lucide-react-native/icons/headphones';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Speaker from 'lucide-react-native/icons/speaker';
import { fileSize } from '../../i18n/fileSize.js';
import { codecName } from '../../i18n/codecName.js';
import { joinFacts } from '../../i18n/joinFacts.js';

// A step is `{ name, icon, value, aside, changesSound }`.

const inKilohertz = hertz => ({ kilohertz: hertz / 1000 });

export function fileStep(t, track) {
  const { codec, lossless, bitDepth, bitRate, sampleRate, channels } = track;
  return {
    name: 'file',
    icon: FileMusic,
    value: joinFacts(
      codecName(codec),
      lossless
        ? bitDepth && t('path.bitDepth', { bitDepth })
        : bitRate && t('path.bitRate', { kbps: bitRate }),
      sampleRate && t('path.rate', inKilohertz(sampleRate)),
      channels && channels !== 2 && t('path.channels', { count: channels }),
    ),
    aside: track.isExcerpt ? t('path.excerpt') : fileSize(t, track.sizeBytes),
  };
}

export function conversionStep(t, { conversion, isDownload }) {
  const { format, kbps, sampleRate, toStereo, byServer, changesSound } =
    conversion;
  const changes = joinFacts(
    format && t('path.toFormat', { format: codecName(format) }),
    kbps && t('path.bitRate', { kbps }),
    sampleRate &&
      t(format ? 'path.rate' : 'path.resampled', inKilohertz(sampleRate)),
    toStereo && t('path.toStereo'),
    format && !changesSound && t('path.lossless'),
  );
  return {
    name: 'conversion',
    icon: ArrowRightLeft,
    value: changes || t('path.none'),
    aside: joinFacts(
      changes && t(byServer ? 'path.byServer' : 'path.byDevice'),
      isDownload && t('path.downloaded'),
    ),
    changesSound,
  };
}

export function gainStep(t, { gain }) {
  const { decibels, normalization, volume, eqPreset, spatial } = gain;
  const signed = { sign: decibels < 0 ? '−' : '+', size: Math.abs(decibels) };
  return {
    name: 'gain',
    icon: SlidersVertical,
    value:
      joinFacts(
        decibels !== 0 && t('path.decibels', signed),
        normalization && t(`path.loudness.${normalization}`),
        spatial && t('path.spatial'),
        volume < 1 && t('path.volume', { volume }),
      ) || t('path.none'),
    aside: eqPreset ? t('path.equalizer', { eqPreset }) : t('path.noEqualizer'),
    changesSound: gain.changesSound,
  };
}

export const outputStep = (t, { mixRate }, name) => ({
  name: 'output',
  icon: Headphones,
  value: name ?? t('speakers:thisDevice'),
  aside: mixRate && t('path.mixedAt', inKilohertz(mixRate)),
});

export const speakerStep = (t, { name }, normalization) => ({
  name: 'output',
  icon: Speaker,
  value: name,
  aside: joinFacts(
    normalization !== 'off' && t(`path.levelled.${normalization}`),
    t('path.noEffects'),
  ),
});
