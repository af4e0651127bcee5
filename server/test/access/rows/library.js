import { forListeners, inEachFolder } from '../answers.js';

const LISTS = [
  'tracks',
  'albums',
  'artists',
  'genres',
  'composers',
  'works',
  'directories',
];

const oneOf = (list, idField) =>
  inEachFolder(`GET /api/${list}/:id`, track => ({
    path: `/api/${list}/${track[idField]}`,
  }));

// A visitor's party is open to the main folder, as `otherMember` is.
const alsoForVisitors = row => ({
  ...row,
  answers: { ...row.answers, visitor: row.answers.otherMember },
});

export const rows = [
  ...[
    'library',
    ...LISTS,
    ...LISTS.map(list => `${list}/index`),
    'tracks/chips',
    'albums/chips',
  ].map(path => ({
    route: `GET /api/${path}`,
    answers: forListeners(200),
  })),
  ...['search', 'search/chips'].map(path => ({
    route: `GET /api/${path}`,
    request: () => ({ path: `/api/${path}?q=track` }),
    answers: forListeners(200),
  })),
  {
    route: 'GET /api/artists/:id/successors',
    request: () => ({ path: '/api/artists/1/successors' }),
    answers: forListeners(200),
  },
  ...oneOf('tracks', 'id'),
  ...oneOf('albums', 'albumId'),
  ...oneOf('artists', 'artistId'),
  ...inEachFolder('GET /api/artists/:id/sound-alikes', track => ({
    path: `/api/artists/${track.artistId}/sound-alikes`,
  })),
  ...inEachFolder('GET /api/artwork/:id', track => ({
    path: track.artworkUrl,
  })).map(alsoForVisitors),
  ...inEachFolder('GET /api/artwork/:id/colour', track => ({
    path: track.artworkUrl.replace('?', '/colour?'),
  })).map(alsoForVisitors),
];
