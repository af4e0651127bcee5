import sumBy from 'lodash/sumBy.js';
import { orNotFound } from '../../errors.js';
import { writeId } from '../ids.js';
import { currentWavePlaylist, listWaves } from '../wave/wavePlaylists.js';
import { loadSongs } from './songs.js';

/** A wave as the protocol's playlist, with its songs. */
export async function toWavePlaylist({ db, recommender }, caller, wave) {
  const playlist = await currentWavePlaylist({ db, recommender }, caller, wave);
  const entry = await loadSongs(db, caller, playlist.trackIds);
  return {
    id: writeId('wave', wave.id),
    name: wave.name,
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

export async function loadWavePlaylist({ db, recommender }, caller, id) {
  const wave = (await listWaves(db, caller)).find(each => each.id === id);
  return toWavePlaylist(
    { db, recommender },
    caller,
    orNotFound(wave, 'Playlist'),
  );
}
