/** How much of a queue the server holds for a speaker, to play on while the phone sleeps. */
export const CAST_TRACKS_MAX = 5000;

/**
 * Why a cast is over: the listener `left` the speaker, someone else has `taken` it, it has
 * `vanished`, it was `stopped` with its own buttons, or it was `idle` for long.
 */
export const CAST_ENDINGS = ['left', 'taken', 'vanished', 'stopped', 'idle'];

/** The app and the server may both judge a play on a speaker. They give it one id, so that it counts once. */
export const castEventId = (runId, index) => `${runId}/${index}`;
