// What rules mean, written without the product's code.

/** A track with the value of every field. `heard` is its `{ bpm, intensity, waveMood }`. */
export function plainTrack(library, row, heard) {
  const album = library.albums[row.album_id - 1];
  const credited = (name, ids) => [
    name,
    ...ids.map(id => library.artists[id - 1].name),
  ];
  const [like, rating, plays] = ['likes', 'ratings', 'plays'].map(
    table => library[table].get(row.id) ?? {},
  );
  const localDay = date =>
    date && new Date(`${`${date}-01-01`.slice(0, 10)}T00:00`);
  return {
    ...heard,
    trackId: `${row.id}`,
    title: row.title,
    artist: credited(row.artist_name, row.artist_ids.slice(0, row.own_artists)),
    album: album.title,
    albumArtist: credited(album.artist_name, album.artist_ids),
    genre: row.genres,
    composer: row.composers,
    conductor: row.conductors,
    performer: row.performers,
    work: row.work,
    movement: row.movement,
    label: album.labels,
    catalogNumber: album.catalog_numbers,
    edition: album.edition,
    discSubtitle: row.disc_subtitle,
    comment: row.comment,
    mood: row.tag_moods,
    releaseType: album.release_type,
    compilation: album.release_type === 'compilation',
    year: row.year,
    originalYear: row.original_year,
    firstYear: row.original_year ?? row.year,
    date: localDay(row.release_date),
    originalDate: localDay(row.original_date),
    trackNumber: row.track_number,
    discNumber: row.disc_number,
    hasCoverArt: album.artwork_id !== null,
    hasLyrics: row.has_lyrics,
    spoken: row.spoken,
    duration: row.duration_ms / 1000,
    codec: row.codec,
    fileType: row.path.split('.').at(-1),
    lossless: row.lossless,
    bitRate: row.bit_rate_kbps,
    bitDepth: row.bit_depth,
    sampleRate: row.sample_rate,
    channels: row.channels,
    size: row.size_bytes,
    filePath: row.path,
    folder: row.path.split('/')[0],
    dateAdded: row.added_at,
    dateModified: new Date(row.modified_ms),
    loved: like.liked === true,
    dateLoved: like.liked ? like.at : null,
    albumLoved: library.albumLikes.get(album.id)?.liked === true,
    artistLoved: row.artist_ids.some(id => library.artistLikes.get(id)?.liked),
    rating: rating.rating / 20 || 0,
    dateRated: rating.rating ? rating.at : null,
    albumRating: library.albumRatings.get(album.id)?.rating / 20 || 0,
    playCount: plays.plays ?? 0,
    skipCount: plays.skips ?? 0,
    lastPlayed: plays.last_played_at,
    id: library.playlist.trackIds.includes(`${row.id}`) && library.playlist.id,
    artistId: row.artist_ids.map(String),
    albumId: `${album.id}`,
    albumArtistId: album.artist_ids.map(String),
    musicFolderId: row.folder_id,
  };
}

const caseless = value => `${value}`.normalize('NFC').toUpperCase();
const dayOf = date => date.toLocaleDateString('sv');
const plain = value => (value instanceof Date ? dayOf(value) : value);

const TESTS = {
  is: (value, wanted) =>
    typeof value === 'number'
      ? Math.round(value) === wanted
      : [wanted]
          .flat()
          .map(caseless)
          .includes(caseless(plain(value))),
  contains: (value, part) => caseless(value).includes(caseless(part)),
  startsWith: (value, part) => caseless(value).startsWith(caseless(part)),
  endsWith: (value, part) => caseless(value).endsWith(caseless(part)),
  gt: (value, least) => value > least,
  lt: (value, most) => value < most,
  after: (value, day) => dayOf(value) > day,
  before: (value, day) => dayOf(value) < day,
  inTheRange: (value, [from, to]) => plain(value) >= from && plain(value) <= to,
  inTheLast: (value, days) => Date.now() - value < days * 86_400_000,
  inPlaylist: (value, id) => value === id,
};
const NEGATIVES = {
  isNot: 'is',
  notContains: 'contains',
  notInTheLast: 'inTheLast',
  notInPlaylist: 'inPlaylist',
};

export function fits(track, rule) {
  const [[operator, operand]] = Object.entries(rule);
  if (operator === 'all' || operator === 'any') {
    const results = operand.map(member => fits(track, member));
    return operator === 'all'
      ? !results.includes(false)
      : results.includes(true);
  }
  const [[field, wanted]] = Object.entries(operand);
  const values = [track[field] ?? []].flat();
  if (operator === 'isPresent' || operator === 'isMissing') {
    return (values.some(Boolean) === wanted) === (operator === 'isPresent');
  }
  return NEGATIVES[operator]
    ? !fits(track, { [NEGATIVES[operator]]: operand })
    : values.some(value => TESTS[operator](value, wanted));
}
