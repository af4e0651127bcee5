import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { LIBRARY_CHANGED, publish } from '../../src/database/bus.js';
import { createBounds } from '../../src/wave/bounds/bounds.js';
import { createIndexes } from '../../src/wave/index/indexes.js';
import { createModels } from '../../src/wave/model/models.js';
import { createRecommender } from '../../src/wave/recommender.js';
import { keepWarm } from '../../src/wave/warming.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { listenerOf, styledTracks } from './styles.js';
import {
  addListener,
  addTracks,
  analyse,
  eventOf,
  send,
} from './waveLibrary.js';

const server = await startTestServer();
const indexFor = createIndexes(server.context);
const modelFor = createModels(server);
const parts = { db: server.db, indexFor, modelFor };
const recommender = createRecommender({
  ...parts,
  bounds: createBounds(parts),
});
after(() => server.close());

async function indexedListener(tracks) {
  const user = await listenerOf(server, tracks);
  const caller = { userId: user.user.id, folderIds: [user.folderId] };
  const index = await indexFor(caller);
  const currentModel = async () => modelFor(caller, await indexFor(caller));
  return { user, index, currentModel, model: await currentModel() };
}

describe('before anyone asks', () => {
  /** Gives the ids of those whose models are asked for from now on. */
  function startWarming(t) {
    const trainedIds = [];
    t.after(
      keepWarm({
        ...server.context,
        indexFor,
        log: { debug: assert.ifError },
        async requestFor(caller) {
          const request = await recommender.requestFor(caller);
          trainedIds.push(caller.userId);
          return request;
        },
      }),
    );
    return trainedIds;
  }

  it('the index takes in a scan', async t => {
    startWarming(t);
    const { user, index } = await indexedListener([{}]);
    const { folderId } = user;
    const [added] = await addTracks(server.db, folderId, [{ artist: 'New' }]);
    await publish(server.db, LIBRARY_CHANGED, { folderId });
    await waitFor(() => index.has(index.rowOf(added.id)));
    assert.equal(index.rows.length, 2);
  });

  it('a model is trained for a recent listener who has a history', async t => {
    const regular = await listenerOf(server, [{}]);
    await send(regular, eventOf('finish', regular.tracks[0]));
    await listenerOf(server, [{}]);
    const trainedIds = startWarming(t);
    await waitFor(() => trainedIds.length > 0);
    assert.equal(trainedIds[0], regular.user.id);
  });
});

describe('the index', () => {
  it('takes in an analysis result at once, and keeps the other tracks and the taste model', async () => {
    const { user, index, model, currentModel } = await indexedListener([
      { artist: 'Unheard' },
      ...styledTracks(),
    ]);
    const [neon] = user.inStyle('Neon');
    const [row, ...others] = user.tracks.map(({ id }) => index.rowOf(id));
    const neonRow = index.rowOf(neon.id);
    const describeOthers = () =>
      others.map(other => [
        index.feels.feelOf(other),
        index.similarity.likelihood(neonRow, other),
      ]);
    const before = describeOthers();
    assert.ok(!index.similarity.isSimilar(neonRow, row));

    await analyse(server.db, [{ ...user.tracks[0], sound: neon.sound }]);
    assert.ok((await currentModel()) === model);
    assert.ok(index.similarity.isSimilar(neonRow, row));
    assert.equal(index.feels.basisOf(row), 'sound');
    assert.deepEqual(describeOthers(), before);
  });

  it('gives an anchor to a new genre, however small', async () => {
    const { user, index, currentModel } = await indexedListener();
    const [added] = await addTracks(server.db, user.folderId, [
      { genres: ['Gamelan'] },
    ]);
    const { anchors } = await currentModel();
    assert.ok(anchors.includes(index.rowOf(added.id)));
  });
});

describe('a taste model', () => {
  it('takes in an unlike without being trained again', async () => {
    const { user, index, model, currentModel } = await indexedListener([{}]);
    const [track] = user.tracks;
    await send(user, eventOf('like', track));
    await currentModel();
    assert.deepEqual(model.history.knownRows, [index.rowOf(track.id)]);

    await send(user, eventOf('unlike', track));
    assert.ok((await currentModel()) === model);
    assert.deepEqual(model.history.knownRows, []);
  });

  it('learns the past of a track that moves back into its folders', async () => {
    const user = await listenerOf(server, Array(100).fill({}));
    const caller = { userId: user.user.id, folderIds: [user.folderId] };
    const [track] = user.tracks;
    await send(user, eventOf('like', track));
    async function likesAfterMoveTo({ folderId }) {
      await server.db.run(
        sql`update tracks set folder_id = ${folderId} where id = ${track.id}`,
      );
      const { history } = await modelFor(caller, await indexFor(caller));
      return history.likedAt.size;
    }
    assert.equal(await likesAfterMoveTo(await addListener(server)), 0);
    assert.equal(await likesAfterMoveTo(user), 1);
  });
});
