const by = artist => (artist ? ` by ${artist}` : '');

// By MediaStore.EXTRA_MEDIA_FOCUS, which says what the assistant took the words for.
const PHRASES = new Map(
  Object.entries({
    artist: ({ artist }) => artist && `the artist ${artist}`,
    album: ({ album, artist }) => album && `the album ${album}${by(artist)}`,
    audio: ({ title, artist }) => title && `the song ${title}${by(artist)}`,
  }).map(([kind, phrase]) => [`vnd.android.cursor.item/${kind}`, phrase]),
);

/**
 * The words of Android's play-from-search. What was said counts before the assistant's
 * reading of it, which goes by a catalogue that is not the listener's.
 */
export const wordsOfSearch = search =>
  search.query ||
  PHRASES.get(search.focus)?.(search) ||
  search.playlist ||
  search.genre ||
  '';
