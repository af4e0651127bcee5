import { RATING_PER_STAR, STARS } from '../../../../protocol/marks.js';
import { badRequest } from '../../errors.js';
import { setMark } from '../../listening/marks.js';
import { missingParameter } from '../errors.js';
import { readId, writeId } from '../ids.js';
import {
  findBookmarks,
  saveBookmarkComment,
} from '../items/bookmarkQueries.js';
import { loadSongs } from '../items/songs.js';
import { loadItem } from '../items/views.js';
import { commentIn, positionIn } from '../params.js';

const mark = (db, caller, { kind, id }, field, value) =>
  setMark(db, caller, { subject: kind, subjectId: id, field, value });

export function markEndpoints({ db }) {
  const setStars =
    isLiked =>
    ({ caller, params }) => {
      const items = ['id', 'albumId', 'artistId']
        .flatMap(params.list)
        .map(id => readId(id, ['track', 'album', 'artist']));
      if (items.length === 0) {
        throw missingParameter('id');
      }
      return db.transaction(async tx => {
        for (const item of items) {
          const { starred } = await loadItem(tx, caller, item);
          // A star that is sent again must not teach the wave again.
          if (Boolean(starred) !== isLiked) {
            await mark(tx, caller, item, 'liked', isLiked);
          }
        }
      });
    };

  const setBookmark = ({ caller, params }, positionMs, comment) =>
    db.transaction(async tx => {
      const track = readId(params.text('id'), ['track']);
      await mark(tx, caller, track, 'resumeMs', positionMs);
      await saveBookmarkComment(tx, caller, track.id, comment);
    });

  return {
    star: setStars(true),
    unstar: setStars(false),

    setRating({ caller, params }) {
      const item = readId(params.text('id'), ['track', 'album', 'artist']);
      const stars = params.number('rating');
      if (item.kind === 'artist') {
        throw badRequest('An artist can be starred, but not rated');
      }
      if (!Number.isInteger(stars) || stars < 0 || stars > STARS) {
        throw badRequest(`A rating is 1 to ${STARS} stars, or 0 for none`);
      }
      return mark(db, caller, item, 'rating', stars * RATING_PER_STAR || null);
    },

    createBookmark: request =>
      setBookmark(
        request,
        positionIn(request.params),
        commentIn(request.params),
      ),

    deleteBookmark: request => setBookmark(request, null, null),

    async getBookmarks({ caller }) {
      const places = await findBookmarks(db, caller);
      const byId = new Map(
        places.map(place => [writeId('track', place.id), place]),
      );
      const songs = await loadSongs(
        db,
        caller,
        places.map(({ id }) => id),
      );
      const { username } = caller;
      const bookmark = songs.map(entry => {
        const { position, comment, at } = byId.get(entry.id);
        return { position, comment, username, created: at, changed: at, entry };
      });
      return { bookmarks: { bookmark } };
    },
  };
}
