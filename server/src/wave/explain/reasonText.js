import upperFirst from 'lodash/upperFirst.js';

const tracks = count => `${count} ${count === 1 ? 'track' : 'tracks'}`;
const times = count => `${count} ${count === 1 ? 'time' : 'times'}`;
const named = value => upperFirst(value.replaceAll('-', ' '));

const TEXTS = {
  seed: ({ seedKind }) => `You started this wave from this ${seedKind}`,
  nearSeed: ({ seedKind }) => `Similar to the ${seedKind} you started from`,
  work: ({ name }) => `Part of ${name}, whose movements play together`,
  drifting: () => 'You were letting it play, so the wave drifted on',
  nearRecentLikes: ({ count }) =>
    `Similar to ${tracks(count)} you liked this week`,
  nearLikes: ({ count }) => `Similar to ${tracks(count)} you liked`,
  nearFinishes: ({ count }) => `Similar to ${tracks(count)} you just finished`,
  afterSkips: ({ count }) => `Trying something different after ${count} skips`,
  fits: ({ value }) => `Fits ${named(value)}`,
  unheard: () => 'New to you',
  liked: () => 'You liked this track',
  likedAlbum: () => 'From an album you liked',
  likedArtist: () => 'By an artist you liked',
  rated: ({ count }) => `You gave it ${count} stars`,
  rested: () =>
    'All that this wave may play has come up, so it is back after a rest',
  outdated: () => 'Its reason no longer holds',
  finished: ({ count }) => `You finished it ${times(count)}`,
  popular: () => 'Among the most finished on this server',
  album: ({ count }) =>
    `You finished other tracks of this album ${times(count)}`,
  artist: ({ count }) =>
    `You finished other tracks by this artist ${times(count)}`,
  genre: ({ count, name }) =>
    `You finished other ${name} tracks ${times(count)}`,
  exploring: () => 'Trying something out, to learn what you like',
  notPicked: () => 'Your wave has not picked this track lately',
  widened: ({ value }) => `${named(value)} tracks ran out, so the wave widened`,
  unjudged: ({ value }) => `Not analysed, so it may not fit ${named(value)}`,
};

export const REASON_KINDS = Object.keys(TEXTS);

/** A reason in English, for clients that do not word it themselves. */
export const reasonText = reason => TEXTS[reason.kind](reason);
