import { PLAYER_COMMANDS } from '../../playback/commands.js';
import { indexOfItem } from '../../playback/queue.js';

/** The player's actions whose one argument travels as it is. */
export const PLAIN_ACTIONS = [
  'seekBy',
  'setShuffle',
  'setCarryOn',
  'replaceFeedTail',
  'jumpTo',
  'moveNext',
  'remove',
  'removeAll',
];

/** Item ids start afresh with each queue, so these hold only for the queue that was on show. */
export const QUEUE_EDITS = [
  'seekIn',
  'jumpTo',
  'move',
  'moveNext',
  'remove',
  'removeAll',
  'addBefore',
  'clearUpcoming',
];

/** A command's value, with the tracks that were `found` in place of its `trackIds`. */
export function withTracks({ trackIds, index, itemFields, ...rest }, found) {
  const tracksById = new Map(found.map(track => [track.id, track]));
  const places = [...trackIds.keys()].filter(at =>
    tracksById.has(trackIds[at]),
  );
  return {
    ...rest,
    tracks: places.map(at => tracksById.get(trackIds[at])),
    index: places.indexOf(index),
    itemFields: Array.isArray(itemFields)
      ? places.map(at => itemFields[at])
      : itemFields,
  };
}

/** What another of the listener's devices may ask of a player: all that a watch can, and what the screens do. */
export const REMOTE_COMMANDS = {
  ...PLAYER_COMMANDS,
  ...Object.fromEntries(
    PLAIN_ACTIONS.map(name => [name, (player, value) => player[name](value)]),
  ),
  seekIn: (player, { positionMs, item }) => player.seek(positionMs, item),
  setMuted: ({ volume }, muted) => volume.merge({ muted: Boolean(muted) }),
  sleepAfter: ({ sleep }, minutes) =>
    Number.isFinite(minutes) && sleep.start(minutes),
  sleepAfterTrack: ({ sleep }) => sleep.startForTrack(),
  cancelSleep: ({ sleep }) => sleep.cancel(),
  clearUpcoming: player => player.clearUpcoming(),
  move(player, { itemId, ontoId }) {
    const toIndex = indexOfItem(player.state.get(), ontoId);
    return toIndex >= 0 && player.move(itemId, toIndex);
  },
  playTracks: (player, { tracks, ...options }) =>
    player.playTracks(tracks, options),
  playNow: (player, { tracks }) => player.playNow(tracks),
  playNext: (player, { tracks }) => player.playNext(tracks),
  add: (player, { tracks }) => player.add(tracks),
  addBefore: (player, { itemId, tracks }) => player.addBefore(itemId, tracks),
};
