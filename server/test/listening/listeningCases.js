import { addListener, addTracks, eventOf, send } from '../wave/waveLibrary.js';

export const MARCH = { from: '2025-03-01', to: '2025-03-31' };
export const noon = day => `2025-${day}T12:00:00.000Z`;

/** A new listener with `tracks` of 200 seconds, and short ways to play them and ask about it. */
export async function addListenerWith(server, given = [{}]) {
  const user = await addListener(server);
  const tracks = await addTracks(server.db, user.folderId, given);
  const ask = path => async query =>
    (await user.get(`/api/${path}?${new URLSearchParams(query)}`)).body;
  return {
    ...user,
    tracks,
    play: (track, ...times) =>
      send(user, ...times.map(at => eventOf('finish', track, { at }))),
    figures: ask('listening'),
    history: ask('history'),
  };
}
