import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_ARTIST } from '../../../protocol/library.js';
import { startSharedServer } from '../support/sharedServer.js';
import { CLUES, styledTracks } from './styles.js';
import { addListener, addTracks } from './waveLibrary.js';

const server = await startSharedServer();

/** Who sounds like the first track's artist, for a new listener who has only these tracks. */
async function soundAlikesAmong(tracks) {
  const user = await addListener(server);
  const [{ artistId }] = await addTracks(server.db, user.folderId, tracks);
  const { body } = await user.get(`/api/artists/${artistId}/sound-alikes`);
  return body.artists.map(({ name }) => name);
}

const bySound = artists => styledTracks({ artists }).map(CLUES['sound alone']);

test('artists of the same style sound alike, within the listener’s folders', async () => {
  const ofFour = await soundAlikesAmong(bySound(4));
  assert.deepEqual(ofFour.slice(0, 3).sort(), [
    'Meadow 1',
    'Meadow 2',
    'Meadow 3',
  ]);
  assert.doesNotMatch(ofFour.join(), /Meadow 0|Furnace/);

  const [nearest, ...others] = await soundAlikesAmong(bySound(2));
  assert.equal(nearest, 'Meadow 1');
  assert.doesNotMatch(others.join(), /Meadow/);
});

test('files that name no artist are not offered as one', async () => {
  const tracks = bySound(3).map(track =>
    track.artist === 'Meadow 1' ? { ...track, artist: UNKNOWN_ARTIST } : track,
  );
  const names = await soundAlikesAmong(tracks);
  assert.equal(names[0], 'Meadow 2');
  assert.doesNotMatch(names.join(), /Meadow 1|Unknown/);
});

test('nobody is said to sound alike before the music is analysed', async () => {
  const tagged = styledTracks({ artists: 2 }).map(CLUES['tags alone']);
  assert.deepEqual(await soundAlikesAmong(tagged), []);
});
