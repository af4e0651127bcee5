import { feelFilter } from './ownFit.js';

/** The hard filter: a track's file is there, it has not one star, and none of the `keptOut` targets covers it. */
export function allowedFilter(
  { tracks, genres, genresOf, has },
  { isRatedOut },
  keptOut,
) {
  const targets = (kind, read) =>
    new Set(
      keptOut
        .filter(entry => entry.kind === kind)
        .map(entry => read(entry.target)),
    );
  const trackIds = targets('track', Number);
  const albumIds = targets('album', Number);
  const genreCodes = targets('genre', genres.codeOf);

  const isKeptOut = row =>
    trackIds.has(tracks.id[row]) ||
    albumIds.has(tracks.albumId[row]) ||
    genresOf(row).some(code => genreCodes.has(code));
  return row =>
    has(row) && !isRatedOut(row) && !(keptOut.length > 0 && isKeptOut(row));
}

/** Whether a track `isInCharacter`, and the smallest `pool` of rows that holds all such tracks. */
export function characterOf({ heldRows, model, settings, popularity }) {
  const { isKnown, isNew, knownRows } = model.history;
  return {
    mixed: { pool: heldRows, isInCharacter: () => true },
    familiar: { pool: knownRows, isInCharacter: isKnown },
    discover: { pool: heldRows, isInCharacter: isNew },
    'popular-in-library': {
      pool: popularity?.topRows,
      isInCharacter: popularity?.isTop,
    },
  }[settings.character];
}

/** The soft filter: mood, activity and character. A wave widens past it when no track passes. */
export function settingsFilter(request) {
  const fitsFeel = feelFilter(request);
  const { isInCharacter } = characterOf(request);
  return row => fitsFeel(row) && isInCharacter(row);
}
