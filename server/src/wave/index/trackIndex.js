import { ANCHORS, REFIT } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { createCatalogue } from './catalogue.js';
import { embedTracks } from './embeddings.js';
import { withoutFeatureGaps } from './featureGaps.js';
import { assignFeels } from './feels.js';
import { assignGenres } from './genreMembership.js';
import { fitProjection } from './projection.js';
import { createSimilarity } from './similarity.js';
import { groupRows } from './table.js';

/** Anchors are tracks that sample the library's styles. Albums share them equally, so a box set weighs as one. */
function chooseAnchors({ keys, rowsOf }) {
  const albumIds = sampleOf(keys, ANCHORS.count);
  const share = Math.floor(ANCHORS.count / albumIds.length);
  return albumIds.flatMap(albumId =>
    sampleOf(rowsOf(albumId), Math.min(ANCHORS.perAlbum, share)),
  );
}

/** A genre too small to have come up among the anchors can be wanted too. */
function withRareGenres(anchors, { keys, rowsOf, mainGenre }) {
  const covered = new Set(anchors.map(row => mainGenre[row]));
  const rare = sampleOf(keys, ANCHORS.forRareGenres, key => !covered.has(key));
  return Int32Array.of(...anchors, ...rare.map(code => rowsOf(code)[0]));
}

/** The catalogue with the `rows` that can play, and those grouped by album and artist. */
function listAvailable(catalogue) {
  const { size, available, analysed, albumId, artistId } = catalogue.tracks;
  const listed = available.slice(0, size);
  const has = row => listed[row] === 1;
  const rows = new Int32Array(size).map((_, row) => row).filter(has);
  return {
    ...catalogue,
    rows,
    has,
    albums: groupRows(rows, albumId),
    artists: groupRows(rows, artistId),
    analysedCount: rows.reduce((sum, row) => sum + analysed[row], 0),
  };
}

/** Computes the albums and artists of the `changedRows` again. Without a `previous` index, it fits a new projection and anchors. */
async function derive(library, changedRows, previous = {}) {
  const changed = column => new Set(changedRows.map(row => column[row]));
  const albumIds = changed(library.tracks.albumId);
  const {
    featuresOf = withoutFeatureGaps(library),
    projection = await fitProjection({ ...library, featuresOf }),
    anchors = chooseAnchors(library.albums),
  } = previous;
  const fitted = { ...library, featuresOf, projection, anchors };
  const embeddings = await embedTracks(
    fitted,
    changed(library.tracks.artistId),
    previous.embeddings,
  );
  const membership = await assignGenres(
    { ...fitted, embeddings },
    albumIds,
    previous.membership,
  );
  return {
    ...fitted,
    embeddings,
    membership,
    anchors: previous.anchors ?? withRareGenres(anchors, membership),
    feels: await assignFeels(fitted, albumIds, previous.feels),
    similarity: createSimilarity(library.tracks, embeddings, membership),
  };
}

/**
 * What the wave knows of a library, whoever listens. Tracks are `put` in, and count from the
 * end of the next `update`. Its `version` rises when taste models must be trained again.
 */
export function createIndex(featureNames) {
  const { put, ...catalogue } = createCatalogue(featureNames);
  let changedRows = [];
  let lastFit = null;

  const needsRefit = ({ rows, analysedCount, genres }) =>
    !lastFit ||
    lastFit.changed + changedRows.length > REFIT.changedShare * rows.length ||
    analysedCount > REFIT.analysedGrowth * lastFit.analysedCount ||
    genres.names.length > lastFit.genres;

  const index = {
    ...catalogue,
    version: 0,
    put: track => changedRows.push(put(track)),

    async update({ isAnalysisOnly = false } = {}) {
      if (lastFit && changedRows.length === 0) {
        return;
      }
      const library = listAvailable(catalogue);
      const { rows, analysedCount, genres } = library;
      if (needsRefit(library)) {
        Object.assign(index, await derive(library, rows));
        index.version += 1;
        lastFit = { changed: 0, analysedCount, genres: genres.names.length };
      } else {
        Object.assign(index, await derive(library, changedRows, index));
        index.version += isAnalysisOnly ? 0 : 1;
        lastFit.changed += changedRows.length;
      }
      changedRows = [];
    },
  };
  return index;
}
