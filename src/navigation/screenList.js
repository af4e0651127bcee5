import AcceptInviteScreen from '../screens/account/AcceptInviteScreen.jsx';
import SignInScreen from '../screens/account/SignInScreen.jsx';
import NowPlayingScreen from '../screens/player/NowPlayingScreen.jsx';
import AlbumScreen from '../screens/library/AlbumScreen.jsx';
import { loadLater } from './loadLater.jsx';

/** Open with or without a sign-in, since a listener can add another server. */
export const DOORWAY_SCREENS = {
  ServerConnect: {
    path: 'connect',
    component: loadLater(
      () => import('../screens/account/ServerConnectScreen.jsx'),
    ),
  },
  SignIn: { path: 'sign-in', component: SignInScreen },
  AcceptInvite: { path: 'invite/:code?', component: AcceptInviteScreen },
  ResetPassword: {
    path: 'reset/:code',
    component: loadLater(
      () => import('../screens/account/ResetPasswordScreen.jsx'),
    ),
  },
};

const ScannedCode = loadLater(
  () => import('../screens/devices/ScannedCodeScreen.jsx'),
);

/** These stay open as someone signs in or out. */
export const LASTING_SCREENS = {
  Tv: {
    path: 'tv/:view?',
    component: loadLater(() => import('../screens/tv/TvScreen.jsx')),
  },
  TvLink: { path: 'link/:code', component: ScannedCode },
  PartyLink: { path: 'join/:code', component: ScannedCode },
};

const albumListScreens = () =>
  import('../screens/library/albumListScreens.jsx');
const genreScreens = () => import('../screens/library/genreScreens.jsx');
const listeningScreens = () =>
  import('../screens/library/listeningScreens.jsx');

/** Pushed over the tabs. An `immersive` one slides up and hides the bars. */
export const LISTENER_SCREENS = {
  NowPlaying: {
    path: 'now-playing',
    immersive: true,
    component: NowPlayingScreen,
  },
  Queue: {
    path: 'queue',
    immersive: true,
    component: loadLater(() => import('../screens/player/QueueScreen.jsx')),
  },
  Lyrics: {
    path: 'lyrics',
    immersive: true,
    component: loadLater(() => import('../screens/player/LyricsScreen.jsx')),
  },
  HowPicked: {
    path: 'how-it-was-picked',
    immersive: true,
    component: loadLater(() => import('../screens/wave/HowPickedScreen.jsx')),
  },
  KeptOut: {
    path: 'settings/kept-out',
    component: loadLater(() => import('../screens/wave/KeptOutScreen.jsx')),
  },
  Sound: {
    path: 'settings/sound',
    component: loadLater(() => import('../screens/sound/SoundScreen.jsx')),
  },
  Devices: {
    path: 'devices',
    component: loadLater(() => import('../screens/devices/DevicesScreen.jsx')),
  },
  TvSignIn: {
    path: 'devices/tv',
    component: loadLater(() => import('../screens/devices/TvSignInScreen.jsx')),
  },
  Party: {
    path: 'party',
    component: loadLater(() => import('../screens/party/PartyScreen.jsx')),
  },
  PartyAdd: {
    path: 'party/add',
    component: loadLater(() => import('../screens/party/PartyAddScreen.jsx')),
  },
  Search: {
    path: 'search',
    component: loadLater(() => import('../screens/search/SearchScreen.jsx')),
  },
  Album: { path: 'albums/:id', component: AlbumScreen },
  Artist: {
    path: 'artists/:id',
    component: loadLater(() => import('../screens/library/ArtistScreen.jsx')),
  },
  ArtistAlbums: {
    path: 'artists/:id/albums',
    component: loadLater(albumListScreens, {
      exportName: 'ArtistAlbumsScreen',
    }),
  },
  RecentlyAdded: {
    path: 'recently-added',
    component: loadLater(albumListScreens, {
      exportName: 'RecentlyAddedScreen',
    }),
  },
  Liked: {
    path: 'liked',
    component: loadLater(listeningScreens, { exportName: 'LikedScreen' }),
  },
  History: {
    path: 'history',
    component: loadLater(listeningScreens, { exportName: 'HistoryScreen' }),
  },
  Genres: {
    path: 'genres',
    component: loadLater(genreScreens, { exportName: 'GenresScreen' }),
  },
  Genre: {
    path: 'genres/:genre/tracks',
    component: loadLater(genreScreens, { exportName: 'GenreScreen' }),
  },
  GenreAlbums: {
    path: 'genres/:genre/albums',
    component: loadLater(albumListScreens, { exportName: 'GenreAlbumsScreen' }),
  },
  Downloads: {
    path: 'downloads',
    component: loadLater(
      () => import('../screens/downloads/DownloadsScreen.jsx'),
    ),
  },
  Playlist: {
    path: 'playlists/:id',
    component: loadLater(
      () => import('../screens/playlists/PlaylistScreen.jsx'),
    ),
  },
  EditPlaylist: {
    path: 'playlists/:id/edit',
    component: loadLater(
      () => import('../screens/playlists/EditPlaylistScreen.jsx'),
    ),
  },
  Account: {
    path: 'settings/account',
    component: loadLater(() => import('../screens/members/AccountScreen.jsx')),
  },
  Members: {
    path: 'settings/members',
    component: loadLater(() => import('../screens/members/MembersScreen.jsx')),
  },
  ServerMusic: {
    path: 'settings/music',
    component: loadLater(
      () => import('../screens/serverMusic/ServerMusicScreen.jsx'),
    ),
  },
};
