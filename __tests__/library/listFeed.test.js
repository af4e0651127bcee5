import { createListFeed } from '../../src/library/listFeed.js';
import {
  ALBUM,
  someTracks,
  startPlayer,
} from '../playback/support/testPlayer.js';
import { libraryOf } from './someLibrary.js';

const TRACKS = someTracks(260);
const IDS = TRACKS.map(track => track.id);
const BY_TITLE = { sort: 'title' };
const context = { kind: 'library' };
const downloads = libraryOf(TRACKS);

function startLists(options) {
  const rig = startPlayer(options);
  const { player } = rig;
  const source = { named: { downloads }, get: () => downloads };
  const lists = createListFeed({ ...rig, source });
  return {
    ...rig,
    ...lists,
    async tap(offset, index) {
      const page = await downloads.page('tracks', {
        ...BY_TITLE,
        offset,
        limit: 100,
      });
      lists.playFrom(BY_TITLE, { page, offset, index, context });
    },
    /** The ids of the current track and of all that follow it. */
    async skipToEnd() {
      const heard = [];
      for (;;) {
        await rig.pass();
        const { current, next } = player.state.get();
        heard.push(current.track.id);
        if (!next) {
          return heard;
        }
        player.next();
      }
    },
  };
}

test('a tapped track plays on to the end of the whole list', async () => {
  const rig = startLists();
  await rig.tap(100, 97);
  expect(await rig.skipToEnd()).toEqual(IDS.slice(197));
});

test('shuffle all plays every track once', async () => {
  const rig = startLists();
  await rig.playAll({}, { context, shuffle: true });
  const heard = await rig.skipToEnd();
  expect([...heard].sort((a, b) => a - b)).toEqual(IDS);
  expect(Math.max(...heard.slice(0, 30))).toBeGreaterThan(150);
});

test('the shuffle button draws on the whole list, and leads back to its order', async () => {
  const rig = startLists();
  const upcomingIds = () =>
    rig.queuedIds().slice(rig.player.state.get().index + 1);
  await rig.tap(200, 5);
  rig.player.setShuffle(true);
  await rig.pass();
  expect(Math.min(...upcomingIds())).toBeLessThan(100);
  rig.player.setShuffle(false);
  await rig.pass();
  expect(upcomingIds().slice(0, 3)).toEqual(['207', '208', '209']);
});

test('a list goes on from its place after a restart', async () => {
  const before = startLists();
  await before.tap(100, 80);
  await before.pass(1000);
  before.signOut();
  const after = startLists({ keyValue: before.keyValue });
  expect(await after.skipToEnd()).toEqual(IDS.slice(180));
});

test('a list that answers late leaves what was started since', async () => {
  const rig = startLists();
  const late = rig.playAll({}, { context });
  rig.player.playTracks(someTracks(2, 900), { context: ALBUM });
  await late;
  expect(rig.queuedIds()).toEqual(['900', '901']);
});
