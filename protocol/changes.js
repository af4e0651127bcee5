/** What a `changed` message can be about. docs/internals/socket.md says who hears each. */
export const CHANGE_TOPICS = [
  'library',
  'scan',
  'playlists',
  'smartPlaylists',
  'likes',
  'ratings',
  'places',
  'plays',
  'keepOuts',
  'savedWaves',
  'account',
  'sessions',
  'appSecrets',
  'imports',
  'members',
  'invites',
];
