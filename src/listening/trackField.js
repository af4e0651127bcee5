import { createStore } from '../storage/store.js';
import { deletions } from '../storage/table.js';

// By then no saved queue or page still holds the track as it was before the change.
const KEEP_DELIVERED_MS = 30 * 24 * 60 * 60 * 1000;

const tracksIn = answer => [
  ...[answer, answer?.items]
    .flat()
    .map(item => item?.track ?? item)
    .filter(item => item?.albumId !== undefined),
  ...(Array.isArray(answer?.tracks) ? answer.tracks : []),
];

/**
 * A `field` of a Track that the listener sets, such as `liked`. A change shows at once, is saved
 * in the table `choices`, and goes out through the outbox. Once it is delivered the server's value
 * wins, since the server hears every device. A choice's `place` is its event's sequence number.
 */
export function createTrackField({ field, choices, clock, api, outbox }) {
  const fromServer = new Map();
  const changedIds = createStore([]);

  /** `delivered` is from before the request: its answer knows nothing of later choices. */
  function reconcile(answer, delivered) {
    const values = tracksIn(answer)
      .filter(track => field in track)
      .map(track => [track.id, track[field]]);
    const changed = values.filter(
      ([id, value]) => fromServer.get(id) !== value,
    );
    changed.forEach(([id, value]) => fromServer.set(id, value));
    choices.change(
      values
        .filter(([id, value]) => {
          const choice = choices.get(id);
          return choice?.place <= delivered && choice[field] !== value;
        })
        .map(([id, value]) => [id, { ...choices.get(id), [field]: value }]),
    );
    if (changed.length > 0) {
      changedIds.set(changed.map(([id]) => id));
    }
  }

  function forgetOldChoices() {
    const delivered = outbox.deliveredSequence();
    const isOld = ({ place, atMs }) =>
      place <= delivered && atMs < clock.now() - KEEP_DELIVERED_MS;
    const oldIds = choices.keys().filter(id => isOld(choices.get(id)));
    choices.change(deletions(oldIds));
  }

  choices.subscribe(ids => changedIds.set(ids));
  choices.loaded.then(forgetOldChoices);
  api.observe(() => {
    const delivered = outbox.deliveredSequence();
    return answer => choices.loaded.then(() => reconcile(answer, delivered));
  });

  return {
    /** The current value, for a Track of any age. */
    get: track =>
      choices.get(track.id)?.[field] ??
      fromServer.get(track.id) ??
      track[field],
    /** The watcher is given the ids of the tracks that may have changed. */
    subscribe: changedIds.subscribe,

    /** Each change is a track's new `value`, and the `event` that tells the server. */
    set(changes) {
      const events = changes.map(({ event }) => {
        // The server keeps the later of two choices, even if this clock was set back between them.
        const lastMs = choices.get(event.trackId)?.atMs ?? 0;
        return { ...event, atMs: Math.max(clock.now(), lastMs + 1) };
      });
      const first = outbox.recordAll(events);
      choices.change(
        events.map(({ trackId, atMs }, index) => [
          trackId,
          { [field]: changes[index].value, atMs, place: first + index },
        ]),
      );
    },
  };
}
