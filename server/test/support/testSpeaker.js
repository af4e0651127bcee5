import { createFakeSpeaker } from '../../../dev/fakes/fakeSpeaker.js';
import { serveSpeaker } from '../../../dev/fakes/serveSpeaker.js';
import { storeSpeaker } from '../../src/speakers/finder.js';
import { waitFor } from './waitFor.js';

/** A fake speaker on loopback, known to the server as if it had just answered a search. */
export async function addSpeaker(
  { db },
  { name = 'Kitchen', ...options } = {},
  speaker = createFakeSpeaker(options),
) {
  const served = await serveSpeaker(speaker, name);
  return {
    ...speaker,
    id: await storeSpeaker(db, served),
    name,
    switchOff: served.close,
  };
}

export const commandToPlay = (...tracks) => ({
  revision: 1,
  fromIndex: 0,
  trackIds: tracks.map(({ id }) => id),
  load: { revision: 1, positionMs: 0 },
  sound: { revision: 1, wanted: true },
});

export async function beginCast(person, speaker) {
  const { body } = await person.post('/api/casts', { speakerId: speaker.id });
  return `/api/casts/${body.id}`;
}

/** Resolves, once the speaker plays, with the cast's `path` and the `url` and `description` that it was sent. */
export async function castTrack(person, speaker, ...tracks) {
  const playedBefore = speaker.inspect().played.length;
  const path = await beginCast(person, speaker);
  await person.put(path, commandToPlay(...tracks));
  return {
    path,
    ...(await waitFor(() => speaker.inspect().played[playedBefore])),
  };
}
