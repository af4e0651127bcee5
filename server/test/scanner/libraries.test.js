import { describe } from 'node:test';
import { setUpLibrary } from './scannedLibrary.js';
import { describeAlbums } from './suites/albums.js';
import { describeArtists } from './suites/artists.js';
import { describeAwkwardLibraries } from './suites/awkwardLibraries.js';
import { describeCueSheets } from './suites/cueSheets.js';
import { describeDiscFolders } from './suites/discFolders.js';
import { describeFormatCopies } from './suites/formatCopies.js';
import { describeKeepingHistory } from './suites/keepingHistory.js';
import { describeLegacyNames } from './suites/legacyNames.js';
import { describeLinks } from './suites/links.js';
import { describeNaming } from './suites/naming.js';
import { describeReturningFiles } from './suites/returningFiles.js';
import { describeSideFiles } from './suites/sideFiles.js';

// They share one server, which costs more to start than any of them does to run.
describe('scanned libraries', () => {
  const library = setUpLibrary();
  describeAwkwardLibraries(library);
  describeAlbums(library);
  describeArtists(library);
  describeDiscFolders(library);
  describeFormatCopies(library);
  describeCueSheets(library);
  describeNaming(library);
  describeLegacyNames(library);
  describeSideFiles(library);
  describeLinks(library);
  describeKeepingHistory(library);
  describeReturningFiles(library);
});
