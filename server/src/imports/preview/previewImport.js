import { rm } from 'node:fs/promises';
import chunk from 'lodash/chunk.js';
import { badRequest } from '../../errors.js';
import { insertRows } from '../../scanner/save/bulkQueries.js';
import { finishWork } from '../finishWork.js';
import { matchEntries } from '../match/matchEntries.js';
import { SAME_LENGTH_MS } from '../match/rules.js';
import { readSource } from '../read/readSource.js';
import { createItems, historyOf } from './items.js';
import { playlistRows } from './playlistRows.js';
import { sampleItems, saveSummary } from './previewQueries.js';
import { checkWaveChoices } from './waveChoices.js';

const ITEMS_AT_ONCE = 2000;
const NOTES_MAX = 100;
// How much of the whole is done after each step.
const PROGRESS = { read: 0.6, matched: 0.8 };

function itemRow(importId, item) {
  const { subject, names } = item.entries[0];
  const { verdict, doubt, found } = item;
  const { listens, marks, lastPlayedAt, ...counts } = historyOf(item);
  const idOf = wanted => (subject === wanted ? found?.id : null);
  return {
    import_id: importId,
    number: item.number,
    subject,
    title: names.title,
    artist: names.artist,
    album: names.album,
    path: names.path,
    duration_ms: names.durationMs,
    verdict,
    doubt,
    same_length:
      Math.abs(names.durationMs - found?.durationMs) <= SAME_LENGTH_MS,
    taken: verdict === 'matched',
    track_id: idOf('track'),
    album_id: idOf('album'),
    artist_id: idOf('artist'),
    plays: counts.plays,
    play_count: counts.playCount,
    skip_count: counts.skipCount,
    last_played_at: lastPlayedAt && new Date(lastPlayedAt).toISOString(),
    marks: Object.keys(marks).length > 0 ? JSON.stringify(marks) : null,
    listens: found && listens.length > 0 ? JSON.stringify(listens) : null,
  };
}

/** Reads and matches a source, and stores what it would bring. Nothing of the listener's changes. */
export async function previewImport(db, job, progress) {
  const { id, caller } = job;
  const { source, entries, playlists, waveChoices, unnamed } = await readSource(
    db,
    job,
    share => progress(share * PROGRESS.read),
  );
  if (job.upload) {
    // It may hold passwords or addresses, so it is gone before the preview is ready.
    await rm(job.upload.dir, { recursive: true, force: true });
  }
  if (entries.length + playlists.length + waveChoices.length === 0) {
    throw badRequest(
      'There are no plays, likes, ratings or playlists in it',
      'nothing_found',
    );
  }
  const { add, all, numbersOf } = createItems(playlists);
  await db.withConnection(connection =>
    matchEntries(connection, caller, entries, add),
  );
  const items = all();
  const { rows, notes } = playlistRows(id, playlists, numbersOf);
  const wave = checkWaveChoices(waveChoices, playlists);
  notes.push(...wave.notes);
  if (unnamed > 0) {
    notes.unshift({ code: 'unnamed_left_out', count: unnamed });
  }
  await db.transaction(async tx => {
    for (const some of chunk(items, ITEMS_AT_ONCE)) {
      const share = some[0].number / items.length;
      progress(PROGRESS.matched + share * (1 - PROGRESS.matched));
      await insertRows(
        tx,
        'import_items',
        some.map(item => itemRow(id, item)),
      );
    }
    await insertRows(tx, 'import_playlists', rows);
    await sampleItems(tx);
    await saveSummary(tx, id, {
      source,
      waveChoices: wave.choices,
      notes: notes.slice(0, NOTES_MAX),
    });
    await finishWork(tx, job, 'ready');
  });
}
