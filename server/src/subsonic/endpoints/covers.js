import { getPlaylist } from '../../playlists/playlists.js';
import { orNotFound } from '../../errors.js';
import { artworkOfCover, coverArtOf, readId } from '../ids.js';
import { loadItem } from '../items/views.js';
import { loadWavePlaylist } from '../items/wavePlaylists.js';

export function coverEndpoints({ db, recommender, sendCover, viewFor }) {
  /** Some apps ask by the id of what has the cover. */
  async function coverArtFor(caller, text) {
    const { kind, id } = readId(text, [
      'cover',
      'track',
      'album',
      'artist',
      'playlist',
      'wave',
    ]);
    if (kind === 'wave') {
      return (await loadWavePlaylist({ db, recommender }, caller, id)).coverArt;
    }
    if (kind === 'playlist') {
      const { describe } = await viewFor(caller);
      const playlist = await getPlaylist(db, caller, id);
      const { artworks } = await describe(playlist, { trackIds: false });
      return coverArtOf(artworks[0]);
    }
    return kind === 'cover'
      ? text
      : (await loadItem(db, caller, { kind, id })).coverArt;
  }

  async function answer({ caller, params, reply }) {
    const coverArt = await coverArtFor(caller, params.text('id'));
    const { artworkId, artworkRevision } = artworkOfCover(
      orNotFound(coverArt, 'Cover'),
    );
    await sendCover(reply, {
      // The folders alone, since an app has no part in its listener's party.
      caller: { folderIds: caller.folderIds },
      artworkId,
      revision: coverArt === params.text('id') && artworkRevision,
      minSize: params.count('size', 0) || Infinity,
    });
  }

  return { getCoverArt: { sendsFile: true, answer } };
}
