/** The sorts that have an A to Z index. */
export const ALPHABETICAL_SORTS = ['title', 'artist', 'album', 'name'];

/** The index's labels in list order: numbers and symbols, A to Z, then other scripts. */
export const INDEX_LABELS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ…'];

/** How many ids the `after` of a list of tracks may name. */
export const AFTER_IDS_MAX = 100;

export const MOSAIC_COVERS = 4;

export const SEARCH_MAX_CHARS = 200;
export const SEARCH_RESULTS = { default: 30, max: 200 };
