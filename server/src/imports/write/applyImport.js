import partition from 'lodash/partition.js';
import { lockUser } from '../../accounts/userQueries.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { importMarks, undoImportedMarks } from '../../listening/marks.js';
import { finishWork } from '../finishWork.js';
import { saveSummary } from '../preview/previewQueries.js';
import { writeListens } from './writeListens.js';
import { undoPlaylists, writePlaylists } from './writePlaylists.js';
import {
  deleteImportedEvents,
  deleteItems,
  findMarkedItems,
  findOtherApplied,
  noteHistoryRewritten,
  recountUndatedPlays,
  saveChoices,
  withdrawChoices,
} from './writeQueries.js';
import {
  isWaveMark,
  undoWaveChoices,
  writeWaveChoices,
  writeWaveMarks,
} from './writeWaveChoices.js';

const KIND_OF_MARK = {
  liked: 'likes',
  rating: 'ratings',
  resumeMs: 'plays',
  keptOut: 'likes',
  wrongMoods: 'likes',
};

const marksOf = ({ subject, subjectId, marks }) =>
  Object.entries(marks).map(([field, { value, at }]) => ({
    subject,
    subjectId,
    field,
    value,
    at: at && new Date(at),
  }));

/** Adds the listens and marks of an import `{ id, kinds }` that the listener lacks, so it may run any number of times. */
async function writeHistory(tx, caller, scope, progress) {
  await writeListens(tx, caller, scope, progress);
  const isChosen = ({ field }) => scope.kinds.includes(KIND_OF_MARK[field]);
  for await (const items of findMarkedItems(tx, scope)) {
    const [ofWave, others] = partition(
      items.flatMap(marksOf).filter(isChosen),
      isWaveMark,
    );
    await importMarks(tx, caller, scope.id, others);
    await writeWaveMarks(tx, caller, scope.id, ofWave);
  }
}

/** One transaction, so that a crash leaves all of it or none. */
const changeHistory = (db, job, endState, change) =>
  db.transaction(async tx => {
    await lockUser(tx, job.caller.userId);
    await change(tx);
    await noteHistoryRewritten(tx, job.caller);
    await notifyDevices(tx, 'plays', job.caller);
    await finishWork(tx, job, endState);
  });

export function applyImport(db, job, progress) {
  const { id, caller, choices } = job;
  return changeHistory(db, job, 'applied', async tx => {
    await saveChoices(tx, id, choices);
    await writeHistory(tx, caller, { id, kinds: choices.kinds }, progress);
    if (choices.kinds.includes('playlists')) {
      await writePlaylists(tx, caller, id);
    }
    await writeWaveChoices(tx, caller, { id, kinds: choices.kinds });
    await saveSummary(tx, id);
    await recountUndatedPlays(tx, caller, id);
  });
}

/** What this import added may have stood for another's too, so the others are written again where they overlap it. */
export function undoImport(db, job) {
  const { id, caller } = job;
  return changeHistory(db, job, 'undone', async tx => {
    await withdrawChoices(tx, id);
    await deleteImportedEvents(tx, caller, id);
    await undoImportedMarks(tx, caller, id);
    await undoPlaylists(tx, caller, id);
    const removed = await undoWaveChoices(tx, caller, id);
    for (const other of await findOtherApplied(tx, caller, id)) {
      await writeHistory(tx, caller, { ...other, overlapping: id });
      await writeWaveChoices(tx, caller, other, removed);
    }
    await recountUndatedPlays(tx, caller, id);
    await deleteItems(tx, id);
  });
}
