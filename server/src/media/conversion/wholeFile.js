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
  const changes = compact([
    lowersRate && ORDINARY_RATES,
    // In whole numbers, so that 16 bits stay 16.
    gainDb && `volume=${gainDb}dB:precision=fixed`,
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
