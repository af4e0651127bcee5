import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { upcoming } from '../../playback/queue.js';
import { lineUpWave } from '../../wave/carryOn.js';
import { runOf } from './castQueue.js';

const WAVE_PLACE = ['waveId', 'cursor', 'droppedIds'];

function swapIn(player, items, place, dropped) {
  const { feed } = player.state.get();
  const batch = {
    tracks: items.map(({ track }) => track),
    itemFields: items.map(item => omit(item, ['index', 'track'])),
    state: feed && { ...feed.state, ...place },
  };
  player.swapInBatch(batch, dropped);
}

/**
 * Puts what the server has `added` by itself, from `index` on, in place of the feed's tracks in the
 * queue. That is more of a list, more of a wave, or a list's end and the wave that carries on from it.
 */
export function adoptAdditions(player, { items, place }, index) {
  const wanted = items.filter(item => item.index >= index);
  const [picked, listed] = partition(wanted, 'waveSessionId');
  if (listed.length > 0) {
    player.dropLinedUpWave();
  }
  const { queue, feed } = player.state.get();
  const dropped = upcoming(queue).filter(item => !item.pinned);
  if (feed?.kind === 'wave') {
    swapIn(player, picked, pick(place, WAVE_PLACE), dropped);
    return;
  }
  swapIn(player, listed, omit(place, WAVE_PLACE), dropped);
  if (place.waveId) {
    lineUpWave(player);
    swapIn(player, picked, pick(place, WAVE_PLACE), []);
  }
}

/**
 * Where the queue meets the speaker again, when what is next here is not what it played next: the
 * first later play that is still queued, as `{ index, item }`. The current item is the run's `index`.
 */
export function findMeeting(player, plays, index) {
  const { items, loops } = runOf(player);
  const ahead = loops ? items : items.slice(1);
  const itemOf = play =>
    [
      items[(play.index - index) % (loops ? items.length : Infinity)],
      ...ahead,
    ].find(item => item?.track.id === play.trackId);
  const play = plays.find(each => each.index > index + 1 && itemOf(each));
  return play && { index: play.index, item: itemOf(play) };
}
