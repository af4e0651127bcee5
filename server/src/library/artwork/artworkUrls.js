// Queries name a cover by `artworkId` and `artworkRevision`. Woodnote's own API gives its URL.
const urlOf = ({ artworkId, artworkRevision }, basePath) =>
  artworkId && `${basePath}/api/artwork/${artworkId}?v=${artworkRevision}`;

/** Adds the URLs throughout a route's answer, in place. The route's schema then leaves the ids out. */
export function addArtworkUrls(answer, basePath) {
  if (typeof answer !== 'object' || answer === null) {
    return answer;
  }
  Object.values(answer).forEach(part => addArtworkUrls(part, basePath));
  if ('artworkId' in answer) {
    answer.artworkUrl = urlOf(answer, basePath);
  }
  if (answer.artworks) {
    answer.artworkUrls = answer.artworks.map(({ artworkUrl }) => artworkUrl);
  }
  return answer;
}

/** For a track in a socket's message, which no schema trims. */
export function withArtworkUrl(track, basePath) {
  const { artworkId, artworkRevision, ...rest } = track;
  return { ...rest, artworkUrl: urlOf(track, basePath) };
}
