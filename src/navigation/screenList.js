import AcceptInviteScreen from '../screens/account/AcceptInviteScreen.jsx';
import SignInScreen from '../screens/account/SignInScreen.jsx';
import SearchScreen from '../screens/search/SearchScreen.jsx';
import { lazyLoad } from '../components/ui/lazyLoad.jsx';

/** Open with or without a sign-in, since a listener can add another server. */
export const AUTH_SCREENS = {
  ServerConnect: {
    path: 'connect',
    component: lazyLoad(
      () => import('../screens/account/ServerConnectScreen.jsx'),
    ),
  },
  SignIn: { path: 'sign-in', component: SignInScreen },
  AcceptInvite: { path: 'invite/:code?', component: AcceptInviteScreen },
  ResetPassword: {
    path: 'reset/:code',
    component: lazyLoad(
      () => import('../screens/account/ResetPasswordScreen.jsx'),
    ),
  },
};

/** These stay open as someone signs in or out. */
export const PERSISTENT_SCREENS = {
  Tv: {
    path: 'tv/:view?',
    component: lazyLoad(() => import('../screens/tv/TvScreen.jsx')),
  },
  TvLink: {
    path: 'link/:code',
    component: lazyLoad(
      () => import('../screens/devices/ScannedCodeScreen.jsx'),
    ),
  },
  PartyLink: {
    path: 'join/:code',
    component: lazyLoad(() => import('../screens/party/PartyLinkScreen.jsx')),
  },
  Visit: {
    path: 'visit/:link/:view?',
    component: lazyLoad(() => import('../screens/party/visit/VisitScreen.jsx')),
  },
};

const albumListScreens = () =>
  import('../screens/library/albumListScreens.jsx');
const composerScreens = () => import('../screens/library/composerScreens.jsx');
const genreScreens = () => import('../screens/library/genreScreens.jsx');
const partyViews = () => import('../screens/party/partyViews.jsx');
const likedScreens = () => import('../screens/library/likedScreens.jsx');

/**
 * Pushed over the tabs. An `immersive` one slides up and hides the bars.
 * One that `opensAfresh` is mounted anew each time, even while it shows.
 */
export const LISTENER_SCREENS = {
  NowPlaying: {
    path: 'now-playing',
    immersive: true,
    component: lazyLoad(() => import('../screens/player/NowPlayingScreen.jsx')),
  },
  Queue: {
    path: 'queue',
    immersive: true,
    component: lazyLoad(() => import('../screens/player/QueueScreen.jsx')),
  },
  Lyrics: {
    path: 'lyrics',
    immersive: true,
    component: lazyLoad(() => import('../screens/player/LyricsScreen.jsx')),
  },
  HowPicked: {
    path: 'how-it-was-picked',
    immersive: true,
    component: lazyLoad(() => import('../screens/wave/HowPickedScreen.jsx')),
  },
  KeptOut: {
    path: 'settings/kept-out',
    component: lazyLoad(() => import('../screens/wave/KeptOutScreen.jsx')),
  },
  Sound: {
    path: 'settings/sound',
    component: lazyLoad(() => import('../screens/sound/SoundScreen.jsx')),
  },
  Devices: {
    path: 'devices',
    component: lazyLoad(() => import('../screens/devices/DevicesScreen.jsx')),
  },
  TvSignIn: {
    path: 'devices/tv',
    component: lazyLoad(() => import('../screens/devices/TvSignInScreen.jsx')),
  },
  Party: {
    path: 'party',
    component: lazyLoad(() => import('../screens/party/PartyScreen.jsx')),
  },
  PartyAdd: {
    path: 'party/add',
    component: lazyLoad(partyViews, { exportName: 'PartyAddScreen' }),
  },
  PartyPeople: {
    path: 'party/people',
    component: lazyLoad(partyViews, { exportName: 'PartyPeopleScreen' }),
  },
  // Not lazy: what is typed before its field is there would run as shortcuts.
  Search: { path: 'search', opensAfresh: true, component: SearchScreen },
  Album: {
    path: 'albums/:id',
    component: lazyLoad(() => import('../screens/album/AlbumScreen.jsx')),
  },
  Artist: {
    path: 'artists/:id',
    component: lazyLoad(() => import('../screens/artist/ArtistScreen.jsx')),
  },
  ArtistTracks: {
    path: 'artists/:id/tracks',
    component: lazyLoad(
      () => import('../screens/artist/ArtistTracksScreen.jsx'),
    ),
  },
  ArtistAlbums: {
    path: 'artists/:id/albums',
    component: lazyLoad(albumListScreens, {
      exportName: 'ArtistAlbumsScreen',
    }),
  },
  RecentlyAdded: {
    path: 'recently-added',
    component: lazyLoad(albumListScreens, {
      exportName: 'RecentlyAddedScreen',
    }),
  },
  Liked: {
    path: 'liked',
    component: lazyLoad(likedScreens, { exportName: 'LikedScreen' }),
  },
  LikedAlbums: {
    path: 'liked/albums',
    component: lazyLoad(likedScreens, { exportName: 'LikedAlbumsScreen' }),
  },
  LikedArtists: {
    path: 'liked/artists',
    component: lazyLoad(likedScreens, { exportName: 'LikedArtistsScreen' }),
  },
  History: {
    path: 'history',
    component: lazyLoad(() => import('../screens/listening/HistoryScreen.jsx')),
  },
  Listening: {
    path: 'listening',
    component: lazyLoad(
      () => import('../screens/listening/ListeningScreen.jsx'),
    ),
  },
  Ranking: {
    path: 'listening/:list',
    component: lazyLoad(() => import('../screens/listening/RankingScreen.jsx')),
  },
  Genres: {
    path: 'genres',
    component: lazyLoad(genreScreens, { exportName: 'GenresScreen' }),
  },
  Genre: {
    path: 'genres/:genre/tracks',
    component: lazyLoad(genreScreens, { exportName: 'GenreScreen' }),
  },
  GenreAlbums: {
    path: 'genres/:genre/albums',
    component: lazyLoad(albumListScreens, { exportName: 'GenreAlbumsScreen' }),
  },
  Folders: {
    path: 'folders',
    component: lazyLoad(() => import('../screens/library/FoldersScreen.jsx')),
  },
  Composers: {
    path: 'composers',
    component: lazyLoad(composerScreens, { exportName: 'ComposersScreen' }),
  },
  ComposerWorks: {
    path: 'composers/:composer/works',
    component: lazyLoad(composerScreens, { exportName: 'ComposerWorksScreen' }),
  },
  Composer: {
    path: 'composers/:composer/tracks',
    component: lazyLoad(composerScreens, { exportName: 'ComposerScreen' }),
  },
  Work: {
    path: 'works/:work/tracks',
    component: lazyLoad(composerScreens, { exportName: 'WorkScreen' }),
  },
  Label: {
    path: 'labels/:label/albums',
    component: lazyLoad(albumListScreens, { exportName: 'LabelScreen' }),
  },
  Downloads: {
    path: 'downloads',
    component: lazyLoad(
      () => import('../screens/downloads/DownloadsScreen.jsx'),
    ),
  },
  Playlist: {
    path: 'playlists/:id',
    component: lazyLoad(
      () => import('../screens/playlists/PlaylistScreen.jsx'),
    ),
  },
  EditPlaylist: {
    path: 'playlists/:id/edit',
    component: lazyLoad(
      () => import('../screens/playlists/EditPlaylistScreen.jsx'),
    ),
  },
  SmartPlaylist: {
    path: 'smart-playlist/:id?',
    component: lazyLoad(
      () => import('../screens/playlists/smart/SmartPlaylistScreen.jsx'),
    ),
  },
  Account: {
    path: 'settings/account',
    component: lazyLoad(() => import('../screens/members/AccountScreen.jsx')),
  },
  OtherApps: {
    path: 'settings/other-apps',
    component: lazyLoad(
      () => import('../screens/otherApps/OtherAppsScreen.jsx'),
    ),
  },
  BringHistory: {
    path: 'settings/bring-your-history',
    component: lazyLoad(
      () => import('../screens/imports/BringHistoryScreen.jsx'),
    ),
  },
  Members: {
    path: 'settings/members',
    component: lazyLoad(() => import('../screens/members/MembersScreen.jsx')),
  },
  ServerMusic: {
    path: 'settings/music',
    component: lazyLoad(
      () => import('../screens/serverMusic/ServerMusicScreen.jsx'),
    ),
  },
};
