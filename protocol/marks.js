export const STARS = 5;
/** A rating is this much for each star, or null. */
export const RATING_PER_STAR = 20;

/** The fields that a listener sets for themselves: the kinds of thing that have each, and the topic of its changes. */
export const MARKS = {
  liked: { subjects: ['track', 'album', 'artist'], topic: 'likes' },
  rating: { subjects: ['track', 'album', 'artist'], topic: 'ratings' },
  resumeMs: { subjects: ['track'], topic: 'places' },
};

const LONG_RECORDING_MS = 20 * 60_000;

/** Whether a track carries on from where it was left, rather than from its start. */
export const isResumable = track =>
  Boolean(track.spoken) || track.durationMs > LONG_RECORDING_MS;
