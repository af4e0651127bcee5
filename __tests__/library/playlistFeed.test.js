import {
  createTraveller,
  json,
  manyTracks,
} from '../downloads/support/traveller.js';

test('a long playlist that runs low offline goes on once the server is back', async () => {
  const phone = await createTraveller();
  const tracks = manyTracks(150);
  const { playlists, player } = phone.listener;
  phone.answer(/entries\?offset=100/, () =>
    json({ items: tracks.slice(100), total: 150 }),
  );
  playlists.playFrom({ id: '7', trackCount: 150 }, tracks.slice(0, 100), 0);
  await phone.setNetwork({ connected: false });
  player.jumpTo(player.state.get().items[98].id);
  await phone.wait(0);
  await phone.setNetwork({ connected: true });
  expect(player.state.get().items).toHaveLength(150);
});
