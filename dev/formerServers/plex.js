import { pageOf } from './formerHousehold.js';

const MUSIC = '3';
const seconds = ms => ms && ms / 1000;

const named = song => ({
  ratingKey: song.id,
  type: 'track',
  title: song.title,
  parentTitle: song.album,
  grandparentTitle: song.artist,
});

/** The owner, account 1, sees everyone's history unless they ask for one account's. */
const historyFor = (people, person, { accountID: asked }) =>
  people
    .flatMap((one, place) =>
      person === one || person === people[0]
        ? one.listens.map(({ song, at }) => ({
            ...named(song),
            viewedAt: seconds(at),
            accountID: place + 1,
          }))
        : [],
    )
    .filter(({ accountID }) => !asked || accountID === Number(asked));

function metadataAt(path, query, { songs, people }, person) {
  const track = song => {
    const { stars, plays, playedAt } = person.marks[song.id] ?? {};
    return {
      ...named(song),
      duration: song.durationMs,
      userRating: stars && stars * 2,
      viewCount: plays,
      lastViewedAt: seconds(playedAt),
      Media: [{ Part: [{ file: song.path }] }],
    };
  };
  const albums = person.albums.map(({ album, artist, stars }) => ({
    title: album,
    parentTitle: artist,
    userRating: stars * 2,
  }));
  return {
    [`/library/sections/${MUSIC}/all`]: { 9: albums, 10: songs.map(track) }[
      query.type
    ],
    '/status/sessions/history/all': historyFor(people, person, query),
    '/playlists': person.playlists.map(({ id, name, rules }) => ({
      ratingKey: id,
      title: name,
      smart: Boolean(rules),
    })),
    ...Object.fromEntries(
      person.playlists.map(one => [
        `/playlists/${one.id}/items`,
        one.songs.map(track),
      ]),
    ),
  }[path];
}

/** A Plex Media Server, from its API's documentation. */
export const plexStandIn =
  household =>
  ({ path, query, headers }) => {
    if (path === '/identity') {
      return { MediaContainer: { size: 0, machineIdentifier: 'p1' } };
    }
    const person = household.people.find(
      ({ token }) => token === headers['x-plex-token'],
    );
    if (!person) {
      return 401;
    }
    if (path === '/accounts') {
      return person === household.people[0] ? { MediaContainer: {} } : 403;
    }
    if (path === '/library/sections') {
      const Directory = [
        { key: '1', type: 'movie' },
        { key: MUSIC, type: 'artist' },
      ];
      return { MediaContainer: { Directory } };
    }
    const all = metadataAt(path, query, household, person);
    if (!all) {
      return 404;
    }
    const page = pageOf(
      all,
      query['X-Plex-Container-Start'],
      query['X-Plex-Container-Size'],
    );
    return {
      MediaContainer: {
        size: page.length,
        totalSize: all.length,
        ...(page.length > 0 && { Metadata: page }),
      },
    };
  };
