import { groupBy } from '../../groupBy.js';
import { findNamesakeCredits, recreditAlbum } from './namesakeQueries.js';

function sharedDepth(one, other) {
  const steps = other.path.split('/');
  return [...one.path.split('/'), null].findIndex(
    (step, at) => step !== steps[at],
  );
}

/**
 * An album without MusicBrainz ids goes to the namesake whose music lies
 * nearest to it on the disk, and of those to the one with the most tracks.
 */
export async function settleNamesakes(tx) {
  const credits = await findNamesakeCredits(tx);
  for (const alike of groupBy(credits, ({ key }) => key).values()) {
    const certain = alike.filter(({ isCertain }) => isCertain);
    const sizes = new Map();
    certain.forEach(({ artistId, trackCount }) =>
      sizes.set(artistId, (sizes.get(artistId) ?? 0) + trackCount),
    );
    for (const credit of alike.filter(({ isCertain }) => !isCertain)) {
      const [likeliest = credit] = certain.toSorted(
        (one, other) =>
          sharedDepth(other, credit) - sharedDepth(one, credit) ||
          sizes.get(other.artistId) - sizes.get(one.artistId),
      );
      if (likeliest.artistId !== credit.artistId) {
        await recreditAlbum(tx, {
          albumId: credit.albumId,
          fromId: credit.artistId,
          toId: likeliest.artistId,
        });
      }
    }
  }
}
