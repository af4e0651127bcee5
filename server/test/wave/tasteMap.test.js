import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedServer } from '../support/sharedServer.js';
import { STYLES, distinct, listenerOf, styledTracks } from './styles.js';
import { addTracks } from './waveLibrary.js';

const mapOf = async user => (await user.get('/api/taste-map')).body;
const distance = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);
const regionsAt = (map, dot) =>
  map.regions.filter(region => distance(dot, region) < region.radius + 1e-4);

const server = await startSharedServer();

describe('the taste map', () => {
  it("puts each of one's own tracks in the region of its genre, analysed or not", async () => {
    await listenerOf(server, [{ genres: ['Someone else’s'] }]);
    const tracks = styledTracks().map((track, place) =>
      place % 2 ? track : { ...track, sound: null },
    );
    const user = await listenerOf(server, tracks);
    const map = await mapOf(user);
    assert.deepEqual(
      distinct(map.regions.map(region => region.name)),
      distinct(Object.keys(STYLES)),
    );
    assert.equal(
      distinct(map.dots.map(({ x, y }) => `${x} ${y}`)).length,
      tracks.length,
    );
    for (const dot of map.dots) {
      assert.deepEqual(
        regionsAt(map, dot).map(region => region.name),
        [user.byId.get(dot.trackId).style],
      );
    }
  });

  it('sorts an untagged library by intensity', async () => {
    const user = await listenerOf(
      server,
      styledTracks().map(track => ({ ...track, genres: [] })),
    );
    const map = await mapOf(user);
    const keysOf = style =>
      distinct(
        map.dots
          .filter(dot => user.byId.get(dot.trackId).style === style)
          .map(dot => regionsAt(map, dot)[0].key),
      );
    assert.deepEqual(['Meadow', 'Parade', 'Furnace'].map(keysOf), [
      ['gentle'],
      ['moderate'],
      ['intense'],
    ]);
  });

  it('keeps its dots in place when music is added and the server restarts', async () => {
    const user = await listenerOf(server);
    const { dots } = await mapOf(user);
    const added = styledTracks({ artists: 2 }).map((track, place) => ({
      ...track,
      artist: `New ${place}`,
      genres: place % 2 ? track.genres : ['Tundra'],
    }));
    await addTracks(server.db, user.folderId, added);
    await server.restart();
    await server.db.run(sql`update music_folders set in_use = true`);

    const map = await mapOf(user);
    const byId = (one, other) => one.trackId - other.trackId;
    assert.deepEqual(
      map.dots.sort(byId).slice(0, dots.length),
      dots.sort(byId),
    );
    assert.ok(map.regions.some(region => region.name === 'Tundra'));
    const { x, y, trackId } = (
      await user.get(`/api/tracks/${dots[0].trackId}/pick`)
    ).body;
    assert.deepEqual({ trackId, x, y }, dots[0]);
  });

  it('copes with no track, one track, and tracks that all sound the same', async () => {
    for (const count of [0, 1, 6]) {
      const user = await listenerOf(
        server,
        Array(count).fill({ sound: { attack: 2 } }),
      );
      const { dots } = await mapOf(user);
      assert.equal(
        dots.filter(({ x, y }) => Number.isFinite(x + y)).length,
        count,
      );
    }
  });
});
