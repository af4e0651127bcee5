import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { eventOf, minutesAgo, send, startWave } from '../wave/waveLibrary.js';
import { bring, undo } from './bring.js';
import { ABSENT, CAFE, FERRY, PLUM, listenerWithMusic } from './listener.js';

const server = await startSharedServer();

const MUSIC = [FERRY, CAFE, { ...PLUM, genres: ['Hip-Hop'] }, ABSENT];
const save = (person, name, settings, id = randomUUID()) =>
  person.put(`/api/wave/saved/${id}`, { name, settings });
const correction = (track, mood, isWrong, minutes) =>
  eventOf('correction', track, { mood, isWrong, at: minutesAgo(minutes) });

async function choicesOf(person) {
  const itemsOf = async route => (await read(person, `/wave/${route}`)).items;
  const { corrections } = await read(person, '/marks/moods');
  return [
    ...(await itemsOf('keep-outs')).map(({ name }) => name),
    ...(await itemsOf('default-keep-outs')).flatMap(one =>
      one.letIn ? one.kind : [],
    ),
    ...(await itemsOf('saved')).map(({ name }) => name),
    ...corrections.flatMap(one => (one.isWrong ? one.mood : [])),
  ].sort();
}

async function exportOfChoices() {
  const leaver = await listenerWithMusic(server, MUSIC);
  const [ferry, cafe, plum, last] = leaver.tracks;
  for (const [kind, target] of Object.entries({
    track: ferry.id,
    album: cafe.albumId,
    artist: plum.artistId,
    genre: 'hip hop',
  })) {
    await leaver.post('/api/wave/keep-outs', { kind, target });
  }
  await leaver.put('/api/wave/default-keep-outs/spoken', { letIn: true });
  await send(
    leaver,
    eventOf('finish', cafe, { mood: 'calm' }),
    correction(ferry, 'calm', true, 9),
    correction(ferry, 'upbeat', true, 8),
    correction(ferry, 'upbeat', false, 7),
  );
  const playlist = { name: 'Sunday', trackIds: [last.id] };
  const { id } = (await leaver.post('/api/playlists', playlist)).body;
  await save(leaver, 'Sundays', { rules: { all: [{ inPlaylist: { id } }] } });
  await save(leaver, 'Quiet', { mood: 'calm' });
  await save(leaver, 'By id', {
    rules: { all: [{ is: { albumId: cafe.albumId } }] },
  });
  return read(leaver, '/account/export');
}

const BROUGHT = [
  'Arcades',
  'Hip-Hop',
  'Night Ferry',
  'Quiet',
  'Sundays',
  'Velvet Acre',
  'calm',
  'spoken',
];

it("brings a listener's choices for the wave from Woodnote's export, once", async () => {
  const file = await exportOfChoices();
  const person = await listenerWithMusic(server, MUSIC);
  const first = await bring(person, file);
  assert.deepEqual(first.notes, [{ code: 'wave_left_out', name: 'By id' }]);
  assert.deepEqual(await choicesOf(person), BROUGHT);
  assert.equal((await read(person, '/account/export')).history[0].mood, 'calm');

  const second = await bring(person, file);
  await undo(person, first);
  assert.deepEqual(await choicesOf(person), BROUGHT);
  const [quiet, sundays] = (await read(person, '/wave/saved')).items;
  const { tracks } = await startWave(person, sundays.settings);
  assert.equal(tracks[0].title, ABSENT.title);

  await save(person, 'Quieter', quiet.settings, quiet.id);
  await undo(person, second);
  assert.deepEqual(await choicesOf(person), ['Quieter']);
});

it('lets what was chosen here stand, and takes nothing malformed', async () => {
  const file = await exportOfChoices();
  file.savedWaves.push({ name: ' ', settings: {} }, { name: 'None' }, 7);
  file.letIns.push({ kind: 'polka' });
  file.genreKeepOuts.push({ genre: {} });
  const person = await listenerWithMusic(server, MUSIC);
  const [ferry] = person.tracks;
  const entry = { kind: 'track', target: ferry.id };
  const { id } = (await person.post('/api/wave/keep-outs', entry)).body;
  await person.delete(`/api/wave/keep-outs/${id}`);
  await send(person, correction(ferry, 'calm', false, 60));
  await save(person, 'QUIET', {});
  await bring(person, file);
  assert.deepEqual(await choicesOf(person), [
    'Arcades',
    'Hip-Hop',
    'QUIET',
    'Sundays',
    'Velvet Acre',
    'spoken',
  ]);
});
