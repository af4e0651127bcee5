// Even a seek to 0 loses the packets that come before the first frame.
export const seekTo = second => (second > 0 ? ['-ss', second] : []);

/** The whole second to seek to, so that a decoder and a resampler have settled by `second`. */
export const settlingSecond = second => Math.max(0, Math.floor(second) - 1);

/** The `input` options and first `filters` that leave exactly a track's samples of its file, at their own rate. */
export function trimToExcerpt({ startSecond, endSecond }, canSeek = true) {
  if (!startSecond && !endSecond) {
    return { input: [], filters: [] };
  }
  const skipped = canSeek ? settlingSecond(startSecond) : 0;
  const timeOf = second => (second - skipped).toFixed(6);
  const end = endSecond ? `:end=${timeOf(endSecond)}` : '';
  return {
    input: seekTo(skipped),
    filters: [
      'asetpts=N',
      `atrim=start=${timeOf(startSecond)}${end}`,
      'asetpts=N',
    ],
  };
}
