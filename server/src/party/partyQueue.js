import { PARTY_WAITING_MAX } from '../../../protocol/party.js';
import { conflict, forbidden, orNotFound } from '../errors.js';
import { getTrack } from '../library/items.js';
import { changeParty, hostOnly } from './parties.js';
import {
  countWaiting,
  findUnplayedEntry,
  insertEntry,
  markPlayed,
  setPlaying,
  setRemovedBy,
} from './partyQueries.js';

function checkRoom({ hasTrack, own, all }) {
  if (hasTrack) {
    throw conflict('That track is already in the queue', 'already_waiting');
  }
  if (own >= PARTY_WAITING_MAX.person) {
    throw conflict(
      `You have ${own} tracks waiting. Add more once one has played`,
      'too_many_waiting',
    ).with({ max: own });
  }
  if (own > 0 && all >= PARTY_WAITING_MAX.party) {
    throw conflict(
      'The queue is full. Add more once a track has played',
      'party_full',
    );
  }
}

export const addToParty = (db, caller, trackId) =>
  changeParty(db, caller, async (tx, party) => {
    await getTrack(tx, caller, trackId);
    const entry = { userId: caller.userId, trackId };
    checkRoom(await countWaiting(tx, party.id, entry));
    await insertEntry(tx, party.id, entry);
  });

/** The host may change any entry, and others their own. */
const changeEntry = (db, caller, entryId, steps) =>
  changeParty(db, caller, async (tx, party) => {
    const entry = orNotFound(
      await findUnplayedEntry(tx, party.id, entryId),
      'Waiting track',
    );
    if (![party.hostId, entry.userId].includes(caller.userId)) {
      throw hostOnly();
    }
    await steps(tx, party, entry);
  });

/** What people can do to the tracks in their party's queue. */
export const createPartyQueue = ({ db, sockets }) => ({
  remove: (caller, entryId) =>
    changeEntry(db, caller, entryId, (tx, party, { removedBy }) =>
      setRemovedBy(tx, entryId, removedBy ?? caller.userId),
    ),

  restore: (caller, entryId) =>
    changeEntry(db, caller, entryId, async (tx, party, entry) => {
      if (entry.removedBy === caller.userId) {
        checkRoom(await countWaiting(tx, party.id, entry));
        await setRemovedBy(tx, entryId, null);
      } else if (entry.removedBy) {
        throw forbidden('Only whoever removed a track can put it back');
      }
    }),

  notePlaying: (caller, { playedEntryIds, ...playing }) =>
    changeParty(db, caller, async (tx, party) => {
      if (party.hostDeviceId !== caller.sessionId) {
        throw hostOnly();
      }
      await markPlayed(tx, party.id, playedEntryIds);
      await setPlaying(tx, caller, party.id, playing);
    }),

  /** Names the track, so that a press that comes too late does not skip the next one. */
  skip: (caller, trackId) =>
    changeParty(db, caller, (tx, { hostId, hostDeviceId }) => {
      if (hostId !== caller.userId) {
        throw hostOnly();
      }
      sockets
        .deliver(
          { userId: hostId, sessionId: hostDeviceId },
          { type: 'partySkip', trackId },
        )
        .catch(sockets.logError);
    }),
});
