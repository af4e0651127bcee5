import { randomUUID } from 'node:crypto';
import { letVisitorsIn } from '../../party/visiting.js';
import {
  forAnyone,
  forListeners,
  forOwnDevices,
  seenOnlyBy,
} from '../answers.js';

/** A fresh party that `member` hosts, with one track of theirs waiting, and `otherMember` and any visitor at it. */
async function startParty(household, person) {
  const { server, member, otherMember, guest, owner, tracks } = household;
  await server.db.run({
    text: 'delete from parties where host_id = any($1)',
    values: [[member, otherMember, guest, owner].map(({ user }) => user.id)],
  });
  const { id, joinCode } = (await member.post('/api/party')).body.party;
  await otherMember.post('/api/party/join', { code: joinCode });
  await letVisitorsIn(member);
  if (person.user?.role === 'visitor') {
    await server.db.run({
      text: 'update party_people set party_id = $1 where user_id = $2',
      values: [id, person.user.id],
    });
  }
  const trackId = tracks.main.id;
  return (await member.post('/api/party/queue', { trackId })).body.party;
}

const atParty = (route, answers, requestFor) => ({
  route,
  answers,
  async request(household, person) {
    const party = await startParty(household, person);
    return requestFor?.(party, household);
  },
});

const aboutId = (route, answers, idIn) =>
  atParty(route, answers, party => ({
    path: route.split(' ')[1].replace(':id', idIn(party)),
  }));
const firstEntry = ({ queue }) => queue[0].id;
const firstToJoin = ({ people, host }) =>
  people.find(({ id, isVisitor }) => id !== host.id && !isVisitor).id;

const forAll = { ...forListeners(200), visitor: 200 };
const forHost = { ...seenOnlyBy('member', 200), otherMember: 403 };
const forHostsOwnDevice = { ...forHost, guest: 403, tv: 403 };
const forPeople = { ...forHost, otherMember: 200, visitor: 200, tv: 403 };

export const rows = [
  atParty('GET /api/party', forAll),
  atParty('GET /api/party/tracks', forAll),
  atParty('GET /api/party/ended', forAnyone(200), ({ joinCode }) => ({
    path: `/api/party/ended?code=${joinCode}`,
  })),
  atParty('POST /api/party', forListeners(200)),
  atParty(
    'POST /api/party/join',
    { ...forListeners(200), guest: 404, tv: 403 },
    ({ joinCode }) => ({ body: { code: joinCode } }),
  ),
  atParty('POST /api/party/leave', { ...forPeople, member: 409 }),
  atParty('POST /api/party/queue', forPeople, async ({ queue }, { member }) => {
    await member.delete(`/api/party/queue/${queue[0].id}`);
    return { body: { trackId: queue[0].track.id } };
  }),
  aboutId('DELETE /api/party/queue/:id', forHost, firstEntry),
  aboutId('POST /api/party/queue/:id/restore', forHost, firstEntry),
  aboutId('PUT /api/party/queue/:id/vote', forPeople, firstEntry),
  aboutId('DELETE /api/party/queue/:id/vote', forPeople, firstEntry),
  // Nothing plays, so there is nothing to skip.
  atParty('POST /api/party/skip', { ...forHost, member: 409 }, ({ queue }) => ({
    body: { trackId: queue[0].track.id },
  })),
  // The member calls from a new session, which is not the device that hosts.
  atParty('PUT /api/party/playing', { ...forHost, member: 403 }, () => ({
    body: { state: 'paused' },
  })),
  { route: 'GET /api/party/folders', answers: forOwnDevices(200) },
  atParty('PUT /api/party/visitors', forHostsOwnDevice, ({ visitors }) => ({
    body: { folderIds: visitors.folderIds },
  })),
  atParty('DELETE /api/party/visitors', forHostsOwnDevice),
  aboutId('POST /api/party/people/:id/admit', forHostsOwnDevice, firstToJoin),
  aboutId('DELETE /api/party/people/:id', forHostsOwnDevice, firstToJoin),
  atParty('POST /api/auth/visit/check', forAnyone(200), ({ visitors }) => ({
    body: { link: visitors.link },
  })),
  atParty('POST /api/auth/visit', forAnyone(200), ({ visitors }) => ({
    body: { link: visitors.link, name: randomUUID().slice(0, 8) },
  })),
  atParty('DELETE /api/party', forHost),
];
