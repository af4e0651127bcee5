import { createQueryClient } from '../../src/api/queryClient.js';
import { createRecentQueues, withNews } from '../../src/home/recentQueues.js';
import { createLibrary } from '../../src/library/library.js';
import { createStore } from '../../src/storage/store.js';
import {
  ALBUM,
  aTrack,
  someTracks,
  startPlayer,
} from '../playback/support/testPlayer.js';
import '../support/standInDevice.js';

const PLAYLIST = { id: 'p1', name: 'Long drive' };
const PLAYLIST_TRACKS = [...someTracks(250), aTrack(7), ...someTracks(50, 251)];

function start(parts) {
  const rig = startPlayer(parts);
  const sent = [];
  const source = createStore({
    one: async () => ({ tracks: someTracks(3) }),
    playlistTrackIds: async () => PLAYLIST_TRACKS.map(({ id }) => id),
    lookUp: async ids => ids.map(id => aTrack(Number(id))),
  });
  const library = createLibrary({ ...rig, source });
  const queryClient = createQueryClient();
  const recentQueues = createRecentQueues({
    ...rig,
    library,
    queryClient,
    api: { post: async (path, news) => sent.push(news) },
  });
  return {
    ...rig,
    sent,
    queryClient,
    recentQueues,
    onServer: () => withNews([], sent),
    playAlbum: index =>
      rig.player.playTracks(someTracks(3), { context: ALBUM, index }),
    async playOther() {
      rig.player.playTracks([aTrack(900)], { context: { kind: 'search' } });
      await rig.pass();
    },
  };
}

describe('jumping back in', () => {
  it('takes up a replaced album at its place, where the rest makes a finish', async () => {
    const rig = start();
    rig.playAlbum(1);
    await rig.pass(100_000);
    const { positionMs } = rig.player.position.get();
    await rig.playOther();
    expect(rig.onServer()).toMatchObject([
      { kind: 'album', trackId: '2', positionMs },
    ]);
    expect(rig.sent.length).toBeLessThan(7);

    await rig.recentQueues.resume(rig.onServer()[0]);
    expect(rig.player.position.get().positionMs).toBe(positionMs);
    await rig.pass(105_000);
    expect(rig.verdicts()).toEqual(['finish 2']);
    expect(rig.onServer()).toMatchObject([{ trackId: '3' }]);
  });

  it('outdates the place that it took up, though its clock is behind', async () => {
    const rig = start();
    const at = new Date(rig.clock.now() + 600_000).toJSON();
    const left = { ...ALBUM, at, trackId: '1', copy: 0, positionMs: 5000 };
    rig.queryClient.setQueryData(rig.recentQueues.query.queryKey, [left]);
    await rig.recentQueues.resume(left);
    rig.player.next();
    await rig.pass(10_000);
    expect(withNews([left], rig.sent)).toMatchObject([{ trackId: '2' }]);
  });

  it('lets go of an album that is heard out', async () => {
    const rig = start();
    rig.playAlbum(2);
    await rig.pass(205_000);
    await rig.playOther();
    expect(rig.onServer()).toEqual([]);
  });

  it('keeps a hand-built queue whole, and as one entry however often it is taken up', async () => {
    const rig = start();
    rig.player.add([aTrack(5), aTrack(6), aTrack(5), aTrack(8)]);
    rig.player.jumpTo(rig.player.state.get().items[2].id);
    await rig.pass(10_000);
    rig.player.pause();
    rig.player.add([aTrack(9)]);
    await rig.playOther();

    await rig.recentQueues.resume(rig.onServer()[0]);
    expect(rig.queuedIds()).toEqual(['5', '6', '5', '8', '9']);
    expect(rig.player.state.get().index).toBe(2);
    rig.player.next();
    await rig.pass(5000);
    expect(rig.onServer()).toMatchObject([{ kind: 'queue', trackId: '8' }]);
  });

  it('keeps only the album once a track that was put next has played', async () => {
    const rig = start();
    rig.playAlbum(0);
    rig.player.playNext([aTrack(9)]);
    await rig.pass(410_000);
    await rig.playOther();
    expect(rig.onServer()).toMatchObject([{ kind: 'album', trackId: '2' }]);
  });

  it('takes up a long playlist at the right copy of a track, and plays on', async () => {
    const rig = start();
    const place = { trackId: '7', copy: 1, positionMs: 60_000 };
    await rig.recentQueues.resume({ kind: 'playlist', ...PLAYLIST, ...place });
    await rig.pass(3000);
    expect(rig.player.state.get().next.track.id).toBe('251');
    expect(rig.onServer()).toMatchObject([{ id: 'p1', trackId: '7', copy: 1 }]);
    expect(rig.onServer()[0].positionMs).toBeGreaterThan(60_000);
  });

  it('sends what was left offline after a restart, with the time that it was left', async () => {
    const rig = start({ downloadedIds: ['1', '2', '3'] });
    rig.online.set(false);
    rig.playAlbum(1);
    await rig.pass(70_000);
    rig.player.pause();
    const at = new Date(rig.clock.now()).toJSON();
    rig.signOut();
    expect(rig.sent).toEqual([]);

    const restarted = start({ keyValue: rig.keyValue });
    await restarted.pass();
    // It only sat paused here, and another device may have gone further since.
    await restarted.playOther();
    expect(restarted.sent).toMatchObject([{ at, place: { trackId: '2' } }]);
    expect(restarted.recentQueues.unsent.get()).toEqual([]);
  });
});
