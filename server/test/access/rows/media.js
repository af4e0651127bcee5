import { needsFfmpeg } from '../../support/ffmpeg.js';
import { inEachFolder } from '../answers.js';

export const rows = [
  ...inEachFolder('GET /api/tracks/:id/stream', ({ id }) => ({
    path: `/api/tracks/${id}/stream`,
  })),
  ...inEachFolder(
    'GET /api/tracks/:id/segments/:fromSecond-:toSecond',
    ({ id }) => ({ path: `/api/tracks/${id}/segments/0-2` }),
    needsFfmpeg.skip ? 409 : 200,
  ),
];
