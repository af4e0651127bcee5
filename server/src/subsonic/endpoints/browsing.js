import { orNotFound } from '../../errors.js';
import { loadSongs } from '../items/songs.js';

export const browsingEndpoints = ({ db }) => ({
  async getSong({ caller, params }) {
    const [song] = await loadSongs(db, caller, [params.id('id', 'track')]);
    return { song: orNotFound(song, 'Track') };
  },
});
