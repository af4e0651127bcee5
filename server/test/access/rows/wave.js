import { forListeners, inEachFolder, notOnTv, seenOnlyBy } from '../answers.js';

const ID_FIELDS = { track: 'id', album: 'albumId', artist: 'artistId' };

// Each user has ids of their own for saved waves.
const SAVED_WAVE = '/api/wave/saved/00000000-0000-4000-8000-000000000001';

const onMembersWave =
  action =>
  async ({ member }) => {
    const { id } = (await member.post('/api/wave', {})).body;
    return { path: `/api/wave/${id}/${action}` };
  };

export const rows = [
  {
    route: 'POST /api/wave',
    request: () => ({ body: {} }),
    answers: forListeners(200),
  },
  ...[
    'taste-map',
    'wave/offline',
    'wave/fit',
    'wave/finish-rates',
    'wave/keep-outs',
    'wave/default-keep-outs',
    'wave/saved',
  ].map(path => ({
    route: `GET /api/${path}`,
    answers: forListeners(200),
  })),
  ...[
    {
      route: 'PUT /api/wave/saved/:id',
      request: () => ({
        path: SAVED_WAVE,
        body: { name: 'Evening', settings: {} },
      }),
      answers: forListeners(200),
    },
    {
      route: 'DELETE /api/wave/saved/:id',
      request: () => ({ path: SAVED_WAVE }),
      answers: forListeners(204),
    },
    {
      route: 'PUT /api/wave/default-keep-outs/:kind',
      request: () => ({
        path: '/api/wave/default-keep-outs/spoken',
        body: { letIn: true },
      }),
      answers: forListeners(204),
    },
  ].map(notOnTv),
  {
    route: 'POST /api/wave/within',
    request: ({ tracks }) => ({
      body: {
        rules: { all: [] },
        trackIds: Object.values(tracks).map(({ id }) => id),
      },
    }),
    answers: forListeners(200),
  },
  {
    route: 'POST /api/wave/feels',
    request: ({ tracks }) => ({
      body: { trackIds: Object.values(tracks).map(({ id }) => id) },
    }),
    answers: forListeners(200),
  },
  {
    route: 'POST /api/wave/:id/start',
    request: onMembersWave('start'),
    answers: seenOnlyBy('member', 204),
  },
  {
    route: 'GET /api/wave/:id/next',
    request: onMembersWave('next'),
    answers: seenOnlyBy('member', 200),
  },
  ...inEachFolder('GET /api/tracks/:id/pick', track => ({
    path: `/api/tracks/${track.id}/pick`,
  })),
  ...Object.entries(ID_FIELDS).flatMap(([kind, field]) => [
    ...inEachFolder('POST /api/wave', track => ({
      body: { seed: { kind, id: track[field] } },
    })),
    ...inEachFolder('POST /api/wave/keep-outs', track => ({
      body: { kind, target: track[field] },
    })).map(notOnTv),
  ]),
  {
    route: 'DELETE /api/wave/keep-outs/:id',
    async request({ member, tracks }) {
      const { body } = await member.post('/api/wave/keep-outs', {
        kind: 'track',
        target: tracks.main.id,
      });
      return { path: `/api/wave/keep-outs/${body.id}` };
    },
    answers: { ...seenOnlyBy('member', 204), tv: 403 },
  },
];
