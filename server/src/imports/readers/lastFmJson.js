import { jsonReader } from '../read/json.js';

// Exporters save one answer of the API, a list of them, or only the pages or the tracks within them.
const PAGES = ['$.*', '$.*.recenttracks', '$.*.lovedtracks'];

const nameOf = field => field?.['#text'] ?? field?.name;

function recordOf({ name, artist, album, mbid, date, loved }) {
  const track = {
    title: name,
    artist: nameOf(artist),
    album: nameOf(album),
    mbid,
  };
  const at = date?.uts * 1000;
  // A loved track looks like a listen, but for having no album at all.
  if (!album) {
    return { track, liked: true, likedAt: at };
  }
  // The track that is playing now has no date.
  return [
    date && { track, listen: { at } },
    loved === '1' && { track, liked: true },
  ];
}

// A page with one track has it bare, and not in a list.
const recordsOf = tracks => [tracks].flat().flatMap(recordOf);

export const lastFmJsonFiles = [
  {
    keys: ['track', '#text'],
    paths: ['$.track.*', ...PAGES.map(page => `${page}.track`)],
  },
  { keys: ['uts', '#text'], paths: ['$.*'] },
].map(kind => jsonReader({ source: 'lastfm', recordOf: recordsOf, ...kind }));
