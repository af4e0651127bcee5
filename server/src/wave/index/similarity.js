import { SIMILARITY } from '../parameters.js';

const { outsideGenre, insideGenre, soundLift, artistLift, cosineAsGenre } =
  SIMILARITY;

/** Item-to-item similarity from genre, sound and artist. */
export function createSimilarity({ artistId }, embeddings, membership) {
  const { mainGenre, shareIn } = membership;

  /** The probability that someone who wants music like `anchor` finishes this track. */
  function likelihood(anchor, row) {
    const cosine = embeddings.cosine(anchor, row);
    const sameArtist = artistId[anchor] === artistId[row] ? 1 : 0;
    const inGenre = mainGenre[anchor]
      ? shareIn(row, mainGenre[anchor])
      : Math.max(0, Math.min(cosine / cosineAsGenre, 1));
    return (
      (outsideGenre + (insideGenre - outsideGenre) * inGenre) *
      (1 + soundLift * cosine + artistLift * sameArtist)
    );
  }

  return {
    likelihood,
    addLikelihoods(anchor, weight, rows, sums) {
      for (let at = 0; at < rows.length; at++) {
        sums[at] += weight * likelihood(anchor, rows[at]);
      }
    },
    likelihoodOfSkipping: (anchor, rows) =>
      rows.reduce((all, row) => all * (1 - likelihood(anchor, row)), 1),
    /** As alike as two tracks of one genre whose sound does not set them apart. */
    isSimilar: (anchor, row) =>
      (mainGenre[anchor] === 0 || shareIn(row, mainGenre[anchor]) > 0) &&
      likelihood(anchor, row) >= insideGenre - 1e-6,
  };
}
