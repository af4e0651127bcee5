import { PLAIN_LYRICS, TIMED_LYRICS } from './lyrics.js';

// A piece is [title, key, bpm]. With no bpm it is in free time.
const RELEASES = [
  {
    title: 'Slack Water',
    artist: 'The Salt Orchard',
    year: 2026,
    genre: 'Folk',
    mood: 'calm',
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
    pieces: [
      ['Moss on Stone', 'F major'],
      ['Fern Light', 'D major'],
      ['Still Pool', 'Ab major'],
      ['Canopy', 'Bb major'],
    ],
  },
];

function describeAlbum({ pieces, title, hasBpmTag = false, ...shared }) {
  const folder = `${shared.artist}/${title}`;
  const coverPath = `${folder}/cover.png`;

  function describePiece([pieceTitle, key, bpm = null], index) {
    const trackNumber = index + 1;
    const stem = `${folder}/0${trackNumber} ${pieceTitle}`;
    return {
      ...shared,
      title: pieceTitle,
      album: title,
      trackNumber,
      key,
      bpm,
      hasBpmTag,
      path: `${stem}.flac`,
      coverPath,
      lyricsPath: pieceTitle in TIMED_LYRICS ? `${stem}.lrc` : null,
      timedLyrics: TIMED_LYRICS[pieceTitle] ?? null,
      plainLyrics: PLAIN_LYRICS[pieceTitle] ?? null,
    };
  }

  return { ...shared, title, coverPath, pieces: pieces.map(describePiece) };
}

/** In the order they are composed. Paths are relative to the demo folder. */
export const DEMO_ALBUMS = RELEASES.map(describeAlbum);
export const DEMO_PIECES = DEMO_ALBUMS.flatMap(album => album.pieces);
