import { DAY_MS } from '../../protocol/calendar.js';
import { createStore } from '../storage/store.js';
import { deletions } from '../storage/table.js';

// By then no saved queue or page still holds the item as it was before the change.
const KEEP_DELIVERED_MS = 30 * DAY_MS;
const CHOSEN_ELSEWHERE = { atMs: 0, place: 0 };

/**
 * A `field` of a track, album or artist that is the listener's own, such as `liked`. A change shows at
 * once, is saved in the table `choices`, and goes out through the outbox. Once it is delivered the server's
 * value wins, since the server hears every device. A choice's `place` is its event's sequence number.
 */
export function createMarkField({
  subject,
  field,
  choices,
  clock,
  outbox,
  isDownloaded = subject === 'track',
}) {
  const fromServer = new Map();
  const changedIds = createStore([]);
  // Downloads store tracks with their own fields, but no albums or artists. Offline, the rest is only here.
  const isOnlyCopy = value => !isDownloaded && Boolean(value);

  function forgetOldChoices() {
    const delivered = outbox.deliveredSequence();
    const isOld = ({ place, atMs, [field]: value }) =>
      place <= delivered &&
      atMs < clock.now() - KEEP_DELIVERED_MS &&
      !isOnlyCopy(value);
    const oldIds = choices.keys().filter(id => isOld(choices.get(id)));
    choices.change(deletions(oldIds));
  }

  /** Each change is an item's `id` and new `value`, and any `event` that tells the server in place of a mark. */
  function setAll(changes) {
    const events = changes.map(({ id, value, event }) => ({
      ...(event ?? { kind: 'mark', subject, subjectId: id, field, value }),
      // The server keeps the later of two choices, even if this clock was set back between them.
      atMs: Math.max(clock.now(), (choices.get(id)?.atMs ?? 0) + 1),
    }));
    const first = outbox.recordAll(events);
    choices.change(
      changes.map(({ id, value }, index) => [
        id,
        { [field]: value, atMs: events[index].atMs, place: first + index },
      ]),
    );
  }

  choices.subscribe(ids => changedIds.set(ids));
  choices.loaded.then(forgetOldChoices);

  return {
    loaded: choices.loaded,
    /** The watcher is given the ids of the items that may have changed. */
    subscribe: changedIds.subscribe,
    setAll,
    set: ({ id }, value) => setAll([{ id, value }]),

    /** Shows what will follow from the event at `place` in the outbox. */
    expect: ({ id }, value, place) =>
      choices.change([[id, { [field]: value, atMs: clock.now(), place }]]),

    /** The current value, for a copy of the item of any age. */
    get({ id, [field]: copied }) {
      const choice = choices.get(id);
      if (choice) {
        return choice[field];
      }
      return fromServer.has(id) ? fromServer.get(id) : copied;
    },

    /** Takes in the server's `items`. `delivered` is from before the request: its answer knows nothing of later choices. */
    reconcile(items, delivered) {
      const values = items
        .filter(item => field in item)
        .map(item => [item.id, item[field]]);
      const changed = values.filter(
        ([id, value]) => fromServer.get(id) !== value,
      );
      changed.forEach(([id, value]) => fromServer.set(id, value));
      choices.change(
        values
          .filter(([id, value]) => {
            const choice = choices.get(id);
            return choice
              ? choice.place <= delivered && choice[field] !== value
              : isOnlyCopy(value);
          })
          .map(([id, value]) => [
            id,
            { ...CHOSEN_ELSEWHERE, ...choices.get(id), [field]: value },
          ]),
      );
      if (changed.length > 0) {
        changedIds.set(changed.map(([id]) => id));
      }
    },
  };
}
