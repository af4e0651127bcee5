// What each role gets: 'ok' or an error's code. Guests and TVs have no secret, and so are `nobody`.
// Only `member` has the private folder. `formerMember` had it, and marked, queued and played all in it.
const forAll = outcome => ({
  nobody: 40,
  member: outcome,
  formerMember: outcome,
  owner: outcome,
});
const onlyFor = (role, others) => ({ ...forAll(others), [role]: 'ok' });

const rowsOf = (names, row) =>
  names.split(/\s+/).map(endpoint => ({ endpoint, ...row }));

/** `params` takes the song of each folder in turn, and all the songs. */
const inEachFolder = (names, params, inPrivate) =>
  Object.entries({
    main: forAll('ok'),
    private: { ...onlyFor('member', 70), ...inPrivate },
    demo: forAll(70),
  }).flatMap(([folder, answers]) =>
    rowsOf(names, {
      about: `the ${folder} folder`,
      params: ({ songs }) => params(songs[folder], songs),
      answers,
    }),
  );
const byId = (names, fields, more) =>
  fields.flatMap(field =>
    inEachFolder(names, song => ({ id: song[field], ...more })),
  );

/** A play is taken from anyone who once had the track, and its answer holds nothing. */
const plays = (names, params) =>
  inEachFolder(names, params, { formerMember: 'ok' });

/** A list that everyone gets, and in which `member` finds something private. */
const lists = (names, params) =>
  rowsOf(names, { params, answers: forAll('ok'), listsPrivate: true });

const onPlaylists = (names, idName, othersGet) => [
  ...rowsOf(names, {
    about: "the member's own",
    params: async ({ newPlaylist }) => ({ [idName]: await newPlaylist(false) }),
    answers: onlyFor('member', 70),
  }),
  ...rowsOf(names, {
    about: 'a shared one',
    params: async ({ newPlaylist }) => ({ [idName]: await newPlaylist(true) }),
    answers: onlyFor('member', othersGet),
  }),
];

const ALBUM_LISTS = `random newest highest frequent recent alphabeticalByName
  alphabeticalByArtist starred byYear byGenre`.split(/\s+/);
const genre = 'Private Genre';
const artist = 'private artist';

/**
 * A row is `{ endpoint, about?, params?, answers }`. `params(household)` runs afresh for each role.
 * Lists come first, since later rows change what they list.
 */
export const ACCESS_TABLE = [
  ...lists(`getMusicFolders getGenres getArtists getIndexes getRandomSongs getStarred getStarred2
    getBookmarks getPlayQueue getPlayQueueByIndex getNowPlaying search2 search3`),
  ...['private', 'privtae'].flatMap(query =>
    lists('search2 search3', () => ({ query })),
  ),
  ...ALBUM_LISTS.flatMap(type =>
    lists('getAlbumList getAlbumList2', () => ({
      type,
      genre,
      fromYear: 0,
      toYear: 3000,
    })),
  ),
  ...lists('getPlaylist', () => ({ id: 'wv-any' })),
  ...lists('getSimilarSongs getSimilarSongs2', ({ songs }) => ({
    id: songs.main.id,
  })),
  ...lists('getSongsByGenre', () => ({ genre })),
  ...lists('getTopSongs', () => ({ artist })),
  ...lists('getTopSongs', ({ songs }) => ({ id: songs.private.artistId })),
  ...lists('getLyrics', () => ({ artist, title: 'private track' })),

  ...rowsOf('getOpenSubsonicExtensions', {
    answers: { ...forAll('ok'), nobody: 'ok' },
  }),
  ...rowsOf(
    `ping getLicense tokenInfo getUser getPlaylists getScanStatus getInternetRadioStations
    getPodcasts getNewestPodcasts getShares`,
    { answers: forAll('ok') },
  ),
  ...rowsOf('getUser getPlaylists', {
    params: ({ apps }) => ({ username: apps.member.username }),
    answers: onlyFor('member', 50),
  }),
  ...rowsOf('getAvatar', { answers: forAll(70) }),
  ...rowsOf(
    `getUsers createUser updateUser deleteUser changePassword getChatMessages addChatMessage
    getVideos getVideoInfo getCaptions hls hls.m3u8 jukeboxControl createShare updateShare deleteShare
    createInternetRadioStation updateInternetRadioStation deleteInternetRadioStation refreshPodcasts
    createPodcastChannel deletePodcastChannel deletePodcastEpisode downloadPodcastEpisode`,
    { answers: forAll(50) },
  ),

  ...inEachFolder(
    `getArtists getIndexes getAlbumList getAlbumList2 getRandomSongs getSongsByGenre
    getStarred getStarred2 search2 search3`,
    ({ musicFolderId }) => ({ musicFolderId, type: 'newest', genre }),
  ),
  ...byId('getSong getLyricsBySongId stream download deleteBookmark', ['id']),
  ...byId('getSonicSimilarTracks', ['id']),
  ...byId('getSimilarSongs getSimilarSongs2', ['id', 'albumId', 'artistId']),
  ...plays('scrobble', ({ id }) => ({ id })),
  ...plays('scrobble', ({ id }) => ({ id, submission: false })),
  ...plays('reportPlayback', ({ id }) => ({
    mediaId: id,
    state: 'paused',
    positionMs: 1,
  })),
  ...inEachFolder('findSonicPath', ({ id }, { main }) => ({
    startSongId: id,
    endSongId: main.id,
  })),
  ...inEachFolder('findSonicPath', ({ id }, { main }) => ({
    startSongId: main.id,
    endSongId: id,
  })),
  ...byId('createBookmark', ['id'], { position: 1 }),
  ...byId('getAlbum getMusicDirectory', ['albumId']),
  ...byId('getArtist getMusicDirectory', ['artistId']),
  ...byId('getAlbumInfo getAlbumInfo2', ['id', 'albumId']),
  ...byId('setRating', ['id', 'albumId'], { rating: 3 }),
  ...byId('getArtistInfo getArtistInfo2 star unstar', [
    'id',
    'albumId',
    'artistId',
  ]),
  ...byId('getCoverArt', ['id', 'albumId', 'artistId', 'coverArt']),
  ...inEachFolder('createPlaylist', song => ({ name: 'New', songId: song.id })),
  ...rowsOf('savePlayQueue savePlayQueueByIndex', { answers: forAll('ok') }),
  ...onPlaylists('getPlaylist getCoverArt', 'id', 'ok'),
  ...onPlaylists('createPlaylist updatePlaylist', 'playlistId', 50),
  ...onPlaylists('deletePlaylist', 'id', 50),
  ...rowsOf('getCoverArt', {
    params: () => ({ id: 'wv-any' }),
    answers: forAll('ok'),
  }),
  ...rowsOf('createPlaylist updatePlaylist deletePlaylist', {
    about: "the wave's",
    params: () => ({ id: 'wv-any', playlistId: 'wv-any' }),
    answers: forAll(50),
  }),
  ...rowsOf('startScan', { answers: onlyFor('owner', 50) }),
];
