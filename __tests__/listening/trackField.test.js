import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { createApiClient } from '../../src/api/client.js';
import { createTrackField } from '../../src/listening/trackField.js';
import { openTables } from '../../src/storage/table.js';
import { settle } from '../support/standInDevice.js';

it('shows a chosen number until its event is delivered, and then the server’s', async () => {
  const track = { id: '1', albumId: '1', stars: 2 };
  const platform = createFakePlatform({
    fetch: async () => ({
      status: 200,
      text: async () => JSON.stringify({ items: [track] }),
    }),
  });
  const api = createApiClient({ platform, serverUrl: 'http://stand-in.test' });
  const { signal } = new AbortController();
  const tables = openTables({
    platform,
    serverId: 'home',
    user: { id: 'member' },
    signal,
  });
  let delivered = 0;
  const stars = createTrackField({
    field: 'stars',
    choices: tables.inMemory('stars-1', Boolean),
    clock: platform.clock,
    api,
    outbox: { recordAll: () => 1, deliveredSequence: () => delivered },
  });

  stars.set([{ value: 0, event: { trackId: track.id } }]);
  const askedBeforeDelivery = api.get('/tracks');
  delivered = 1;
  await askedBeforeDelivery.then(settle);
  expect(stars.get(track)).toBe(0);

  await api.get('/tracks').then(settle);
  expect(stars.get({ ...track, stars: 5 })).toBe(2);
});
