import { REPEAT_MODES } from '../playerState.js';

const isItem = item =>
  Number.isInteger(item?.id) &&
  typeof item.track?.id === 'string' &&
  Number.isFinite(item.track.durationMs);

const isQueue = ({ items, index, naturalOrder }) =>
  Array.isArray(items) &&
  items.every(isItem) &&
  Number.isInteger(index) &&
  index in items &&
  (naturalOrder === null || Array.isArray(naturalOrder));

const isListening = listening =>
  Number.isFinite(listening?.fromMs) &&
  Array.isArray(listening.spans) &&
  listening.spans.every(Array.isArray);

const isSnapshot = snapshot =>
  Boolean(snapshot) &&
  isQueue(snapshot) &&
  typeof snapshot.context?.kind === 'string' &&
  (!snapshot.feed || Boolean(snapshot.feed.state)) &&
  REPEAT_MODES.includes(snapshot.repeat) &&
  snapshot.positionMs >= 0 &&
  isListening(snapshot.listening);

function queueOf({ items, index, naturalOrder }) {
  const usedIds = [...items.map(item => item.id), ...(naturalOrder ?? [])];
  const nextId = usedIds.reduce((highest, id) => Math.max(highest, id)) + 1;
  return { items, index, naturalOrder, nextId };
}

/** Playback as plain JSON, to be taken up after a restart or on another device. */
export function createSnapshots({ state, playhead, transport }) {
  return {
    snapshot() {
      const { current, queue, context, feed, repeat, musicId } = state.get();
      return (
        current && {
          items: queue.items,
          index: queue.index,
          naturalOrder: queue.naturalOrder,
          musicId,
          context,
          feed,
          repeat,
          positionMs: playhead.positionMs(),
          listening: playhead.listening(),
        }
      );
    },

    /** Once another device has taken over, the finish is its to record. */
    forgetHeard: () => playhead.begin(playhead.positionMs()),

    /**
     * False, with nothing changed, for a damaged snapshot. What was playing is
     * not judged: it may be this very play, back from another device.
     */
    resumeFrom(snapshot, { play = true } = {}) {
      if (!isSnapshot(snapshot)) {
        return false;
      }
      const { context, feed = null, repeat, positionMs, listening } = snapshot;
      const queueId = state.get().queueId + 1;
      const fields = { queue: queueOf(snapshot), queueId, context, feed };
      transport.open(
        { ...fields, repeat, musicId: snapshot.musicId },
        { play, positionMs, listening },
      );
      return true;
    },

    /** Swaps in the whole of a snapshot of which a part was resumed. The sound goes on undisturbed. */
    completeQueue({ items, naturalOrder, feed = null }) {
      const { current } = state.get();
      const index = items.findIndex(
        ({ id, track }) => id === current?.id && track.id === current.track.id,
      );
      const whole = items.map((item, at) => (at === index ? current : item));
      const queue = { items: whole, index, naturalOrder };
      if (isQueue(queue)) {
        state.change({ queue: queueOf(queue), feed });
      }
    },
  };
}
