import { createStore } from '../storage/store.js';
import { openTable } from '../storage/table.js';

// By then no saved queue or page still holds the track as it was before the like.
const KEEP_DELIVERED_MS = 30 * 24 * 60 * 60 * 1000;

const isTrack = item => typeof item?.liked === 'boolean' && 'albumId' in item;
const isAboutLiking = ({ kind }) => ['like', 'unlike'].includes(kind);

const tracksIn = answer =>
  [answer, answer?.items, answer?.tracks]
    .flat()
    .map(item => item?.track ?? item)
    .filter(isTrack);

/**
 * Whether a track is liked, for a Track of any age. A like shows at once and reaches the
 * server through the outbox. From then on the server's word counts, for it hears every device.
 */
export function createLikes(listener) {
  const { platform, outbox, queryClient } = listener;
  const choices = openTable(listener, 'likes-1', row => 'liked' in row);
  const fromServer = new Map();
  const changedIds = createStore([]);

  const isLiked = ({ id, liked }) =>
    choices.get(id)?.liked ?? fromServer.get(id) ?? liked;

  /** `deliveredPlace` is from before the question was asked: later choices are news to that answer. */
  function learn(tracks, deliveredPlace) {
    const news = tracks.filter(({ id, liked }) => fromServer.get(id) !== liked);
    news.forEach(({ id, liked }) => fromServer.set(id, liked));
    choices.change(
      tracks
        .filter(({ id, liked }) => {
          const choice = choices.get(id);
          return choice?.place <= deliveredPlace && choice.liked !== liked;
        })
        .map(({ id, liked }) => [id, { ...choices.get(id), liked }]),
    );
    if (news.length > 0) {
      changedIds.set(news.map(({ id }) => id));
    }
  }

  function forgetOldChoices() {
    const deliveredPlace = outbox.deliveredPlace();
    const oldestMs = platform.clock.now() - KEEP_DELIVERED_MS;
    const isOld = ({ place, atMs }) =>
      place <= deliveredPlace && atMs < oldestMs;
    const oldIds = choices.keys().filter(id => isOld(choices.get(id)));
    choices.change(oldIds.map(id => [id, null]));
  }

  const learning =
    request =>
    async (...given) => {
      const deliveredPlace = outbox.deliveredPlace();
      const answer = await request(...given);
      choices.loaded.then(() => learn(tracksIn(answer), deliveredPlace));
      return answer;
    };

  function toggleAll(tracks, { positionMs, waveSessionId } = {}) {
    const events = tracks.map(track => ({
      kind: isLiked(track) ? 'unlike' : 'like',
      trackId: track.id,
      positionMs,
      waveSessionId,
      // The server keeps the later of two choices, even if this clock was set back between them.
      atMs: Math.max(
        platform.clock.now(),
        (choices.get(track.id)?.atMs ?? 0) + 1,
      ),
    }));
    const firstPlace = outbox.recordAll(events);
    choices.change(
      events.map(({ kind, trackId, atMs }, index) => [
        trackId,
        { liked: kind === 'like', atMs, place: firstPlace + index },
      ]),
    );
  }

  choices.subscribe(ids => changedIds.set(ids));
  choices.loaded.then(forgetOldChoices);
  outbox.onDelivered(events => {
    if (events.some(isAboutLiking)) {
      queryClient.invalidateQueries({ queryKey: ['listening'] });
    }
  });

  return {
    isLiked,
    /** The watcher is given the ids of the tracks that may have changed. */
    subscribe: changedIds.subscribe,
    /** The same client, with every Track in its answers noted here. */
    learningFrom: api => ({
      ...api,
      get: learning(api.get),
      post: learning(api.post),
    }),
    toggle: (track, moment) => toggleAll([track], moment),
    toggleAll,
  };
}
