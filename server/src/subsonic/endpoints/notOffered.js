import { forbidden, notFound } from '../../errors.js';

// Apps ask for these lists as they start, and some stop at an error.
const EMPTY = {
  getInternetRadioStations: () => ({
    internetRadioStations: { internetRadioStation: [] },
  }),
  getPodcasts: () => ({ podcasts: { channel: [] } }),
  getNewestPodcasts: () => ({ newestPodcasts: { episode: [] } }),
  getShares: () => ({ shares: { share: [] } }),
};

const REFUSED = {
  'account management': [
    'getUsers',
    'createUser',
    'updateUser',
    'deleteUser',
    'changePassword',
  ],
  chat: ['getChatMessages', 'addChatMessage'],
  video: ['getVideos', 'getVideoInfo', 'getCaptions', 'hls', 'hls.m3u8'],
  jukebox: ['jukeboxControl'],
  'public links': ['createShare', 'updateShare', 'deleteShare'],
  'radio stations': [
    'createInternetRadioStation',
    'updateInternetRadioStation',
    'deleteInternetRadioStation',
  ],
  podcasts: [
    'refreshPodcasts',
    'createPodcastChannel',
    'deletePodcastChannel',
    'deletePodcastEpisode',
    'downloadPodcastEpisode',
  ],
};

const refusing = feature => () =>
  Promise.reject(forbidden(`Woodnote offers no ${feature} to other apps`));

export const notOfferedEndpoints = () => ({
  ...EMPTY,
  ...Object.fromEntries(
    Object.entries(REFUSED).flatMap(([feature, names]) =>
      names.map(name => [name, refusing(feature)]),
    ),
  ),
  getAvatar: () => Promise.reject(notFound('Avatar')),
});
