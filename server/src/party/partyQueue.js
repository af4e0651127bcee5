import { PARTY_WAITING_MAX, waitingMaxFor } from '../../../protocol/party.js';
import { conflict, forbidden, orNotFound } from '../errors.js';
import { getTrack } from '../library/items.js';
import { withPartyFolders } from './choiceQueries.js';
import { changeOwnParty, changeParty, hostOnly } from './parties.js';
import {
  countWaiting,
  deleteVote,
  findUnplayedEntry,
  insertEntry,
  insertVote,
  markPlayed,
  setRemovedBy,
} from './queueQueries.js';
import { canSkip } from './partyView.js';
import { setPlaying, setState } from './playbackQueries.js';
import { findParty } from './viewQueries.js';

function checkRoom(caller, { hasTrack, own, all }) {
  if (hasTrack) {
    throw conflict('That track is already in the queue', 'already_waiting');
  }
  if (own >= waitingMaxFor(caller)) {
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
    await getTrack(tx, await withPartyFolders(tx, caller), trackId);
    const entry = { userId: caller.userId, trackId };
    checkRoom(caller, await countWaiting(tx, party.id, entry));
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
        checkRoom(caller, await countWaiting(tx, party.id, entry));
        await setRemovedBy(tx, entryId, null);
      } else if (entry.removedBy) {
        throw forbidden('Only whoever removed a track can put it back');
      }
    }),

  vote: (caller, entryId) =>
    changeParty(db, caller, (tx, party) =>
      insertVote(tx, party.id, { userId: caller.userId, entryId }),
    ),

  withdrawVote: (caller, entryId) =>
    changeParty(db, caller, tx =>
      deleteVote(tx, { userId: caller.userId, entryId }),
    ),

  notePlaying: (caller, { playedEntryIds = [], ...report }) =>
    changeParty(db, caller, async (tx, party) => {
      if (party.hostDeviceId !== caller.sessionId) {
        throw hostOnly();
      }
      await markPlayed(tx, party.id, playedEntryIds);
      if (!report.trackId || (await setPlaying(tx, caller, party.id, report))) {
        await setState(tx, party.id, report);
      }
    }),

  /** Names the track, so that a press that comes too late does not skip the next one. */
  skip: (caller, trackId) =>
    changeOwnParty(db, caller, async (tx, { id, hostId, hostDeviceId }) => {
      if (!canSkip(await findParty(tx, id))) {
        throw conflict('The party is not playing', 'party_not_playing');
      }
      sockets
        .deliver(
          { userId: hostId, sessionId: hostDeviceId },
          { type: 'partySkip', trackId },
        )
        .catch(sockets.logError);
    }),
});
