import { randomUUID } from 'node:crypto';
import noop from 'lodash/noop.js';
import { parseTime } from '../read/parseTime.js';
import { PAGE_SIZE, allPages, listOf } from './allPages.js';
import { askFormerServer } from './askFormerServer.js';

const TICKS_PER_MS = 10_000;

function ask(server, { deviceId, token }, path, { query, body }) {
  const client = `Client="Woodnote", Device="Woodnote", DeviceId="${deviceId}", Version="1"`;
  const headers = {
    authorization: `MediaBrowser ${client}${token ? `, Token="${token}"` : ''}`,
    'content-type': 'application/json',
  };
  return askFormerServer(server, path, {
    query,
    headers,
    body: JSON.stringify(body),
  });
}

const trackOf = item => ({
  title: item.Name,
  artist: item.Artists?.join(', '),
  albumArtist: item.AlbumArtist,
  album: item.Album,
  durationMs: item.RunTimeTicks / TICKS_PER_MS,
  path: item.Path,
  mbid: item.ProviderIds?.MusicBrainzRecording,
});

const marksOf = ({ UserData }) => ({
  liked: UserData?.IsFavorite,
  rating: UserData?.Rating * 10,
});

async function readLibrary(list, { add, progress }) {
  const ofType = (includeItemTypes, onPage) =>
    list('/Items', { recursive: true, includeItemTypes }, onPage);
  for await (const item of ofType('Audio', progress)) {
    const { PlayCount, LastPlayedDate } = item.UserData ?? {};
    add({
      track: trackOf(item),
      ...marksOf(item),
      playCount: PlayCount,
      lastPlayedAt: parseTime(LastPlayedDate),
    });
  }
  for await (const item of ofType('MusicAlbum')) {
    const mbid = item.ProviderIds?.MusicBrainzAlbum;
    add({
      album: { title: item.Name, artist: item.AlbumArtist, mbid },
      ...marksOf(item),
    });
  }
  for await (const item of list('/Artists', { isFavorite: true })) {
    const mbid = item.ProviderIds?.MusicBrainzArtist;
    add({ artist: { name: item.Name, mbid }, ...marksOf(item) });
  }
  for await (const { Id, Name, MediaType } of ofType('Playlist')) {
    if (MediaType !== 'Video') {
      const items = await listOf(
        list(`/Playlists/${encodeURIComponent(Id)}/Items`),
      );
      const tracks = items.filter(({ Type }) => Type === 'Audio').map(trackOf);
      add({ playlist: { name: Name, tracks } });
    }
  }
}

export const jellyfin = {
  isAt: async server =>
    /Jellyfin/.test(
      (await askFormerServer(server, '/System/Info/Public')).ProductName,
    ),

  async signIn(server, { username, password }) {
    const deviceId = randomUUID();
    const body = { Username: username, Pw: password };
    const { User, AccessToken } = await ask(
      server,
      { deviceId },
      '/Users/AuthenticateByName',
      { body },
    );
    return { deviceId, token: AccessToken, userId: User.Id };
  },

  async read(server, login, reading) {
    const list = (path, filter, progress) =>
      allPages(async startIndex => {
        const query = {
          ...filter,
          userId: login.userId,
          fields: 'Path,ProviderIds',
          enableImages: false,
          startIndex,
          limit: PAGE_SIZE,
        };
        const page = await ask(server, login, path, { query });
        return { items: page.Items, total: page.TotalRecordCount };
      }, progress);
    try {
      await readLibrary(list, reading);
    } finally {
      // Jellyfin's tokens last until they are signed out.
      await ask(server, login, '/Sessions/Logout', { body: {} }).catch(noop);
    }
  },
};
