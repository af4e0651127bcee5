// Known names only: real albums start with dots, "#" and "@" too.
const CLUTTER_NAMES = new Set([
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '.appledb',
  '.appledesktop',
  '.appledouble',
  '.cache',
  '.documentrevisions-v100',
  '.dropbox.cache',
  '.fseventsd',
  '.git',
  '.recycle',
  '.recycle.bin',
  '.snap',
  '.snapshot',
  '.snapshots',
  '.spotlight-v100',
  '.stfolder',
  '.streams',
  '.stversions',
  '.sync',
  '.syncarchive',
  '.synologyworkingdirectory',
  '.temporaryitems',
  '.thumbnails',
  '.wdmc',
  '.zfs',
  '@__thumb',
  '@eadir',
  '@recently-snapshot',
  '@recycle',
  '@sharebin',
  '@tmp',
  '@transcode',
  '__macosx',
  'lost+found',
  'network recycle bin',
  'network trash folder',
  'recycle bin',
  'system volume information',
  'temporary items',
  'trashbox',
  '~snapshot',
]);
const CLUTTER_PATTERN =
  /^\.(_|@__|@upload_cache$|trash(es|-\d+)?$|(trashed|pending)-\d+-)/i;
// Only in capitals are these the bins of old Windows disks, and not albums.
const OLD_BIN = /^RECYCLE[DR]$/;

export const isClutter = name =>
  CLUTTER_NAMES.has(name.toLowerCase()) ||
  CLUTTER_PATTERN.test(name) ||
  OLD_BIN.test(name);

const COVER_FOLDER =
  /^(((album ?|cover ?)?art(works?)?|covers?|scans?|images|pictures|booklet)( & |$))+$/i;

export const isCoverFolder = name => COVER_FOLDER.test(name);

const SHELF =
  /^((studio |live )?albums|singles( & eps)?|eps|compilations?|discography|music|downloads|lossless|lossy)$/i;

/** A folder that sorts albums, and is nobody's name. */
export const isShelf = name => SHELF.test(name);
