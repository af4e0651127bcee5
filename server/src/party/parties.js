import { tidyCode } from '../../../protocol/accounts.js';
import { lockUser } from '../accounts/userQueries.js';
import { publish } from '../database/bus.js';
import { withFreeCode } from '../devices/screenCodes.js';
import { Refusal, conflict, forbidden } from '../errors.js';
import { PARTY_CHANGED } from './partyUpdates.js';
import {
  deleteParty,
  findPartyOf,
  findPartyToJoin,
  insertParty,
  moveParty,
  placePerson,
  removePerson,
  touchPartyOf,
} from './partyQueries.js';
import { readParty, viewNameFor } from './partyView.js';

export const hostOnly = () =>
  forbidden('Only the host can do this', 'host_only');
const stillHosting = () =>
  conflict('End the party that you are hosting first', 'still_hosting');

/** Runs `steps` on the caller's party, and tells its people. */
export const changeParty = (db, caller, steps) =>
  db.transaction(async tx => {
    const party = await touchPartyOf(tx, caller);
    if (!party) {
      throw new Refusal(404, 'party_over', 'The party is over');
    }
    await steps(tx, party);
    await publish(tx, PARTY_CHANGED, { partyId: party.id });
  });

/** Starting, joining, leaving and ending. */
export function createParties({ db, basePath }) {
  const enter = (caller, findParty) =>
    db.transaction(async tx => {
      await lockUser(tx, caller.userId);
      const { id: partyId } = await findParty(tx);
      await placePerson(tx, caller.userId, partyId);
      await publish(tx, PARTY_CHANGED, { partyId });
    });

  return {
    async describe(caller) {
      const party = await findPartyOf(db, caller);
      const views = party && (await readParty(db, party.id, basePath));
      return views ? views[viewNameFor(caller, views)] : null;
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
        const party = await findPartyToJoin(tx, caller, tidyCode(typedCode));
        if (!party) {
          throw new Refusal(
            404,
            'party_code_invalid',
            'No party has that code',
          );
        }
        const present = await findPartyOf(tx, caller);
        if (present?.hostId === caller.userId && present.id !== party.id) {
          throw stillHosting();
        }
        return party;
      }),

    leave: caller =>
      changeParty(db, caller, (tx, party) => {
        if (party.hostId === caller.userId) {
          throw stillHosting();
        }
        return removePerson(tx, caller.userId);
      }),

    end: caller =>
      changeParty(db, caller, (tx, party) => {
        if (party.hostId !== caller.userId) {
          throw hostOnly();
        }
        return deleteParty(tx, party.id);
      }),
  };
}
