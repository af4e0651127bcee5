export const NORMALIZATIONS = ['off', 'track', 'album'];

/** The loudness that a ReplayGain of 0 dB stands for. */
export const REPLAY_GAIN_REFERENCE_LUFS = -18;

const TARGET_LUFS = -14;
const MAX_BOOST_DB = 6;
/** Resampling and lossy conversion find peaks a little above the highest sample. */
const CEILING_DB = -1;

/** A track's `trackGain` and `albumGain` hold its loudness in LUFS. Where its peak is known, a boost stops short of clipping. */
export function gainDb(track, normalization) {
  const { trackGain, albumGain, trackPeakDb, albumPeakDb } = track;
  const loudnessLufs = {
    track: trackGain ?? albumGain,
    album: albumGain ?? trackGain,
  }[normalization];
  const peakDb = { track: trackPeakDb, album: albumPeakDb ?? trackPeakDb }[
    normalization
  ];
  const headroomDb = Math.max(0, CEILING_DB - (peakDb ?? -Infinity));
  return Math.min(
    MAX_BOOST_DB,
    headroomDb,
    TARGET_LUFS - (loudnessLufs ?? TARGET_LUFS),
  );
}

/**
 * Until all of an album is analysed, its tracks do not agree on its loudness. So that
 * the volume cannot jump between them, it keeps the one that it began to play with.
 */
export function withSteadyAlbumGain(track, trackBefore) {
  const { albumId, albumGain, trackGain } = track;
  const isGuess = !Number.isFinite(albumGain);
  const continuesAlbum = trackBefore && trackBefore.albumId === albumId;
  const held =
    continuesAlbum && (isGuess || trackBefore.isGuess)
      ? trackBefore
      : { albumGain: albumGain ?? trackGain ?? TARGET_LUFS, isGuess };
  return { ...track, albumGain: held.albumGain, isGuess: held.isGuess };
}

/** Squared, so that equal moves of the slider sound about equal. */
export const volumeGain = ({ volume, muted }) => (muted ? 0 : volume ** 2);
