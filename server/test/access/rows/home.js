import { forListeners, notOnTv, seenOnlyBy } from '../answers.js';

const QUEUE_ID = '00000000-0000-4000-8000-000000000002';

const queueOf = ({ id }) => ({
  kind: 'queue',
  id: QUEUE_ID,
  at: new Date().toJSON(),
  place: { trackId: id, trackIds: [id], positionMs: 0 },
});

export const rows = [
  ...['suggestions', 'recent-queues'].map(path =>
    notOnTv({ route: `GET /api/${path}`, answers: forListeners(200) }),
  ),
  {
    route: 'POST /api/recent-queues',
    request: ({ tracks }) => ({
      body: { ...queueOf(tracks.main), place: null, at: new Date(0).toJSON() },
    }),
    answers: forListeners(204),
  },
  notOnTv({
    route: 'GET /api/recent-queues/:id/tracks',
    async request({ member, tracks }) {
      await member.post('/api/recent-queues', queueOf(tracks.main));
      return { path: `/api/recent-queues/${QUEUE_ID}/tracks` };
    },
    answers: seenOnlyBy('member', 200),
  }),
];
