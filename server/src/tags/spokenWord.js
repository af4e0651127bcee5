import { meansSpeech } from '../../../protocol/genreMeanings.js';
import { extensionOf } from '../files/fileKinds.js';

/** Whether a track is an audiobook, a podcast or other speech, by its genres, its release's types or its kind of file. */
export const isSpokenWord = (path, { genres = [], releaseTypes = [] }) =>
  extensionOf(path) === 'm4b' ||
  genres.some(meansSpeech) ||
  releaseTypes.some(meansSpeech);
