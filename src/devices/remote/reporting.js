import pick from 'lodash/pick.js';
import { itemsWorthSaving } from '../../playback/saving/savedQueue.js';
import { onAbort } from '../../storage/events.js';
import { packItem } from '../transfer/packPlayback.js';
import { paced } from './paced.js';
import { queueChanges } from './queueChanges.js';

/** While music plays, a remote hears at least this often that the device is still there. */
export const REPORT_EVERY_MS = 5000;
/** Remotes count the time themselves, and are corrected only beyond this. */
const DRIFT_MAX_MS = 100;

const STATE_FIELDS = [
  'musicId',
  'status',
  'wantsSound',
  'context',
  'repeat',
  'shuffle',
  'canShuffle',
  'hasMore',
  'carriesOn',
  'outputName',
  // What a feed has served is the affair of the device that plays it.
  'feed.kind',
  'feed.state.settings',
  'feed.state.seed',
];

/** Tells the devices that watch this one what its player does. Returns the function that confirms their commands. */
export function reportToRemotes({ platform, messages, player, signal }) {
  const { clock } = platform;
  // By address, the id of the last command that was carried out.
  const remotes = new Map();
  let told = null;

  /** Devices' clocks differ, so the time left is sent and not the hour. */
  function describeSleep() {
    const timer = player.sleep.state.get();
    return timer?.endsAt ? { leftMs: timer.endsAt - clock.now() } : timer;
  }

  function send(to, known) {
    const state = player.state.get();
    const { queue, current, next } = state;
    const isSameQueue = queue === known?.queue && next === known.next;
    const items = isSameQueue ? known.items : itemsWorthSaving(queue);
    const positionMs = player.exactPositionMs();
    told = { queue, next, items, positionMs, atMs: clock.now() };
    messages.send({
      type: 'remoteReport',
      to,
      isWhole: !known,
      answered: Object.fromEntries(remotes),
      state: pick(state, STATE_FIELDS),
      position: { ...player.position.get(), positionMs },
      blend: player.blend.get(),
      volume: pick(player.volume.get(), 'volume', 'muted', 'isFixed'),
      sleep: describeSleep(),
      queue: isSameQueue
        ? undefined
        : {
            parts: queueChanges(known?.items ?? [], items, packItem),
            currentId: current?.id,
            nextId: next?.id,
            tracks: [current, next].filter(Boolean).map(item => item.track),
          },
    });
  }

  const sendChanges = () => remotes.size > 0 && send([...remotes.keys()], told);
  const sendPaced = paced(clock, sendChanges);
  let isDue = false;

  // One action changes several stores, and starting the sound comes first.
  function reportSoon() {
    if (!isDue && remotes.size > 0) {
      isDue = true;
      Promise.resolve().then(() => {
        isDue = false;
        sendPaced();
      });
    }
  }

  function checkPosition({ positionMs }) {
    const isMoving = player.state.get().status === 'playing';
    const sinceMs = isMoving ? clock.now() - told?.atMs : 0;
    const driftMs = Math.abs(told?.positionMs + sinceMs - positionMs);
    if (driftMs > DRIFT_MAX_MS || sinceMs >= REPORT_EVERY_MS) {
      reportSoon();
    }
  }

  messages.on('remoteWatch', ({ from: { address }, isWatching }) => {
    remotes.delete(address);
    if (isWatching) {
      // Then all remotes know the same queue, and one message serves them.
      sendChanges();
      remotes.set(address, null);
      send([address], null);
    }
  });
  messages.on('left', ({ address }) => remotes.delete(address));
  // Remotes ask again at the new address.
  messages.on('welcome', () => remotes.clear());
  for (const store of [
    player.state,
    player.blend,
    player.volume,
    player.sleep.state,
  ]) {
    store.subscribe(reportSoon);
  }
  player.position.subscribe(checkPosition);
  onAbort(signal, () => remotes.clear());

  return function noteAnswered(address, commandId) {
    if (remotes.has(address)) {
      remotes.set(address, commandId);
      reportSoon();
    }
  };
}
