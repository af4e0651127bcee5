import { parseCueSheet } from '../../tags/parseCueSheet.js';
import { tidyTags } from '../../tags/tidyTags.js';

const withTidyTags = item => ({ ...item, tags: tidyTags({ cue: item.tags }) });

// FLAC's own block has nothing but times.
const sheetOfStarts = starts => ({
  tags: [],
  entries: starts.map((startSecond, at) => ({
    number: at + 1,
    isAudio: true,
    startSecond,
    tags: [],
  })),
});

const linesIn = ({ reading }) => reading?.cueLines ?? reading?.tags?.cueLines;

function sheetsOf(source) {
  const cueLines = linesIn(source);
  const { cueStarts } = source.reading;
  return [
    ...(cueLines ? [parseCueSheet(cueLines)] : []),
    ...(cueStarts ? [sheetOfStarts(cueStarts)] : []),
  ].map(sheet => ({
    source,
    isBroken: !sheet,
    ...withTidyTags(sheet ?? { tags: [] }),
    entries: sheet?.entries.map(withTidyTags) ?? [],
  }));
}

/** The cue sheets among and inside a directory's files, as `{ source, isBroken, tags, entries }`. */
export const sheetsIn = files =>
  files
    .filter(file => linesIn(file) || file.reading?.cueStarts)
    .flatMap(sheetsOf);

export const isEmbedded = ({ source }) => source.kind === 'audio';
