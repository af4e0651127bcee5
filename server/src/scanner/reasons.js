import { PLAYLIST_TRACKS_MAX } from '../../../protocol/playlists.js';

/** What the owner is told about a file or folder that was left out. */
const SENTENCES = {
  empty: 'The file is empty',
  noAudio: 'The file is damaged, incomplete, copy-protected or not audio',
  needsFfmpeg: 'The file is damaged, or of a kind that needs ffmpeg installed',
  ffmpegFailed: 'ffmpeg stopped while reading the file',
  notAFile: 'This is a pipe or a device, not a file',
  unplayable: 'Woodnote does not play this format. Convert it, say to FLAC',
  stalled: 'The disk stopped answering',
  loop: 'This link leads round in a circle',
  brokenLink: 'This link leads to nothing',
  foreignLink: 'This link leads to something other than this folder’s music',
  noMusic: 'The folder has no music in it now. Is its disk connected?',
  badPlaylist: 'The playlist is damaged',
  badRules: 'Woodnote cannot follow this smart playlist',
  foreignPlaylist: 'This smart playlist includes a playlist of another server',
  hugePlaylist: `The playlist has more than ${PLAYLIST_TRACKS_MAX} tracks or 4 MB`,
  badBiography:
    'This is not an artist’s description as Kodi or Jellyfin saves it: XML of up to 1 MB.',
  hugeLyrics: 'The lyrics file is larger than 128 KB',
  hugeCueSheet: 'The cue sheet is larger than 256 KB',
  brokenCueSheet:
    'The cue sheet needs 1 to 999 tracks, each with an INDEX time later than the one before. Its music plays undivided',
  unfitCueSheet:
    'The music that this cue sheet describes is missing, or too short for its tracks',
  cueSheetNeedsFfmpeg:
    'The cue sheet needs ffmpeg installed. Until then, its music plays as one long track',
  scanFailed: 'The scan stopped on an error. The server’s log has the details',
  noPermission: 'Woodnote has no permission to read it',
  notFound: 'It was not found. Is its disk connected?',
  notAFolder: 'This is not a folder',
  diskError: 'The disk reported an error',
};

/** A reason is kept as its code, which a detail may follow after a space. */
export const REASONS = Object.fromEntries(
  Object.keys(SENTENCES).map(code => [code, code]),
);

const BY_ERROR_CODE = {
  EACCES: REASONS.noPermission,
  EPERM: REASONS.noPermission,
  ELOOP: REASONS.loop,
  ENOENT: REASONS.notFound,
  ENOTDIR: REASONS.notAFolder,
};

export const reasonForError = ({ code }) =>
  BY_ERROR_CODE[code] ?? `${REASONS.diskError} ${code}`;

/** The `reason` in English, and the `code` and `detail` from which an app words it. */
export function describeReason(kept) {
  const [code, detail] = kept.split(/ (.*)/s);
  const reason = detail ? `${SENTENCES[code]} (${detail})` : SENTENCES[code];
  return { reason, code, detail };
}
