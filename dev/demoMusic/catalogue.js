import { PLAIN_LYRICS, TIMED_LYRICS } from './lyrics.js';

// A piece is [title, key, bpm]. With no bpm it is in free time.
const RELEASES = [
  {
    title: 'Slack Water',
    artist: 'The Salt Orchard',
    year: 2026,
    genre: 'Folk',
    mood: 'calm',
    label: 'Slipway Recordings',
    catalogNumber: 'SLIP 014',
    performers: ['The Salt Orchard (guitar)'],
    pieces: [
      ['Low Tide Lanterns', 'G major', 72],
      ['Samphire', 'D major', 80],
      ['Nets Out to Dry', 'E major', 76],
      ['The Long Causeway', 'C major', 84],
    ],
  },
  {
    title: 'Overlap',
    artist: 'Paper Suns',
    year: 2025,
    genre: 'Pop',
    mood: 'upbeat',
    label: 'Deckchair Discs',
    catalogNumber: 'DECK 31',
    pieces: [
      ['Second Summer', 'C major', 112],
      ['Borrowed Bicycle', 'F major', 118],
      ['Lemon Awning', 'A major', 108],
      ['Kite Weather', 'D major', 115],
    ],
  },
  {
    title: 'Crossings',
    artist: 'Blue Meridian',
    year: 2022,
    genre: 'Classical',
    mood: 'melancholic',
    label: 'Slipway Recordings',
    catalogNumber: 'SLIP 006',
    performers: [
      'Blue Meridian (piano)',
      'The Pier Head Strings (cello)',
      'The Pier Head Strings (strings)',
    ],
    work: { title: 'Three Harbour Nocturnes', movements: 3 },
    pieces: [
      ['Night Ferry', 'D minor', 66],
      ['Left Luggage', 'A minor', 72],
      ['Rain on the Quay', 'C minor', 63],
      ['The Far Shore', 'E minor', 69],
    ],
  },
  {
    title: 'Dusk Garden',
    artist: 'Velvet Acre',
    year: 2026,
    genre: 'Dance',
    mood: 'energetic',
    label: 'Cold Frame Records',
    catalogNumber: 'COLD 09',
    hasBpmTag: true,
    pieces: [
      ['Plum Season', 'A minor', 122],
      ['Moth Hour', 'E minor', 124],
      ['Glasshouse', 'B minor', 126],
      ['Jasmine After Dark', 'F# minor', 128],
    ],
  },
  {
    title: 'Arcades',
    artist: 'Kiln',
    year: 2024,
    genre: 'Rock',
    mood: 'energetic',
    label: 'Deckchair Discs',
    catalogNumber: 'DECK 02R',
    originalYear: 2020,
    edition: 'Remastered',
    pieces: [
      ['Copper Stairs', 'E minor', 152],
      ['Firebrick', 'A minor', 160],
      ['Last Token', 'F# minor', 144],
      ['Sparks on the Rail', 'G minor', 164],
    ],
  },
  {
    title: 'Green Hours',
    artist: 'Understory',
    year: 2023,
    genre: 'Ambient',
    mood: 'calm',
    label: 'Cold Frame Records',
    catalogNumber: 'COLD 04',
    discSubtitles: ['Morning', 'Evening'],
    pieces: [
      ['Moss on Stone', 'F major'],
      ['Fern Light', 'D major'],
      ['Still Pool', 'Ab major'],
      ['Canopy', 'Bb major'],
    ],
  },
  {
    title: 'Marigold',
    artist: 'Paper Suns',
    guest: 'The Salt Orchard',
    releaseType: 'single',
    year: 2026,
    genre: 'Pop',
    mood: 'upbeat',
    label: 'Deckchair Discs',
    catalogNumber: 'DECK 38',
    pieces: [['Marigold', 'G major', 110]],
  },
  {
    title: 'Totality',
    artist: 'Velvet Acre',
    guest: 'Paper Suns',
    releaseType: 'single',
    year: 2025,
    genre: 'Dance',
    mood: 'energetic',
    label: 'Cold Frame Records',
    catalogNumber: 'COLD 07',
    hasBpmTag: true,
    pieces: [['Totality', 'D minor', 125]],
  },
];

function placeOf(index, { pieces, discSubtitles }) {
  if (!discSubtitles) {
    return { trackNumber: index + 1 };
  }
  const perDisc = pieces.length / discSubtitles.length;
  const disc = Math.floor(index / perDisc);
  return {
    trackNumber: (index % perDisc) + 1,
    discNumber: disc + 1,
    discSubtitle: discSubtitles[disc],
  };
}

function describeAlbum({ pieces, title, work, discSubtitles, ...given }) {
  const shared = { hasBpmTag: false, releaseType: 'album', ...given };
  const folder = `${shared.artist}/${title}`;
  const coverPath = `${folder}/cover.png`;

  function describePiece([pieceTitle, key, bpm = null], index) {
    const stem = `${folder}/0${index + 1} ${pieceTitle}`;
    return {
      ...shared,
      ...placeOf(index, { pieces, discSubtitles }),
      ...(index < work?.movements && { work: work.title }),
      title: pieceTitle,
      album: title,
      index,
      key,
      bpm,
      path: `${stem}.flac`,
      coverPath,
      lyricsPath: pieceTitle in TIMED_LYRICS ? `${stem}.lrc` : null,
      timedLyrics: TIMED_LYRICS[pieceTitle] ?? null,
      plainLyrics: PLAIN_LYRICS[pieceTitle] ?? null,
    };
  }

  return { ...shared, title, coverPath, pieces: pieces.map(describePiece) };
}

const describeArtist = name => ({
  name,
  picturePath: `${name}/artist.png`,
  biographyPath: `${name}/artist.nfo`,
});

/** In the order they are composed. Paths are relative to the demo folder. */
export const DEMO_ALBUMS = RELEASES.map(describeAlbum);
export const DEMO_PIECES = DEMO_ALBUMS.flatMap(album => album.pieces);
export const DEMO_ARTISTS = [
  ...new Set(RELEASES.map(({ artist }) => artist)),
].map(describeArtist);

/** A piece's audio comes after what belongs with it, so that a scan finds them together. */
export const DEMO_FILES = [
  ...DEMO_ARTISTS.flatMap(artist => [artist.picturePath, artist.biographyPath]),
  ...DEMO_ALBUMS.map(album => album.coverPath),
  ...DEMO_PIECES.flatMap(piece => [piece.lyricsPath, piece.path]),
].filter(Boolean);
