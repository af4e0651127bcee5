import { read } from '../library/libraryServer.js';
import { addListener, addTracks } from '../wave/waveLibrary.js';

export const FERRY = {
  title: 'Night Ferry',
  artist: 'Blue Meridian',
  album: 'Crossings',
};
export const CAFE = {
  title: 'Café, Closed',
  artist: 'Zoë & the Kilns',
  album: 'Arcades',
};
export const PLUM = {
  title: 'Plum Season',
  artist: 'Velvet Acre',
  album: 'Dusk Garden',
};
export const ABSENT = { title: 'Nowhere', artist: 'Nobody', album: 'Nothing' };

export const march = (day, time = '18:40:00') =>
  `2021-03-${String(day).padStart(2, '0')}T${time}.000Z`;

/** A new member with a folder of their own, whose tracks last 200 seconds. */
export async function listenerWithMusic(server, music = [FERRY, CAFE, PLUM]) {
  const person = await addListener(server);
  const tracks = await addTracks(server.db, person.folderId, music);
  const titleOf = id => tracks.find(track => track.id === id).title;
  const itemsOf = async route => (await read(person, route)).items;
  return {
    ...person,
    tracks,
    /** One field of each track, in the order given. */
    each: field =>
      Promise.all(
        tracks.map(
          async ({ id }) => (await read(person, `/tracks/${id}`))[field],
        ),
      ),
    history: async () =>
      (await itemsOf('/events'))
        .reverse()
        .map(({ trackId, kind, at }) => [titleOf(trackId), kind, at]),
    playlists: async () =>
      (await itemsOf('/playlists'))
        .map(({ name, trackIds }) => [name, ...trackIds.map(titleOf)])
        .sort(),
  };
}
