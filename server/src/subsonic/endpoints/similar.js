import keyBy from 'lodash/keyBy.js';
import round from 'lodash/round.js';
import { SEED_KINDS } from '../../../../protocol/wave.js';
import { readId, writeId } from '../ids.js';
import { loadSongs } from '../items/songs.js';
import { loadItem } from '../items/views.js';
import { createRadios } from '../wave/radios.js';

const COUNT_MAX = 200;
// The protocol's value for a similarity that is not known.
const UNKNOWN = -1;

const countIn = (params, fallback) =>
  Math.min(params.count('count', fallback), COUNT_MAX);

export function similarEndpoints({ db, recommender }) {
  const playRadio = createRadios({ db, recommender });

  async function visibleItem({ caller, params }, name, kinds = ['track']) {
    const item = readId(params.text(name), kinds);
    await loadItem(db, caller, item);
    return item;
  }

  const radioAs = field => async request => {
    const { caller, params } = request;
    const seed = await visibleItem(request, 'id', SEED_KINDS);
    const trackIds = await playRadio(caller, seed, countIn(params, 50));
    return { [field]: { song: await loadSongs(db, caller, trackIds) } };
  };

  async function toSonicMatches(caller, matches) {
    const byId = keyBy(matches, ({ trackId }) => writeId('track', trackId));
    const songs = await loadSongs(
      db,
      caller,
      matches.map(match => match.trackId),
    );
    return {
      sonicMatch: songs.map(entry => ({
        entry,
        similarity: round(byId[entry.id].similarity ?? UNKNOWN, 3),
      })),
    };
  }

  return {
    getSimilarSongs: radioAs('similarSongs'),
    getSimilarSongs2: radioAs('similarSongs2'),

    async getSonicSimilarTracks(request) {
      const { caller, params } = request;
      const from = await visibleItem(request, 'id');
      const wanted = { fromId: from.id, count: countIn(params, 10) };
      return toSonicMatches(
        caller,
        await recommender.soundAlikes(caller, wanted),
      );
    },

    async findSonicPath(request) {
      const { caller, params } = request;
      const from = await visibleItem(request, 'startSongId');
      const to = await visibleItem(request, 'endSongId');
      const wanted = {
        fromId: from.id,
        toId: to.id,
        count: countIn(params, 25),
      };
      return toSonicMatches(
        caller,
        await recommender.soundPath(caller, wanted),
      );
    },
  };
}
