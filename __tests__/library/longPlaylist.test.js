import {
  createTraveller,
  json,
  manyTracks,
  refusal,
} from '../downloads/support/traveller.js';

const TRACKS = manyTracks(150);

async function playNearEndOfPage(answer) {
  const phone = await createTraveller();
  const { playlists, player } = phone.listener;
  phone.answer(/^\/playlists\/7/, answer);
  phone.answer(/^\/tracks\/lookup/, () => json({ tracks: TRACKS }));
  playlists.playFrom({ id: '7', trackCount: 150 }, TRACKS.slice(0, 100), 0);
  await phone.setNetwork({ connected: false });
  player.jumpTo(player.state.get().items[98].id);
  await phone.wait(0);
  await phone.setNetwork({ connected: true });
  return player.state.get();
}

test('a long playlist that runs low offline goes on once the server is back', async () => {
  const trackIds = TRACKS.map(({ id }) => id);
  const { items } = await playNearEndOfPage(() => json({ trackIds }));
  expect(items.map(item => item.track.id)).toEqual(trackIds);
});

test('a long playlist that was deleted meanwhile ends with what is queued', async () => {
  const state = await playNearEndOfPage(() => refusal(404, 'not_found'));
  expect([state.items.length, state.feed]).toEqual([100, null]);
});
