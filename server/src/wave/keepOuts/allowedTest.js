/** A test of whether a slot's file is still there and none of the `keptOut` targets covers it. */
export function allowedTest({ catalogue, covers }, keptOut) {
  const { tracks, genres, genresOf } = catalogue;
  const targets = (kind, read) =>
    new Set(
      keptOut
        .filter(entry => entry.kind === kind)
        .map(entry => read(entry.target)),
    );
  const trackIds = targets('track', Number);
  const albumIds = targets('album', Number);
  const genreCodes = targets('genre', genres.codeOf);

  const isKeptOut = slot =>
    trackIds.has(tracks.id[slot]) ||
    albumIds.has(tracks.albumId[slot]) ||
    genresOf(slot).some(code => genreCodes.has(code));
  return slot =>
    covers(slot) &&
    tracks.available[slot] === 1 &&
    !(keptOut.length > 0 && isKeptOut(slot));
}
