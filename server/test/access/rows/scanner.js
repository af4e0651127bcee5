import { forOwner, inEachFolder } from '../answers.js';

export const rows = [
  { route: 'POST /api/library/scan', answers: forOwner(202) },
  { route: 'GET /api/library/problems', answers: forOwner(200) },
  { route: 'GET /api/library/folders', answers: forOwner(200) },
  ...inEachFolder('GET /api/tracks/:id/outline', ({ id }) => ({
    path: `/api/tracks/${id}/outline`,
  })),
  ...inEachFolder('GET /api/tracks/:id/lyrics', ({ id }) => ({
    path: `/api/tracks/${id}/lyrics`,
  })),
];
