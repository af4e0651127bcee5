import { forListeners, inEachFolder, notOnTv } from '../answers.js';

const ID_FIELDS = { tracks: 'id', albums: 'albumId', artists: 'artistId' };

const marking = (method, list, mark, body) =>
  inEachFolder(
    `${method} /api/${list}/:id/${mark}`,
    track => ({ path: `/api/${list}/${track[ID_FIELDS[list]]}/${mark}`, body }),
    204,
  );

export const rows = [
  ...['events', 'history', 'listening'].map(name =>
    notOnTv({ route: `GET /api/${name}`, answers: forListeners(200) }),
  ),
  {
    route: 'POST /api/events',
    request: () => ({ body: { events: [] } }),
    answers: forListeners(200),
  },
  {
    route: 'GET /api/marks/recent',
    request: () => ({ path: '/api/marks/recent?field=liked' }),
    answers: forListeners(200),
  },
  {
    route: 'GET /api/marks/moods',
    request: () => ({ path: '/api/marks/moods' }),
    answers: forListeners(200),
  },
  ...['tracks', 'albums', 'artists']
    .flatMap(list => marking('PUT', list, 'rating', { rating: 80 }))
    .map(notOnTv),
  ...['albums', 'artists'].flatMap(list => [
    ...marking('PUT', list, 'like'),
    ...marking('DELETE', list, 'like'),
  ]),
];
