import clamp from 'lodash/clamp.js';
import uniq from 'lodash/uniq.js';
import { MOSAIC_COVERS } from '../../protocol/browsing.js';
import {
  copyAt,
  RECENT_QUEUE_TRACKS_MAX,
} from '../../protocol/recentQueues.js';
import { isHandBuilt } from '../playback/saving/replacedQueue.js';
import { withoutLinedUpWave } from '../playback/linedUpWave.js';

export const keyOfRecent = ({ kind, id }) => `${kind} ${id}`;

/** The album or playlist that the current track is playing from. */
function listIn({ queue, feed }, { context, current, shuffle }) {
  const { kind, id, name } = context;
  if (!['album', 'playlist'].includes(kind) || current.source !== kind) {
    return null;
  }
  const items = queue.items.filter(({ source }) => source === kind);
  const copy = Number(current.key?.split('#')[1] ?? 0);
  return {
    kind,
    id,
    name,
    items,
    place: { copy, shuffle },
    isWhole: !feed,
    goesOn: Boolean(feed) && !feed.state.isAtEnd,
  };
}

/** A queue that was put together by hand. A feed's tracks are no part of it. */
function handBuiltIn({ queue, feed }, state) {
  const { context, current, musicId } = state;
  const all = queue.items.filter(
    item => !feed || item.pinned || item === current,
  );
  if (all.length < 2 || !(context.kind === 'queue' || isHandBuilt(state))) {
    return null;
  }
  const surplus = Math.max(0, all.length - RECENT_QUEUE_TRACKS_MAX);
  const start = clamp(all.indexOf(current), surplus);
  const items = all.slice(start, start + RECENT_QUEUE_TRACKS_MAX);
  const trackIds = items.map(({ track }) => track.id);
  return {
    kind: 'queue',
    // One that was taken up again has its id as its context.
    id: (context.kind === 'queue' && context.id) || musicId,
    name: null,
    items,
    place: { trackIds, copy: copyAt(trackIds, items.indexOf(current)) },
    isWhole: true,
  };
}

/**
 * What a player's state would leave to come back to. The server gets each one's `place`.
 * Until it has, `shown` stands in for its description.
 */
export function recentsIn(state, positionMs) {
  const { current } = state;
  if (!current || current.source === 'party') {
    return [];
  }
  const { id: trackId, title, durationMs } = current.track;
  const own = withoutLinedUpWave(state);
  return [listIn(own, state), handBuiltIn(own, state)]
    .filter(Boolean)
    .map(({ kind, id, name, items, place, isWhole, goesOn }) => ({
      kind,
      id,
      isAtLast: !goesOn && items.at(-1) === current,
      place: { ...place, trackId, positionMs: Math.round(positionMs) },
      shown: {
        name,
        leftIn: { title, durationMs },
        index: isWhole ? items.indexOf(current) : null,
        total: isWhole ? items.length : null,
        artworkUrls: uniq(items.map(({ track }) => track.artworkUrl))
          .filter(Boolean)
          .slice(0, MOSAIC_COVERS),
      },
    }));
}
