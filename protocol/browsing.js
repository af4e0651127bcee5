/** The sorts that have an A to Z index. */
export const ALPHABETICAL_SORTS = ['title', 'artist', 'album', 'name'];

/** The index's labels in list order: numbers and symbols, A to Z, then other scripts. */
export const INDEX_LABELS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ…'];

export const SHUFFLE_SEED = { min: 0, max: 2 ** 31 - 1 };

export const SEARCH_MAX_CHARS = 200;
export const SEARCH_RESULTS = { default: 30, max: 200 };
