import { forListeners, seenOnlyBy } from '../answers.js';

/** A fresh party that `member` hosts, with one track of theirs waiting and `otherMember` at it. */
async function startParty({ server, member, otherMember, tracks }) {
  await server.db.run({ text: 'delete from parties' });
  const code = (await member.post('/api/party')).body.party.joinCode;
  await otherMember.post('/api/party/join', { code });
  const trackId = tracks.main.id;
  return (await member.post('/api/party/queue', { trackId })).body.party;
}

const atParty = (route, answers, requestFor) => ({
  route,
  answers,
  async request(household) {
    const party = await startParty(household);
    return requestFor?.(party, household.tracks.main.id);
  },
});

const forHost = { ...seenOnlyBy('member', 200), otherMember: 403 };
const withTrack = (party, trackId) => ({ body: { trackId } });

export const rows = [
  atParty('GET /api/party', forListeners(200)),
  atParty('POST /api/party', forListeners(200)),
  atParty(
    'POST /api/party/join',
    { ...forListeners(200), guest: 404, tv: 403 },
    ({ joinCode }) => ({ body: { code: joinCode } }),
  ),
  atParty('POST /api/party/leave', {
    ...seenOnlyBy('otherMember', 200),
    member: 409,
    tv: 403,
  }),
  {
    route: 'POST /api/party/queue',
    async request(household) {
      const [{ id, track }] = (await startParty(household)).queue;
      await household.member.delete(`/api/party/queue/${id}`);
      return { body: { trackId: track.id } };
    },
    answers: { ...forHost, otherMember: 200, tv: 403 },
  },
  atParty('DELETE /api/party/queue/:id', forHost, ({ queue }) => ({
    path: `/api/party/queue/${queue[0].id}`,
  })),
  atParty('POST /api/party/queue/:id/restore', forHost, ({ queue }) => ({
    path: `/api/party/queue/${queue[0].id}/restore`,
  })),
  atParty('POST /api/party/skip', forHost, withTrack),
  // The member calls from a new session, which is not the device that hosts.
  atParty(
    'PUT /api/party/playing',
    { ...forHost, member: 403 },
    (party, trackId) => ({
      body: { trackId, entryId: null, playedEntryIds: [] },
    }),
  ),
  atParty('DELETE /api/party', forHost),
];
