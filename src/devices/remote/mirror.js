import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { createStore } from '../../storage/store.js';
import { createRemotePosition } from './remotePosition.js';
import { createRemoteQueue } from './remoteQueue.js';

/** A slower answer was held up in the device, not on its way. */
const TRAVEL_MAX_MS = 200;

/** The stores of another device's player, filled from its reports. */
export function createMirror(services, link) {
  const { clock } = services.platform;
  // The queue takes every report, and must not be shown ahead of the rest of one.
  let isShown = false;
  const queue = createRemoteQueue(
    services,
    () => isShown && state.merge(queue.fields()),
  );
  const state = createStore(queue.fields());
  const position = createRemotePosition(clock);
  const blend = createStore(null);
  const volume = createStore(null);
  const sleep = createStore(null);

  function moveTo(positionMs, bufferedMs = 0) {
    const { status, current } = state.get();
    const untilMs =
      status === 'playing' ? current?.track.durationMs : undefined;
    position.set({ positionMs, bufferedMs }, untilMs);
  }

  /** A field that has not changed stays the same object, so that nothing is drawn again. */
  function showState({ feed, ...reported }) {
    const before = state.get();
    const given = {
      ...reported,
      queueId: reported.musicId,
      feed: feed ? { state: {}, ...feed } : null,
    };
    const fields = {
      ...mapValues(given, (value, name) =>
        isEqual(value, before[name]) ? before[name] : value,
      ),
      ...queue.fields(),
    };
    if (Object.keys(fields).some(name => fields[name] !== before[name])) {
      state.set(fields);
    }
  }

  link.on('report', report => {
    isShown = report.isCurrent;
    if (report.queue) {
      queue.take(report.queue);
    }
    if (isShown) {
      const { positionMs, bufferedMs } = report.position;
      const { leftMs } = report.sleep ?? {};
      const travelMs = Math.min(report.roundTripMs / 2, TRAVEL_MAX_MS);
      const isMoving = report.state.status === 'playing';
      showState(report.state);
      moveTo(positionMs + (isMoving ? travelMs : 0), bufferedMs);
      blend.set(report.blend);
      volume.set(report.volume);
      sleep.set(leftMs ? { endsAt: clock.now() + leftMs } : report.sleep);
    }
  });
  link.state.subscribe(now => now === 'lost' && position.stop());

  return { state, position: position.store, blend, volume, sleep, moveTo };
}
