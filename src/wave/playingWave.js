import difference from 'lodash/difference.js';
import { isWavePick } from '../playback/linedUpWave.js';
import { TASTE_TOPICS } from './waveApi.js';

export const playingWave = ({ feed, context }) =>
  feed?.kind === 'wave' && context.kind === 'wave' ? feed.state : null;

const REFILLING_TOPICS = [...TASTE_TOPICS, 'playlists', 'smartPlaylists'];

const changesPicks = ({ kind, subject, field }) =>
  kind === 'mark'
    ? subject === 'track' && field === 'rating'
    : kind !== 'finish';

// Between its guests' choices, a party plays the host's wave.
const isPickedByWave = ({ source, partyEntryId }) =>
  source === 'wave' || (source === 'party' && !partyEntryId);

/** Keeps a playing wave's tracks up to date, and says when the wave has widened or run dry. */
export function watchPlayingWave({
  player,
  outbox,
  changes,
  fallback,
  keepOuts,
  letIns,
  toasts,
}) {
  let widenedWaveId = null;

  function replaceTail(options) {
    const { feed, items } = player.state.get();
    if (feed?.linedUp ? items.some(isWavePick) : feed?.kind === 'wave') {
      player.replaceFeedTail(options);
    }
  }

  async function dropRuledOut() {
    // This also lets the player finish the change that it is reporting.
    await keepOuts.loaded;
    const { items, current, feed } = player.state.get();
    const ruledOut = items.filter(
      item =>
        isPickedByWave(item) &&
        keepOuts.rulesOut(item.track, {
          ...feed?.state,
          isCurrent: item === current,
        }),
    );
    player.dropItems(item => item !== current && ruledOut.includes(item));
    if (ruledOut.includes(current)) {
      player.passOver();
    }
  }

  function noteWidening(state) {
    const wave = playingWave(state);
    const [name] = wave?.widened[state.current?.track.id] ?? [];
    if (name && wave.waveId !== widenedWaveId) {
      widenedWaveId = wave.waveId;
      const setting = `${name}.${wave.settings[name]}`;
      toasts.show({ text: 'wave:widened', values: { setting } });
    }
  }

  function noteRunningDry(now, before) {
    const wave = playingWave(now);
    if (wave?.isDry && !playingWave(before)?.isDry) {
      toasts.show({
        text: `wave:${wave.settings.rules ? 'from.' : ''}nothing`,
      });
    }
  }

  // Once the server has heard of a skip, a like or a rating, it can pick better.
  outbox.onDelivered(events => events.some(changesPicks) && replaceTail());
  // Offline, only what the engine has prefetched can stay. It also stays
  // once the server is back, since the next tunnel may be seconds away.
  fallback.subscribe(isActive =>
    replaceTail({ keepNext: !isActive, keepPrefetched: true }),
  );
  // Only the server knows whether this wave asks for a kind that is kept out again.
  letIns.subscribe(
    (now, before) =>
      difference(before, now).length > 0 && replaceTail({ keepNext: false }),
  );
  changes.on(
    REFILLING_TOPICS,
    () => player.state.get().feed?.state.isDry && player.replaceFeedTail(),
  );
  keepOuts.subscribe(dropRuledOut);
  player.state.subscribe(noteRunningDry);
  player.state.subscribe(
    (now, before) => now.queue !== before.queue && dropRuledOut(),
  );
  player.state.subscribe(
    (now, before) => now.current !== before.current && noteWidening(now),
  );
}

/** A like or a rating given on a remote has the wave that it shows picked again too. */
export function steerRemoteWave({ remote, outbox }) {
  outbox.onDelivered(events => {
    const { device, player } = remote;
    if (
      device.get() &&
      playingWave(player.state.get()) &&
      events.some(changesPicks)
    ) {
      player.replaceFeedTail();
    }
  });
}
