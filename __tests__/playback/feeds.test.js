import { someTracks, startPlayer } from './support/testPlayer.js';
import { setRepeat } from './support/setRepeat.js';

/** A wave of five tracks whose later requests wait until the test answers them. */
function playFeed(kind = 'wave', options = {}) {
  const rig = startPlayer(options);
  const requests = [];
  rig.player.registerFeed('numbers', {
    more: (state, details) =>
      new Promise((resolve, reject) => {
        const answer = (tracks, nextState = { page: state.page + 1 }) => {
          resolve({ tracks, state: nextState });
          return rig.pass();
        };
        requests.push({ state, ...details, answer, reject });
      }),
  });
  rig.player.playTracks(someTracks(5), {
    context: { kind },
    feed: { kind: 'numbers', state: { page: 1 } },
  });
  const skip = times => Array.from({ length: times }, rig.player.next);
  return { ...rig, requests, skip };
}

test('more is fetched, once, when fewer than three tracks are upcoming', async () => {
  const { player, requests, skip, queuedIds } = playFeed();
  skip(1);
  expect(requests).toHaveLength(0);
  skip(2);
  expect(requests).toHaveLength(1);
  await requests[0].answer(someTracks(2, 6));
  expect(queuedIds()).toEqual(['1', '2', '3', '4', '5', '6', '7']);
  expect(player.state.get().feed.state).toEqual({ page: 2 });
});

test('presses of Next that outrun the feed all count, and skip nothing unheard', async () => {
  const { player, requests, skip, soundingId, events } = playFeed();
  skip(20);
  expect([player.state.get().status, soundingId()]).toEqual(['waiting', null]);
  await requests[0].answer(someTracks(5, 6));
  expect([player.state.get().status, soundingId()]).toEqual(['waiting', null]);
  await requests[1].answer(someTracks(20, 11));
  expect(soundingId()).toBe('21');
  expect(events).toHaveLength(5);
});

test('Previous takes back a press that outran the feed', async () => {
  const { player, requests, skip, soundingId } = playFeed();
  skip(5);
  player.previous();
  expect(soundingId()).toBe('5');
  skip(3);
  player.previous();
  await requests[0].answer(someTracks(5, 6));
  expect(soundingId()).toBe('7');
});

test('outrunning a list that then ends stops on its last track', async () => {
  const { requests, skip, soundingId } = playFeed('library');
  skip(20);
  await requests[0].answer(someTracks(2, 6), null);
  expect(soundingId()).toBe('7');
});

test('a pause while waiting for the feed holds when the tracks arrive', async () => {
  const { player, requests, skip, soundingId } = playFeed();
  skip(5);
  player.pause();
  await requests[0].answer(someTracks(5, 6));
  expect([player.state.get().current.track.id, soundingId()]).toEqual([
    '6',
    null,
  ]);
});

test('a failed request is repeated later with the same state', async () => {
  const { requests, skip, pass } = playFeed();
  skip(2);
  requests[0].reject(new Error('No answer'));
  await pass();
  skip(1);
  expect(requests).toHaveLength(1);
  await pass(1000);
  expect(requests.map(({ state }) => state.page)).toEqual([1, 1]);
});

test('repeat one overrides the wave', async () => {
  const { player, requests, clock, soundingId } = playFeed();
  setRepeat(player, 'one');
  clock.advance(1_000_000);
  expect([soundingId(), requests]).toEqual(['1', []]);
});

test('a new tail spares the next track and what the listener added or moved', async () => {
  const { player, requests, queuedIds } = playFeed();
  player.move(player.state.get().items[2].id, 4);
  player.add(someTracks(2, 90));
  player.replaceFeedTail();
  expect(requests[0].replacing.map(item => item.track.id)).toEqual([
    '2',
    '4',
    '5',
  ]);
  await requests[0].answer(someTracks(4, 6));
  expect(queuedIds()).toEqual(['1', '90', '91', '6', '7', '8', '3', '9']);
});

test('a track that comes up while its replacement is on the way stays, once', async () => {
  const { player, requests, skip, queuedIds } = playFeed();
  player.replaceFeedTail();
  skip(1);
  await requests[0].answer([...someTracks(1, 3), ...someTracks(2, 6)]);
  expect(queuedIds()).toEqual(['1', '2', '3', '6', '7']);
});

test('the old tail stays when its replacement fails, and quick requests merge', async () => {
  const { player, requests, pass, queuedIds } = playFeed();
  player.replaceFeedTail();
  player.replaceFeedTail({ keepNext: false });
  player.replaceFeedTail();
  requests[0].reject(new Error('No answer'));
  await pass();
  expect(queuedIds()).toEqual(['1', '2', '3', '4', '5']);
  await requests[1].answer(someTracks(3, 6));
  expect([queuedIds(), requests.length]).toEqual([['1', '6', '7', '8'], 2]);
});

test('a line-up replaces the last one ahead of the feed, and keeps what was preloaded', () => {
  const { player, engine, queuedIds } = playFeed('party');
  const [first, second, third] = someTracks(3, 90).map(track => ({ track }));
  player.lineUp([first, second]);
  const { key } = engine.inspect().next.item;
  player.lineUp([first, third]);
  expect(queuedIds()).toEqual(['1', '90', '92', '2', '3', '4', '5']);
  expect(engine.inspect().next.item.key).toBe(key);

  player.stop();
  player.lineUp([first]);
  expect(queuedIds()).toEqual([]);
});

test('an answer for a queue that was replaced is dropped', async () => {
  const { player, requests, skip, queuedIds } = playFeed();
  skip(2);
  player.playTracks(someTracks(1, 50), { context: { kind: 'album' } });
  await requests[0].answer(someTracks(5, 6));
  expect([queuedIds(), requests[0].signal.aborted]).toEqual([['50'], true]);
});

test('history stays bounded however long the wave runs', async () => {
  const { player, requests, skip, soundingId } = playFeed();
  skip(2);
  for (let page = 0; page < 6; page += 1) {
    await requests[page].answer(someTracks(50, 6 + page * 50));
    expect(player.state.get().index).toBeLessThanOrEqual(100);
    skip(50);
  }
  expect(soundingId()).toBe('303');
});

test('clearing what is upcoming refills a wave but ends a list', () => {
  const wave = playFeed('wave');
  const list = playFeed('library');
  wave.player.clearUpcoming();
  list.player.clearUpcoming();
  expect([wave.requests.length, list.requests.length]).toEqual([1, 0]);
  list.toasts.current.get().undo();
  expect(list.player.state.get().feed.state).toEqual({ page: 1 });
});
