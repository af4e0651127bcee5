import { OWN_MOOD } from '../parameters.js';
import { createCounter } from './counter.js';
import { createTerms, sumOf } from './terms.js';

const { correctionPenalty, feelSteps } = OWN_MOOD;

export const NO_MOOD = {
  terms: [],
  leaningOf: () => 0,
  isCorrected: () => false,
};

/** What one mood means to one listener: learnt from their plays in its waves, and from the tracks they say are not in it. */
export function createOwnMood(index) {
  const stepOf = name => row =>
    Math.ceil(feelSteps * (index.feels.feelOf(row)[name] ?? 0));
  const keys = {
    track: row => row,
    album: row => index.tracks.albumId[row],
    artist: row => index.tracks.artistId[row],
    genre: row => index.membership.mainGenre[row] ?? 0,
    intensity: stepOf('intensity'),
    cheer: stepOf('cheer'),
    // Takes the credit for someone who finishes all of this mood, and ranks nothing.
    listener: () => 0,
  };
  const { listener, ...named } = createTerms(OWN_MOOD.terms, keys);
  const ofTrack = Object.values(named).flat();
  const ofRelease = [...named.album, ...named.artist];
  const corrected = new Set();
  const corrections = { album: createCounter(), artist: createCounter() };
  const penaltyBy = (name, row) =>
    correctionPenalty[name] * corrections[name].diminished(keys[name](row));
  // Corrections are counted and not learnt, so that Undo leaves no trace.
  const leaningBy = terms => (row, at) =>
    sumOf(terms, row, at) - penaltyBy('album', row) - penaltyBy('artist', row);

  return {
    /** A play in this mood trains these together with the affinities. */
    terms: [...ofTrack, ...listener],
    /** What this mood adds to the log-odds of a finish. */
    leaningOf: leaningBy(ofTrack),
    /** The part of that which is owed to the track's album and artist. */
    releaseLeaningOf: leaningBy(ofRelease),
    isCorrected: row => corrected.has(row),

    noteCorrection({ row, isWrong }) {
      const change = Number(isWrong) - Number(corrected.has(row));
      corrections.album.add(keys.album(row), change);
      corrections.artist.add(keys.artist(row), change);
      corrected[isWrong ? 'add' : 'delete'](row);
    },
  };
}
