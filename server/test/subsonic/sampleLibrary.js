import { startLibraryServer } from '../library/libraryServer.js';
import { plainPicture } from '../library/pictures.js';
import { connectApp } from './connectApp.js';

export const AWKWARD_TITLE = '<Salt> & "Pepper" 夜 🎵';
export const RECORDING_ID = '11111111-2222-4333-8444-555555555555';

const albumOf = (folder, shared, tracks) =>
  tracks.map((track, at) => ({
    path: `${folder}/${at + 1}.wav`,
    number: at + 1,
    ...shared,
    ...track,
    tags: { ...shared.tags, ...track.tags },
  }));

const SAMPLE_FILES = [
  ...albumOf(
    'The Kilns/Arcades',
    {
      album: 'Arcades',
      artist: 'The Kilns',
      year: '1994-03-07',
      genre: 'Rock',
      cover: await plainPicture('red', { width: 500 }),
      tags: { LABEL: 'Clay', DISCSUBTITLE: 'Morning' },
    },
    [
      {
        title: 'Copper Stairs',
        seconds: 2,
        bpm: 120,
        lyrics: '[00:00.50]Up & up\n[00:01.25]And down',
        tags: {
          COMPOSER: 'Traditional',
          WORK: 'Steps',
          MOOD: 'Bright',
          REPLAYGAIN_TRACK_GAIN: '-6.5 dB',
          MUSICBRAINZ_TRACKID: RECORDING_ID,
        },
      },
      { title: AWKWARD_TITLE, lyrics: 'No times\nat all' },
    ],
  ),
  {
    path: 'The Kilns/artist.nfo',
    content:
      '<artist><name>The Kilns</name><biography>Loud &amp; warm</biography></artist>',
  },
  ...albumOf(
    'The Kilns/Embers',
    { album: 'Embers', artist: 'The Kilns', year: 2001, genre: 'Rock' },
    [{ title: 'Glaze' }],
  ),
  ...albumOf(
    'Blue Hour',
    {
      album: 'Blue Hour',
      albumArtist: 'Various Artists',
      year: 2010,
      genre: 'Jazz',
    },
    [
      { title: 'Night Ferry', artist: 'Meridian' },
      { title: 'Slip', artist: 'The Kilns' },
    ],
  ),
];

export const startSampleServer = () =>
  startLibraryServer({ MUSIC_DIR: SAMPLE_FILES });

/** A new member's app, with the `person` and their `songs` by title. */
export async function addListener(server, options) {
  const person = await server.addUser();
  const app = await connectApp(server, person, options);
  const { searchResult3 } = await app.call('search3', { query: '' });
  const songs = Object.fromEntries(
    searchResult3.song.map(song => [song.title, song]),
  );
  return { ...app, person, songs };
}
