import { tidyCode } from '../../../protocol/accounts.js';
import { lockUser } from '../accounts/userQueries.js';
import { withFreeCode } from '../devices/screenCodes.js';
import { Refusal, conflict, forbidden } from '../errors.js';
import { announceParty } from './partyUpdates.js';
import {
  deleteParty,
  findPartyOf,
  findPartyToJoin,
  hasEnded,
  insertParty,
  moveParty,
  noteRemoval,
  placePerson,
  takePersonOut,
  touchPartyOf,
} from './partyQueries.js';
import { readParty } from './partyView.js';
import { notePoll } from './playbackQueries.js';

export const hostOnly = () =>
  forbidden('Only the host can do this', 'host_only');
export const partyOver = () =>
  new Refusal(404, 'party_over', 'The party has ended');
export const removedFromParty = () =>
  forbidden('The host removed you from this party', 'removed_from_party');
const stillHosting = () =>
  conflict('End the party that you are hosting first', 'still_hosting');

/** Runs `steps` on the caller's party, and tells its people. */
const withPartyOf = (db, caller, steps) =>
  db.transaction(async tx => {
    const party = await touchPartyOf(tx, caller);
    if (!party) {
      throw partyOver();
    }
    await steps(tx, party);
    await announceParty(tx, party.id);
  });

export const changeParty = (db, caller, steps) =>
  withPartyOf(db, caller, (tx, party) => {
    if (!party.admitted) {
      throw forbidden('The host has not let you in yet');
    }
    return steps(tx, party);
  });

export const changeOwnParty = (db, caller, steps) =>
  changeParty(db, caller, (tx, party) => {
    if (party.hostId !== caller.userId) {
      throw hostOnly();
    }
    return steps(tx, party);
  });

async function findByCode(tx, caller, code) {
  const party = await findPartyToJoin(tx, caller, code);
  if (!party) {
    throw (await hasEnded(tx, code))
      ? partyOver()
      : new Refusal(404, 'party_code_invalid', 'No party has that code');
  }
  if (party.wasRemoved) {
    throw removedFromParty();
  }
  return party;
}

/** Starting, joining, leaving and ending. */
export function createParties({ db, basePath }) {
  const enter = (caller, findParty) =>
    db.transaction(async tx => {
      await lockUser(tx, caller.userId);
      const { id: partyId } = await findParty(tx);
      await placePerson(tx, caller.userId, partyId);
      await announceParty(tx, partyId);
    });

  return {
    async describe(caller) {
      const party = await findPartyOf(db, caller);
      if (!party) {
        return null;
      }
      const isHosting = party.hostDeviceId === caller.sessionId;
      if (isHosting && (await notePoll(db, party.id))) {
        await announceParty(db, party.id);
      }
      return (await readParty(db, party.id, basePath)).viewFor(caller);
    },

    /** A party that the caller already hosts moves to this device, with its code and queue. */
    host: caller =>
      enter(
        caller,
        async tx =>
          (await moveParty(tx, caller)) ??
          withFreeCode(code => insertParty(tx, caller, code)),
      ),

    join: (caller, typedCode) =>
      enter(caller, async tx => {
        const party = await findByCode(tx, caller, tidyCode(typedCode));
        const present = await findPartyOf(tx, caller);
        if (present?.hostId === caller.userId && present.id !== party.id) {
          throw stillHosting();
        }
        return party;
      }),

    leave: caller =>
      withPartyOf(db, caller, (tx, party) => {
        if (party.hostId === caller.userId) {
          throw stillHosting();
        }
        return takePersonOut(tx, party.id, caller.userId);
      }),

    /** Also someone who has just left by themselves. */
    remove: (caller, userId) =>
      changeOwnParty(db, caller, async (tx, party) => {
        if (userId === party.hostId) {
          throw stillHosting();
        }
        await takePersonOut(tx, party.id, userId);
        await noteRemoval(tx, party.id, userId);
      }),

    end: caller =>
      changeOwnParty(db, caller, (tx, party) => deleteParty(tx, party.id)),

    hasEnded: typedCode => hasEnded(db, tidyCode(typedCode)),
  };
}
