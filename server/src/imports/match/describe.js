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
  return names => ({
    names,
    recording: names.title && recordingKey(names.title),
    song: names.title && songKey(names.title),
    artist: names.artist && describeArtist(names.artist),
    leadArtist: names.leadArtist && describeArtist(names.leadArtist),
    albumArtist: names.albumArtist && describeArtist(names.albumArtist),
    album: names.album && describeAlbum(names.album),
  });
}
