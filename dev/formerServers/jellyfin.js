import { isoTime, pageOf } from './formerHousehold.js';

const CLIENT_FIELDS = ['Client', 'Device', 'DeviceId', 'Version'];

const userData = ({ likedAt, stars, plays = 0, playedAt } = {}) => ({
  IsFavorite: Boolean(likedAt),
  Rating: stars && stars * 2,
  PlayCount: plays,
  LastPlayedDate: isoTime(playedAt)?.replace('Z', '0000Z'),
});

function itemsAt(path, { includeItemTypes }, { songs }, person) {
  const audio = song => ({
    Id: song.id,
    Type: 'Audio',
    Name: song.title,
    Artists: [song.artist],
    Album: song.album,
    RunTimeTicks: song.durationMs * 10_000,
    Path: song.path,
    UserData: userData(person.marks[song.id]),
  });
  const ofType = {
    Audio: songs.map(audio),
    MusicAlbum: person.albums.map(one => ({
      Id: one.id,
      Name: one.album,
      AlbumArtist: one.artist,
      UserData: userData(one),
    })),
    Playlist: person.playlists.map(({ id, name }) => ({
      Id: id,
      Name: name,
      MediaType: 'Audio',
    })),
  };
  return {
    '/Items': ofType[includeItemTypes],
    '/Artists': person.artists.map(one => ({
      Id: one.id,
      Name: one.artist,
      UserData: userData(one),
    })),
    ...Object.fromEntries(
      person.playlists.map(one => [
        `/Playlists/${one.id}/Items`,
        one.songs.map(audio),
      ]),
    ),
  }[path];
}

function authenticate({ people }, client, { Username, Pw }) {
  const person = people.find(
    ({ name, password }) => name === Username.toLowerCase() && password === Pw,
  );
  if (!CLIENT_FIELDS.every(field => client[field])) {
    return 400;
  }
  return person
    ? { User: { Id: person.name }, AccessToken: person.token }
    : 401;
}

/** A Jellyfin server, from its API's description. */
export const jellyfinStandIn =
  household =>
  ({ path, query, headers: { authorization = '' }, body }) => {
    const client = Object.fromEntries(
      [...authorization.matchAll(/(\w+)="(.*?)"/g)].map(found =>
        found.slice(1),
      ),
    );
    if (path === '/System/Info/Public') {
      return { ProductName: 'Jellyfin Server', Version: '10.10.7', Id: 'f1' };
    }
    if (path === '/Users/AuthenticateByName') {
      return authenticate(household, client, JSON.parse(body));
    }
    const person = household.people.find(({ token }) => token === client.Token);
    if (!person) {
      return 401;
    }
    if (path === '/Sessions/Logout') {
      return 204;
    }
    const items = itemsAt(path, query, household, person);
    return items
      ? {
          Items: pageOf(items, query.startIndex, query.limit),
          TotalRecordCount: items.length,
        }
      : 404;
  };
