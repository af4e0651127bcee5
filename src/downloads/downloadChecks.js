import { ApiError } from '../api/ApiError.js';

const MEDIA_TYPE = /^(audio\/|image\/|application\/octet-stream)/i;
const REFUSALS = {
  404: 'not_found',
  409: 'conversion_failed',
  422: 'conversion_failed',
  500: 'server_failed',
  507: 'server_failed',
};

export const cutOff = cause => new ApiError('cut_off', { cause });
export const noSpace = cause => new ApiError('no_space', { cause });

/** Throws unless an answer is sound or a picture. A Wi-Fi login page also answers 200. */
export function checkAnswer(status, contentType) {
  if (status !== 200) {
    throw new ApiError(REFUSALS[status] ?? 'cut_off', { status });
  }
  if (!MEDIA_TYPE.test(contentType)) {
    throw new ApiError('not_music');
  }
}
