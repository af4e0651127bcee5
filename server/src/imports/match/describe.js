import memoize from 'lodash/memoize.js';
import {
  albumKey,
  artistKeys,
  creditedKeys,
  exactKey,
  holdsOtherTakes,
  recordingKey,
  songKey,
} from './keys.js';

/** Returns a function that gives a track, named by a source or in the library, the keys that the rules compare. */
export function createDescriber() {
  const describeArtist = memoize(credit => ({
    keys: artistKeys(credit),
    credited: creditedKeys(credit),
  }));
  const describeAlbum = memoize(title => ({
    exact: exactKey(title),
    key: albumKey(title),
    hasOtherTakes: holdsOtherTakes(title),
  }));
  return names => {
    const { id, title, path, durationMs, sizeBytes } = names;
    const recording = title && recordingKey(title);
    const song = title && songKey(title);
    return {
      id,
      title,
      path,
      durationMs,
      sizeBytes,
      recording,
      // Mostly the two are equal, and need only one string.
      song: song === recording ? recording : song,
      artist: names.artist && describeArtist(names.artist),
      leadArtist: names.leadArtist && describeArtist(names.leadArtist),
      albumArtist: names.albumArtist && describeArtist(names.albumArtist),
      album: names.album && describeAlbum(names.album),
    };
  };
}
