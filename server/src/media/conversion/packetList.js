/** Options that send packets to standard output in `muxer`, and a list of them to the log. */
export const writeAndListPackets = muxer => [
  '-f',
  'tee',
  `[f=${muxer}]pipe:1|[f=framecrc]pipe:2`,
];

/** Reads ffmpeg's `framecrc` list as `{ sampleRate, layout, packets: [{ start, length }] }`, in frames. */
export function readPacketList(log) {
  const header = name =>
    new RegExp(`#${name} 0: (.+)`).exec(log)?.[1].trim() ?? '';
  const sampleRate = Number(header('sample_rate'));
  const [numerator, denominator] = header('tb').split('/');
  const toFrames = ticks =>
    Math.round((ticks * numerator * sampleRate) / denominator);
  const rows = /^0, +-?\d+, +(-?\d+), +(\d+),/gm;
  return {
    sampleRate,
    layout: header('channel_layout_name'),
    packets: [...log.matchAll(rows)].map(([, start, length]) => ({
      start: toFrames(start),
      length: toFrames(length),
    })),
  };
}
