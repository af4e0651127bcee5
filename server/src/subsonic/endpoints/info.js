import { findArtistDetails } from '../../library/artistQueries.js';
import { readId } from '../ids.js';
import { loadItem } from '../items/views.js';

/** Only what the files say: no outside service is asked. */
export function infoEndpoints({ db }) {
  /** The artist or album that `id` names, or that what it names belongs to. */
  async function subjectOf({ caller, params }, [kind, ...parts]) {
    const named = readId(params.text('id'), [kind, ...parts]);
    const item = await loadItem(db, caller, named);
    return named.kind === kind ? named : readId(item[`${kind}Id`], [kind]);
  }

  async function artistInfo(request) {
    const { id } = await subjectOf(request, ['artist', 'album', 'track']);
    const details = await findArtistDetails(db, request.caller, id);
    return {
      // Apps show this as HTML.
      biography: details.biography?.replaceAll('<', '&lt;'),
      musicBrainzId: details.musicBrainzId,
      similarArtist: [],
    };
  }

  async function getAlbumInfo(request) {
    const album = await subjectOf(request, ['album', 'track']);
    const { musicBrainzId } = await loadItem(db, request.caller, album);
    return { albumInfo: { musicBrainzId: musicBrainzId || null } };
  }

  return {
    getArtistInfo: async request => ({ artistInfo: await artistInfo(request) }),
    getArtistInfo2: async request => ({
      artistInfo2: await artistInfo(request),
    }),
    getAlbumInfo,
    getAlbumInfo2: getAlbumInfo,
  };
}
