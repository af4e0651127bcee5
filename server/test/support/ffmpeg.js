import { needsProgram } from './programs.js';

export const needsFfmpeg = needsProgram('ffmpeg');
