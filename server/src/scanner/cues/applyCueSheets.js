import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { groupBy } from '../../groupBy.js';
import { isCountingTitle } from '../../tags/placeholders.js';
import { REASONS } from '../reasons.js';
import { nameOf, parentOf } from '../storedPaths.js';
import { splitDisc } from '../walk/discNames.js';
import { divideFile } from './divideFile.js';
import { entryTags } from './entryTags.js';
import { filesBeside, filesOfSheet, stemOf } from './filesOfSheet.js';
import { isEmbedded, sheetsIn } from './sheetsIn.js';

const audioCount = entries => entries.filter(({ isAudio }) => isAudio).length;

const entriesByFile = sheet =>
  [...groupBy(sheet.entries, ({ fileName }) => fileName)].filter(
    ([, entries]) => audioCount(entries) > 0,
  );

// A ripper writes a sheet for split files too, with one entry in each.
const dividesFiles = sheet =>
  audioCount(sheet.entries) > entriesByFile(sheet).length;

/** Each `{ sheet, file, entries }` by which a sheet could divide one of the files. */
const divisionsBy = (sheet, audioFiles) =>
  entriesByFile(sheet)
    .flatMap(([fileName, entries], at, { length }) => {
      const isOnlyFile = length === 1;
      return filesOfSheet(sheet, { fileName, isOnlyFile }, audioFiles).map(
        file => ({
          sheet,
          file,
          isOnlyFile,
          entries: divideFile(file.reading, entries, { opensDisc: at === 0 }),
        }),
      );
    })
    .filter(({ entries }) => entries);

/** Of several sheets for one file, the one that is first to have more of these. */
const MERITS = [
  ({ sheet }) =>
    sheet.entries.some(
      ({ tags }) => tags.title && !isCountingTitle(tags.title),
    ),
  ({ sheet }) => !isEmbedded(sheet),
  // Rippers often save a second sheet for the letters that the first one lost.
  ({ sheet }) => sheet.source.reading.isUnicode === true,
  ({ entries, file }) => entries.at(-1).fileName === nameOf(file.name),
  ({ sheet, file }) => stemOf(sheet.source.name) === stemOf(file.name),
];

// One sheet for "Side A" and "Side B" counts through both, as one disc.
const discInNames = ({ sheet, file, isOnlyFile }) =>
  [...(isOnlyFile ? [file] : []), sheet.source]
    .map(({ name }) => splitDisc(stemOf(nameOf(name))).disc)
    .find(Boolean);

function setEntries(division) {
  const { sheet, file, entries } = division;
  file.cueSheet = {
    name: isEmbedded(sheet) ? undefined : sheet.source.name,
    disc: discInNames(division),
    entries: entries.map(entry => ({
      number: entry.number,
      startSecond: entry.startSecond,
      endSecond: entry.endSecond,
      tags: entryTags(entry, sheet, file.reading),
    })),
  };
}

/** Images of one album that each count from 1 are its discs, even where nothing says so. */
function numberUnnamedDiscs(files) {
  const timesOf = ({ cueSheet }) =>
    cueSheet.entries.map(({ startSecond }) => startSecond).join();
  const albums = groupBy(
    files.filter(({ cueSheet }) => cueSheet.entries[0].number <= 1),
    ({
      name,
      cueSheet: {
        entries: [{ tags }],
      },
    }) => [parentOf(name), tags.album, tags.albumArtist].join('\n'),
  );
  for (const images of albums.values()) {
    const discs = [...new Set(images.map(timesOf))];
    for (const file of discs.length > 1 ? images : []) {
      file.cueSheet.disc ??= discs.indexOf(timesOf(file)) + 1;
    }
  }
}

/** Why a sheet divides nothing, unless it is only left over from an image that has since been split. */
function problemOf(sheet, audioFiles) {
  const isLeftOver = isEmbedded(sheet)
    ? sheet.source.reading.tags.number
    : filesBeside(sheet, audioFiles).length >= audioCount(sheet.entries);
  if (sheet.isBroken) {
    return REASONS.brokenCueSheet;
  }
  return dividesFiles(sheet) && !isLeftOver ? REASONS.unfitCueSheet : undefined;
}

/**
 * Gives each of a directory's files that a cue sheet divides a `cueSheet`, which is
 * `{ name, disc, entries }`, and each file whose sheet is of no use a `cueProblem`.
 */
export function applyCueSheets({ files }, { ffmpegPath }) {
  const sheets = sheetsIn(files);
  if (sheets.length === 0) {
    return;
  }
  const audioFiles = files.filter(({ reading }) => reading?.tags);
  const divisions = sheets
    .filter(dividesFiles)
    .flatMap(sheet => divisionsBy(sheet, audioFiles));
  for (const sheet of sheets) {
    if (!divisions.some(division => division.sheet === sheet)) {
      sheet.source.cueProblem ??= problemOf(sheet, audioFiles);
    }
  }
  const best = orderBy(
    divisions,
    MERITS,
    MERITS.map(() => 'desc'),
  );
  for (const division of uniqBy(best, 'file')) {
    if (ffmpegPath) {
      setEntries(division);
    } else {
      division.sheet.source.cueProblem = REASONS.cueSheetNeedsFfmpeg;
    }
  }
  numberUnnamedDiscs(audioFiles.filter(({ cueSheet }) => cueSheet));
}
