export const WAVE = { wave: true };
export const LIKED = { liked: true };

const KINDS = ['track', 'album', 'artist', 'playlist', 'liked', 'wave'];

/** The kind, id and key of the collection that a subject, such as `{ album }`, stands for. */
export function identify(subject) {
  const kind = KINDS.find(each => subject[each]);
  const id = subject[kind].id ?? '';
  return { kind, id, key: `${kind}/${id}` };
}

export const subjectOf = ({ kind, id }) => ({ [kind]: { id } });
