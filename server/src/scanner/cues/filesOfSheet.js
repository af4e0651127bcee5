import path from 'node:path';
import { kindOfFile, withoutExtension } from '../../files/fileKinds.js';
import { spellingsOf } from '../../files/readableNames.js';
import { cleanText } from '../../tags/tagValues.js';
import { nameKey } from '../names.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import { isEmbedded } from './sheetsIn.js';

/** "Album.wav", "Album.flac" and "Album.flac.cue" all give "Album". */
export const stemOf = name =>
  kindOfFile(name) ? stemOf(withoutExtension(name)) : name;

const keyOf = name => nameKey(cleanText(stemOf(name)));

export const filesBeside = ({ source }, files) =>
  files.filter(({ name }) => parentOf(name) === parentOf(source.name));

/**
 * The audio that a sheet's FILE means, in each format that it is kept in. Most sheets
 * were written before the sound was compressed, and many before it was renamed.
 */
export function filesOfSheet(sheet, { fileName, isOnlyFile }, audioFiles) {
  if (isEmbedded(sheet)) {
    return isOnlyFile ? audioFiles.filter(file => file === sheet.source) : [];
  }
  const folder = parentOf(sheet.source.name);
  const written = fileName.replaceAll('\\', '/');
  const at = (place, part = name => name) =>
    audioFiles.filter(({ name }) =>
      [name, ...spellingsOf(name)].some(
        spelling => keyOf(part(spelling)) === keyOf(part(place)),
      ),
    );
  const guesses = [
    at(path.posix.join(folder, written)),
    at(childPath(folder, nameOf(written))),
    isOnlyFile ? at(sheet.source.name) : [],
    at(written, nameOf),
    isOnlyFile ? filesBeside(sheet, audioFiles) : [],
  ];
  const isOneRecording = files =>
    new Set(files.map(({ name }) => keyOf(name))).size === 1;
  return guesses.find(isOneRecording) ?? [];
}
