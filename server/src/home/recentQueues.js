import clamp from 'lodash/clamp.js';
import keyBy from 'lodash/keyBy.js';
import {
  RECENTS_SHOWN,
  copyAt,
  indexOfCopy,
} from '../../../protocol/recentQueues.js';
import { lockUser } from '../accounts/userQueries.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { badRequest, orNotFound } from '../errors.js';
import { findAlbums } from '../library/albumQueries.js';
import { findTracks } from '../library/trackQueries.js';
import { findPlaylist } from '../playlists/playlistQueries.js';
import {
  deleteOlderRecents,
  findAlbumTrackIds,
  findQueued,
  findRecentQueue,
  findRecents,
  upsertRecent,
} from './recentQueueQueries.js';

// More than are shown, since some may be gone.
const RECENTS_KEPT = 20;

/** The latest `at` holds, so news may come twice, late or out of order. */
export function saveRecent(db, caller, recent) {
  const { kind, place } = recent;
  if (kind === 'queue' && place && !place.trackIds?.includes(place.trackId)) {
    throw badRequest("A queue's trackIds must hold its trackId");
  }
  // A device whose clock runs ahead would otherwise outvote the others.
  const at = new Date(clamp(Date.parse(recent.at) || 0, 0, Date.now()));
  return db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    if (await upsertRecent(tx, caller, { ...recent, at })) {
      await deleteOlderRecents(tx, caller, RECENTS_KEPT);
      await notifyDevices(tx, 'recentQueues', caller);
    }
  });
}

/** Where its track is gone, a queue goes on with the next that is not. */
async function readQueue(db, caller, place) {
  const queue = await findQueued(db, caller, place.trackIds);
  const playable = new Set(queue.trackIds);
  const leftAt = indexOfCopy(place.trackIds, place);
  const index = place.trackIds.findIndex(
    (id, at) => at >= leftAt && playable.has(id),
  );
  return {
    ...queue,
    trackId: place.trackIds[index],
    copy: copyAt(place.trackIds, index),
    positionMs: index === leftAt ? place.positionMs : 0,
  };
}

async function readAlbums(db, caller, recents) {
  const ids = recents
    .filter(({ kind }) => kind === 'album')
    .map(({ id }) => id);
  const [albums, contents] = await Promise.all([
    findAlbums(db, caller, ids),
    findAlbumTrackIds(db, caller, ids),
  ]);
  const contentsById = keyBy(contents, 'id');
  return albums.map(album => ({
    ...contentsById[album.id],
    name: album.title,
    artworks: album.artworkId ? [album] : [],
  }));
}

/** Newest first, each as it is now. One that is gone, or no longer holds its track, is left out. */
export async function listRecents({ db, viewFor }, caller) {
  const recents = await findRecents(db, caller);
  if (recents.length === 0) {
    return [];
  }
  const [albums, playlists] = await Promise.all([
    readAlbums(db, caller, recents),
    viewFor(caller),
  ]);
  const readers = {
    album: id => albums.find(album => album.id === id),
    playlist: id =>
      findPlaylist(db, caller, id).then(
        playlist => playlist && playlists.describe(playlist),
      ),
    queue: (id, place) => readQueue(db, caller, place),
  };

  async function describe({ place, ...recent }) {
    const contents = await readers[recent.kind](recent.id, place);
    const trackIds = contents?.trackIds ?? [];
    const described = { name: null, ...place, ...contents, ...recent };
    const index = indexOfCopy(trackIds, described);
    return { ...described, trackIds: null, index, total: trackIds.length };
  }

  const present = (await Promise.all(recents.map(describe)))
    .filter(({ index }) => index >= 0)
    .slice(0, RECENTS_SHOWN);
  const trackIds = present.map(({ trackId }) => trackId);
  const tracks = keyBy(await findTracks(db, caller, trackIds), 'id');
  return present
    .map(recent => ({ ...recent, leftIn: tracks[recent.trackId] }))
    .filter(({ leftIn }) => leftIn);
}

export async function tracksOfRecentQueue(db, caller, id) {
  const { place } = orNotFound(await findRecentQueue(db, caller, id), 'Queue');
  return findTracks(db, caller, place.trackIds);
}
