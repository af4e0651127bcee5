import { EVERYONE, notifyDevices } from '../../database/notifyDevices.js';
import {
  hasExcerpts,
  moveKeepOutsToAlbums,
  moveMarksToAlbums,
  spreadPlaylistPlaces,
  spreadPlays,
} from './dividedTrackQueries.js';

const HAND_ON = {
  likes: tx =>
    moveMarksToAlbums(tx, {
      from: 'likes',
      to: 'album_likes',
      column: 'liked',
    }),
  ratings: tx =>
    moveMarksToAlbums(tx, {
      from: 'track_ratings',
      to: 'album_ratings',
      column: 'rating',
    }),
  keepOuts: moveKeepOutsToAlbums,
  plays: spreadPlays,
  playlists: spreadPlaylistPlaces,
};

/** What listeners said of an album while it was one long track, they meant of the album. */
export async function settleDividedTracks(tx) {
  if (!(await hasExcerpts(tx))) {
    return;
  }
  for (const [topic, handOn] of Object.entries(HAND_ON)) {
    if (await handOn(tx)) {
      await notifyDevices(tx, topic, EVERYONE);
    }
  }
}
