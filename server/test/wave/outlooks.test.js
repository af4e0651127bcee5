import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createSurveys } from '../../src/wave/catalogue/surveys.js';
import { createOutlooks } from '../../src/wave/outlooks.js';
import { RECENT_EVENTS } from '../../src/wave/taste/taste.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { listenerOf } from './styles.js';
import { addTracks, eventOf, minutesAgo, send } from './waveLibrary.js';

const server = await startTestServer();
after(() => server.close());
const user = await listenerOf(
  server,
  Array.from({ length: 10_000 }, (_, place) => ({
    artist: `Crowd ${Math.floor(place / 20)}`,
  })),
);
const caller = { userId: user.user.id, folderIds: [user.folderId] };

function startAfresh() {
  const surveys = createSurveys(server.context);
  return { surveys, ...createOutlooks({ ...server.context, surveys }) };
}

test('the sample that stands in for a large library knows the whole history, and every like', async () => {
  const longAgo = user.tracks.slice(0, 20);
  const lately = user.tracks.slice(-RECENT_EVENTS);
  const eventsOf = (kind, tracks, minutes) =>
    tracks.map(track => eventOf(kind, track, { at: minutesAgo(minutes) }));
  await send(user, ...eventsOf('finish', longAgo, 9000));
  await send(user, ...eventsOf('like', longAgo.slice(0, 3), 8000));
  await send(user, ...eventsOf('skip', lately, 500));

  const { survey, taste } = await startAfresh().promptOutlookFor(caller, []);
  assert.ok(survey.slots.length < 3000);
  assert.equal(
    taste.history.artistFinishes.of(Number(longAgo[0].artistId)),
    20,
  );
  assert.ok(
    survey.coversIds([...longAgo.slice(0, 3), ...lately].map(({ id }) => id)),
  );
});

test('the last outlook serves, and goes on learning, until the next is ready', async () => {
  const { surveys, outlookFor, promptOutlookFor } = startAfresh();
  const last = await outlookFor(caller);
  const [added] = await addTracks(server.db, user.folderId, [{}]);
  await surveys.surveyFor(caller, [added.id]);
  const liked = user.tracks[5000];
  await send(user, eventOf('like', liked));
  const knowsLike = ({ survey, taste }) =>
    taste.history.likedAt.has(survey.catalogue.slotOf(liked.id));

  const meanwhile = await promptOutlookFor(caller, []);
  assert.ok(meanwhile.survey === last.survey && knowsLike(meanwhile));
  const next = await waitFor(async () => {
    const outlook = await promptOutlookFor(caller, []);
    return outlook.survey.coversIds([added.id]) && outlook;
  });
  assert.ok(knowsLike(next));
});

test('an unlike is taken in without replaying the history', async () => {
  const { outlookFor } = startAfresh();
  const track = user.tracks[6000];
  await send(user, eventOf('like', track));
  const { survey, taste } = await outlookFor(caller);
  const slot = survey.catalogue.slotOf(track.id);
  assert.ok(taste.history.knownSlots.includes(slot));

  await send(user, eventOf('unlike', track));
  assert.ok((await outlookFor(caller)).taste === taste);
  assert.ok(taste.history.isNew(slot));
  assert.ok(!taste.history.knownSlots.includes(slot));
});
