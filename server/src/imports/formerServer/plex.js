import { PAGE_SIZE, allPages, listOf } from './allPages.js';
import {
  askFormerServer,
  isLoginRefused,
  loginRefused,
} from './askFormerServer.js';

const TYPES = { album: 9, track: 10 };
const OWNER_ACCOUNT = 1;
// Plex shows the token only at the end of an address, and people paste all of it.
const PASTED_TOKEN = /(?:^|X-Plex-Token=)([\w.-]+)(?:$|[&#])/i;

const ask = async (server, token, path, query) =>
  (
    await askFormerServer(server, path, {
      query,
      headers: token && { 'x-plex-token': token },
    })
  ).MediaContainer;

function trackOf(item) {
  const { file, size } = item.Media?.[0]?.Part?.[0] ?? {};
  return {
    title: item.title,
    artist: item.originalTitle,
    albumArtist: item.grandparentTitle,
    album: item.parentTitle,
    durationMs: item.duration,
    path: file,
    sizeBytes: size,
  };
}

/** The owner, who alone may list the accounts, would be given everyone's history. Others get only their own. */
const ownHistory = (server, token) =>
  ask(server, token, '/accounts').then(
    () => ({ accountID: OWNER_ACCOUNT }),
    error => (isLoginRefused(error) ? {} : Promise.reject(error)),
  );

async function readSection(list, key, whose, { add, progress }) {
  const all = `/library/sections/${encodeURIComponent(key)}/all`;
  const tracks = new Map();
  for await (const item of list(all, { type: TYPES.track }, progress)) {
    const track = trackOf(item);
    tracks.set(item.ratingKey, track);
    add({
      track,
      rating: item.userRating * 10,
      playCount: item.viewCount,
      skipCount: item.skipCount,
      lastPlayedAt: item.lastViewedAt * 1000,
    });
  }
  for await (const item of list(all, { type: TYPES.album })) {
    add({
      album: { title: item.title, artist: item.parentTitle },
      rating: item.userRating * 10,
    });
  }
  const history = { ...whose, librarySectionID: key, sort: 'viewedAt:asc' };
  for await (const item of list('/status/sessions/history/all', history)) {
    add({
      track: tracks.get(item.ratingKey) ?? trackOf(item),
      listen: { at: item.viewedAt * 1000 },
    });
  }
}

export const plex = {
  isAt: async server =>
    (await ask(server, null, '/identity'))?.machineIdentifier,

  async signIn(server, { password }) {
    const token = PASTED_TOKEN.exec(password.trim())?.[1];
    if (!token) {
      throw loginRefused();
    }
    await ask(server, token, '/library/sections');
    return token;
  },

  async read(server, token, reading) {
    const list = (path, filter, progress) =>
      allPages(async start => {
        const page = await ask(server, token, path, {
          ...filter,
          'X-Plex-Container-Start': start,
          'X-Plex-Container-Size': PAGE_SIZE,
        });
        return { items: page.Metadata, total: page.totalSize };
      }, progress);
    const whose = await ownHistory(server, token);
    const { Directory = [] } = await ask(server, token, '/library/sections');
    for (const { key } of Directory.filter(({ type }) => type === 'artist')) {
      await readSection(list, key, whose, reading);
    }
    for await (const one of list('/playlists', { playlistType: 'audio' })) {
      const items = await listOf(
        list(`/playlists/${encodeURIComponent(one.ratingKey)}/items`),
      );
      reading.add({
        playlist: {
          name: one.title,
          comment: one.summary,
          tracks: items.map(trackOf),
        },
      });
    }
  },
};
