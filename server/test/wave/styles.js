import { hashToUnit } from '../../src/wave/probability.js';
import { addListener, addTracks } from './waveLibrary.js';

// The genres' names say nothing of a mood, so only the sound can.
export const STYLES = {
  Meadow: { attack: 1, majorness: 0.2, tempo: 70, pulse: 0.1 },
  Ember: { attack: 2, majorness: -0.2, tempo: 50, pulse: 0.1 },
  Harbour: { attack: 3, majorness: 0.2, tempo: 95, pulse: 0.2 },
  Parade: { attack: 4, majorness: 0.2, tempo: 95, pulse: 0.3 },
  Neon: { attack: 5, majorness: -0.2, tempo: 110, pulse: 0.7 },
  Furnace: { attack: 6, majorness: -0.2, tempo: 160, pulse: 0.3 },
};

/** Six styles, each with its own timbre and with `artists` artists of `tracks` tracks. */
export const styledTracks = ({ artists = 8, tracks = 3 } = {}) =>
  Object.entries(STYLES).flatMap(([style, sound], number) =>
    Array.from({ length: artists * tracks }, (_, place) => ({
      style,
      artist: `${style} ${place % artists}`,
      genres: [style],
      sound: {
        ...sound,
        attack: sound.attack + hashToUnit(place, number) / 2,
        // From the third on, these have no say in a mood.
        [`mfcc${number + 3}`]: 10 + hashToUnit(place, -number),
      },
    })),
  );

/** What the wave may have to go by, each as a change to a track. */
export const CLUES = {
  'tags and sound': track => track,
  'tags alone': track => ({ ...track, sound: null }),
  'sound alone': track => ({ ...track, genres: [] }),
};

/** A listener with a library of their own, and helpers that speak of it by style. */
export async function listenerOf(server, given = styledTracks()) {
  const user = await addListener(server);
  const tracks = await addTracks(server.db, user.folderId, given);
  const byId = new Map(tracks.map(track => [track.id, track]));
  return {
    ...user,
    tracks,
    byId,
    inStyle: style => tracks.filter(track => track.style === style),
    stylesOf: batch => batch.tracks.map(({ id }) => byId.get(id).style),
  };
}

export const distinct = values => [...new Set(values)].sort();

export const countOf = (values, wanted) =>
  values.filter(value => value === wanted).length;
