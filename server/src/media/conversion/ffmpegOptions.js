import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';

export const SOUND_ONLY = ['-map', '0:a:0', '-map_metadata', '-1'];
export const MONO_OR_STEREO = 'aformat=channel_layouts=mono|stereo';
export const BARE_MP3_MUXER = 'mp3:id3v2_version=0:write_xing=0';

// The others keep time in milliseconds, or decode differently after a seek.
const EXACT_CONTAINERS = 'mp3 mp4 adts flac ogg wav aiff wavpack ape'.split(
  ' ',
);

export const seeksExactly = track => EXACT_CONTAINERS.includes(track.container);

// Even a seek to 0 loses the packets that come before the first frame.
export const seekTo = second => (second > 0 ? ['-ss', second] : []);

export const asMp3 = kbps => ['-c:a', 'libmp3lame', '-b:a', `${kbps}k`];

/**
 * Options that decode exactly the frames from `from` up to `to`, at the mix
 * rate. They match a decode of the whole file because they start a second
 * early, by when the decoder and the resampler have settled.
 */
export function decodeFrames({ from, to, canSeek }, filters = []) {
  const lastWholeSecond = Math.floor(from / MIX_SAMPLE_RATE);
  const startSecond = canSeek ? Math.max(0, lastWholeSecond - 1) : 0;
  const skipped = startSecond * MIX_SAMPLE_RATE;
  const chain = [
    `aresample=${MIX_SAMPLE_RATE}`,
    MONO_OR_STEREO,
    `atrim=start_sample=${from - skipped}:end_sample=${to - skipped}`,
    'asetpts=N',
    ...filters,
  ];
  return {
    input: seekTo(startSecond),
    output: [...SOUND_ONLY, '-af', chain.join(',')],
  };
}
