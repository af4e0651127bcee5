import { forListeners, inEachFolder, seenOnlyBy } from '../answers.js';

/** Rows for a member's private playlist, their shared one, and a guest's. */
function onEachPlaylist(route, { own = 200, others, body }) {
  const row = (about, role, shared, answers) => ({
    route,
    about,
    answers,
    async request(household) {
      const trackIds = [
        household.tracks[role === 'guest' ? 'demo' : 'main'].id,
      ];
      const { id } = (
        await household[role].post('/api/playlists', {
          name: about,
          shared,
          trackIds,
        })
      ).body;
      const [{ entryId }] = (
        await household[role].get(`/api/playlists/${id}/entries`)
      ).body.items;
      await household.server.db.run({
        text: 'delete from playlists where id <> $1',
        values: [id],
      });
      return {
        path: route
          .split(' ')[1]
          .replace(':id', id)
          .replace(':entryId', entryId),
        body,
      };
    },
  });
  return [
    row('private', 'member', false, seenOnlyBy('member', own)),
    row('shared', 'member', true, {
      ...forListeners(others),
      member: own,
      guest: 404,
    }),
    row("a guest's", 'guest', false, seenOnlyBy('guest', own)),
  ];
}

// A shared screen may read playlists, and change none.
const readOnlyForTv = row =>
  row.route.startsWith('GET')
    ? row
    : { ...row, answers: { ...row.answers, tv: 403 } };

export const rows = [
  {
    route: 'GET /api/playlists/preview',
    request: () => ({ path: '/api/playlists/preview?rules={"all":[]}' }),
    answers: forListeners(200),
  },
  { route: 'GET /api/playlists', answers: forListeners(200) },
  ...inEachFolder('POST /api/playlists', track => ({
    body: { name: 'New', trackIds: [track.id] },
  })),
  ...onEachPlaylist('GET /api/playlists/:id', { others: 200 }),
  ...onEachPlaylist('GET /api/playlists/:id/entries', { others: 200 }),
  ...onEachPlaylist('GET /api/playlists/:id/m3u8', { others: 200 }),
  ...onEachPlaylist('POST /api/playlists/:id/copy', { others: 200 }),
  ...onEachPlaylist('PATCH /api/playlists/:id', {
    others: 403,
    body: { name: 'Renamed' },
  }),
  ...onEachPlaylist('DELETE /api/playlists/:id', { own: 204, others: 403 }),
  ...onEachPlaylist('POST /api/playlists/:id/entries', {
    others: 403,
    body: { trackIds: [] },
  }),
  ...onEachPlaylist('POST /api/playlists/:id/entries/remove', {
    others: 403,
    body: { entryIds: [] },
  }),
  ...onEachPlaylist('PATCH /api/playlists/:id/entries/:entryId', {
    others: 403,
    body: { afterEntryId: null },
  }),
  ...onEachPlaylist('DELETE /api/playlists/:id/entries/:entryId', {
    others: 403,
  }),
].map(readOnlyForTv);
