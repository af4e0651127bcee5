const PREVIEWED = { artists: 3, albums: 3, tracks: 20 };
const SUBJECT_OF = { artists: 'artist', albums: 'album', tracks: 'track' };

export const RESULT_KINDS = Object.keys(PREVIEWED);

/** What was found as the rows of one list: all of one kind, or the best of each under headings. */
export function resultRows(found, shownKind) {
  const rowsOf = kind =>
    found[kind].map((item, index) => ({
      type: kind,
      [SUBJECT_OF[kind]]: item,
      index,
    }));
  if (shownKind !== 'all') {
    return rowsOf(shownKind);
  }
  return RESULT_KINDS.filter(kind => found[kind].length > 0).flatMap(kind => [
    { type: 'heading', kind, hasMore: found[kind].length > PREVIEWED[kind] },
    ...rowsOf(kind).slice(0, PREVIEWED[kind]),
  ]);
}
