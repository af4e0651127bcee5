import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { tidyUsername, usernameKey } from '../../../../protocol/accounts.js';
import {
  VISITOR_LIMITS,
  visitorNameProblem,
} from '../../../../protocol/party.js';
import { hashSecret } from '../../accounts/codes.js';
import { openSession } from '../../accounts/sessions.js';
import { Refusal, badRequest, conflict } from '../../errors.js';
import { singlePage } from '../../http/shortList.js';
import { changeOwnParty, partyOver, removedFromParty } from '../parties.js';
import { announceParty } from '../partyUpdates.js';
import { findPeople } from '../viewQueries.js';
import {
  admitVisitor,
  closeToVisitors,
  findByLink,
  findOwnFolders,
  insertVisitor,
  openToVisitors,
} from './visitorQueries.js';

const LINK_BYTES = 16;
// No longer than its media key, which a visitor cannot renew.
const PASS_DAYS = 7;

/** The party of a `link` with its people, unless it has no place for the device that holds `formerPass`. */
async function findOpenParty(tx, { link, formerPass }) {
  const party = await findByLink(tx, link, hashSecret(formerPass));
  if (!party) {
    throw partyOver();
  }
  if (party.wasRemoved) {
    throw removedFromParty();
  }
  if (party.isClosed) {
    throw new Refusal(410, 'visitors_closed', 'This link is no longer open');
  }
  return { ...party, people: await findPeople(tx, party.id) };
}

const isFull = ({ people }) =>
  people.filter(({ isVisitor }) => isVisitor).length >= VISITOR_LIMITS.atOnce;

function checkName(name, { people }) {
  const max = VISITOR_LIMITS.name;
  const problem = visitorNameProblem(name);
  if (problem) {
    throw badRequest(`Use 1 to ${max} visible characters`, problem).with({
      max,
    });
  }
  const key = usernameKey(name);
  if (people.some(({ username }) => usernameKey(username) === key)) {
    throw conflict('Someone at the party has that name', 'party_name_taken');
  }
}

export async function checkLink(db, fields) {
  const party = await findOpenParty(db, fields);
  return { ...party, isFull: isFull(party) };
}

/** Once the host has removed someone, newcomers wait for the host's word: a new browser proves nothing. */
export const signInAsVisitor = (db, { name, ...fields }) =>
  db.transaction(async tx => {
    const party = await findOpenParty(tx, fields);
    if (isFull(party)) {
      throw conflict('The party has no room for more', 'too_many_visitors');
    }
    checkName(name, party);
    const visitor = await insertVisitor(tx, party.id, {
      name: tidyUsername(name),
      passHash: hashSecret(fields.formerPass),
      admitted: !party.asksHost,
      days: PASS_DAYS,
    });
    await announceParty(tx, party.id);
    return openSession(tx, visitor);
  });

export async function listOwnFolders(db, caller) {
  const items = (await findOwnFolders(db, caller)).map(folder => ({
    ...folder,
    name: path.basename(folder.path),
  }));
  return singlePage(items);
}

export const letVisitorsIn = (db, caller, folderIds) =>
  changeOwnParty(db, caller, (tx, party) => {
    if (!folderIds.every(id => caller.folderIds.includes(id))) {
      throw badRequest('There is no such music folder', 'unknown_folder');
    }
    const link = randomBytes(LINK_BYTES).toString('base64url');
    return openToVisitors(tx, party.id, { link, folderIds });
  });

export const stopVisitors = (db, caller) =>
  changeOwnParty(db, caller, (tx, party) => closeToVisitors(tx, party.id));

export const admit = (db, caller, userId) =>
  changeOwnParty(db, caller, (tx, party) => admitVisitor(tx, party.id, userId));
