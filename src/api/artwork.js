/** The API `path` and the revision `v` in an `artworkUrl` from the server, which may have been saved under an earlier address. */
export function parseArtworkUrl(artworkUrl) {
  const [path, search] = artworkUrl.split('/api').pop().split('?');
  return { path, v: new URLSearchParams(search).get('v') };
}

export async function fetchArtworkColour(api, artworkUrl, signal) {
  const { path, v } = parseArtworkUrl(artworkUrl);
  return (await api.get(`${path}/colour`, { query: { v }, signal })).colour;
}
