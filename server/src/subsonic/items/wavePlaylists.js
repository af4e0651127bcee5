import sumBy from 'lodash/sumBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { writeId } from '../ids.js';
import { currentWavePlaylist } from '../wave/wavePlaylists.js';
import { loadSongs } from './songs.js';

const nameOf = mood =>
  mood === 'any' ? 'My Wave' : `My Wave: ${upperFirst(mood)}`;

/** The wave's playlist for a mood as the protocol's, with its songs. */
export async function loadWavePlaylist({ db, recommender }, caller, mood) {
  const playlist = await currentWavePlaylist({ db, recommender }, caller, mood);
  const entry = await loadSongs(db, caller, playlist.trackIds);
  return {
    id: writeId('wave', playlist.mood),
    name: nameOf(playlist.mood),
    comment: 'Picked for you, and renewed once you have listened to it.',
    owner: caller.username,
    public: false,
    readonly: true,
    songCount: entry.length,
    duration: sumBy(entry, 'duration'),
    created: playlist.createdAt,
    changed: playlist.changedAt,
    coverArt: entry.find(song => song.coverArt)?.coverArt,
    entry,
  };
}
