import fc from 'fast-check';
import { findMusic } from '../../../src/devices/companions/voice/findMusic.js';
import { downloadedLibrary } from '../../../src/library/downloadedLibrary.js';
import { createStore } from '../../../src/storage/store.js';

const TRACKS = [
  ['Harbour', 'The Salt Orchard', 'Slack Water'],
  ['Slack Water', 'The Salt Orchard', 'Slack Water'],
  ['Harbour', 'Kiln', 'Arcades'],
  ['Play with Embers', 'Kiln', 'Arcades'],
  ['Stand by Night (2011 Remaster)', 'Kiln', 'Arcades'],
  ['Song 2000', 'Kiln', 'Kiln'],
  ['Happy', 'Moss & Fern', 'Green Hours', 'Folk'],
  ['Something', 'Moss & Fern', 'Green Hours', 'Folk'],
  ['Don’t Wait, Please', 'Moss & Fern', 'Green Hours', 'Folk'],
  ['Étoile', 'AM/PM', 'Nuit Blanche'],
  ['夜の川', 'Søren Ås', 'Green Hours'],
].map(([title, artistName, albumTitle, genre = 'Rock'], index) => ({
  id: String(index),
  title,
  artistId: artistName,
  artistName,
  albumId: albumTitle + artistName,
  albumTitle,
  albumArtistId: artistName,
  albumArtistName: artistName,
  genres: [genre],
}));
const PLAYLISTS = ['Workout', 'Sunday Morning', 'Arcades'];

const source = downloadedLibrary({
  downloads: { tracks: createStore(TRACKS) },
});
const savedWaves = createStore(
  ['Seventies jazz', 'Sleep', 'Deep Work'].map(name => ({ name })),
);
const listener = {
  wave: { saved: { list: savedWaves } },
  library: { source: createStore(source) },
  playlists: {
    sources: { downloads: { list: () => PLAYLISTS.map(name => ({ name })) } },
  },
};

async function heard(words) {
  const { kind, item = {} } = await findMusic(listener, words);
  const { title, name, artistName, mood, activity } = item;
  return [kind, title, name, artistName, mood, activity]
    .filter(Boolean)
    .join(': ');
}

test.each([
  ['', 'wave'],
  ['Play some music on Woodnote', 'wave'],
  ['play something', 'wave'],
  ['Start my wave.', 'wave'],
  ['start my calm wave for work', 'wave: calm: work'],
  ['play me something happy, please', 'wave: upbeat'],
  ['music for driving', 'wave: road'],
  ['songs to work out to', 'wave: workout'],
  ['my workout wave', 'wave: workout'],
  ['workout', 'playlist: Workout'],
  ['play seventies jazz', 'savedWave: Seventies jazz'],
  ['play my 70s jazz wave', 'savedWave: Seventies jazz'],
  ['start the wave called deep work', 'savedWave: Deep Work'],
  ['my sleep wave', 'savedWave: Sleep'],
  ['music for sleeping', 'wave: sleep'],
  ['my favourites', 'liked'],
  ['shuffle my liked songs', 'liked'],
  ['play some folk music', 'genre: Folk'],
  ['Salt Orchard', 'artist: The Salt Orchard'],
  ['moss and fern', 'artist: Moss & Fern'],
  ['songs by AM PM', 'artist: AM/PM'],
  ['soren as', 'artist: Søren Ås'],
  ['Kiln', 'artist: Kiln'],
  ['the album Kiln', 'album: Kiln: Kiln'],
  ['slack water', 'album: Slack Water: The Salt Orchard'],
  ['the song Slack Water', 'track: Slack Water: The Salt Orchard'],
  ['Green Hours by Søren Ås', 'album: Green Hours: Søren Ås'],
  ['Arcades', 'playlist: Arcades'],
  ['the Arcades album', 'album: Arcades: Kiln'],
  ['Arcades by Kiln', 'album: Arcades: Kiln'],
  ['my Sunday playlist', 'playlist: Sunday Morning'],
  ['Harbour by Kiln', 'track: Harbour: Kiln'],
  ['harbour salt orchard', 'track: Harbour: The Salt Orchard'],
  ['Play with Embers', 'track: Play with Embers: Kiln'],
  ['play Stand by Night', 'track: Stand by Night (2011 Remaster): Kiln'],
  ['stand by night by kiln', 'track: Stand by Night (2011 Remaster): Kiln'],
  ['song 2000', 'track: Song 2000: Kiln'],
  ['play Happy', 'track: Happy: Moss & Fern'],
  ['the song Something', 'track: Something: Moss & Fern'],
  ["play don't wait please", 'track: Don’t Wait, Please: Moss & Fern'],
  ['ETOILE', 'track: Étoile: AM/PM'],
  ['play 夜の川', 'track: 夜の川: Søren Ås'],
  ['Harbour by Moss and Fern', ''],
  ['the playlist Kiln', ''],
  ['like this', ''],
])('%j is %j', async (words, expected) => {
  expect(await heard(words)).toBe(expected);
});

test('an album is shuffled only when that is asked for', async () => {
  expect((await findMusic(listener, 'shuffle Slack Water')).shuffle).toBe(true);
  expect((await findMusic(listener, 'play Slack Water')).shuffle).toBe(false);
});

test('any words give music or a reason', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 250, size: 'max' }),
      async words => {
        const { kind, failure } = await findMusic(listener, words);
        expect(kind ?? failure.text).toEqual(expect.any(String));
      },
    ),
    { seed: 9, numRuns: 50 },
  ));
