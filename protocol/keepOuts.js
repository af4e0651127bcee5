import { genreKey } from './genreKey.js';

/** By kind, the targets that keep a track out of the wave. */
export const KEEP_OUT_TARGETS = {
  track: ({ id }) => [id],
  album: ({ albumId }) => [albumId],
  artist: ({ artistId, credits }) => credits?.map(({ id }) => id) ?? [artistId],
  genre: ({ genres }) => genres?.map(genreKey) ?? [],
};
