import pick from 'lodash/pick.js';
import { MIN_SERVER_VERSION } from '../../protocol/server.js';
import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { listOf } from '../../src/library/downloadedLists.js';
import {
  ENTRIES,
  FOLDER,
  INVITE,
  MEMBERS,
  OTHER_APP,
  OTHER_DEVICE,
  PLAYLIST,
} from './cannedHousehold.js';
import {
  ALBUM_DETAILS,
  ALBUMS,
  ARTIST_DETAILS,
  ARTISTS,
  PICK,
  TASTE_MAP,
  TRACK_DETAILS,
  TRACKS,
  audioPath,
  coverPath,
} from './cannedLibrary.js';
import { cannedFigures, cannedHistory } from './cannedListening.js';

const IDLE = { state: 'idle', done: 0, total: 0 };
const LISTED_ARTISTS = ARTISTS.map(artist => ({ ...artist, artworkUrls: [] }));

const page = (items, { offset } = {}) => ({
  items: items.slice(offset),
  nextCursor: null,
  total: items.length,
});
const noChips = () => ({ chips: [] });
const byId = (items, wanted) => items.find(({ id }) => id === wanted);

function waveBatch(batch) {
  const tracks = Array.from(
    { length: WAVE_BATCH_SIZE },
    (_, index) => TRACKS[(batch * WAVE_BATCH_SIZE + index) % TRACKS.length],
  );
  return {
    tracks,
    nextCursor: String(batch + 1),
    widened: tracks.map(() => []),
  };
}

function search({ query }) {
  const matching = items =>
    items.filter(({ title, name }) =>
      (title ?? name).toLowerCase().includes(query.q.toLowerCase()),
    );
  return {
    tracks: matching(TRACKS),
    albums: matching(ALBUMS),
    artists: matching(ARTISTS),
    composers: [],
    works: [],
    labels: [],
    genres: matching(listOf('genres', TRACKS)),
    playlists: matching([PLAYLIST]).map(({ id, name, ownerName }) => ({
      id,
      name,
      ownerName,
    })),
    corrected: false,
  };
}

function recordEvents({ body, events }) {
  const before = events.size;
  body.events.forEach(event =>
    events.set(event.id, { waveSessionId: null, teaches: true, ...event }),
  );
  const accepted = events.size - before;
  return { accepted, duplicates: body.events.length - accepted, rejected: 0 };
}

export const PING = {
  id: 'stand-in',
  name: 'Stand-in',
  version: MIN_SERVER_VERSION,
  demo: true,
  converts: false,
};

/** Each gives JSON, `{ file }` from the demo music, null for 204, or undefined for 404. */
export const SIGNED_IN_ROUTES = {
  'GET /library': () => ({
    tracks: TRACKS.length,
    albums: ALBUMS.length,
    artists: ARTISTS.length,
    genres: listOf('genres', TRACKS).length,
    composers: 0,
    revision: '1',
    emptyReason: null,
    scan: IDLE,
    analysis: IDLE,
    ffmpeg: false,
  }),
  'GET /tracks': ({ query }) => ({
    ...page(TRACKS, query),
    durationMs: TRACKS.reduce((sum, track) => sum + track.durationMs, 0),
  }),
  'GET /albums': ({ query }) => page(ALBUMS, query),
  'GET /artists': ({ query }) => page(LISTED_ARTISTS, query),
  'GET /genres': ({ query }) => page(listOf('genres', TRACKS), query),
  'GET /composers': () => page([]),
  'GET /works': () => page([]),
  'GET /directories': () => ({
    musicFolderId: FOLDER.id,
    musicFolderName: null,
    ownTrackCount: TRACKS.length,
    items: [],
    total: 0,
  }),
  'GET /tracks/chips': noChips,
  'GET /albums/chips': noChips,
  'GET /search/chips': noChips,
  'GET /tracks/:id': ({ id }) => byId(TRACK_DETAILS, id),
  'POST /tracks/lookup': ({ body }) => ({
    tracks: TRACKS.filter(({ id }) => body.ids.includes(id)),
  }),
  'GET /tracks/withdrawn': () => ({ ranges: [] }),
  'POST /tracks/states': ({ body }) => ({
    states: body.ids.map(id => ({
      id,
      available: true,
      liked: false,
      inPlaylist: false,
    })),
  }),
  'GET /albums/:id': ({ id }) => byId(ALBUM_DETAILS, id),
  'GET /artists/:id': ({ id }) => byId(ARTIST_DETAILS, id),
  'GET /artists/:id/sound-alikes': ({ id }) => ({
    artists: LISTED_ARTISTS.filter(artist => artist.id !== id),
  }),
  'GET /search': search,
  'GET /artwork/:id': ({ id }) =>
    coverPath(id) && { file: coverPath(id), type: 'image/png' },
  'GET /artwork/:id/colour': ({ id }) => coverPath(id) && { colour: '#2f6f73' },
  'GET /tracks/:id/stream': ({ id }) =>
    audioPath(id) && { file: audioPath(id), type: 'audio/flac' },
  'GET /tracks/:id/outline': ({ id }) => byId(TRACKS, id) && { levels: [] },
  'GET /tracks/:id/lyrics': ({ id }) => byId(TRACKS, id) && { lines: [] },
  'GET /tracks/:id/pick': ({ id }) =>
    byId(TRACKS, id) && { ...PICK, trackId: id },
  'POST /wave': () => ({ id: '1', ...waveBatch(0) }),
  'POST /wave/:id/start': () => null,
  'GET /wave/:id/next': ({ query }) => waveBatch(Number(query.cursor)),
  'GET /taste-map': () => TASTE_MAP,
  'GET /wave/fit': () => ({
    fitting: TRACKS.length,
    total: TRACKS.length,
    allowed: TRACKS.length,
    analysed: 0,
    artworkUrls: [],
  }),
  'GET /wave/finish-rates': () => ({
    days: 30,
    wave: { finishes: 3, skips: 1 },
    elsewhere: { finishes: 0, skips: 0 },
  }),
  'GET /wave/keep-outs': () => page([]),
  'GET /wave/offline': () => ({
    items: TRACKS.map(track => ({
      track,
      score: 1,
      feel: { intensity: null, cheer: null, pulse: null, bpm: null },
    })),
  }),
  'GET /speakers': () => ({ ...page([]), searches: false }),
  'GET /party': () => ({ party: null }),
  'GET /party/ended': () => ({ hasEnded: false }),
  'GET /party/tracks': () => ({
    tracks: TRACKS.map(track =>
      pick(track, [
        'id',
        'title',
        'artistName',
        'albumTitle',
        'durationMs',
        'artworkUrl',
      ]),
    ),
  }),
  'GET /party/folders': () =>
    page([pick(FOLDER, ['id', 'name', 'trackCount'])]),
  'GET /playlists': () => page([PLAYLIST]),
  'GET /playlists/:id': ({ id }) => byId([PLAYLIST], id),
  'GET /playlists/:id/entries': () => page(ENTRIES),
  'GET /library/folders': () => page([FOLDER]),
  'GET /members': () => page(MEMBERS),
  'GET /invites': () => page([INVITE]),
  'POST /invites': () => INVITE,
  'GET /account/sessions': () => page([OTHER_DEVICE]),
  'GET /imports': () => page([]),
  'GET /imports/offer': () => ({ isOpen: false, hasPreview: false }),
  'GET /imports/server': () => ({ server: null }),
  'GET /imports/tags': () => ({ tracks: 0 }),
  'GET /imports/navidrome-users': () => page([]),
  'GET /app-secrets': () => page([OTHER_APP]),
  'POST /app-secrets': () => ({
    ...OTHER_APP,
    secret: 'this-only-fits-demo-data-here',
  }),
  'GET /marks/recent': () => ({ tracks: [], albums: [], artists: [] }),
  'GET /marks/moods': () => ({ corrections: [] }),
  'GET /listening': cannedFigures,
  'GET /history': cannedHistory,
  'POST /events': recordEvents,
  'GET /events': ({ events }) => page([...events.values()].reverse()),
};
