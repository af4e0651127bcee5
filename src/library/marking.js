import uniqBy from 'lodash/uniqBy.js';
import { inParts } from './inParts.js';
import { SUBJECT_OF } from './librarySource.js';

const MARKS_AT_A_TIME = 200;

const FIELDS = {
  liked: { unset: false, onSet: 'likedAll', onUnset: 'unliked' },
  rating: { unset: null, onSet: 'rated', onUnset: 'unrated' },
};

/** The `name` of the marks that a subject has, and those of its `items` that are loaded. */
export function markedBy(subject) {
  const [[name, item]] = Object.entries(subject);
  return name === 'several'
    ? { name: SUBJECT_OF[item.kind], items: item.loaded ?? [] }
    : { name, items: [item] };
}

/** Likes and rates any number of tracks, albums or artists, with one Undo. */
export function createMarking({ clock, marks, likes, toasts }) {
  function setAll(name, field, items, valueOf) {
    const mark = marks[name][field];
    const differs = item =>
      (mark.get(item) || null) !== (valueOf(item) || null);
    return inParts(clock, items, MARKS_AT_A_TIME, part => {
      const changed = part.filter(differs);
      return name === 'track' && field === 'liked'
        ? likes.toggleAll(changed)
        : mark.setAll(
            changed.map(item => ({ id: item.id, value: valueOf(item) })),
          );
    });
  }

  return function markAll(name, listed, field, value) {
    const { unset, onSet, onUnset } = FIELDS[field];
    // A playlist can hold a track twice.
    const items = uniqBy(listed, 'id');
    const earlier = new Map(
      items.map(item => [item.id, marks[name][field].get(item) ?? unset]),
    );
    const stop = setAll(name, field, items, () => value);
    toasts.show({
      text: `library:${value ? onSet : onUnset}`,
      values: { count: items.length, context: name },
      undo() {
        stop();
        setAll(name, field, items, ({ id }) => earlier.get(id));
      },
    });
  };
}
