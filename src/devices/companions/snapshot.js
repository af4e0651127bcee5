import isEqual from 'lodash/isEqual.js';
import truncate from 'lodash/truncate.js';
import { i18n, shownName } from '../../i18n/index.js';
import { createStore } from '../../storage/store.js';
import { describePlace } from '../remote/describePlace.js';

/** Displays count the time themselves, and are corrected only beyond this. */
const DRIFT_MAX_MS = 3000;
const NOTICE_MS = 6000;
/** A watch takes only small messages. */
const TEXT_MAX_CHARS = 200;

const resting = state => ({
  state,
  title: i18n.t(`companions:${state}.title`),
  caption: i18n.t(`companions:${state}.caption`),
  liked: false,
  volume: null,
  durationMs: 0,
  coverUrls: [],
});

function coverUrl({ downloads, api }, { artworkUrl }, sizePx) {
  const onDevice = downloads.covers.urlOf(artworkUrl, sizePx);
  return onDevice === undefined ? api.artworkUrl(artworkUrl, sizePx) : onDevice;
}

function describe(listener, displays) {
  const state = listener?.player.state.get() ?? {};
  const { current, wantsSound } = state;
  if (!current) {
    return resting(listener ? 'idle' : 'signedOut');
  }
  const { track } = current;
  const { volume, muted, isFixed } = listener.player.volume.get();
  const device = listener.remote.device.get();
  const heardVolume = muted ? 0 : volume;
  return {
    state: wantsSound ? 'playing' : 'paused',
    title: truncate(shownName(track.title), { length: TEXT_MAX_CHARS }),
    caption: truncate(
      device ? describePlace(device, state) : shownName(track.artistName),
      { length: TEXT_MAX_CHARS },
    ),
    liked: Boolean(listener.likes.isLiked(track)),
    volume: isFixed ? null : heardVolume,
    durationMs: track.durationMs,
    coverUrls: displays.map(({ coverPx }) =>
      coverUrl(listener, track, coverPx),
    ),
  };
}

/**
 * What is playing, for displays outside the app: a store of `describe`'s fields,
 * with the `positionMs` that had been reached at the time `atMs`.
 */
export function createSnapshot({ clock, companions, account, language }) {
  const store = createStore(null);
  let subscriptions = [];
  let notice = null;
  let cancelNotice;
  let isDue = false;

  function keepsTime(last, { state, positionMs, atMs }) {
    const passedMs = state === 'playing' ? atMs - last?.atMs : 0;
    return (
      last?.state === state &&
      Math.abs(last.positionMs + passedMs - positionMs) <= DRIFT_MAX_MS
    );
  }

  function take() {
    const listener = account.listener.get();
    return {
      ...describe(listener, companions.displays),
      ...notice,
      positionMs: Math.round(listener?.player.position.get().positionMs ?? 0),
      atMs: clock.now(),
    };
  }

  function update() {
    isDue = false;
    const [last, now] = [store.get(), take()];
    const { positionMs, atMs } = keepsTime(last, now) ? last : now;
    const next = { ...now, positionMs, atMs };
    if (!isEqual(next, last)) {
      store.set(next);
    }
  }

  // One change in the player touches several stores, and only its end is worth showing.
  function updateSoon() {
    if (!isDue) {
      isDue = true;
      Promise.resolve().then(update);
    }
  }

  function setNotice(fields) {
    notice = fields;
    updateSoon();
  }

  function followListener() {
    const listener = account.listener.get();
    subscriptions.forEach(unsubscribe => unsubscribe());
    const { player, remote, likes, downloads } = listener ?? {};
    const sources = listener
      ? [
          player.state,
          player.position,
          player.volume,
          remote.device,
          likes,
          downloads.covers,
        ]
      : [];
    subscriptions = sources.map(source => source.subscribe(updateSoon));
    setNotice(null);
  }

  account.listener.subscribe(followListener);
  account.restored.then(followListener);
  language.locale.subscribe(() => store.get() && updateSoon());

  return {
    get: store.get,
    subscribe: store.subscribe,
    /** For a display that has only just come alive. */
    resend: () => store.set(take()),
    /** Puts `words` in the caption's place for a moment, as a toast would. */
    say(words) {
      cancelNotice?.();
      cancelNotice = clock.after(NOTICE_MS, () => setNotice(null));
      setNotice({ caption: words });
    },
  };
}
