import dropRightWhile from 'lodash/dropRightWhile.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import { CAST_TRACKS_MAX } from '../../../protocol/speakers.js';

/** The feeds that the server can carry on, as it takes them. A party needs its host's app. */
const SERVER_FEEDS = {
  wave: state => ({
    wave: pick(state, ['settings', 'seed', 'waveId', 'cursor', 'droppedIds']),
  }),
  paged: (state, { repeat, carriesOn }) => ({
    list: {
      ...state,
      list: omitBy(state.list, isNil),
      repeats: repeat === 'all',
      carriesOn: carriesOn && repeat === 'off',
    },
  }),
};

/** The `items` from the current one on, and whether the run then `loops` or goes on from a `feed`. */
export function runOf(player) {
  const { items, index, current, repeat, feed } = player.state.get();
  if (player.sleep.endsWithTrack() || repeat === 'one') {
    return { items: [current], loops: !player.sleep.endsWithTrack() };
  }
  const loops = repeat === 'all' && !feed;
  const run = items.slice(index).concat(loops ? items.slice(0, index) : []);
  return run.length > CAST_TRACKS_MAX
    ? { items: run.slice(0, CAST_TRACKS_MAX) }
    : {
        items: run,
        loops,
        feed: SERVER_FEEDS[feed?.kind]?.(feed.state, player.state.get()),
      };
}

/** A run as the fields of a command. */
export const describeRun = ({ items, loops = false, feed = {} }) => ({
  trackIds: items.map(({ track }) => track.id),
  waveSessionIds: dropRightWhile(
    items.map(item => item.waveSessionId ?? null),
    isNil,
  ),
  loops,
  feed,
});
