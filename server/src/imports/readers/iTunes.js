import { forEachInPropertyList } from '../read/propertyList.js';

const NOT_MUSIC = ['Podcast', 'Movie', 'TV Show', 'Music Video', 'Has Video'];
// The whole library, its built-in lists such as Podcasts, and folders of playlists.
const NOT_A_PLAYLIST = ['Master', 'Distinguished Kind', 'Folder'];

const trackOf = item => ({
  title: item.get('Name'),
  artist: item.get('Artist'),
  albumArtist: item.get('Album Artist'),
  album: item.get('Album'),
  durationMs: item.get('Total Time'),
  sizeBytes: item.get('Size'),
  path: item.get('Location'),
});

/** A computed rating was never given: it is a track's from its album, or an album's from its tracks. */
const marksOf = (item, prefix = '') => ({
  liked: item.get(`${prefix}Loved`) || item.get(`${prefix}Favorited`),
  rating: item.get(`${prefix}Rating Computed`)
    ? null
    : item.get(`${prefix}Rating`),
});

function addTrack(item, add) {
  const track = trackOf(item);
  add({
    track,
    ...marksOf(item),
    playCount: item.get('Play Count'),
    skipCount: item.get('Skip Count'),
    lastPlayedAt: item.get('Play Date UTC'),
  });
  const marks = marksOf(item, 'Album ');
  if (track.album && (marks.liked || marks.rating)) {
    add({
      album: { title: track.album, artist: track.albumArtist ?? track.artist },
      ...marks,
    });
  }
  return track;
}

async function readLibrary(file, add) {
  // As JSON, since the parser's own strings would keep the whole file in memory.
  const tracks = new Map();
  const tracksIn = entries =>
    entries
      .flatMap(entry => tracks.get(entry.get('Track ID')) ?? [])
      .map(track => JSON.parse(track));

  await forEachInPropertyList(file, (item, section) => {
    const isAny = keys => keys.some(key => item.get(key));
    if (section === 'Tracks' && !isAny(NOT_MUSIC)) {
      tracks.set(item.get('Track ID'), JSON.stringify(addTrack(item, add)));
    } else if (
      section === 'Playlists' &&
      !isAny(NOT_A_PLAYLIST) &&
      item.has('Playlist Items')
    ) {
      add({
        playlist: {
          name: item.get('Name'),
          comment: item.get('Description'),
          tracks: tracksIn(item.get('Playlist Items')),
        },
      });
    }
  });
}

export const iTunes = {
  source: 'itunes',
  recognises: ({ start }) => /<plist[^]*<key>Tracks<\/key>/.test(start),
  isWhole: true,
  read: ({ files: [file], add }) => readLibrary(file, add),
};
