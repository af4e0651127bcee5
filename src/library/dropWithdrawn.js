import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { fetchWithdrawn } from './libraryApi.js';

const isWithin = ranges => trackId => {
  const at = sortedIndexBy(ranges, { lastId: trackId }, ({ lastId }) =>
    Number(lastId),
  );
  return Number(ranges[at]?.firstId) <= Number(trackId);
};

/** Takes the tracks of a folder that an owner withdrew out of the queue and the downloads. */
export function dropWithdrawn({ api, changes, player, downloads, toasts }) {
  changes.on(['account'], async () => {
    const { ranges } = await fetchWithdrawn(api);
    const isWithdrawn = isWithin(ranges);
    const wasQueued = player.dropItems(
      // A party plays what its guests bring, whatever the host's own folders are.
      ({ track, source }) => source !== 'party' && isWithdrawn(track.id),
    );
    const wasDownloaded = await downloads.dropTracks(isWithdrawn);
    if (wasQueued || wasDownloaded) {
      toasts.show({ text: 'library:withdrawn' });
    }
  });
}
