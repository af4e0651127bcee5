/** How many tracks the server holds for a speaker, to play on while the phone sleeps. */
export const CAST_TRACKS_MAX = 200;

/**
 * Why a cast is over: the listener `left` the speaker, someone else has `taken` it, it has
 * `vanished`, it was `stopped` with its own buttons, or it was `idle` for long.
 */
export const CAST_ENDINGS = ['left', 'taken', 'vanished', 'stopped', 'idle'];
