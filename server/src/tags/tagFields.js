import memoize from 'lodash/memoize.js';

// music-metadata's `common` has already lost what is needed here: "A1", "122.5", "March 2005".
const TAG_NAMES = {
  title: 'TITLE TIT2 TT2 ©NAM INAM NAME',
  titleSort: 'TITLESORT TSOT TST XSOT SONM TITLESORTORDER SORTNAME',
  artist: 'ARTIST TPE1 TP1 ©ART AUTHOR IART AUTH',
  artists: 'ARTISTS',
  artistSort: 'ARTISTSORT TSOP TSP XSOP SOAR ARTISTSORTORDER SORTARTIST',
  artistMbids: 'MUSICBRAINZARTISTID',
  album: 'ALBUM TALB TAL ©ALB ALBUMTITLE IPRD',
  albumSort: 'ALBUMSORT TSOA TSA XSOA SOAL ALBUMSORTORDER SORTALBUM',
  albumArtist: 'ALBUMARTIST TPE2 TP2 AART',
  albumArtists: 'ALBUMARTISTS',
  albumArtistSort:
    'ALBUMARTISTSORT TSO2 TS2 SOAA ALBUMARTISTSORTORDER SORTALBUMARTIST',
  albumArtistMbids: 'MUSICBRAINZALBUMARTISTID',
  number: 'TRACKNUMBER TRCK TRK TRKN TRACK ITRK IPRT PARTNUMBER',
  numberFromZero: 'WM/Track',
  disc: 'DISCNUMBER TPOS TPA DISK DISC PARTOFSET',
  discSubtitle: 'DISCSUBTITLE TSST SETSUBTITLE',
  date: 'DATE TDRC TYER TYE ©DAY YEAR ICRD TDRL RELEASEDATE DATERELEASED',
  dayAndMonth: 'TDAT TDA',
  originalDate:
    'ORIGINALDATE TDOR XDOR ORIGINALRELEASETIME ORIGINALRELEASEDATE ORIGINALYEAR TORY TOR ORIGINALRELEASEYEAR ORIGYEAR',
  releaseTypes: 'RELEASETYPE MUSICBRAINZALBUMTYPE',
  edition: 'ALBUMVERSION EDITION MUSICBRAINZALBUMCOMMENT RELEASECOMMENT',
  labels: 'LABEL TPUB TPB PUBLISHER ORGANIZATION ©PUB',
  catalogNumbers: 'CATALOGNUMBER CATALOGNO CATALOG CATALOGID LABELNO',
  composers: 'COMPOSERS COMPOSER TCOM TCM ©WRT IMUS',
  composerSorts: 'COMPOSERSORT TSOC TSC SOCO COMPOSERSORTORDER SORTCOMPOSER',
  conductors: 'CONDUCTOR TPE3 TP3 ©CON',
  performers: 'PERFORMER TMCL IPLS IPL',
  work: 'WORK ©WRK',
  grouping: 'TIT1 TT1',
  movement: 'MOVEMENTNAME MVNM ©MVN',
  movementNumber: 'MOVEMENTNUMBER MOVEMENT MVIN ©MVI',
  genre: 'GENRE TCON TCO ©GEN GNRE IGNR',
  moods: 'MOOD TMOO',
  comment: 'COMMENT COMM COM ©CMT ICMT DESCRIPTION',
  recordingMbid: 'UFID MUSICBRAINZTRACKID',
  releaseTrackMbid: 'MUSICBRAINZRELEASETRACKID',
  workMbid: 'MUSICBRAINZWORKID',
  albumMbid: 'MUSICBRAINZALBUMID',
  releaseGroupMbid: 'MUSICBRAINZRELEASEGROUPID',
  fractionRating: 'FMPSRATING RATINGBY',
  popularimeter: 'POPM',
  windowsRating: 'SHAREDUSERRATING',
  rating: 'RATING RATE',
  playCount: 'FMPSPLAYCOUNT PCNT CNT PLAYCOUNT PLAYCOUNTER',
  compilation: 'COMPILATION TCMP TCP CPIL ISCOMPILATION',
  bpm: 'BPM TBPM TBP TMPO BEATSPERMINUTE TEMPO',
  trackGain: 'REPLAYGAINTRACKGAIN',
  albumGain: 'REPLAYGAINALBUMGAIN',
  trackR128: 'R128TRACKGAIN',
  albumR128: 'R128ALBUMGAIN',
  cueSheet: 'CUESHEET',
  lyrics: 'SYLT SYNCEDLYRICS LYRICS USLT ULT ©LYR UNSYNCEDLYRICS',
};
const FIELDS = new Map(
  Object.entries(TAG_NAMES).flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, { field, rank }]),
  ),
);

// After a format's own kind of tag, in this order. ID3v1 cuts names at 30 characters.
const LESSER_TAG_TYPES =
  'ID3v2.4 ID3v2.3 ID3v2.2 APEv2 exif ID3v1 ffmpeg AIFF'.split(' ');

const plainName = id =>
  id
    .toUpperCase()
    .replace(/^(TXXX?:|----:[^:]*:|MDTA:|WM\/|TRACK:|SEGMENT:)/, '')
    .replace(/^LYRICS[-:].*/, 'LYRICS')
    // Picard puts an email address there.
    .replace(/^RATING:.*/, 'RATINGBY')
    .replace(/[ _:/-]/g, '');

// A library's files repeat a few dozen names.
const fieldOf = memoize(id => FIELDS.get(id) ?? FIELDS.get(plainName(id)));

/** Every known tag as `{ field, rank, type, value }`; a lower rank is more to be trusted. */
export function knownTags(native) {
  const known = [];
  for (const [type, tags] of Object.entries(native)) {
    const typeRank = 100 * LESSER_TAG_TYPES.indexOf(type);
    for (const { id, value } of tags) {
      const name = fieldOf(id);
      if (name) {
        const rank = typeRank + name.rank;
        known.push({ field: name.field, rank, type, value });
      }
    }
  }
  return known.sort((one, other) => one.rank - other.rank);
}
