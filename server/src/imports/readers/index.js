import { serverReaders } from '../formerServer/kinds.js';
import { navidromeReader } from '../navidrome/navidromeReader.js';
import { tagReader } from '../tags/tagReader.js';
import { iTunes } from './iTunes.js';
import { lastFmCsv } from './lastFmCsv.js';
import { lastFmJsonFiles } from './lastFmJson.js';
import { listenBrainz } from './listenBrainz.js';
import { playlistFiles } from './playlistFiles.js';
import { smartPlaylistFile } from './smartPlaylistFile.js';
import { spotifyFiles } from './spotify.js';
import { woodnote } from './woodnote.js';

/**
 * A reader is `{ source, recognises?(file), isWhole?, read({ files, scratchDir, add, progress, db, caller, importId, options }) }`.
 * It hands `add` the records of read/records.js. Each uploaded file goes to the first reader that
 * recognises it, with the others of its kind unless each `isWhole`: a history of its own, which the next may repeat.
 * A reader of no file is started by its `source`, and reports `progress` from 0 to 1.
 */
export const READERS = [
  ...serverReaders,
  tagReader,
  navidromeReader,
  woodnote,
  iTunes,
  ...spotifyFiles,
  listenBrainz,
  ...lastFmJsonFiles,
  smartPlaylistFile,
  lastFmCsv,
  playlistFiles,
];
