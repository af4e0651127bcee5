import { unescape } from 'node:querystring';
import { jsonReader } from '../read/json.js';

// Both histories give a listen's end.
const listenOf = (end, heardMs, how) => ({
  at: Date.parse(end) - heardMs,
  heardMs,
  ...how,
});

const fromFullHistory = row =>
  row.master_metadata_track_name &&
  !row.incognito_mode && {
    track: {
      title: row.master_metadata_track_name,
      artist: row.master_metadata_album_artist_name,
      album: row.master_metadata_album_album_name,
    },
    listen: listenOf(row.ts, row.ms_played, {
      reachedEnd: row.reason_end === 'trackdone',
      pressedNext: row.reason_end === 'fwdbtn',
    }),
  };

const trackOf = ({ trackName, artistName, albumName }) => ({
  title: trackName,
  artist: artistName,
  album: albumName,
});

const fromLastYear = row =>
  row.trackName && {
    track: trackOf(row),
    listen: listenOf(`${row.endTime}Z`, row.msPlayed),
  };

const SAVED = {
  tracks: ({ track, artist, album }) => ({
    track: { title: track, artist, album },
  }),
  albums: ({ album, artist }) => ({ album: { title: album, artist } }),
  artists: ({ name }) => ({ artist: { name } }),
};

/** A file of the listener's own is named only as `spotify:local:ARTIST:ALBUM:TITLE:SECONDS`. */
function localTrackOf({ uri = '' }) {
  const [, , artist, album, title, seconds] = uri
    .split(':')
    .map(part => unescape(part.replaceAll('+', ' ')));
  return { artist, album, title, durationMs: 1000 * seconds };
}

const listedTrack = ({ track, localTrack }) =>
  track ? trackOf(track) : localTrackOf(localTrack);

const fromPlaylists = ({ name, description, items = [] }) => ({
  playlist: {
    name,
    comment: description,
    tracks: items
      .filter(item => item?.track ?? item?.localTrack)
      .map(listedTrack),
  },
});

const fromLibrary = (row, section) => ({ ...SAVED[section](row), liked: true });
const SAVED_PATHS = Object.keys(SAVED).map(section => `$.${section}.*`);

export const spotifyFiles = [
  { keys: ['ts', 'ms_played'], paths: ['$.*'], recordOf: fromFullHistory },
  { keys: ['endTime', 'msPlayed'], paths: ['$.*'], recordOf: fromLastYear },
  {
    keys: ['playlists', 'items'],
    paths: ['$.playlists.*'],
    recordOf: fromPlaylists,
  },
  {
    keys: ['tracks', 'track|albums'],
    paths: SAVED_PATHS,
    recordOf: fromLibrary,
  },
].map(kind => jsonReader({ source: 'spotify', ...kind }));
