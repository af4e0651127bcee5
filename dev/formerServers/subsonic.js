import { createHash } from 'node:crypto';
import { isoTime, pageOf } from './formerHousehold.js';

const reply = (status, parts) => ({
  'subsonic-response': { status, version: '1.16.1', ...parts },
});
const failure = code => reply('failed', { error: { code } });

function methodsFor({ songs, people }, person, listsAll) {
  const child = ({ id, title, artist, album, durationMs }) => {
    const { likedAt, stars, plays, playedAt } = person.marks[id] ?? {};
    return {
      id,
      title,
      artist,
      album,
      duration: Math.floor(durationMs / 1000),
      path: `${artist}/${album}/${title}.flac`,
      starred: isoTime(likedAt),
      userRating: stars,
      playCount: plays,
      played: isoTime(playedAt),
    };
  };
  const albums = [
    ...new Map(songs.map(song => [song.album, song])).values(),
  ].map(({ album, artist }) => {
    const { likedAt, stars } =
      person.albums.find(one => one.album === album) ?? {};
    return {
      id: album,
      name: album,
      songCount: songs.filter(song => song.album === album).length,
      artist,
      starred: isoTime(likedAt),
      userRating: stars,
    };
  });
  const playlists = people.flatMap(one =>
    one.playlists.map(playlist => ({ ...playlist, owner: one.name })),
  );
  return {
    ping: () => ({}),
    search3: ({ songOffset, songCount }) => ({
      searchResult3: listsAll
        ? { song: pageOf(songs, songOffset, songCount).map(child) }
        : {},
    }),
    getAlbumList2: ({ offset, size }) => ({
      albumList2: { album: pageOf(albums, offset, size) },
    }),
    getAlbum: ({ id }) => ({
      album: { song: songs.filter(song => song.album === id).map(child) },
    }),
    getStarred2: () => ({
      starred2: {
        artist: person.artists.map(({ artist, likedAt }) => ({
          name: artist,
          starred: isoTime(likedAt),
        })),
      },
    }),
    getPlaylists: () => ({
      playlists: {
        playlist: playlists.map(({ id, name, owner }) => ({ id, name, owner })),
      },
    }),
    getPlaylist: ({ id }) => ({
      playlist: {
        entry: playlists.find(one => one.id === id).songs.map(child),
      },
    }),
  };
}

/** A Subsonic server, from the OpenSubsonic documentation. Older ones take no token, or list nothing for an empty search. */
export const subsonicStandIn =
  (household, { takesTokens = true, listsAll = true } = {}) =>
  ({ path, query, body }) => {
    const method = /^\/rest\/(\w+)/.exec(path)?.[1];
    const asked = {
      ...query,
      ...Object.fromEntries(new URLSearchParams(body)),
    };
    if (!method) {
      return 404;
    }
    if (asked.t && !takesTokens) {
      return failure(41);
    }
    const person = household.people.find(
      ({ name, password }) =>
        name === asked.u?.toLowerCase() &&
        (asked.t ===
          createHash('md5')
            .update(password + asked.s)
            .digest('hex') ||
          asked.p === `enc:${Buffer.from(password).toString('hex')}`),
    );
    if (!person) {
      return failure(asked.u ? 40 : 10);
    }
    const answer = methodsFor(household, person, listsAll)[method];
    return answer ? reply('ok', answer(asked)) : 404;
  };
