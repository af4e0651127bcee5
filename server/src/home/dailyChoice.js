import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAY_MS } from '../../../protocol/calendar.js';
import { genreKey } from '../../../protocol/genreKey.js';
import { hashToUnit } from '../wave/probability.js';

const MIXES = { most: 6, wanted: 4, covers: 3, coversFrom: 12 };
// The least weight is that of five recent plays.
const STYLE = { leastWeight: 20, leastShare: 0.01, sameFromShare: 0.8 };

const weightOf = albums => sumBy(albums, 'weight');

/** A draw by weight, which is the same all `day` and differs the next. */
export function inOrderOfDay(albums, day) {
  const salt = Date.parse(day) / DAY_MS;
  return sortBy(
    albums,
    ({ albumId, weight }) =>
      -Math.log(hashToUnit(Number(albumId), salt)) / weight,
  );
}

function genreStyles(played) {
  const tagged = played.flatMap(album =>
    album.genres.map(genre => ({ genre, album })),
  );
  return Object.values(groupBy(tagged, ({ genre }) => genreKey(genre))).map(
    group => ({
      kind: 'genre',
      id: group[0].genre,
      albums: group.map(({ album }) => album),
    }),
  );
}

const artistStyles = played =>
  Object.entries(groupBy(played, 'artistId')).map(([id, albums]) => ({
    kind: 'artist',
    id,
    albums,
  }));

const isSameMusic = (one, other) =>
  weightOf(intersection(one.albums, other.albums)) >=
  STYLE.sameFromShare * Math.max(one.weight, other.weight);

/** The genres played most. Where tags tell too few apart, the artists played most stand for their sound. */
function chooseStyles(played) {
  const leastWeight = Math.max(
    STYLE.leastWeight,
    STYLE.leastShare * weightOf(played),
  );
  const chosen = [];
  function fill(styles, count) {
    const weighed = styles
      .map(style => ({ ...style, weight: weightOf(style.albums) }))
      .filter(({ weight }) => weight >= leastWeight);
    for (const style of orderBy(weighed, 'weight', 'desc')) {
      if (
        chosen.length < count &&
        !chosen.some(other => isSameMusic(style, other))
      ) {
        chosen.push(style);
      }
    }
  }
  fill(genreStyles(played), MIXES.most);
  fill(artistStyles(played), MIXES.wanted);
  return chosen;
}

/** A day's mixes, each with the albums that are `shown` on it: where it can, with covers, by different artists and on no other mix. */
export function chooseMixes(played, day) {
  const used = new Set();
  return chooseStyles(played).map(({ kind, id, albums }) => {
    const drawn = sortBy(
      inOrderOfDay(albums.slice(0, MIXES.coversFrom), day),
      'lacksCover',
      ({ albumId }) => used.has(albumId),
    );
    const shown = uniqBy(
      [...uniqBy(drawn, 'artistId'), ...drawn],
      'albumId',
    ).slice(0, MIXES.covers);
    shown.forEach(({ albumId }) => used.add(albumId));
    return { kind, id, shown };
  });
}
