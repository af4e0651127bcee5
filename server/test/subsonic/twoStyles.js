import range from 'lodash/range.js';
import { addListener, addTracks } from '../wave/waveLibrary.js';
import { connectApp } from './connectApp.js';

const SOUNDS = {
  Ambient: step => ({ tempo: 60 + step, loudness: -30 + step / 10 }),
  Metal: step => ({ tempo: 150 + step, loudness: -12 + step / 10 }),
};

/** A new listener with an app, and a library of their own with `each` tracks of two styles. */
export async function addTwoStyles(server, each) {
  const user = await addListener(server);
  const given = Object.entries(SOUNDS).flatMap(([genre, soundAt]) =>
    range(each).map(place => ({
      genres: [genre],
      artist: `${genre} ${Math.floor(place / 2)}`,
      sound: soundAt((30 * place) / each),
    })),
  );
  const tracks = (await addTracks(server.db, user.folderId, given)).map(
    track => ({ ...track, songId: `tr-${track.id}` }),
  );
  const app = await connectApp(server, user);
  return {
    user,
    app,
    ambient: tracks.slice(0, each),
    metal: tracks.slice(each),
  };
}

export const songIdsOf = songs => songs.map(song => song.id);
