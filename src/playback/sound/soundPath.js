import clamp from 'lodash/clamp.js';
import {
  conversionFor,
  keepsEverySample,
  LOSSLESS_RATE_MAX,
} from '../../../protocol/media.js';
import {
  MIX_SAMPLE_RATE,
  segmentEncoding,
} from '../../../protocol/segments.js';
import { EQ_PRESETS, preampDb } from './equalizer.js';

/** How a download was asked for. One from before the server could convert is the file itself. */
function downloadRequest(engine, track, { quality, fileNames }) {
  const [part] = engine.downloadParts(track, { quality, serverConverts: true });
  return fileNames[0].endsWith(part.extension)
    ? { query: part.query, inSegments: part.subPath !== '/stream' }
    : { query: {} };
}

/** What the server made of the file, as `{ format, kbps, sampleRate }`; null where it sent the file's own sound. */
function servedAs(track, { query, inSegments }) {
  if (!inSegments) {
    const served = conversionFor(track, query);
    if (keepsEverySample(track, served?.format)) {
      return { ...served, sampleRate: track.sampleRate, keepsChannels: true };
    }
    const highestRate = served?.kbps ? MIX_SAMPLE_RATE : LOSSLESS_RATE_MAX;
    const sampleRate = clamp(track.sampleRate, MIX_SAMPLE_RATE, highestRate);
    return served && { ...served, sampleRate };
  }
  const { copied, kbps } = segmentEncoding(track, query);
  const format = kbps ? 'mp3' : 'flac';
  return copied ? null : { format, kbps, sampleRate: MIX_SAMPLE_RATE };
}

function conversionOf(track, request, mixRate) {
  const served = servedAs(track, request);
  const rate = served?.sampleRate ?? mixRate;
  const changes = {
    kbps: served?.kbps,
    sampleRate: track.sampleRate && rate !== track.sampleRate && rate,
    toStereo:
      track.channels > 2 &&
      Boolean((served && !served.keepsChannels) || mixRate),
  };
  const changesSound = Object.values(changes).some(Boolean);
  const format = served?.format;
  const isEncoded = Boolean(served?.kbps || (format && format !== track.codec));
  return {
    ...changes,
    changesSound,
    format: isEncoded && format,
    byServer: Boolean(served),
  };
}

function gainOf(gainDb, { eq, spatial }, settings) {
  const isEqualized = eq && settings.eqBands.some(Boolean);
  const gain = {
    decibels:
      gainDb + preampDb(isEqualized ? settings.eqBands : EQ_PRESETS.flat),
    normalization: gainDb !== 0 && settings.normalization,
    eqPreset: isEqualized && settings.eqPreset,
    spatial: spatial && settings.spatial,
  };
  const volume = settings.muted ? 0 : settings.volume;
  return {
    ...gain,
    volume,
    changesSound: volume < 1 || Object.values(gain).some(Boolean),
  };
}

/**
 * The `conversion` and the `gain` that the loaded track goes through, from what its engine
 * reports. `download` is the track's entry among the downloads, if it has one.
 */
export function soundPathOf({ track, engine, delivery, download, settings }) {
  const { isDownload, gainDb, mixRate } = delivery;
  const request = isDownload
    ? download?.fileNames && downloadRequest(engine, track, download)
    : delivery;
  return {
    isDownload,
    mixRate,
    conversion: request && conversionOf(track, request, mixRate),
    gain: gainOf(gainDb, engine.capabilities(), settings),
  };
}
