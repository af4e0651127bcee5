import {
  packPlayback,
  unpackPlayback,
} from '../../../src/devices/transfer/packPlayback.js';
import { downloadedLibrary } from '../../../src/library/downloadedLibrary.js';
import { pageAround, readPage } from '../../../protocol/listPages.js';
import { createPagedFeed } from '../../../src/playback/pagedFeed.js';
import { createStore } from '../../../src/storage/store.js';
import { startPlayer } from './testPlayer.js';

export const LISTS = {
  playlist: { playlistId: '7' },
  'list of tracks': { sort: 'album' },
};
const context = { kind: 'library' };

/** A source in which each of LISTS is made of these tracks. */
const sourceOf = tracks =>
  downloadedLibrary({
    downloads: { tracks: createStore(tracks), tracksOf: () => tracks },
  });

/** The player and its paged feed, with `tracks` on the server and `downloaded` on the device. */
export function startLists(tracks, { downloaded = tracks, ...parts } = {}) {
  const downloadedIds = downloaded.map(({ id }) => id);
  const rig = startPlayer({ downloadedIds, random: () => 0.37, ...parts });
  const { player, online, toasts, keyValue } = rig;
  const server = { answer: read => read() };
  const feed = createPagedFeed({
    random: rig.platform.random,
    player,
    onlyDownloads: rig.downloads.fallback,
    toasts,
    readPage: (list, options) =>
      online.get()
        ? server.answer(() => readPage(sourceOf(tracks), list, options))
        : readPage(sourceOf(downloaded), list, options),
  });
  const another = more => startLists(tracks, { downloaded, ...parts, ...more });

  /** Presses Next up to `count` times, and returns the items that sounded. */
  async function skip(count) {
    const heard = [];
    while (heard.length < count) {
      if (!player.state.get().next) {
        await rig.pass();
      }
      if (!player.state.get().next) {
        break;
      }
      player.next();
      heard.push(player.state.get().current);
    }
    return heard;
  }

  return {
    ...rig,
    server,
    skip,
    async setShuffle(isOn) {
      player.setShuffle(isOn);
      await rig.pass();
    },
    skipIds: async (count = Infinity) =>
      (await skip(count)).map(item => item.track.id),
    playAll: (list, shuffle) => feed.playAll(list, { context, shuffle }),
    tap(list, index) {
      const page = { items: tracks, total: tracks.length };
      feed.playFrom(list, pageAround(page, { index }), { context });
    },
    restart() {
      rig.signOut();
      return another({ keyValue });
    },
    transfer(otherTracks = []) {
      const sent = JSON.stringify(packPlayback(player.snapshot()));
      const target = startLists(tracks, { downloaded });
      const known = [...tracks, ...otherTracks];
      target.player.resumeFrom(unpackPlayback(JSON.parse(sent), known));
      return target;
    },
  };
}
