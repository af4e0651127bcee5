import { EVERYONE, notifyDevices } from '../../database/notifyDevices.js';
import {
  findMergesToRepeat,
  findMergesToUndo,
  mergeHistory,
  sampleMerges,
  unmergeHistory,
} from '../../listening/mergeQueries.js';
import { createSpool } from '../process/spool.js';
import { updateRows } from '../save/bulkQueries.js';
import {
  backdateAlbums,
  findAlbumSuccessors,
  findLostTracks,
  findPossibleSuccessors,
  findRowsWithOtherFile,
  forgetOwnRegroupings,
  swapAnalyses,
  touchTracks,
} from './identityQueries.js';
import { openMatcher } from './matcher.js';
import { SUCCESSOR } from './rules.js';

const idsIn = merges => merges.flatMap(({ fromId, toId }) => [fromId, toId]);

/** A second swap undoes the first. */
async function swapFiles(tx, merges) {
  if (merges.length > 0) {
    const ids = idsIn(merges);
    const otherIds = merges.flatMap(({ fromId, toId }) => [toId, fromId]);
    const rows = await findRowsWithOtherFile(tx, ids, otherIds);
    await updateRows(tx, 'tracks', rows);
    await forgetOwnRegroupings(tx);
    await swapAnalyses(tx, ids, otherIds);
    await backdateAlbums(tx, ids);
  }
}

/** Rounds in which no id comes twice. Merges that share one keep their order. */
function inRounds(merges) {
  const rounds = [];
  const nextRound = new Map();
  for (const merge of merges) {
    const ids = idsIn([merge]);
    const round = Math.max(...ids.map(id => nextRound.get(id) ?? 0));
    (rounds[round] ??= []).push(merge);
    ids.forEach(id => nextRound.set(id, round + 1));
  }
  return rounds;
}

/** `changeHistory` makes the merges or undoes them. */
const apply = (connection, changeHistory, kind, merges) =>
  connection.transaction(async tx => {
    for (const round of inRounds(merges)) {
      await swapFiles(
        tx,
        round.filter(({ swapped }) => swapped),
      );
      const topics = await changeHistory(tx, kind, round);
      if (kind === 'track' && topics.size > 0) {
        await touchTracks(tx, idsIn(round));
      }
      for (const topic of topics) {
        await notifyDevices(tx, topic, EVERYONE);
      }
    }
  });

async function applyAll(connection, changeHistory, kind, findMerges) {
  let merges;
  while ((merges = await findMerges(connection, kind)).length > 0) {
    await apply(connection, changeHistory, kind, merges);
  }
}

function mergeOf(copy) {
  const [older, newer] = [copy, copy.known].sort((a, b) => a.id - b.id);
  return { fromId: newer.id, toId: older.id, swapped: older !== copy };
}

/** Gives each copy one lost track at most. Resolves with whether any got one. */
async function mergeLostTracks(connection) {
  const lost = findLostTracks(connection);
  const matcher = await openMatcher(connection, SUCCESSOR, lost);
  if (matcher.isEmpty()) {
    return false;
  }
  const copies = createSpool(connection);
  for await (const page of findPossibleSuccessors(connection)) {
    for (const copy of page) {
      await copies.add(copy);
    }
  }
  await matcher.matchSpool(SUCCESSOR, copies);
  let hasMerged = false;
  for (const page of copies.pages()) {
    const heirs = (await page.read()).filter(({ known }) => known);
    await apply(connection, mergeHistory, 'track', heirs.map(mergeOf));
    hasMerged ||= heirs.length > 0;
  }
  return hasMerged;
}

/**
 * People add the new file first and delete the old one later, so a scan in between sees two tracks.
 * Once one is gone, the older id takes the file that is left, and the history of both. No scan can
 * tell a deleted file from one on a disk that is away, so this is undone if the file comes back.
 */
export async function settleSuccessors(connection) {
  for (const kind of ['track', 'album']) {
    await applyAll(connection, unmergeHistory, kind, findMergesToUndo);
    await applyAll(connection, mergeHistory, kind, findMergesToRepeat);
  }
  while (await mergeLostTracks(connection)) {
    await sampleMerges(connection);
  }
  await applyAll(connection, mergeHistory, 'album', findAlbumSuccessors);
}
