import { groupBy } from '../../groupBy.js';
import { findCodePage } from '../../tags/codePages.js';
import { childPath, parentOf } from '../storedPaths.js';

const cluesOf = ({ reading }) => (reading?.tags ?? reading)?.codePageClues;

/** The files whose tags or cue sheets were not read in the `codePage` that their folder turns out to have. */
export function misreadFiles({ path, files }) {
  const folders = groupBy(files.filter(cluesOf), ({ name }) => parentOf(name));
  return [...folders.values()].flatMap(neighbours => {
    const { codePage, garbled } = findCodePage(neighbours.map(cluesOf));
    return neighbours
      .map(file => ({
        file,
        path: childPath(path, file.name),
        codePage: garbled.has(cluesOf(file)) ? codePage : undefined,
      }))
      .filter(wanted => wanted.codePage !== wanted.file.reading.codePage);
  });
}
