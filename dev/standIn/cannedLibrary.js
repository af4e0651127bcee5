import { DEMO_ALBUMS } from '../demoMusic/catalogue.js';

const CHOSEN = DEMO_ALBUMS.slice(0, 2);

const UNANALYSED = {
  trackGain: null,
  albumGain: null,
  trackPeakDb: null,
  albumPeakDb: null,
  bpm: null,
  bpmConfidence: null,
  introEndMs: null,
  outroStartMs: null,
  introBeatMs: null,
  outroBeatMs: null,
  soundAtStart: null,
  soundAtEnd: null,
};

export const ALBUMS = CHOSEN.map(({ title, artist, year }, index) => ({
  id: String(index + 1),
  title,
  artistId: String(index + 1),
  artistName: artist,
  year,
  originalYear: null,
  releaseType: 'album',
  edition: null,
  addedAt: `${year}-01-01T12:00:00.000Z`,
  artworkUrl: `/api/artwork/${index + 1}?v=1`,
  liked: false,
  likedAt: null,
  rating: null,
}));

export const ARTISTS = ALBUMS.map(
  ({ artistId, artistName, artworkUrl }, index) => ({
    id: artistId,
    name: artistName,
    trackCount: CHOSEN[index].pieces.length,
    artworkUrl,
    liked: false,
    likedAt: null,
  }),
);

export const TRACKS = ALBUMS.flatMap(
  ({ id, title, releaseType, edition, ...album }, index) =>
    CHOSEN[index].pieces.map(piece => ({
      ...album,
      ...UNANALYSED,
      id: `${id}${piece.trackNumber}`,
      title: piece.title,
      albumId: id,
      albumTitle: title,
      albumArtistId: album.artistId,
      albumArtistName: album.artistName,
      credits: null,
      discNumber: null,
      trackNumber: piece.trackNumber,
      albumPosition: piece.trackNumber,
      work: null,
      movementNumber: null,
      genres: [piece.genre],
      durationMs: 62_000,
      container: 'flac',
      codec: 'flac',
      lossless: true,
      sampleRate: 32_000,
      sizeBytes: 4_000_000,
      isExcerpt: false,
      isJoined: false,
      hasLyrics: false,
      spoken: false,
      resumeMs: null,
      playCount: 0,
      lastPlayedAt: null,
    })),
);

const NOT_IN_TAGS = { sortName: null, musicBrainzId: null };

const releaseDetails = ({ artistId, artistName, year }) => ({
  ...NOT_IN_TAGS,
  artists: [{ id: artistId, name: artistName }],
  date: String(year),
  originalDate: null,
  labels: [],
  catalogNumbers: [],
});

const NO_CREDITS = { composers: [], conductors: [], performers: [] };

const ALBUM_TRACKS = TRACKS.map(track => ({
  ...track,
  composers: [],
  movement: null,
  bitRate: 516,
  bitDepth: 16,
}));

export const TRACK_DETAILS = ALBUM_TRACKS.map(track => ({
  ...track,
  ...releaseDetails(track),
  path: `${track.artistName}/${track.albumTitle}/${track.title}.flac`,
  discSubtitle: null,
  ...NO_CREDITS,
  moods: [],
  comment: null,
  channels: 2,
}));

export const ALBUM_DETAILS = ALBUMS.map(album => ({
  ...album,
  ...releaseDetails(album),
  discSubtitles: [],
  ...NO_CREDITS,
  moreByArtist: [],
  tracks: ALBUM_TRACKS.filter(({ albumId }) => albumId === album.id),
}));

export const ARTIST_DETAILS = ARTISTS.map((artist, index) => ({
  ...artist,
  ...NOT_IN_TAGS,
  biography: null,
  hasPicture: false,
  genres: [CHOSEN[index].pieces[0].genre],
  playCount: 0,
  albums: [{ ...ALBUMS[index], own: true }],
}));

export const PICK = {
  x: 0.4,
  y: 0.5,
  neighbors: [],
  reasons: ['New to you'],
  details: [{ kind: 'unheard' }],
};

export const TASTE_MAP = {
  dots: TRACKS.map(({ id }, index) => ({
    trackId: id,
    x: 0.5 + 0.2 * Math.cos(index),
    y: 0.5 + 0.2 * Math.sin(index),
  })),
  regions: [{ key: 'other', name: null, x: 0.5, y: 0.5, radius: 0.3 }],
  total: TRACKS.length,
};

/** Paths inside the demo music folder. */
export const coverPath = albumId => CHOSEN[albumId - 1]?.coverPath;
export const audioPath = trackId =>
  CHOSEN[trackId[0] - 1]?.pieces[trackId.slice(1) - 1]?.path;
