import uniq from 'lodash/uniq.js';
import { RATING_PER_STAR, STARS } from '../../../../protocol/marks.js';
import { lockUser } from '../../accounts/userQueries.js';
import { badRequest } from '../../errors.js';
import { setMark, setMarks } from '../../listening/marks.js';
import { missingParameter } from '../errors.js';
import { readId, writeId } from '../ids.js';
import {
  findBookmarks,
  saveBookmarkComment,
} from '../items/bookmarkQueries.js';
import { loadSongs } from '../items/songs.js';
import { loadItems } from '../items/views.js';
import { PAGE_ITEMS_MAX } from '../lists/scope.js';
import { commentIn, positionIn } from '../params.js';

const KINDS = ['track', 'album', 'artist'];

const toMark = ({ kind, id }, field, value) => ({
  subject: kind,
  subjectId: id,
  field,
  value,
});

export function markEndpoints({ db }) {
  const setStars =
    isLiked =>
    ({ caller, params }) => {
      const ids = uniq(['id', 'albumId', 'artistId'].flatMap(params.list));
      if (ids.length === 0) {
        throw missingParameter('id');
      }
      if (ids.length > PAGE_ITEMS_MAX) {
        throw badRequest(`Star at most ${PAGE_ITEMS_MAX} items at a time`);
      }
      return db.transaction(async tx => {
        await lockUser(tx, caller.userId);
        const items = await loadItems(
          tx,
          caller,
          ids.map(id => readId(id, KINDS)),
        );
        // A star that is sent again must not teach the wave again.
        const marks = items
          .filter(({ starred }) => Boolean(starred) !== isLiked)
          .map(({ id }) => toMark(readId(id, KINDS), 'liked', isLiked));
        await setMarks(tx, caller, marks);
      });
    };

  const setBookmark = ({ caller, params }, positionMs, comment) =>
    db.transaction(async tx => {
      const track = readId(params.text('id'), ['track']);
      await setMark(tx, caller, toMark(track, 'resumeMs', positionMs));
      await saveBookmarkComment(tx, caller, track.id, comment);
    });

  return {
    star: setStars(true),
    unstar: setStars(false),

    setRating({ caller, params }) {
      const item = readId(params.text('id'), KINDS);
      const stars = params.number('rating');
      if (!Number.isInteger(stars) || stars < 0 || stars > STARS) {
        throw badRequest(`A rating is 1 to ${STARS} stars, or 0 for none`);
      }
      const rating = stars * RATING_PER_STAR || null;
      return setMark(db, caller, toMark(item, 'rating', rating));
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
