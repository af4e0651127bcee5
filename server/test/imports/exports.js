import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import { build } from 'plist';
import yazl from 'yazl';

// Files as other players export them. A listen is `{ title, artist, album, at }`, with its start as ISO text.

const seconds = at => Date.parse(at) / 1000;
const written = at => new Date(at).toUTCString().slice(5, 22);

export const lastFmCsv = listens =>
  'uts,utc_time,artist,artist_mbid,album,album_mbid,track,track_mbid\n' +
  stringify(
    listens.map(({ at, artist, album, title, mbid }) => [
      seconds(at),
      written(at),
      artist,
      '',
      album,
      '',
      title,
      mbid,
    ]),
  );

export const headerlessCsv = listens =>
  stringify(
    listens.map(({ at, artist, album, title }) => [
      artist,
      album,
      title,
      written(at),
    ]),
  );

export const lastFmPage = listens => ({
  track: listens.map(({ at, artist, album, title }) => ({
    artist: { mbid: '', '#text': artist },
    album: { mbid: '', '#text': album },
    name: title,
    mbid: '',
    ...(at
      ? { date: { uts: String(seconds(at)), '#text': written(at) } }
      : { '@attr': { nowplaying: 'true' } }),
  })),
});

export const listenBrainzRow = ({ at, artist, album, title, msid }) => ({
  listened_at: seconds(at),
  recording_msid: msid,
  track_metadata: {
    artist_name: artist,
    track_name: title,
    release_name: album,
  },
});

export const jsonLines = rows =>
  rows.map(row => `${JSON.stringify(row)}\n`).join('');

export const spotifyRow = ({
  at,
  artist,
  album,
  title,
  heardMs = 200_000,
  ...more
}) => ({
  ts: new Date(Date.parse(at) + heardMs).toISOString(),
  ms_played: heardMs,
  ip_addr: '192.0.2.7',
  master_metadata_track_name: title,
  master_metadata_album_artist_name: artist,
  master_metadata_album_album_name: album,
  reason_end: more.reason ?? 'trackdone',
  incognito_mode: more.incognito ?? false,
});

/** Each track's `keys` are added as they are. Its id is its place, from 1. */
export const iTunesXml = (tracks, playlists = []) =>
  build({
    'Major Version': 1,
    Tracks: Object.fromEntries(
      tracks.map(({ title, artist, album, keys }, index) => [
        index + 1,
        {
          'Track ID': index + 1,
          Name: title,
          Artist: artist,
          Album: album,
          ...keys,
        },
      ]),
    ),
    Playlists: playlists.map(({ ids, ...keys }) => ({
      ...keys,
      'Playlist Items': ids.map(id => ({ 'Track ID': id })),
    })),
  });

export function zipOf(files) {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addBuffer(
      Buffer.from(
        typeof content === 'string' || Buffer.isBuffer(content)
          ? content
          : JSON.stringify(content),
      ),
      name,
    );
  }
  zip.end();
  return buffer(zip.outputStream);
}
