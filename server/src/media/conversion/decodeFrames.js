import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';
import { MONO_OR_STEREO } from '../../ffmpeg/filters.js';
import { seekTo, settlingSecond } from '../../ffmpeg/trimToExcerpt.js';
import { exactSource } from './exactSource.js';
import { SOUND_ONLY } from './ffmpegOptions.js';

// At a change of rate or channels, ffmpeg would quietly restart its filters, and their count of frames.
const FAIL_AT_CHANGE = ['-reinit_filter', '0'];
const metChange = error => /on the fly|frame changes/i.test(error.log);

function optionsFor({ file, canSeek }, { from, to, filters = [], output }) {
  const second = canSeek ? settlingSecond(from / MIX_SAMPLE_RATE) : 0;
  const skipped = second * MIX_SAMPLE_RATE;
  const chain = [
    `aresample=${MIX_SAMPLE_RATE}`,
    MONO_OR_STEREO,
    `atrim=start_sample=${from - skipped}:end_sample=${to - skipped}`,
    'asetpts=N',
    ...filters,
  ];
  return {
    file,
    input: [...FAIL_AT_CHANGE, ...seekTo(second)],
    output: [...SOUND_ONLY, '-af', chain.join(','), ...output],
  };
}

/**
 * Decodes the frames of a track's file from `from` up to `to`, at the mix rate and just as
 * a decode of the whole file would give them, and sends them through `filters` to `output`.
 */
export async function decodeFrames(converter, track, demand, wanted) {
  const second = wanted.from / MIX_SAMPLE_RATE;
  const source = await exactSource(converter, track, second, demand);
  try {
    return await converter.run(optionsFor(source, wanted), demand);
  } catch (error) {
    if (track.isJoined || !metChange(error)) {
      throw error;
    }
    // A scan looks at only a few places of a file.
    return decodeFrames(
      converter,
      { ...track, isJoined: true },
      demand,
      wanted,
    );
  }
}
