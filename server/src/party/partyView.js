import partition from 'lodash/partition.js';
import { withArtworkUrl } from '../library/artwork/artworkUrls.js';
import { takeTurns } from './turns.js';
import {
  findParty,
  findPeople,
  findTracksForHost,
  findWaitingEntries,
} from './viewQueries.js';

/** Enough for the host's device to play on through a restart of the server. */
const TRACKS_AHEAD = 5;

export const canSkip = ({ playing, hostState, hostHasSocket }) =>
  Boolean(playing) && hostHasSocket && hostState !== 'otherMusic';

const describePerson = ({ admitted, ...person }) => person;

const describePlaying = ({ outline, track, ...playing }, basePath) => ({
  ...playing,
  track: withArtworkUrl(track, basePath),
  levels: [...Buffer.from(outline ?? '', 'hex')],
});

const describeQueue = (entries, playedBy, basePath) =>
  takeTurns(
    entries.map(entry => ({ ...entry, votes: entry.voterIds.length })),
    playedBy,
  ).map(({ id, addedBy, track, votes, round }) => ({
    id,
    addedBy,
    track: withArtworkUrl(track, basePath),
    votes,
    round,
  }));

/** Each view is the one before it, and a little more. */
function viewsOf(party, { queue, people, tracks }, basePath) {
  const [present, waiting] = partition(people, 'admitted');
  const outside = {
    id: party.id,
    active: party.active,
    host: party.host,
    isAdmitted: false,
  };
  const visitor = {
    ...outside,
    isAdmitted: true,
    hostDeviceName: party.hostDeviceName,
    hostState: party.hostState,
    people: present.map(describePerson),
    peopleCount: present.length,
    playing: party.playing && describePlaying(party.playing, basePath),
    queue,
  };
  const member = {
    ...visitor,
    joinCode: party.joinCode,
    hostDeviceId: party.hostDeviceId,
    tracks: [],
  };
  const host = {
    ...member,
    canSkip: canSkip(party),
    visitors: party.visitorLink && {
      link: party.visitorLink,
      folderIds: party.visitorFolderIds,
      waiting: waiting.map(describePerson),
    },
  };
  const hostDevice = {
    ...host,
    tracks: tracks.map(track => withArtworkUrl(track, basePath)),
  };
  return { outside, visitor, member, host, hostDevice };
}

function viewNameFor({ userId, sessionId }, party, { admitted, isVisitor }) {
  if (userId === party.host.id) {
    return sessionId === party.hostDeviceId ? 'hostDevice' : 'host';
  }
  if (isVisitor) {
    return admitted ? 'visitor' : 'outside';
  }
  return 'member';
}

/**
 * Reads a party once for all who are to see it. `viewFor(caller)` gives null for someone who is not at it.
 * While it `restsOnPoll`, the host's device may go away with no notice.
 */
export async function readParty(db, partyId, basePath) {
  const [party, entries, people] = await Promise.all([
    findParty(db, partyId),
    findWaitingEntries(db, partyId),
    findPeople(db, partyId),
  ]);
  if (!party) {
    return { viewFor: () => null };
  }
  const queue = describeQueue(entries, party.playedBy, basePath);
  const tracks = await findTracksForHost(
    db,
    { userId: party.host.id },
    [party.playing ?? [], queue.slice(0, TRACKS_AHEAD)]
      .flat()
      .map(({ track }) => track.id),
  );
  const views = viewsOf(party, { queue, people, tracks }, basePath);
  const peopleById = new Map(people.map(person => [person.id, person]));

  return {
    restsOnPoll: !party.hostHasSocket && party.hostState !== 'away',
    viewFor(caller) {
      const person = peopleById.get(caller.userId);
      // A TV has no part in a party that its owner only visits.
      if (!person || (caller.sharedScreen && person.id !== party.host.id)) {
        return null;
      }
      const votedFor = entries
        .filter(({ voterIds }) => voterIds.includes(person.id))
        .map(({ id }) => id);
      return { ...views[viewNameFor(caller, party, person)], votedFor };
    },
  };
}
