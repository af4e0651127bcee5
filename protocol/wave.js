export const MOODS = ['any', 'calm', 'upbeat', 'melancholic', 'energetic'];
export const ACTIVITIES = ['any', 'work', 'road', 'workout', 'sleep', 'party'];
export const CHARACTERS = [
  'mixed',
  'familiar',
  'discover',
  'popular-in-library',
];
export const WAVE_SETTING_VALUES = {
  mood: MOODS,
  activity: ACTIVITIES,
  character: CHARACTERS,
};
export const DEFAULT_WAVE_SETTINGS = {
  mood: 'any',
  activity: 'any',
  character: 'mixed',
};

export const WAVE_BATCH_SIZE = 10;
export const OFFLINE_WAVE_SIZE = { min: 50, max: 500 };

/** What a wave can be started from, and what can be kept out of one. */
export const SEED_KINDS = ['track', 'album', 'artist'];
export const KEEP_OUT_KINDS = [...SEED_KINDS, 'genre'];
/** A wave that carries on from a `queue` is seeded by at most this many of its last tracks. */
export const SEED_TRACKS_MAX = 100;

/** The most unheard tracks that one request may give back to a wave. */
export const DROPPED_TRACKS_MAX = 50;

/** The most downloads that one request may have checked against a wave's rules. */
export const WITHIN_TRACKS_MAX = 20_000;

/** The most downloads whose feels one request may ask for. */
export const FEELS_TRACKS_MAX = 2000;
