import { CANDIDATES } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { characterOf, settingsFilter } from './filters.js';
import { feelFilter } from './ownFit.js';

/**
 * The rows worth scoring among those that are `isEligible`. Scoring a large library
 * whole would be slow, and a fresh sample of it holds nearly as good a track.
 */
export function generateCandidates(request, target, isEligible) {
  const { index, heldRows, model, now, random } = request;
  const { tracks, albums, artists, membership } = index;
  const { pool, isInCharacter } = characterOf(request);
  const fits = settingsFilter(request);
  const sample = (rows, count, test = fits) =>
    sampleOf(rows, count, row => test(row) && isEligible(row), random());

  const widened = () => [
    sample(heldRows, CANDIDATES.widened, feelFilter(request)),
    sample(pool, CANDIDATES.widened, isInCharacter),
    sample(heldRows, CANDIDATES.widened, () => true),
  ];
  const neighboursOf = row => [
    sample(albums.rowsOf(tracks.albumId[row]), CANDIDATES.perAlbumOrArtist),
    sample(artists.rowsOf(tracks.artistId[row]), CANDIDATES.perAlbumOrArtist),
    sample(membership.rowsOf(membership.mainGenre[row]), CANDIDATES.perGenre),
  ];
  const finished = model.sessionAt(now).rowsOf('finish').filter(index.has);
  const promising = () => [
    sample(model.history.knownRows, CANDIDATES.known),
    ...finished.slice(-CANDIDATES.finishesFollowed).flatMap(neighboursOf),
    ...target.exemplars.flatMap(({ row }) => neighboursOf(row)),
  ];

  const fitting = sample(pool, CANDIDATES.fitting);
  const more = fitting.length < CANDIDATES.fitting ? widened() : promising();
  return [...new Set(fitting.concat(...more))];
}
