import compact from 'lodash/compact.js';
import { keepsEverySample } from '../../../../protocol/media.js';
import {
  HIGH_RATES,
  MONO_OR_STEREO,
  ORDINARY_RATES,
} from '../../ffmpeg/filters.js';
import { trimToExcerpt } from '../../ffmpeg/trimToExcerpt.js';
import { encodeFile } from './encodeFile.js';
import { exactSource } from './exactSource.js';
import { AS_FLAC } from './ffmpegOptions.js';
import { endInFile } from './trackLength.js';

const M4A = ['-movflags', '+faststart', '-f', 'ipod'];
const FOR_ANY_DEVICE = [MONO_OR_STEREO, HIGH_RATES];
// Left to itself ffmpeg writes 24, which older speakers do not play.
const SIXTEEN_BITS = 'aformat=sample_fmts=s16';

const ENCODINGS = {
  aac: kbps => ({
    filters: [MONO_OR_STEREO, ORDINARY_RATES],
    // The default coder takes several times as long, while a listener waits.
    options: ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${kbps}k`, ...M4A],
  }),
  alac: () => ({ filters: FOR_ANY_DEVICE, options: ['-c:a', 'alac', ...M4A] }),
  flac: () => ({ filters: FOR_ANY_DEVICE, options: AS_FLAC }),
};

/** A complete converted track, as `{ file, handle }`. Close the handle. */
export function openWholeFile(converter, track, conversion, demand) {
  const { format, kbps, gainDb, lowersRate } = conversion;
  const encoding = ENCODINGS[format](kbps);
  // Whole numbers keep 16 bits at 16, but would clip a lossy track's peaks above full scale.
  const precision = track.lossless ? 'fixed' : 'float';
  const changes = compact([
    lowersRate && ORDINARY_RATES,
    gainDb && `volume=${gainDb}dB:precision=${precision}`,
    format === 'flac' && !track.lossless && SIXTEEN_BITS,
  ]);
  const recipe = compact([
    `whole${kbps ?? ''}`,
    lowersRate && '48k',
    gainDb && `${gainDb}dB`,
    format,
  ]).join('.');
  return converter.openFile(track, recipe, demand, async (target, job) => {
    const { startSecond } = track;
    // ffmpeg would take an AAC encoder's padding for sound.
    const endSecond =
      track.codec === 'aac'
        ? await endInFile(converter, track, job)
        : track.endSecond;
    const { file, canSeek } = await exactSource(
      converter,
      track,
      startSecond,
      job,
    );
    const trim = trimToExcerpt({ startSecond, endSecond }, canSeek);
    const filters = [
      ...trim.filters,
      ...(keepsEverySample(track, format) ? [] : encoding.filters),
      ...changes,
    ];
    await encodeFile(
      converter,
      { ...encoding, file, input: trim.input, filters, target },
      job,
    );
  });
}
