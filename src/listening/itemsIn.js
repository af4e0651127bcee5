// A field that only this kind of item has.
const TOLD_BY = {
  track: 'albumId',
  album: 'releaseType',
  artist: 'trackCount',
};

const LISTS = [
  'items',
  'topTracks',
  'topAlbums',
  'topArtists',
  'newAlbums',
  'newArtists',
];

/** The tracks, albums or artists in any answer of the server. */
export function itemsIn(answer, subject) {
  const named = answer?.[`${subject}s`];
  return [answer, ...LISTS.map(name => answer?.[name])]
    .flat()
    .map(item => item?.[subject] ?? item)
    .filter(item => item?.[TOLD_BY[subject]] !== undefined)
    .concat(Array.isArray(named) ? named : []);
}
