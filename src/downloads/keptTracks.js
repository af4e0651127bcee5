import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import { isDone } from './manifest.js';
import { identify } from './subjects.js';

const HAS_LEFT = {
  liked: ({ liked }) => !liked,
  playlist: ({ inPlaylist }) => !inPlaylist,
};

/**
 * The ids that stay in a collection although the server's `contents`, null if it is gone, lack
 * them. Lists also lack tracks whose files are away, so only the server's word deletes a download.
 */
export async function findKeptIds(
  { kind, id, trackIds },
  contents,
  { entries, fetchStates },
) {
  const listedIds = contents?.tracks.map(track => track.id);
  const unlistedIds = difference(trackIds, listedIds);
  if (kind === 'wave') {
    return listedIds?.length > 0 ? [] : unlistedIds;
  }
  if (!HAS_LEFT[kind]) {
    return unlistedIds;
  }
  const storedIds = unlistedIds.filter(each => isDone(entries.get(each)));
  const states = await fetchStates(storedIds, id || undefined);
  const left = states.filter(HAS_LEFT[kind]);
  return difference(
    storedIds,
    left.map(state => state.id),
  );
}

/** The artists who took over some of a downloaded artist's tracks, when a scan split or renamed that one. */
export async function findSuccessors(
  { kind, id },
  unlistedIds,
  { fetchers, fetchSuccessors },
) {
  if (kind !== 'artist' || unlistedIds.length === 0) {
    return [];
  }
  const successors = await Promise.all(
    (await fetchSuccessors(id)).map(async artist => {
      const contents = await fetchers.artist(artist.id);
      const takenIds = intersection(
        unlistedIds,
        contents.tracks.map(track => track.id),
      );
      return { identity: identify({ artist }), contents, takenIds };
    }),
  );
  return successors.filter(({ takenIds }) => takenIds.length > 0);
}

/** `trackIds`, with each of `keptIds` at the place that it had in `oldIds`. */
export function withKeptIds(trackIds, keptIds, oldIds = []) {
  const kept = new Set(keptIds);
  const all = [...trackIds];
  oldIds.forEach((id, place) => kept.has(id) && all.splice(place, 0, id));
  return all;
}
