import cloneDeepWith from 'lodash/cloneDeepWith.js';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import intersectionBy from 'lodash/intersectionBy.js';
import { playlistIdsIn } from '../../../../protocol/rules/fields.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { insertImportedKeepOuts } from '../../listening/keepOutQueries.js';
import {
  deleteImportedFrom,
  findWaveChoices,
  insertImportedCorrections,
  insertImportedLetIns,
  insertImportedWave,
} from './waveChoiceQueries.js';

const WAVE_MARKS = {
  keptOut: { insert: insertImportedKeepOuts, topic: 'keepOuts' },
  wrongMoods: { insert: insertImportedCorrections, topic: 'moods' },
};

export const isWaveMark = ({ field }) => field in WAVE_MARKS;

/** As with any imported mark, whatever the listener chooses here wins, before or after. */
export async function writeWaveMarks(tx, caller, importId, marks) {
  const kindOf = ({ subject, field }) => `${subject} ${field}`;
  for (const some of Object.values(groupBy(marks, kindOf))) {
    const { insert, topic } = WAVE_MARKS[some[0].field];
    await insert(tx, caller, importId, some);
    await notifyDevices(tx, topic, caller);
  }
}

const genreMark = ({ key, name, at }) => ({
  subject: 'genre',
  subjectId: key,
  field: 'keptOut',
  name,
  at: at && new Date(at),
});

/** A saved wave with this server's ids for the playlists that it is from. None if one of them did not come. */
function withOwnPlaylists(wave, ownIds) {
  const { rules } = wave.settings;
  const named = rules ? playlistIdsIn(rules) : [];
  const ownIdOf = value => (named.includes(value) ? ownIds[value] : undefined);
  return named.every(ownIdOf) ? cloneDeepWith(wave, ownIdOf) : [];
}

/**
 * Adds the kept-out genres, let-in kinds and saved waves of an import `{ id, kinds }`. Deleting one
 * of the last two leaves no trace, so after an undo only those come again that it `removed`.
 */
export async function writeWaveChoices(tx, caller, { id, kinds }, removed) {
  const { choices, playlistIds } = await findWaveChoices(tx, id);
  const { genres = [] } = choices;
  const letIns = intersection(choices.letIns, (removed ?? choices).letIns);
  const waves = intersectionBy(
    choices.savedWaves,
    (removed ?? choices).savedWaves,
    'name',
  );
  if (kinds.includes('likes')) {
    await writeWaveMarks(tx, caller, id, genres.map(genreMark));
    if (await insertImportedLetIns(tx, caller, id, letIns)) {
      await notifyDevices(tx, 'keepOuts', caller);
    }
  }
  if (kinds.includes('playlists')) {
    for (const wave of waves.flatMap(one =>
      withOwnPlaylists(one, playlistIds),
    )) {
      await insertImportedWave(tx, caller, id, wave);
      await notifyDevices(tx, 'savedWaves', caller);
    }
  }
}

/** Takes back all that an import chose for the wave, and gives what was removed, for `writeWaveChoices`. */
export async function undoWaveChoices(tx, caller, importId) {
  async function takeBack(table, topic) {
    const rows = await deleteImportedFrom(tx, caller, importId, table);
    if (rows.length > 0) {
      await notifyDevices(tx, topic, caller);
    }
    return rows;
  }
  await takeBack('wave_keep_outs', 'keepOuts');
  await takeBack('mood_corrections', 'moods');
  return {
    letIns: (await takeBack('wave_let_ins', 'keepOuts')).map(row => row.kind),
    savedWaves: await takeBack('saved_waves', 'savedWaves'),
  };
}
