import omit from 'lodash/omit.js';
import { upcoming } from '../../playback/queue.js';
import { runOf } from './castQueue.js';

/** Puts what the server has `added` by itself, from `index` on, in place of the feed's tracks in the queue. */
export function adoptAdditions(player, { items, place }, index) {
  const { queue, feed } = player.state.get();
  const wanted = items.filter(item => item.index >= index);
  const batch = {
    tracks: wanted.map(({ track }) => track),
    itemFields: wanted.map(item => omit(item, ['index', 'track'])),
    state: feed && { ...feed.state, ...place },
  };
  player.swapInBatch(
    batch,
    upcoming(queue).filter(item => !item.pinned),
  );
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
