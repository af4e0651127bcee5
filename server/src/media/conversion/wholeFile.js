import { keepsEverySample } from '../../../../protocol/media.js';
import { HIGH_RATES, MONO_OR_STEREO } from '../../ffmpeg/filters.js';
import { trimToExcerpt } from '../../ffmpeg/trimToExcerpt.js';
import { encodeFile } from './encodeFile.js';
import { exactSource } from './exactSource.js';
import { AS_FLAC } from './ffmpegOptions.js';
import { endInFile } from './trackLength.js';

const M4A = ['-movflags', '+faststart', '-f', 'ipod'];
const FOR_ANY_DEVICE = [MONO_OR_STEREO, HIGH_RATES];

const ENCODINGS = {
  aac: kbps => ({
    filters: [MONO_OR_STEREO, 'aformat=sample_rates=44100|48000'],
    // The default coder takes several times as long, while a listener waits.
    options: ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${kbps}k`, ...M4A],
  }),
  alac: () => ({ filters: FOR_ANY_DEVICE, options: ['-c:a', 'alac', ...M4A] }),
  flac: () => ({ filters: FOR_ANY_DEVICE, options: AS_FLAC }),
};

/** A complete converted track, as `{ file, handle }`. Close the handle. */
export function openWholeFile(converter, track, { format, kbps }, demand) {
  const encoding = ENCODINGS[format](kbps);
  const recipe = `whole${kbps ?? ''}.${format}`;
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
    ];
    await encodeFile(
      converter,
      { ...encoding, file, input: trim.input, filters, target },
      job,
    );
  });
}
