import { groupBy } from '../../groupBy.js';
import { findCodePage, inCodePage } from '../../tags/codePages.js';
import { childPath, parentOf } from '../storedPaths.js';

const cluesOf = ({ reading }) => (reading?.tags ?? reading)?.codePageClues;

// Many accents can look like another code page, but not if the path has the same Latin words.
const pathConfirms = (path, { texts }) =>
  texts.some(
    text => /[a-z]/i.test(text) && path.normalize().includes(inCodePage(text)),
  );

/** The files whose tags or cue sheets were not read in the `codePage` that their folder turns out to have. */
export function misreadFiles({ path, files }) {
  const folders = groupBy(files.filter(cluesOf), ({ name }) => parentOf(name));
  return [...folders.values()].flatMap(neighbours => {
    const inDoubt = neighbours.filter(
      file => !pathConfirms(childPath(path, file.name), cluesOf(file)),
    );
    const { codePage, garbled } = findCodePage(inDoubt.map(cluesOf));
    return neighbours
      .map(file => ({
        file,
        path: childPath(path, file.name),
        codePage: garbled.has(cluesOf(file)) ? codePage : undefined,
      }))
      .filter(wanted => wanted.codePage !== wanted.file.reading.codePage);
  });
}
