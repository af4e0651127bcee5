import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { OWNERS, notifyDevices } from '../../database/notifyDevices.js';
import { conflict, forbidden } from '../../errors.js';
import { unknownKind } from '../problems.js';
import {
  deleteFormerUsers,
  findRecordsAfter,
  insertFormerUser,
  insertRecords,
  linkImport,
} from './formerUserQueries.js';
import { findUsers, isNavidrome } from './navidromeQueries.js';
import {
  isSqlite,
  isWriteAheadLog,
  openDatabaseFile,
} from './openDatabaseFile.js';
import { recordsOfUser } from './recordsOfUser.js';

const RECORDS_AT_ONCE = 2000;

const withTotals = records => ({
  records,
  plays: sumBy(records, ({ playCount }) => playCount ?? 0),
  likes: records.filter(({ liked }) => liked).length,
  playlists: records.filter(({ playlist }) => playlist).length,
});

/** Sets each user's data aside, so that the file and the passwords in it can go before the owner says whose is whose. */
async function setUsersAside(tx, file) {
  const kept = [];
  await deleteFormerUsers(tx);
  for (const { id, name } of findUsers(file)) {
    const parts = chunk([...recordsOfUser(file, id)], RECORDS_AT_ONCE);
    if (parts.length > 0) {
      kept.push(await insertFormerUser(tx, name));
    }
    for (const records of parts) {
      await insertRecords(tx, kept.at(-1).id, withTotals(records));
    }
  }
  await notifyDevices(tx, 'imports', OWNERS);
  return kept;
}

async function addRecordsOf(formerUserId, { db, add }) {
  let found = { part: 0 };
  while ((found = await findRecordsAfter(db, formerUserId, found.part))) {
    for (const { listenTimes = [], ...record } of found.records) {
      add(record);
      listenTimes.forEach(at => add({ track: record.track, listen: { at } }));
    }
  }
}

/** The upload's own preview is of its only user, or of the one with the owner's name. */
async function readDatabase({ db, caller, importId, files, scratchDir, add }) {
  if (caller.role !== 'owner') {
    throw forbidden(
      'This is a database. Only an owner can bring in Navidrome’s, and hand your part to you',
      'database_needs_owner',
    );
  }
  const file = await openDatabaseFile(files, scratchDir);
  if (!isNavidrome(file)) {
    throw unknownKind();
  }
  const users = await db.transaction(tx => setUsersAside(tx, file));
  file.close();
  const isNamesake = ({ name }) =>
    name.toLowerCase() === caller.username.toLowerCase();
  const own = users.length === 1 ? users[0] : users.find(isNamesake);
  if (own) {
    await linkImport(db, own.id, importId);
    await addRecordsOf(own.id, { db, add });
  } else if (users.length > 0) {
    throw conflict(
      'Several people used this Navidrome. Say whose data goes to whom',
      'whose_is_whose',
    );
  }
}

export const navidromeReader = {
  source: 'navidrome',
  recognises: file => isSqlite(file) || isWriteAheadLog(file),
  read: reading =>
    reading.files
      ? readDatabase(reading)
      : addRecordsOf(reading.options.formerUserId, reading),
};
