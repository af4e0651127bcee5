import sql from 'sql-template-tag';
import { albumIsVisible } from './albumQueries.js';
import { artistIsVisible } from './artistQueries.js';
import { trackCredits } from './trackQueries.js';
import { trackIsVisible, trackWasVisible } from './visibilityQueries.js';

const nowOrOnce = (isVisible, hasTrack) => caller =>
  sql`(${isVisible(caller)} or exists (select from tracks t where ${hasTrack} and ${trackWasVisible(caller)}))`;

/** What a listener can mark, with the conditions that they can see one, and that they can or once could. */
export const SUBJECTS = {
  track: {
    from: sql`tracks t`,
    id: sql`t.id`,
    isVisible: trackIsVisible,
    wasVisible: trackWasVisible,
  },
  album: {
    from: sql`albums al`,
    id: sql`al.id`,
    isVisible: albumIsVisible,
    wasVisible: nowOrOnce(albumIsVisible, sql`t.album_id = al.id`),
  },
  artist: {
    from: sql`artists ar`,
    id: sql`ar.id`,
    isVisible: artistIsVisible,
    wasVisible: nowOrOnce(artistIsVisible, trackCredits(sql`ar.id`)),
  },
};

export function findSubject(db, caller, { subject, subjectId }) {
  const { from, id, isVisible } = SUBJECTS[subject];
  return db.row(
    sql`select ${id} from ${from} where ${id} = ${subjectId} and ${isVisible(caller)}`,
  );
}
