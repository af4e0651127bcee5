import { createHash, randomBytes } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { parseTime } from '../read/parseTime.js';
import { PAGE_SIZE, allPages, listOf } from './allPages.js';
import {
  askFormerServer,
  isLoginRefused,
  loginRefused,
  serverFailed,
} from './askFormerServer.js';

// Servers refuse a client whose version is newer than theirs. Tokens came with 1.13.
const CLIENT = { c: 'Woodnote', f: 'json', v: '1.8.0' };
const TOKEN_VERSION = '1.13.0';
const isAboutLogin = code => code >= 40 && code <= 50;

// In a form, since servers log the addresses that they are asked for.
const send = async (server, method, fields) =>
  (
    await askFormerServer(server, `/rest/${method}.view`, {
      body: new URLSearchParams({ ...CLIENT, ...fields }),
    })
  )['subsonic-response'];

async function call(server, method, fields) {
  const answer = await send(server, method, fields);
  if (answer.status !== 'ok') {
    throw isAboutLogin(answer.error.code)
      ? loginRefused()
      : serverFailed(`refused ${method}`, { method });
  }
  return answer;
}

const trackOf = song => ({
  title: song.title,
  artist: song.artist,
  album: song.album,
  durationMs: song.duration * 1000,
  path: song.path,
  sizeBytes: song.size,
  mbid: song.musicBrainzId,
});

const marksOf = ({ starred, userRating }) => ({
  liked: Boolean(starred),
  likedAt: parseTime(starred),
  rating: userRating * 20,
});

/** An empty search lists every song on most servers. On the others, each album is asked for. */
async function* allSongs(server, login, albums, progress) {
  const total = sumBy(albums, 'songCount');
  const seen = new Set();
  const searched = allPages(async songOffset => {
    const page = {
      artistCount: 0,
      albumCount: 0,
      songCount: PAGE_SIZE,
      songOffset,
    };
    const answer = await send(server, 'search3', {
      ...login,
      ...page,
      query: '',
    });
    return { items: answer.searchResult3?.song };
  });
  for await (const song of searched) {
    progress(seen.add(song.id).size / total || 0);
    yield song;
  }
  for (const [place, { id }] of seen.size >= total ? [] : albums.entries()) {
    progress(place / albums.length);
    yield* (await call(server, 'getAlbum', { ...login, id })).album.song ?? [];
  }
}

async function readPlaylists(ask, username, add) {
  const { playlists } = await ask('getPlaylists');
  for (const { id, owner = username, ...one } of playlists.playlist ?? []) {
    if (owner.toLowerCase() === username.toLowerCase()) {
      const { entry = [] } = (await ask('getPlaylist', { id })).playlist;
      const { name, comment, public: shared } = one;
      add({ playlist: { name, comment, shared, tracks: entry.map(trackOf) } });
    }
  }
}

export const subsonic = {
  isAt: server => send(server, 'ping'),

  async signIn(server, { username: u, password }) {
    const s = randomBytes(12).toString('hex');
    const t = createHash('md5')
      .update(password + s)
      .digest('hex');
    const byToken = { u, t, s, v: TOKEN_VERSION };
    const byPassword = { u, p: `enc:${Buffer.from(password).toString('hex')}` };
    // A server that keeps only hashes takes no token, and each says so in its own way.
    const attempt = login => call(server, 'ping', login).then(() => login);
    return attempt(byToken).catch(first =>
      attempt(byPassword).catch(error =>
        Promise.reject(isLoginRefused(first) ? first : error),
      ),
    );
  },

  async read(server, login, { add, progress }) {
    const ask = (method, fields) =>
      call(server, method, { ...login, ...fields });
    const albums = await listOf(
      allPages(async offset => {
        const page = { type: 'alphabeticalByName', size: PAGE_SIZE, offset };
        return { items: (await ask('getAlbumList2', page)).albumList2.album };
      }),
    );
    for await (const song of allSongs(server, login, albums, progress)) {
      add({
        track: trackOf(song),
        ...marksOf(song),
        playCount: song.playCount,
        lastPlayedAt: parseTime(song.played),
      });
    }
    const { starred2 } = await ask('getStarred2');
    for (const one of [...albums, ...(starred2.album ?? [])]) {
      add({
        album: { title: one.name, artist: one.artist, mbid: one.musicBrainzId },
        ...marksOf(one),
      });
    }
    for (const one of starred2.artist ?? []) {
      add({
        artist: { name: one.name, mbid: one.musicBrainzId },
        ...marksOf(one),
        liked: true,
      });
    }
    await readPlaylists(ask, login.u, add);
  },
};
